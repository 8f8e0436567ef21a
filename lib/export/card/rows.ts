import type { Activity } from '../../model/schedule';
import { civilDateOf, type Day } from '../../model/wall-time';
import { dayMarksOf } from '../../queries/day-marks';
import { statusOf } from '../../queries/status';
import type { DaySpan } from '../../queries/tree';
import { chosenTradeNames } from '../../wording/look-ahead';
import { joinParts, oneLine } from '../../wording/plain-text';
import { datesText } from '../../wording/spans';
import type { ExportRequest } from '../exporter';
import { daysLateText, formerDatesText, tagOf, type Entry } from '../handout';
import { across, down, inset, lineHeightOf, RULE, type Canvas } from '../page/canvas';
import { drawMark, MARK_WIDTH } from '../page/legend';
import type { Box } from '../page/page';
import { marksBesideBar } from '../page/rows';
import { datesParagraph, drawStack, heightOfStack, paragraph } from '../page/stack';
import { drawTag, tagWidth } from '../page/tag';
import { wrap } from '../page/wrap';
import { MARGIN, NAME, PADDING, PANEL_WIDTH, panelBox, SMALL, SMALL_BOLD, TEXT_WIDTH, type Piece } from './piece';

const DAY_WIDTH = 17;
const STRIP = { width: 7 * DAY_WIDTH, height: 16 };
const WEEK = [0, 1, 2, 3, 4, 5, 6];
const ROW_PADDING = 4;
const TEXT_START = MARGIN + PADDING;
/** Enough for a name of 255 ideographs. */
const MAX_NAME_LINES = 16;

/** A week, or the work that is overdue or has moved out. */
export interface Block {
  kind: 'overdue' | 'week' | 'movedOut';
  title: string;
  dates: string;
  monday: Day;
  activities: Activity[];
  /** Work of this week that stands only under an earlier one. */
  carriedOver: number;
}

const stripBox = (canvas: Canvas, y: number, height: number): Box =>
  canvas.mirror({ x: TEXT_START + TEXT_WIDTH - STRIP.width, y, width: STRIP.width, height });

const dayBox = (strip: Box, index: number): Box => ({ ...strip, x: strip.x + index * DAY_WIDTH, width: DAY_WIDTH });

/** A week's heading also heads its rows' days. */
export function bandOf({ kind, title, dates, monday }: Block, hasRows: boolean, request: ExportRequest): Piece {
  const { referenceDay, wording } = request;
  const hasDays = kind === 'week' && hasRows;
  const heading = wording.capitals(title);
  const width = TEXT_WIDTH - STRIP.width - PADDING;
  const stack = hasDays
    ? [paragraph(heading, width, NAME, 2), datesParagraph(dates, width, SMALL_BOLD)]
    : [paragraph(joinParts([heading, dates], wording.isRightToLeft), TEXT_WIDTH, NAME, 2)];
  const height = heightOfStack(stack) + 2 * ROW_PADDING;
  return {
    height,
    draw: (canvas, y) => {
      const box = panelBox(canvas, y, height);
      canvas.rect(box, 'text');
      drawStack(canvas, stack, inset(box, PADDING), 'start', 'page');
      if (!hasDays) return;
      WEEK.forEach((index) => {
        const day = monday + index;
        const cell = dayBox(stripBox(canvas, y + ROW_PADDING, height - 2 * ROW_PADDING), index);
        const labels = [
          paragraph(wording.date(day, 'weekdayLetter'), Infinity, SMALL, 1),
          paragraph(String(civilDateOf(day).dayOfMonth), Infinity, SMALL_BOLD, 1),
        ];
        if (day === referenceDay) canvas.rect(cell, 'page');
        drawStack(canvas, labels, cell, 'middle', day === referenceDay ? 'text' : 'page');
      });
    },
  };
}

/** The name across the card, then when and where beside the week's days, then the notes. */
export function rowOf(entry: Entry, block: Block, request: ExportRequest, span: DaySpan): Piece {
  const { activity, facts, start, finish } = entry;
  const { project, referenceDay, filter, wording } = request;
  const marks = facts.project === project ? marksBesideBar(activity, referenceDay) : [];
  const tag = block.kind === 'movedOut' ? entry.change : tagOf(entry);
  const indent = marks.length * (MARK_WIDTH + 2);
  const nameWidth = TEXT_WIDTH - indent - (tag ? tagWidth(tag, SMALL_BOLD) + PADDING : 0);
  const name = wrap(oneLine(activity.name), nameWidth, NAME, MAX_NAME_LINES);

  const line = (parts: string[]): string => joinParts(parts, wording.isRightToLeft);
  const dates = start === null ? '' : datesText(wording, start, finish, span);
  const hasStrip = block.kind === 'week';
  const insteadOfStrip = (): string =>
    block.kind === 'overdue' ? daysLateText(activity, request) : formerDatesText(activity, request, span);
  // The card's heading names the trade that was picked.
  const who = facts.who.join() === chosenTradeNames(wording, filter.choices).join() ? '' : entry.who;
  const when = [
    datesParagraph(dates, TEXT_WIDTH - (hasStrip ? STRIP.width + PADDING : 0), SMALL_BOLD),
    paragraph(hasStrip ? '' : insteadOfStrip(), TEXT_WIDTH, SMALL, 2),
  ];
  const details = [
    paragraph(line([oneLine(activity.code), oneLine(facts.place), who]), TEXT_WIDTH, SMALL, 4),
    paragraph(line(entry.notes), TEXT_WIDTH, SMALL, 4),
  ];
  const heights = [name.length * lineHeightOf(NAME), Math.max(heightOfStack(when), hasStrip ? STRIP.height + 2 : 0)];

  return {
    height: heights[0] + heights[1] + heightOfStack(details) + 2 * ROW_PADDING,
    draw: (canvas, top) => {
      const y = top + ROW_PADDING;
      const boxAt = (x: number, width: number, from: number, height: number): Box =>
        canvas.mirror({ x: TEXT_START + x, y: y + from, width, height });
      const firstLine = y + lineHeightOf(NAME) / 2;
      drawRule(canvas, top);
      marks.forEach((mark, i) =>
        drawMark(canvas, mark, boxAt(i * (MARK_WIDTH + 2), MARK_WIDTH, 0, 0).x + MARK_WIDTH / 2, firstLine),
      );
      canvas.text(name, boxAt(indent, nameWidth, 0, heights[0]), NAME);
      if (tag) {
        const width = tagWidth(tag, SMALL_BOLD);
        drawTag(canvas, tag, SMALL_BOLD, boxAt(TEXT_WIDTH - width, width, 0, 0).x, firstLine);
      }
      drawStack(canvas, when, boxAt(0, TEXT_WIDTH, heights[0], heights[1]), 'start');
      drawStack(canvas, details, boxAt(0, TEXT_WIDTH, heights[0] + heights[1], heightOfStack(details)), 'start');
      if (hasStrip) drawStrip(canvas, activity, block.monday, referenceDay, y + heights[0] + 1);
    },
  };
}

function drawStrip(canvas: Canvas, activity: Activity, monday: Day, referenceDay: Day, y: number): void {
  const strip = stripBox(canvas, y, STRIP.height);
  canvas.rect(strip, 'none', RULE.fine);
  canvas.stroke(
    WEEK.map((index) => (index > 0 ? down(dayBox(strip, index).x, y, STRIP.height) : '')).join(''),
    RULE.fine,
  );
  const marks = dayMarksOf(activity, monday, WEEK.length);
  canvas.bars.days(statusOf(activity, referenceDay), marks, strip.x, y + STRIP.height / 2, DAY_WIDTH);
}

export function remarkOf(text: string): Piece {
  const stack = [paragraph(text, TEXT_WIDTH, SMALL_BOLD, 3)];
  const height = heightOfStack(stack) + 2 * ROW_PADDING;
  return {
    height,
    draw: (canvas, y) => {
      canvas.rect(panelBox(canvas, y, height), 'band');
      drawRule(canvas, y);
      drawStack(canvas, stack, inset(panelBox(canvas, y, height), PADDING), 'start');
    },
  };
}

function drawRule(canvas: Canvas, y: number): void {
  canvas.stroke(across(panelBox(canvas, y, 0).x, y, PANEL_WIDTH), RULE.medium);
}
