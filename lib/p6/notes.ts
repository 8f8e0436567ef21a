import { decodeHTML } from 'entities/decode';

import type { P6Note } from './records';

/** P6 leaves a byte-order mark in some notes, itself or as its three bytes misread. */
const JUNK = /\uFEFF|ï»¿|\0/g;
const UNSEEN = /<!--[^]*?(?:-->|$)|<(style|script|title)\b[^<>]*>[^]*?(?:<\/\1\s*>|$)/gi;
const LINE_BREAK = /<\/?(?:br|p|div|li|tr|h[1-6]|ul|ol|table|blockquote|pre|hr)\b[^<>]*>/gi;
const CELL_END = /<\/t[dh]\s*>/gi;
const TAG = /<(?:\/?[a-z][\w:-]*(?:[\s/][^<>]*)?|[!?][^<>]*)>/gi;
const MARKUP = /<(?:\/[a-z]|!|(?:html|body|p|div|br|img|font|span)\b)/i;

/** Each entry that has text, under the name of its topic. */
export function notesText(notes: readonly P6Note[], topicNames: ReadonlyMap<string, string>): string | null {
  const entries: string[] = [];
  for (let i = 0; i < notes.length; i++) {
    const text = plainText(notes[i].html);
    const topic = topicNames.get(notes[i].topicId ?? '');
    if (text) entries.push(topic ? `${topic}\n${text}` : text);
  }
  return entries.length > 0 ? entries.join('\n\n') : null;
}

/** Other tools write plain text here, whose line ends and angle brackets mean themselves. */
function plainText(note: string): string {
  let text = note.replace(JUNK, '');
  if (MARKUP.test(text)) {
    text = text
      .replace(UNSEEN, '')
      .replace(/[\r\n]+/g, ' ')
      .replace(LINE_BREAK, '\n')
      .replace(CELL_END, ' ')
      .replace(TAG, '');
  }
  return decodeHTML(text)
    .replace(/\s{2,}|[\t\r\xA0]/g, (space) => (/[\r\n]/.test(space) ? '\n' : ' '))
    .trim();
}
