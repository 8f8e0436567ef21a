import type { Pacer } from '../../io/pacer';
import { isoWallTime, type WallTime } from '../../model/wall-time';
import type { CodePageWriter } from '../../writing/code-page-writer';

type Cell = string | number;
/** Each column has a constant, or a way to get its cell from a row. Text must be fitted and `quoted`. */
export type Layout<Row> = Record<string, Cell | ((row: Row, index: number) => Cell)>;

/** The file holds one project, and one row in each table that P6 needs only to refer to. */
export const ONLY_ID = 1;

export class TableWriter {
  private readonly dates = new Map<WallTime, string>();

  constructor(
    private readonly out: CodePageWriter,
    private readonly pacer: Pacer,
  ) {}

  /** A table without rows is left out. */
  async table<Row>(name: string, rows: readonly Row[], layout: Layout<Row>): Promise<void> {
    if (rows.length === 0) return;
    this.out.line(`%T\t${name}`);
    this.out.line(['%F', ...Object.keys(layout)].join('\t'));
    await this.pacer.each(rows, this.rowWriter(layout));
  }

  readonly date = (time: WallTime | null): string => {
    if (time === null) return '';
    let text = this.dates.get(time);
    if (text === undefined) this.dates.set(time, (text = isoWallTime(time, ' ')));
    return text;
  };

  /** Constant cells are joined once, so that a row costs only its own values. */
  private rowWriter<Row>(layout: Layout<Row>): (row: Row, index: number) => void {
    const cells: Cell[] = ['%R'];
    const places: number[] = [];
    const getters: ((row: Row, index: number) => Cell)[] = [];
    for (const cell of Object.values(layout)) {
      const last = cells.length - 1;
      if (typeof cell === 'function') {
        places.push(cells.push('') - 1);
        getters.push(cell);
      } else if (places[places.length - 1] === last) cells.push(cell);
      else cells[last] += `\t${cell}`;
    }
    return (row, index) => {
      for (let i = 0; i < getters.length; i++) cells[places[i]] = getters[i](row, index);
      this.out.line(cells.join('\t'));
    };
  }
}

/** P6 numbers rows from 1. */
export function rowId(_row: unknown, index: number): number {
  return index + 1;
}

export function quoted(text: string): string {
  return text.includes('"') ? text.replace(/"/g, '""') : text;
}

export function decimal(value: number | null): Cell {
  return value === null ? '' : Math.round(value * 1e6) / 1e6;
}

export function flag(value: boolean): string {
  return value ? 'Y' : 'N';
}

/** Gives one value to each of several columns. */
export function all<Value>(value: Value, columns: string): Record<string, Value> {
  return Object.fromEntries(columns.split(' ').map((column) => [column, value]));
}
