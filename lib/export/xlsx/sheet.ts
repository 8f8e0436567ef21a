import { Utf8Writer } from '../../io/text/utf8-writer';
import { xmlText } from '../../io/xml/xml-text';
import { dayAt, isoDay, SERIAL_EPOCH, type Day } from '../../model/wall-time';
import type { Paper } from '../page/paper';
import { openingOf } from './package';
import { StyleSheet, type CellStyle } from './styles';

const MAX_CELL_CHARACTERS = 32_767;
/** Excel counts a 29 February 1900, so programs disagree on the serial numbers before March. */
const FIRST_SERIAL_DAY = dayAt(1900, 3, 1);
const LOOKS_LIKE_FORMULA = /^[=+\-@]/;
/** A reader would take `_x0041_` for an escaped letter. */
const LOOKS_ESCAPED = /_(?=x[0-9a-f]{4}_)/gi;

/** A cell's XML from the end of its address on. Empty for no cell. */
export type Cell = string;

/** Makes cells of one style. A missing value gives a blank cell. */
export interface CellMaker {
  text(text: string): Cell;
  number(value: number | null): Cell;
  day(day: Day | null): Cell;
}

export interface SheetSetUp {
  /** Excel counts widths in characters. */
  widths: number[];
  /** Rows count from 1. This one carries the filters, and is frozen with those above it. */
  headingRow: number;
  isRightToLeft: boolean;
  /** Columns count from 0. These are too narrow for a filter's button. */
  narrowColumns?: number[];
  /** Each is a range such as `A1:C1`. */
  merged?: string[];
  /** Prints landscape, one page wide, with the headings on each page. */
  paper?: Paper;
}

export interface WrittenSheet {
  sheet: Uint8Array[];
  strings: Uint8Array[];
  styles: string;
  /** It is a range such as `A1:Q20`. */
  filterRange: string;
  /** This many rows repeat on each printed page. */
  printedHeadingRows: number;
}

/** Writes the rows of a sheet, and the strings and styles that they refer to. */
export class SheetWriter {
  /** Texts that were too long for a cell. */
  cutCount = 0;
  rowCount = 0;
  private readonly rows = new Utf8Writer();
  private readonly strings = new Utf8Writer();
  private readonly styles = new StyleSheet();
  /** There is one for each column. */
  private readonly openings: string[] = [];
  private stringCount = 0;

  constructor() {
    this.strings.write(openingOf('sst'));
  }

  /** Make one for many cells: it stores each of its texts once. */
  cellsOf(style: CellStyle): CellMaker {
    const attributeOf = (index: number): string => (index === 0 ? '"' : `" s="${index}"`);
    const own = attributeOf(this.styles.indexOf(style));
    const quoted = attributeOf(this.styles.indexOf({ ...style, isQuoted: true }));
    const blank = style.frame || style.fill ? `${own}/>` : '';
    const known = new Map<string, Cell>([['', blank]]);
    const text = (value: string): Cell => {
      let cell = known.get(value);
      if (cell === undefined) {
        cell = `${LOOKS_LIKE_FORMULA.test(value) ? quoted : own} t="s"><v>${this.addString(value)}</v></c>`;
        known.set(value, cell);
      }
      return cell;
    };
    const number = (value: number | null): Cell => (value === null ? blank : `${own}><v>${value}</v></c>`);
    const day = (value: Day | null): Cell => {
      if (value === null) return blank;
      return value < FIRST_SERIAL_DAY ? text(isoDay(value)) : number(value - SERIAL_EPOCH);
    };
    return { text, number, day };
  }

  /** `height` is in points. */
  addRow(cells: Cell[], height?: number): void {
    const row = String(++this.rowCount);
    while (this.openings.length < cells.length) this.openings.push(`<c r="${lettersOf(this.openings.length)}`);
    const parts = ['<row r="', row, height === undefined ? '">' : `" ht="${height}" customHeight="1">`];
    for (let i = 0; i < cells.length; i++) if (cells[i] !== '') parts.push(this.openings[i], row, cells[i]);
    parts.push('</row>');
    this.rows.write(parts.join(''));
  }

  close({ widths, headingRow, isRightToLeft, narrowColumns = [], merged = [], paper }: SheetSetUp): WrittenSheet {
    const lastCell = `${lettersOf(widths.length - 1)}${this.rowCount}`;
    const filterRange = `A${headingRow}:${lastCell}`;
    const columns = widths.map((width, i) => `<col min="${i + 1}" max="${i + 1}" width="${width}" customWidth="1"/>`);
    const head = new Utf8Writer();
    head.write(`${openingOf('worksheet')}${paper ? '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>' : ''}
<dimension ref="A1:${lastCell}"/>
<sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(isRightToLeft)}"${paper ? ' showGridLines="0"' : ''}>
<pane ySplit="${headingRow}" topLeftCell="A${headingRow + 1}" activePane="bottomLeft" state="frozen"/>
</sheetView></sheetViews>
<cols>${columns.join('')}</cols><sheetData>`);

    // The filter spans the narrow columns too, or sorting would tear the rows apart.
    const buttonless = narrowColumns.map((index) => `<filterColumn colId="${index}" hiddenButton="1"/>`);
    const merges = merged.map((range) => `<mergeCell ref="${range}"/>`).join('');
    this.rows.write(`</sheetData><autoFilter ref="${filterRange}">${buttonless.join('')}</autoFilter>`);
    this.rows.write(`${merges && `<mergeCells>${merges}</mergeCells>`}${paper ? printSetUp(paper) : ''}</worksheet>`);
    this.strings.write('</sst>');
    return {
      sheet: head.close().concat(this.rows.close()),
      strings: this.strings.close(),
      styles: this.styles.xml,
      filterRange,
      printedHeadingRows: paper ? headingRow : 0,
    };
  }

  private addString(text: string): number {
    if (text.length > MAX_CELL_CHARACTERS) {
      text = `${text.slice(0, MAX_CELL_CHARACTERS - 1)}…`;
      this.cutCount++;
    }
    if (text.includes('_')) text = text.replace(LOOKS_ESCAPED, '_x005F_');
    const keepsSpaces = text !== text.trim() || text.includes('\n');
    this.strings.write(`<si><t${keepsSpaces ? ' xml:space="preserve"' : ''}>${xmlText(text)}</t></si>`);
    return this.stringCount++;
  }
}

function printSetUp(paper: Paper): string {
  return `<pageMargins left="0.3" right="0.3" top="0.35" bottom="0.5" header="0.2" footer="0.25"/>
<pageSetup paperSize="${paper === 'A4' ? 9 : 1}" orientation="landscape" fitToWidth="1" fitToHeight="0"/>
<headerFooter><oddFooter>&amp;R&amp;P / &amp;N</oddFooter></headerFooter>`;
}

/** Cells of one row, such as `A1:C1`. Rows count from 1, and columns from 0. */
export function rangeOf(row: number, firstColumn: number, count: number): string {
  return `${lettersOf(firstColumn)}${row}:${lettersOf(firstColumn + count - 1)}${row}`;
}

/** Columns run A to Z, and then AA, AB. */
function lettersOf(index: number): string {
  return (index >= 26 ? lettersOf(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}
