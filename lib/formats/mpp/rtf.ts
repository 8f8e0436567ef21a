import { MAX_NESTING } from '../../io/limits';
import type { Binary } from '../../io/ole/binary';
import { WESTERN_CODE_PAGE } from './values';

/** Bytes in a code page or, without one, finished text. */
export interface TextRun {
  codePage: number | null;
  text: string;
}

const CODE_PAGE_BY_CHARSET = new Map([
  [0, 1252],
  [77, 10000],
  [128, 932],
  [129, 949],
  [134, 936],
  [136, 950],
  [161, 1253],
  [162, 1254],
  [163, 1258],
  [177, 1255],
  [178, 1256],
  [186, 1257],
  [204, 1251],
  [222, 874],
  [238, 1250],
]);
const HIDDEN_GROUPS = new Set(['*', 'fonttbl', 'colortbl', 'stylesheet', 'info', 'pict', 'object']);
const CHARACTERS = new Map(
  Object.entries({
    par: '\n',
    line: '\n',
    row: '\n',
    '\n': '\n',
    '\r': '\n',
    tab: '\t',
    cell: '\t',
    '\\': '\\',
    '{': '{',
    '}': '}',
    '~': '\u00A0',
    _: '-',
    lquote: '‘',
    rquote: '’',
    ldblquote: '“',
    rdblquote: '”',
    bullet: '•',
    endash: '–',
    emdash: '—',
  }),
);
const PLAIN_TEXT = /[^\\{}\r\n\0]{1,8192}/y;
const HIGH_BYTE = /[^\0-\x7F]/;
const [END, LINE_FEED, RETURN, SPACE, QUOTE, MINUS, BACKSLASH, OPEN, CLOSE] = Array.from("\0\n\r '-\\{}", (character) =>
  character.charCodeAt(0),
);

interface Group {
  font: number | null;
  /** How many characters follow each `\u` for readers that don't know it. */
  substituteLength: number;
  isHidden: boolean;
}

/** Reduces RTF to its text. It works in steps, since a note can hold megabytes of pictures. */
export class RtfReader {
  readonly runs: TextRun[] = [];
  isTooDeep = false;

  private at = 0;
  private group: Group = { font: null, substituteLength: 1, isHidden: false };
  private readonly outerGroups: Group[] = [];
  private readonly fontCodePages = new Map<number | null, number | undefined>();
  private defaultFont: number | null = null;
  private defaultCodePage = WESTERN_CODE_PAGE;
  private substituteLeft = 0;

  constructor(private readonly rtf: Binary) {}

  /** Reads about that many more bytes, and says whether any are left. */
  advance(bytes: number): boolean {
    const { rtf } = this;
    const stop = this.at + bytes;
    while (this.at < rtf.length) {
      if (this.at >= stop) return true;
      const code = rtf.charCodeAt(this.at++);
      if (code === BACKSLASH) this.readControl();
      else if (code === OPEN) this.openGroup();
      else if (code === CLOSE) this.closeGroup();
      else if (code === END) this.at = rtf.length;
      else if (code !== RETURN && code !== LINE_FEED) this.readPlainText();
    }
    return false;
  }

  private openGroup(): void {
    const { font, substituteLength, isHidden } = this.group;
    this.isTooDeep = this.outerGroups.push(this.group) > MAX_NESTING;
    if (this.isTooDeep) this.at = this.rtf.length;
    this.group = { font, substituteLength, isHidden };
    this.substituteLeft = 0;
  }

  private closeGroup(): void {
    this.group = this.outerGroups.pop() ?? this.group;
    if (this.outerGroups.length === 0) this.at = this.rtf.length;
    this.substituteLeft = 0;
  }

  private readPlainText(): void {
    const from = (PLAIN_TEXT.lastIndex = this.at - 1);
    PLAIN_TEXT.test(this.rtf);
    this.at = PLAIN_TEXT.lastIndex;
    if (!this.group.isHidden) this.addBytes(this.rtf.slice(from, this.at));
  }

  private readControl(): void {
    const { rtf } = this;
    const from = this.at;
    let at = from;
    let code = rtf.charCodeAt(at);
    if (code === QUOTE) {
      const byte = parseInt(rtf.slice(at + 1, (this.at = at + 3)), 16);
      if (byte > 0 && !this.group.isHidden) this.addBytes(String.fromCharCode(byte));
      return;
    }
    while ((code | 0x20) >= 0x61 && (code | 0x20) <= 0x7a && at - from < 32) code = rtf.charCodeAt(++at);
    if (at === from) return this.obey(rtf.charAt(this.at++), 0);
    const word = rtf.slice(from, at);
    const sign = code === MINUS ? -1 : 1;
    if (sign < 0) code = rtf.charCodeAt(++at);
    let number = 0;
    for (; code >= 0x30 && code <= 0x39 && at - from < 48; code = rtf.charCodeAt(++at))
      number = number * 10 + code - 0x30;
    this.at = code === SPACE ? at + 1 : at;
    this.obey(word, sign * number);
  }

  private obey(word: string, number: number): void {
    const { group } = this;
    if (word === 'f') group.font = number;
    else if (word === 'fcharset') this.fontCodePages.set(group.font, CODE_PAGE_BY_CHARSET.get(number));
    else if (word === 'bin') this.at += Math.max(0, number);
    else if (group.isHidden) return;
    else if (word === 'uc') group.substituteLength = Math.max(0, number);
    else if (word === 'deff') this.defaultFont = number;
    else if (word === 'ansicpg') this.defaultCodePage = number || WESTERN_CODE_PAGE;
    else if (word === 'plain') group.font = null;
    else if (word === 'u') this.addUnicode(number);
    else if (HIDDEN_GROUPS.has(word)) group.isHidden = true;
    else if (CHARACTERS.has(word)) this.addCharacter(CHARACTERS.get(word)!);
  }

  private addUnicode(unit: number): void {
    if (unit !== 0) this.add(String.fromCharCode(unit), null);
    this.substituteLeft = this.group.substituteLength;
  }

  /** An escaped backslash or brace may be the second byte of an East Asian character. */
  private addCharacter(character: string): void {
    if (character < '\x80') this.addBytes(character);
    else if (this.substituteLeft > 0) this.substituteLeft -= 1;
    else this.add(character, null);
  }

  /** Bytes in a row stay in one run, as a character can take two, and the second can look like ASCII. */
  private addBytes(all: Binary): void {
    const bytes = this.substituteLeft > 0 ? all.slice(this.substituteLeft) : all;
    this.substituteLeft -= all.length - bytes.length;
    if (bytes === '') return;
    const codePage = this.fontCodePages.get(this.group.font ?? this.defaultFont) ?? this.defaultCodePage;
    const isOpen = this.runs.length > 0 && this.runs[this.runs.length - 1].codePage === codePage;
    this.add(bytes, isOpen || HIGH_BYTE.test(bytes) ? codePage : null);
  }

  private add(text: string, codePage: number | null): void {
    const last = this.runs.length > 0 ? this.runs[this.runs.length - 1] : null;
    if (last && last.codePage === codePage) last.text += text;
    else this.runs.push({ codePage, text });
  }
}
