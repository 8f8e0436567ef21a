import { directionMark, startsRightToLeft } from '../../wording/plain-text';
import { pointsPerUnit, textWidth, unitWidth, type Font } from './text-width';

const IDEOGRAPH = /[\u2e80-\u9fff\uf900-\ufaff\uff00-\uffef]/;
/** Marks, second halves of a pair, and closing punctuation belong to what stands before them. */
const NEVER_FIRST = /[\p{M}\p{Cf}\p{Pe}\udc00-\udfff、。，．：；！？ー,.]/u;
const NEVER_LAST = /[\p{Ps}\u200d\u094d]/u;
const ELLIPSIS = '…';
/** Absorbs rounding, where a column was made exactly as wide as its text. */
const SLACK = 0.01;

/** Breaks one line of text into lines that fit. The last ends in an ellipsis if more than `maxLines` were needed. */
export function wrap(text: string, width: number, font: Font, maxLines: number, rules = BEST_FIRST): string[] {
  const lines = textWidth(text, font) <= width + SLACK ? [text] : breakLines(text, width, font, maxLines, rules);
  // Each line is drawn by itself, so each must be told the direction of the whole.
  if (startsRightToLeft(text)) return lines.map((line) => `\u202b${line}\u202c`);
  return lines.map((line) => directionMark(line, false) + line);
}

/** Breaks at spaces before anywhere else, also between ideographs, whose words only the spaces mark. */
export function wrapAtSpaces(text: string, width: number, font: Font, maxLines: number): string[] {
  return wrap(text, width, font, maxLines, [isAtSpace, ...BEST_FIRST]);
}

/** Leaves a span of dates one place to break: after its dash. */
export const withDatesWhole = (span: string): string => span.replace(/(?<!–) /g, '\u00a0');

function breakLines(text: string, width: number, font: Font, maxLines: number, rules: BreakRule[]): string[] {
  const room = (width + SLACK) / pointsPerUnit(font);
  const lines: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = endOfFit(text, start, room);
    if (end < text.length && lines.length === maxLines - 1) {
      end = endOfFit(text, start, room - unitWidth(ELLIPSIS.charCodeAt(0)));
      lines.push(text.slice(start, lastBreak(text, start, end, keepsLettersWhole) ?? end).trimEnd() + ELLIPSIS);
      break;
    }
    if (end < text.length) end = bestBreak(text, start, end, rules);
    lines.push(text.slice(start, end).trimEnd());
    start = text[end] === ' ' ? end + 1 : end;
  }
  return lines;
}

/** Takes at least one unit, so that wrapping always moves on. */
function endOfFit(text: string, start: number, room: number): number {
  let end = start;
  while (end < text.length && (room -= unitWidth(text.charCodeAt(end))) >= 0) end++;
  return Math.max(end, start + 1);
}

type BreakRule = (before: string, after: string) => boolean;

function lastBreak(text: string, start: number, end: number, allows: BreakRule): number | null {
  for (let at = end; at > start; at--) if (allows(text[at - 1], text[at])) return at;
  return null;
}

const keepsLettersWhole: BreakRule = (before, after) => !NEVER_FIRST.test(after) && !NEVER_LAST.test(before);

const isAtSpace: BreakRule = (_, after) => after === ' ';

const isBetweenWords: BreakRule = (before, after) =>
  after === ' ' || (IDEOGRAPH.test(before + after) && keepsLettersWhole(before, after));

/** Inside a long ID or file name. */
const isAfterJoint: BreakRule = (before, after) => '-_/.'.includes(before) && keepsLettersWhole(before, after);

const BEST_FIRST = [isBetweenWords, isAfterJoint, keepsLettersWhole];

function bestBreak(text: string, start: number, end: number, rules: BreakRule[]): number {
  let at: number | null = null;
  for (let i = 0; at === null && i < rules.length; i++) at = lastBreak(text, start, end, rules[i]);
  return at ?? end;
}
