import { decodeHTML } from 'entities/decode';

import { MEGABYTE } from '../io/limits';
import { tooLarge } from '../io/read-error';
import { detached } from '../io/text/pieces';
import type { P6Note } from './records';

/** P6 leaves a byte-order mark in some notes, itself or as its three bytes misread. */
const JUNK = /\uFEFF|ï»¿/g;
const UNSEEN = /<!--[^]*?(?:-->|$)|<(style|script|title)\b[^<>]*>[^]*?(?:<\/\1\s*>|$)/gi;
const LINE_BREAK = /<\/?(?:br|p|div|li|tr|h[1-6]|ul|ol|table|blockquote|pre|hr)\b[^<>]*>/gi;
const CELL_END = /<\/t[dh]\s*>/gi;
/** Each match costs Hermes far more than a tag does, so one takes the tags that stand together. */
const TAGS = /(?:<(?:\/?[a-zA-Z][\w:-]*(?:[\s/][^<>]*)?|[!?][^<>]*)>){1,100}/g;
const MARKUP = /<(?:\/[a-z]|!|(?:html|body|p|div|br|img|font|span)\b)/i;
/** XER writes a line end as 0x7F. */
const LINE_ENDS = /[\r\n\x7F]+/g;
const ODD_SPACE = /\s\s+|[\t\r\xA0]/g;
const NEEDS_TIDYING = /[^ -%'-~]| {2}/;

/** While it is decoded and tidied, a note can take three times its length in memory. */
const MAX_NOTES_LENGTH = 100 * MEGABYTE;

/** Takes the tags off each note as it arrives, since they are most of it, and refuses more text than would fit. */
export class NoteKeeper {
  private length = 0;

  /** Works on undecoded bytes too: no code page spells a letter with those of `<` and `>`. */
  keep(html: string): string {
    const note = withoutTags(html);
    this.length += note.length;
    if (this.length > MAX_NOTES_LENGTH) throw tooLarge();
    return detached(note);
  }
}

/** Each entry that has text, under the name of its topic. */
export function notesText(notes: readonly P6Note[], topicNames: ReadonlyMap<string, string>): string | null {
  const entries: string[] = [];
  for (let i = 0; i < notes.length; i++) {
    const text = tidied(notes[i].html);
    const topic = topicNames.get(notes[i].topicId ?? '');
    if (text) entries.push(topic ? `${topic}\n${text}` : text);
  }
  return entries.length > 0 ? entries.join('\n\n') : null;
}

/** Other tools write plain text here, whose line ends and angle brackets mean themselves. */
function withoutTags(note: string): string {
  const text = note.includes('\0') ? note.replace(/\0/g, '') : note;
  if (!MARKUP.test(text)) return text;
  return text
    .replace(UNSEEN, '')
    .replace(LINE_ENDS, ' ')
    .replace(LINE_BREAK, '\n')
    .replace(CELL_END, ' ')
    .replace(TAGS, '');
}

function tidied(note: string): string {
  const text = note.trim();
  if (!NEEDS_TIDYING.test(text)) return text;
  return decodeHTML(text.replace(JUNK, ''))
    .replace(ODD_SPACE, (space) => (/[\r\n]/.test(space) ? '\n' : ' '))
    .trim();
}
