import type { ByteSource } from '../../io/byte-source';
import { MAX_RECORD_BYTES } from '../../io/limits';
import type { Pacer } from '../../io/pacer';
import { tooLarge, unreadable } from '../../io/read-error';
import { readLines, type LinesRead } from '../../io/text/lines';
import { splitFields } from './fields';
import { NO_RECORD } from './layout';

interface RecordsRead extends LinesRead {
  separator: string;
  header: string[];
}

/** `fields[0]` is the record's number as written. */
type Visit = (record: number, fields: string[], separator: string) => void;

/** An unusual separator must recur before the version, or a title such as `MPX-export` would pass for the header. */
const HEADER = /^[ \t]*"?MPX"?(?=[,;\t]|([^\w ]).*\1"?\d\.\d)(.)/i;
const LONGEST_RECORD_NUMBER = 8;

/** Visits each record after the header, and as `NO_RECORD` each other line that holds text. */
export async function readRecords(source: ByteSource, pacer: Pacer, visit: Visit): Promise<RecordsRead> {
  const framer = new RecordFramer(visit);
  const lines = await readLines(source, pacer, (line) => framer.push(line));
  if (framer.header.length === 0) throw unreadable('unknownKind');
  if (!framer.closeOpenRecord() && !lines.endsWithLineEnd) throw unreadable('cutShort');
  return { ...lines, separator: framer.separator, header: framer.header };
}

class RecordFramer {
  separator = '';
  header: string[] = [];
  /** The lines of a record with an open quote. A spreadsheet writes line breaks in notes that way. */
  private open: string[] = [];
  private openLength = 0;

  constructor(private readonly visit: Visit) {}

  push(line: string): void {
    if (this.separator === '') return this.findHeader(line);
    const record = this.numberOf(line);
    if (record === NO_RECORD) {
      if (this.open.length > 0) this.keepOpen(line);
      else this.visitStray(line);
      return;
    }
    if (this.open.length > 0) this.closeOpenRecord();
    const fields = splitFields(line, this.separator, false);
    if (fields) this.visit(record, fields, this.separator);
    else this.keepOpen(line);
  }

  /** Returns false if the record's quote never closed. */
  closeOpenRecord(): boolean {
    if (this.open.length === 0) return true;
    const text = this.open.join('\n');
    const whole = splitFields(text, this.separator, false);
    this.visit(this.numberOf(text), whole ?? splitFields(this.open[0], this.separator, true)!, this.separator);
    if (!whole) this.open.slice(1).forEach((line) => this.visitStray(line));
    this.open = [];
    this.openLength = 0;
    return whole !== null;
  }

  private visitStray(line: string): void {
    if (/\w/.test(line)) this.visit(NO_RECORD, splitFields(line, this.separator, true)!, this.separator);
  }

  private findHeader(line: string): void {
    const match = HEADER.exec(line);
    if (!match) return;
    this.separator = match[2];
    this.header = splitFields(line.trimStart(), this.separator, true)!;
  }

  private numberOf(line: string): number {
    const end = line.indexOf(this.separator);
    if (end === 2) {
      const tens = line.charCodeAt(0) - 48;
      const ones = line.charCodeAt(1) - 48;
      if (tens >= 0 && tens <= 9 && ones >= 0 && ones <= 9) return tens * 10 + ones;
    }
    const start = line.slice(0, end < 0 || end > LONGEST_RECORD_NUMBER ? LONGEST_RECORD_NUMBER : end);
    return Number(/^ *"?(\d\d?)"? *$/.exec(start)?.[1] ?? NO_RECORD);
  }

  private keepOpen(line: string): void {
    this.openLength += line.length + 1;
    if (this.openLength > MAX_RECORD_BYTES) throw tooLarge();
    this.open.push(line);
  }
}
