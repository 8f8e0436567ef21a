import type { Activity } from '../../model/schedule';
import type { Exporter } from '../exporter';
import { tableOf } from '../table';
import { SheetWriter, type Cell } from './sheet';
import { draftWorkbook } from './workbook';

/** Compressing takes the rest of the time. */
const WRITING_SHARE = 0.3;
/** Widths count characters. A heading needs room for its filter button too. */
const WIDTH = { least: 12, most: 60, margin: 2, button: 3 };

export const exportXlsx: Exporter = async (request, pacer) => {
  const { wording, inks } = request;
  const { columns, activities } = await tableOf(request, pacer);
  const writer = new SheetWriter();
  const headings = writer.cellsOf({ isBold: true, colour: inks.page, fill: inks.text });
  const plain = writer.cellsOf({});
  const dates = writer.cellsOf({ format: 'date' });
  const lengths = columns.map(({ heading }) => heading.length + WIDTH.button);

  const cellMakers = columns.map((column, i): ((activity: Activity) => Cell) => {
    if (column.type === 'day') return (activity) => dates.day(column.cellOf(activity));
    if (column.type !== 'text') return (activity) => plain.number(column.cellOf(activity));
    return (activity) => {
      const text = column.cellOf(activity);
      if (text.length > lengths[i]) lengths[i] = text.length;
      return plain.text(text);
    };
  });
  writer.addRow(columns.map(({ heading }) => headings.text(heading)));
  pacer.stage(0, WRITING_SHARE);
  await pacer.track(activities, (activity) => writer.addRow(cellMakers.map((make) => make(activity))));

  const widths = lengths.map((length) => Math.max(WIDTH.least, Math.min(WIDTH.most, length + WIDTH.margin)));
  const setUp = { widths, headingRow: 1, isRightToLeft: wording.isRightToLeft };
  return draftWorkbook(wording.t('tab.activities'), writer, setUp, request, pacer.part(WRITING_SHARE, 1));
};
