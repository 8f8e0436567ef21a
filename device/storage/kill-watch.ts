import { AppState } from 'react-native';
import * as v from 'valibot';

import { forget, loadSaved, save } from '@/device/storage/saved-state';
import { bestEffort } from '@/device/storage/storage-error';

const READING = v.object({
  fileId: v.optional(v.string(), ''),
  fileName: v.string(),
  sourceUri: v.nullish(v.string(), null),
});

export type Reading = v.InferOutput<typeof READING>;

/** For a wait on the user, during which nothing is being read. */
type Unwatched = <Answer>(wait: () => Promise<Answer>) => Promise<Answer>;

let watched: Reading | null = null;

function leaveNote(appState: string): Promise<unknown> {
  // The system ends background apps for many reasons, and the user's swipe also passes through the background.
  const isInFront = appState !== 'background' && appState !== 'inactive';
  return bestEffort(watched && isInFront ? save('reading', watched) : forget('reading'));
}

/** Running out of memory ends the process and no `catch` runs, so a note stands for as long as `read` runs in front. */
export async function watchForKill<Result>(
  reading: Reading,
  signal: AbortSignal,
  read: (unwatched: Unwatched) => Promise<Result>,
): Promise<Result> {
  const watch = (isOn: boolean): Promise<unknown> => {
    if (isOn || watched === reading) watched = isOn ? reading : null;
    return leaveNote(AppState.currentState);
  };
  const unwatched: Unwatched = async (wait) => {
    await watch(false);
    const answer = await wait();
    await watch(true);
    return answer;
  };
  // The note goes at once, since Android may mount a new app that looks for it before this read has ended.
  const stop = (): void => void watch(false);
  signal.addEventListener('abort', stop);
  const subscription = AppState.addEventListener('change', leaveNote);
  try {
    await watch(true);
    return await read(unwatched);
  } finally {
    signal.removeEventListener('abort', stop);
    subscription.remove();
    await watch(false);
  }
}

/** Tells, only once, what the last run was reading when the system ended it. */
export async function takeKilledReading(): Promise<Reading | null> {
  const note = v.safeParse(READING, await loadSaved('reading'));
  if (!note.success) return null;
  await bestEffort(forget('reading'));
  return note.output;
}
