import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Renews a list whose rows change while it is hidden. It would miss its own scroll events, and come back blank. */
export function useListKey(rows: unknown): number {
  const isFocused = useIsFocused();
  const [seen, setSeen] = useState({ rows, key: 0 });
  if (seen.rows !== rows) setSeen({ rows, key: isFocused ? seen.key : seen.key + 1 });
  return seen.key;
}
