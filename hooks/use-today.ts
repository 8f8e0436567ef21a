import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { localDayOf, type Day } from '@/lib/model/wall-time';

const CHECK_EVERY_MS = 60_000;

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function readClock(): Day {
  return localDayOf(new Date());
}

/** Moves on at midnight, and when an app left open overnight comes back. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, readClock);
}
