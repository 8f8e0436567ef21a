import { Utf8Writer } from '../../io/text/utf8-writer';
import { xmlText } from '../../io/xml/xml-text';
import type { Activity } from '../../model/schedule';
import { dayAt, isoDay, SERIAL_EPOCH } from '../../model/wall-time';
import type { Column } from '../table';
import { openingOf, STYLE } from './package';

const MAX_CELL_CHARACTERS = 32_767;
/** Excel counts a 29 February 1900, so programs disagree on the serial numbers before March. */
const FIRST_SERIAL_DAY = dayAt(1900, 3, 1);
const LOOKS_LIKE_FORMULA = /^[=+\-@]/;
/** A reader would take `_x0041_` for an escaped letter. */
const LOOKS_ESCAPED = /_(?=x[0-9a-f]{4}_)/gi;
/** In characters. A heading needs room for its filter button too. */
const WIDTH = { least: 12, most: 60, margin: 2, button: 3 };

/** Writes the rows of a sheet, and the table of strings that they refer to. */
export class SheetWriter {
  /** Texts that were too long for a cell. */
  cutCount = 0;
  private readonly rows = new Utf8Writer();
  private readonly strings = new Utf8Writer();
  /** Each text's cell, from the end of its address on. */
  private readonly textCells = new Map<string, string>();
  private readonly openings: string[];
  private readonly lengths: number[];
  private stringCount = 0;
  private rowCount = 1;

  constructor(private readonly columns: Column[]) {
    this.openings = columns.map((_, index) => `<c r="${lettersOf(index)}`);
    this.lengths = columns.map(({ heading }) => heading.length + WIDTH.button);
    this.strings.write(openingOf('sst'));
    const cells = columns.map(({ heading }, i) => `${this.openings[i]}1${this.addString(heading, STYLE.heading)}`);
    this.rows.write(`<row r="1">${cells.join('')}</row>`);
  }

  get range(): string {
    return `A1:${lettersOf(this.columns.length - 1)}${this.rowCount}`;
  }

  add(activity: Activity): void {
    const row = String(++this.rowCount);
    const parts = ['<row r="', row, '">'];
    for (let i = 0; i < this.columns.length; i++) {
      const cell = this.cellOf(i, activity);
      if (cell !== '') parts.push(this.openings[i], row, cell);
    }
    parts.push('</row>');
    this.rows.write(parts.join(''));
  }

  close(isRightToLeft: boolean): { sheet: Uint8Array[]; strings: Uint8Array[] } {
    const widths = this.lengths.map((length, i) => {
      const width = Math.max(WIDTH.least, Math.min(WIDTH.most, length + WIDTH.margin));
      return `<col min="${i + 1}" max="${i + 1}" width="${width}" customWidth="1"/>`;
    });
    const head = new Utf8Writer();
    head.write(`${openingOf('worksheet')}<dimension ref="${this.range}"/>
<sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(isRightToLeft)}">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>`);
    this.rows.write(`</sheetData><autoFilter ref="${this.range}"/></worksheet>`);
    this.strings.write('</sst>');
    return { sheet: head.close().concat(this.rows.close()), strings: this.strings.close() };
  }

  private cellOf(index: number, activity: Activity): string {
    const column = this.columns[index];
    if (column.type === 'text') return this.textCell(index, column.cellOf(activity));
    const value = column.cellOf(activity);
    if (value === null) return '';
    if (column.type === 'number') return `"><v>${value}</v></c>`;
    if (value < FIRST_SERIAL_DAY) return this.textCell(index, isoDay(value));
    return `" s="${STYLE.date}"><v>${value - SERIAL_EPOCH}</v></c>`;
  }

  private textCell(index: number, text: string): string {
    if (text === '') return '';
    if (text.length > this.lengths[index]) this.lengths[index] = text.length;
    let cell = this.textCells.get(text);
    if (cell === undefined) {
      cell = this.addString(text, LOOKS_LIKE_FORMULA.test(text) ? STYLE.text : null);
      this.textCells.set(text, cell);
    }
    return cell;
  }

  private addString(text: string, style: number | null): string {
    if (text.length > MAX_CELL_CHARACTERS) {
      text = `${text.slice(0, MAX_CELL_CHARACTERS - 1)}…`;
      this.cutCount++;
    }
    if (text.includes('_')) text = text.replace(LOOKS_ESCAPED, '_x005F_');
    const keepsSpaces = text !== text.trim() || text.includes('\n');
    this.strings.write(`<si><t${keepsSpaces ? ' xml:space="preserve"' : ''}>${xmlText(text)}</t></si>`);
    return `"${style === null ? '' : ` s="${style}"`} t="s"><v>${this.stringCount++}</v></c>`;
  }
}

/** A, B, … Z, AA, AB. */
function lettersOf(index: number): string {
  return (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}
