import type { Pacer } from '../io/pacer';
import type { LossReport } from '../writing/losses';
import type { ExportRow } from './export-rows';

const WHOLE_NUMBER = /^[1-9]\d{0,8}$/;
/** Far more blank rows than real ones would mean that the IDs are not row numbers, as with P6's 1000, 1010, 1020. */
const SPARE_BLANK_ROWS = 20;

/**
 * Gives the rows the row numbers and unique IDs that they had in Project, where all of them fit. Returns whether the
 * activities' IDs need a text field. One that has its ID there is known by it from one update to the next.
 */
export async function restoreNumbers(
  rows: readonly ExportRow[],
  maxRowNumber: number,
  losses: LossReport,
  pacer: Pacer,
): Promise<{ needsIdField: boolean }> {
  const needsIdField = !(await restoreRowNumbers(rows, maxRowNumber, pacer));
  const taken = new Set<number>();
  const unnumbered: ExportRow[] = [];
  await pacer.each(rows, (row) => {
    const key = row.work ? row.work.activity.key : row.source.id;
    if (WHOLE_NUMBER.test(key) && !taken.has(Number(key))) taken.add((row.uid = Number(key)));
    else unnumbered.push(row);
  });
  let next = 1;
  await pacer.each(unnumbered, (row) => {
    while (taken.has(next)) next++;
    row.uid = next++;
  });
  await pacer.each(rows, ({ uid, work }) => {
    if (work && work.activity.key !== (needsIdField ? work.activity.code : String(uid))) losses.add('uniqueIds');
  });
  return { needsIdField };
}

/** A summary row stands right above its first row. A gap in the numbers is a blank or inactive row of the source. */
async function restoreRowNumbers(rows: readonly ExportRow[], maxRowNumber: number, pacer: Pacer): Promise<boolean> {
  const numbers = new Array<number>(rows.length);
  let below = Math.min(maxRowNumber, 2 * rows.length + SPARE_BLANK_ROWS) + 1;
  let fits = true;
  await pacer.each(rows, (_, step) => {
    if (!fits) return;
    const index = rows.length - 1 - step;
    const { work, source } = rows[index];
    const number = work ? (WHOLE_NUMBER.test(source.code) ? Number(source.code) : 0) : below - 1;
    fits = number >= 1 && number < below;
    below = numbers[index] = number;
  });
  if (fits) await pacer.each(rows, (row, index) => (row.id = numbers[index]));
  return fits;
}
