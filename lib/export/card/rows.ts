import type { DaySpan } from '../../model/span';
import { statusOf } from '../../model/status';
import { civilDateOf } from '../../model/wall-time';
import { dayMarksOf } from '../../queries/day-marks';
import { LOOK_AHEAD_DAYS } from '../../queries/look-ahead';
import { joinParts } from '../../wording/plain-text';
import { notesOf, type RowText } from '../../wording/row';
import { titleOf } from '../activity-title';
import type { ExportRequest } from '../exporter';
import { across, down, lineHeightOf, RULE, type Canvas } from '../page/canvas';
import { drawMark, MARK_WIDTH, marksOfRow } from '../page/legend';
import type { Box } from '../page/page';
import { drawStack, heightOfStack, paragraph } from '../page/stack';
import { drawTag, tagWidth } from '../page/tag';
import { wrap } from '../page/wrap';
import {
  MARGIN,
  NAME,
  PADDING,
  PANEL_WIDTH,
  panelBox,
  SMALL,
  SMALL_BOLD,
  stackOf,
  TEXT_WIDTH,
  type Piece,
} from './piece';

const DAY_WIDTH = TEXT_WIDTH / LOOK_AHEAD_DAYS;
const STRIP_HEIGHT = 13;
const DAYS = Array.from({ length: LOOK_AHEAD_DAYS }, (_, index) => index);
const ROW_PADDING = 4;
const TEXT_START = MARGIN + PADDING;
/** This is enough for a name of 255 ideographs. */
const MAX_NAME_LINES = 16;

const textBox = (canvas: Canvas, y: number, height: number, x = 0, width = TEXT_WIDTH): Box =>
  canvas.mirror({ x: TEXT_START + x, y, width, height });

/** Time runs left to right in every language. */
const dayBox = (strip: Box, index: number): Box => ({ ...strip, x: strip.x + index * DAY_WIDTH, width: DAY_WIDTH });

const dayLines = (strip: Box, isWanted: (index: number) => boolean): string =>
  DAYS.map((index) => (index > 0 && isWanted(index) ? down(dayBox(strip, index).x, strip.y, strip.height) : '')).join(
    '',
  );

const isMonday = (index: number): boolean => index % 7 === 0;

/** Heads every row's strip with the weekdays and dates. Today is on black. */
export function daysHeadOf({ today, wording }: ExportRequest, { first }: DaySpan): Piece {
  const height = 2 * lineHeightOf(SMALL) + ROW_PADDING;
  return {
    height,
    draw: (canvas, y) => {
      const strip = textBox(canvas, y, height);
      canvas.rect(panelBox(canvas, y, height), 'band');
      DAYS.forEach((index) => {
        const day = first + index;
        const labels = [wording.date(day, 'weekdayLetter'), String(civilDateOf(day).dayOfMonth)];
        if (day === today) canvas.rect(dayBox(strip, index), 'text');
        canvas.text(labels, dayBox(strip, index), SMALL, 'middle', day === today ? 'page' : 'text');
      });
      canvas.stroke(dayLines(strip, isMonday), RULE.medium);
    },
  };
}

export function bandOf(title: string): Piece {
  return stackOf('text', [paragraph(title, TEXT_WIDTH, SMALL_BOLD, 2)]);
}

/** The name runs across the card, then come when and where, the notes, and the 21 days. */
export function rowOf(row: RowText, { referenceDay, wording }: ExportRequest, span: DaySpan): Piece {
  const { activity, tag } = row;
  const marks = marksOfRow(row);
  const indent = marks.length * (MARK_WIDTH + 2);
  const tagRoom = tag ? tagWidth(tag, SMALL_BOLD) : 0;
  const nameWidth = TEXT_WIDTH - indent - (tag ? tagRoom + PADDING : 0);
  const name = wrap(row.name, nameWidth, NAME, MAX_NAME_LINES);
  const nameHeight = name.length * lineHeightOf(NAME);
  const line = (parts: string[]): string => joinParts(parts, wording.isRightToLeft);
  const details = [
    paragraph(line([row.when, row.moved, row.code, row.place, row.who]), TEXT_WIDTH, SMALL, 5),
    paragraph(line(notesOf(row, wording)), TEXT_WIDTH, SMALL, 4),
  ];
  const textHeight = nameHeight + heightOfStack(details);
  const hasStrip = row.block === 'inWeeks';

  return {
    height: textHeight + (hasStrip ? STRIP_HEIGHT + 2 : 0) + 2 * ROW_PADDING,
    draw: (canvas, top) => {
      const y = top + ROW_PADDING;
      const firstLine = y + lineHeightOf(NAME) / 2;
      drawRule(canvas, top);
      marks.forEach((mark, i) =>
        drawMark(canvas, mark, textBox(canvas, y, 0, i * (MARK_WIDTH + 2), MARK_WIDTH).x + MARK_WIDTH / 2, firstLine),
      );
      canvas.text(name, textBox(canvas, y, nameHeight, indent, nameWidth), NAME);
      if (tag) drawTag(canvas, tag, SMALL_BOLD, textBox(canvas, y, 0, TEXT_WIDTH - tagRoom, tagRoom).x, firstLine);
      drawStack(canvas, details, textBox(canvas, y + nameHeight, heightOfStack(details)), 'start');
      if (!hasStrip) return;
      const strip = textBox(canvas, y + textHeight + 1, STRIP_HEIGHT);
      canvas.rect(strip, 'none', RULE.fine);
      canvas.stroke(
        dayLines(strip, () => true),
        RULE.fine,
      );
      canvas.stroke(dayLines(strip, isMonday), RULE.medium);
      const days = dayMarksOf(activity, span.first, LOOK_AHEAD_DAYS);
      canvas.bars.days(statusOf(activity, referenceDay), days, strip.x, strip.y + STRIP_HEIGHT / 2, DAY_WIDTH);
    },
  };
}

/** Work that left the weeks needs only its name and what became of it. */
export function lineOf({ activity, facts, dates, moved }: RowText, { wording }: ExportRequest): Piece {
  const text = joinParts([titleOf(facts.project, activity), dates || moved], wording.isRightToLeft);
  const { height, draw } = stackOf('page', [paragraph(text, TEXT_WIDTH, SMALL, MAX_NAME_LINES)]);
  return {
    height,
    draw: (canvas, y) => {
      draw(canvas, y);
      drawRule(canvas, y);
    },
  };
}

function drawRule(canvas: Canvas, y: number): void {
  canvas.stroke(across(panelBox(canvas, y, 0).x, y, PANEL_WIDTH), RULE.medium);
}
