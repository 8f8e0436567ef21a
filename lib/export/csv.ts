import { Utf8Writer } from '../io/text/utf8-writer';
import type { Activity } from '../model/schedule';
import { isoDay } from '../model/wall-time';
import type { Exporter } from './exporter';
import { tableOf, type Column } from './table';

/** Without it, Excel reads the file in the local code page. */
const BYTE_ORDER_MARK = '\ufeff';
const NEEDS_CARE = /^[\s=+\-@＝＋－＠]|[",;\0-\x1f]/;
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
/** Where Excel splits on semicolons it ignores our quotes, so a cell can also begin after one, or after a line end. */
const INNER_FORMULA = /([;\t\r\n])(?=(?:[^\S\t\r\n]|")*[=+\-@＝＋－＠])/g;

export const exportCsv: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { columns, activities } = await tableOf(request, pacer);
    const file = new Utf8Writer();
    const writeRecord = (fields: string[]): void => file.write(`${fields.join(',')}\r\n`);
    file.write(BYTE_ORDER_MARK);
    writeRecord(columns.map(({ heading }) => textField(heading)));
    await pacer.track(activities, (activity) => writeRecord(columns.map((column) => fieldOf(column, activity))));
    return { type: 'file', chunks: file.close() };
  },
});

function fieldOf(column: Column, activity: Activity): string {
  if (column.type === 'text') return textField(column.cellOf(activity));
  const value = column.cellOf(activity);
  if (value === null) return '';
  return column.type === 'day' ? isoDay(value) : String(value);
}

/** A leading apostrophe keeps a spreadsheet from running text as a formula. */
function textField(text: string): string {
  if (!NEEDS_CARE.test(text)) return text;
  const guarded = text.replace(/\0/g, '').replace(INNER_FORMULA, "$1'");
  return `"${FORMULA_START.test(guarded) ? "'" : ''}${guarded.replace(/"/g, '""')}"`;
}
