import { toHundredths as round } from '../../model/hundredths';
import type { Status } from '../../model/status';
import type { RowText } from '../../wording/row';
import type { Wording } from '../../wording/wording';
import { BOLD, type Canvas } from './canvas';
import type { Box } from './page';
import { drawTag, tagWidth } from './tag';
import { textWidth, type Font } from './text-width';
import { wrap } from './wrap';

export const MARK_WIDTH = 10;
const SAMPLE_WIDTH = 20;
const LINE_GAP = 5;
const GAP = { inside: 3, between: 10 };

export const MARKS = ['critical', 'late', 'complete', 'milestone'] as const;

export type Mark = (typeof MARKS)[number];

/** A milestone in the three weeks has its diamond among the days. Any other has no days, and needs one here. */
export function marksOfRow({ statuses, block }: RowText): Mark[] {
  return MARKS.filter((mark) => statuses.includes(mark) && (mark !== 'milestone' || block !== 'inWeeks'));
}

export interface LegendItem {
  label: string;
  mark?: Mark;
  /** Draws a sample that starts at `x`, with its middle at `y`. */
  sample?(canvas: Canvas, x: number, y: number, width: number): void;
}

/** ▲ ! ✓ ◆, drawn because fonts may lack them or set them as emoji. `x` and `y` are the middle. */
export function drawMark(canvas: Canvas, tag: Mark, x: number, y: number): void {
  const from = `M${round(x)} ${round(y)}`;
  if (tag === 'critical') canvas.fill(`${from}m0 -4l4 7.5h-8z`, tag);
  else if (tag === 'late') canvas.fill(`${from}m-1.5 -4.5h3l-.6 5.7h-1.8zm.3 6.7h2.4v2.3h-2.4z`, tag);
  else if (tag === 'milestone') canvas.fill(`${from}m0 -4l4 4l-4 4l-4 -4z`, tag);
  else canvas.stroke(`${from}m-3.5 0l2.5 3l4.5 -6.5`, 1.6, tag);
}

/** The look-ahead and the Gantt share these bars and marks. */
export function barLegend(wording: Wording): LegendItem[] {
  const bar = (status: Status): LegendItem['sample'] => {
    return (canvas, x, y, width) => canvas.bars.bar(status, x, y, width);
  };
  return [
    { label: wording.t('page.work'), sample: bar('normal') },
    ...(['critical', 'late', 'complete'] as const).map((status) => {
      return { label: wording.t(`status.${status}`), mark: status, sample: bar(status) };
    }),
    { label: wording.t('status.milestone'), mark: 'milestone' },
  ];
}

export function dayLegend(wording: Wording): LegendItem[] {
  const idle: LegendItem['sample'] = (canvas, x, y, width) => canvas.bars.idle(x, y, width);
  return [...barLegend(wording), { label: wording.t('page.idle'), sample: idle }];
}

export function tagSample(text: string, isBlack = false): LegendItem['sample'] {
  return (canvas, x, y, width) => drawTag(canvas, text, BOLD, x + (width - tagWidth(text, BOLD)) / 2, y, isBlack);
}

interface Legend {
  height: number;
  draw(canvas: Canvas, x: number, y: number): void;
}

/** Items flow onto further lines where a language needs the room. */
export function layOutLegend(items: readonly LegendItem[], width: number, font: Font): Legend {
  const lineHeight = font.size + LINE_GAP;
  let next = 0;
  let top = 0;
  const placed = items.map((item) => {
    const widths = [item.sample ? SAMPLE_WIDTH : 0, item.mark ? MARK_WIDTH : 0, textWidth(item.label, font)];
    if (next + widths[0] + widths[1] + widths[2] + 2 * GAP.inside > width) {
      next = 0;
      top += lineHeight;
    }
    const boxes = widths.map((partWidth): Box => {
      const x = next;
      if (partWidth > 0) next += partWidth + GAP.inside;
      return { x, y: top, width: partWidth, height: lineHeight };
    });
    next += GAP.between;
    return { item, boxes };
  });

  return {
    height: top + lineHeight,
    draw: (canvas, x, y) =>
      placed.forEach(({ item, boxes }) => {
        const [sample, mark, label] = boxes.map((box) => canvas.mirror({ ...box, x: x + box.x, y: y + box.y }));
        const middle = label.y + lineHeight / 2;
        item.sample?.(canvas, sample.x, middle, sample.width);
        if (item.mark) drawMark(canvas, item.mark, mark.x + MARK_WIDTH / 2, middle);
        canvas.text(wrap(item.label, label.width, font, 1), label, font);
      }),
  };
}
