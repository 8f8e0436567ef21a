import type { Pacer } from '../../io/pacer';
import type { MeasuredRow, Row } from './table-layout';

/** In points. Headings that are taller together with their first row stay behind, or the next page could overflow. */
const MAX_HEIGHT_MOVED = 240;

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
      used = page.reduce((sum, { height }) => sum + height, 0);
    }
    page.push(row);
    used += row.height;
  });
  pages.push(page);
  return pages;
}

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
