import type { Pacer } from '../../io/pacer';

export interface Ordered {
  sortKey: number;
  rowId: number;
}

const RUN_LENGTH = 512;

function compare(a: Ordered, b: Ordered): number {
  return a.sortKey - b.sortKey || a.rowId - b.rowId;
}

/** Rows are stored in the order they were made. One call to `sort` on a large plan would hold the thread too long. */
export async function inRowOrder<Item extends Ordered>(rows: readonly Item[], pacer: Pacer): Promise<Item[]> {
  const runs: Item[][] = [];
  for (let from = 0; from < rows.length; from += RUN_LENGTH) {
    runs.push(rows.slice(from, from + RUN_LENGTH).sort(compare));
    await pacer.step();
  }
  while (runs.length > 1) runs.push(await merge(runs.shift()!, runs.shift()!, pacer));
  return runs[0] ?? [];
}

async function merge<Item extends Ordered>(a: Item[], b: Item[], pacer: Pacer): Promise<Item[]> {
  const merged = a.concat(b);
  if (compare(a[a.length - 1], b[0]) <= 0) return merged;
  let inA = 0;
  let inB = 0;
  await pacer.each(merged, (_, index) => {
    merged[index] = inB === b.length || (inA < a.length && compare(a[inA], b[inB]) <= 0) ? a[inA++] : b[inB++];
  });
  return merged;
}
