import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** A list whose rows change while its tab is hidden misses its own scroll events, and comes back blank. This key renews it. */
export function useListKey(rows: unknown): number {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState({ rows, key: 0 });
  if (seen.rows !== rows) setSeen({ rows, key: isFocused ? seen.key : seen.key + 1 });
  return seen.key;
}
