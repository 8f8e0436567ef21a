import type { Pacer } from '../../io/pacer';
import { isBand, type MeasuredRow, type Row } from './table-layout';

/** In points. Headings that are taller together with their first row stay behind, or the next page could overflow. */
const MAX_HEIGHT_MOVED = 240;
const MAX_ADDED_HEIGHT = 9;

/** No page ends on the heading of what follows, and each later page first says where its rows belong. */
export async function paginate(
  rows: Row[],
  room: number,
  measure: (row: Row) => MeasuredRow,
  reminderFor: (first: Row) => Row | null,
  pacer: Pacer,
): Promise<MeasuredRow[][]> {
  const pages: MeasuredRow[][] = [];
  let page: MeasuredRow[] = [];
  let used = 0;
  await pacer.track(rows, (unmeasured) => {
    const row = measure(unmeasured);
    if (used + row.height > room && page.length > 0) {
      const moved = page.splice(startOfHeadings(page, row));
      const reminder = reminderFor(moved[0] ?? row);
      pages.push(page);
      page = reminder ? [measure(reminder), ...moved] : moved;
      used = heightOf(page);
    }
    page.push(row);
    used += row.height;
  });
  pages.push(page);
  return pages;
}

/** Gives the rows of a short list some of the page's spare room, so that they read from a step away. */
export function spread(rows: MeasuredRow[], room: number): MeasuredRow[] {
  const added = Math.min(MAX_ADDED_HEIGHT, (room - heightOf(rows)) / rows.length);
  return rows.map((row) => ({ ...row, height: row.height + (isBand(row) ? added / 3 : added) }));
}

const heightOf = (rows: MeasuredRow[]): number => rows.reduce((sum, { height }) => sum + height, 0);

/** Where the headings of `next` begin at the end of the page. */
function startOfHeadings(page: MeasuredRow[], next: MeasuredRow): number {
  let start = page.length;
  let height = next.height;
  for (let below = next; start > 1; below = page[--start]) {
    const above = page[start - 1];
    const isHeading = above.look === 'summary' ? above.depth < below.depth : above.look !== 'activity';
    height += above.height;
    if (!isHeading || height > MAX_HEIGHT_MOVED) break;
  }
  return start;
}
