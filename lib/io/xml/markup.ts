import { unreadable } from '../read-error';

/** One piece of markup, from its `<` up to `end`. */
export type Markup = { end: number } & (
  | { kind: 'start'; name: string; attributes: string; isEmpty: boolean }
  | { kind: 'end'; name: string }
  | { kind: 'cdata' | 'remark' | 'declaration' }
);

const DELIMITED = [
  { opening: '<!--', closing: '-->', kind: 'remark' },
  { opening: '<?', closing: '?>', kind: 'remark' },
  { opening: '<![CDATA[', closing: ']]>', kind: 'cdata' },
] as const;

const TAG = /<(\/?)([^\s<>/="'!]+)(?=[\s/>])([^<>"']{0,999}(?:(?:"[^<"]*"|'[^<']*')[^<>"']{0,999}){0,200})>/y;
/** A DOCTYPE ends at its `[`, so that each declaration inside is passed over by itself and none is ever read. */
const DECLARATION = /<![A-Za-z][^>["']*(?:(?:"[^"]*"|'[^']*')[^>["']*){0,200}[>[]/y;
const DOCUMENT_START = /^[ \t\0\uFEFF\xEF\xBB\xBF]*<|<\?xml\s/m;

/** The markup whose `<` is at `at`, in any spelling that XML allows. Null when the text ends inside it. */
export function markupAt(text: string, at: number): Markup | null {
  TAG.lastIndex = at;
  const tag = text[at + 1] === '?' ? null : TAG.exec(text);
  if (tag) {
    const end = TAG.lastIndex;
    if (tag[1]) return { kind: 'end', name: tag[2], end };
    const isEmpty = tag[3].endsWith('/');
    return { kind: 'start', name: tag[2], attributes: isEmpty ? tag[3].slice(0, -1) : tag[3], isEmpty, end };
  }
  const delimited = DELIMITED.find(({ opening }) => text.startsWith(opening, at));
  if (delimited) {
    const closingAt = text.indexOf(delimited.closing, at + delimited.opening.length);
    return closingAt < 0 ? null : { kind: delimited.kind, end: closingAt + delimited.closing.length };
  }
  if (/^<![A-Za-z]/.test(text.slice(at, at + 3))) {
    DECLARATION.lastIndex = at;
    return DECLARATION.test(text) ? { kind: 'declaration', end: DECLARATION.lastIndex } : null;
  }
  if (text.includes('<', at + 1)) throw unreadable('damaged');
  return null;
}

/** Where the XML starts, under any title lines. -1 when the text ends before that. */
export function documentStartIn(text: string): number {
  const start = DOCUMENT_START.exec(text);
  return start ? start.index + start[0].indexOf('<') : -1;
}
