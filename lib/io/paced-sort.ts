import type { Pacer } from './pacer';

type Compare<Item> = (a: Item, b: Item) => number;

const RUN_LENGTH = 512;

/** One sort of a large plan would hold the thread too long, so short runs are sorted and merged. It is not stable. */
export async function pacedSort<Item>(items: readonly Item[], compare: Compare<Item>, pacer: Pacer): Promise<Item[]> {
  const runs: Item[][] = [];
  for (let from = 0; from < items.length; from += RUN_LENGTH) {
    runs.push(items.slice(from, from + RUN_LENGTH).sort(compare));
    await pacer.step();
  }
  while (runs.length > 1) runs.push(await merge(runs.shift()!, runs.shift()!, compare, pacer));
  return runs[0] ?? [];
}

async function merge<Item>(a: Item[], b: Item[], compare: Compare<Item>, pacer: Pacer): Promise<Item[]> {
  const merged = a.concat(b);
  if (compare(a[a.length - 1], b[0]) <= 0) return merged;
  let inA = 0;
  let inB = 0;
  await pacer.each(merged, (_, index) => {
    merged[index] = inB === b.length || (inA < a.length && compare(a[inA], b[inB]) <= 0) ? a[inA++] : b[inB++];
  });
  return merged;
}
