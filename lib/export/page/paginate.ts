import type { Pacer } from '../../io/pacer';
import { TooManyPagesError } from './print-limit';
import { isBand, type MeasuredRow, type Row } from './table-layout';

/** Headings that are taller than this with their first row stay behind, or the next page could overflow. */
const MAX_HEIGHT_MOVED = 240;
const MAX_ADDED_HEIGHT = 9;

export interface PageRules {
  /** The height that a page has for rows. */
  room: number;
  maxPages: number;
  measure(row: Row): MeasuredRow;
  reminderFor(first: Row): Row | null;
}

/** No page ends on the heading of what follows, and each later page first says where its rows belong. */
export async function paginate(rows: Row[], rules: PageRules, pacer: Pacer): Promise<MeasuredRow[][]> {
  const { room, maxPages, measure, reminderFor } = rules;
  const pages: MeasuredRow[][] = [];
  let page: MeasuredRow[] = [];
  let used = 0;
  await pacer.track(rows, (row) => {
    const measured = measure(row);
    if (used + measured.height > room && page.length > 0) {
      const moved = page.splice(startOfHeadings(page, measured));
      const reminder = reminderFor((moved[0] ?? measured).row);
      if (pages.push(page) >= maxPages) throw new TooManyPagesError(maxPages);
      page = reminder ? [measure(reminder), ...moved] : moved;
      used = heightOf(page);
    }
    page.push(measured);
    used += measured.height;
  });
  pages.push(page);
  return pages;
}

/** Gives the rows of a short list some of the page's spare room, so that they read from a step away. */
export function spread(rows: MeasuredRow[], room: number): MeasuredRow[] {
  const added = Math.min(MAX_ADDED_HEIGHT, (room - heightOf(rows)) / rows.length);
  return rows.map((one) => ({ ...one, height: one.height + (isBand(one.row) ? added / 3 : added) }));
}

const heightOf = (rows: MeasuredRow[]): number => rows.reduce((sum, { height }) => sum + height, 0);

/** Finds where the headings of `next` begin at the end of the page. */
function startOfHeadings(page: MeasuredRow[], next: MeasuredRow): number {
  let start = page.length;
  let height = next.height;
  for (let below = next.row; start > 1; below = page[--start].row) {
    const above = page[start - 1].row;
    const isHeading = above.look === 'summary' ? above.depth < below.depth : above.look !== 'activity';
    height += page[start - 1].height;
    if (!isHeading || height > MAX_HEIGHT_MOVED) break;
  }
  return start;
}
