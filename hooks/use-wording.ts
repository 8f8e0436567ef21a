import { createContext, use } from 'react';

import type { Wording } from '@/lib/wording/wording';

export const WordingContext = createContext<Wording | null>(null);

export function useWording(): Wording {
  return use(WordingContext)!;
}
