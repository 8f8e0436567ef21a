const MARKER = '%R\t';
/** A row counts only with the next one's marker, since it could otherwise continue on the following line. */
const ROW_END = `\\r?\\n${MARKER}`;
const CELL = '[^\\t-\\r]*';
const UNQUOTED_CELL = '([^\\t-\\r"][^\\t-\\r]*|)';
const BARE_CELL = '([!#-~]*)';
/** Each match has a cost of its own, so one takes as many narrow rows as have this many needed cells. */
const CELLS_PER_MATCH = 32;
const UNWANTED_ROWS = new RegExp(`${MARKER}(?:.*${ROW_END}){1,200}`, 'y');

/** Takes the rows at `from` that stand just as P6 writes them, and returns where the first other line starts. */
export type TakeRows = (text: string, from: number) => number;

export const passOverRows: TakeRows = (text, from) => {
  let at = from;
  for (UNWANTED_ROWS.lastIndex = at; UNWANTED_ROWS.test(text); UNWANTED_ROWS.lastIndex = at) {
    at = UNWANTED_ROWS.lastIndex - MARKER.length;
  }
  return at;
};

export interface RowForm {
  /** The places of the needed cells are in rising order. */
  places: readonly number[];
  /** These needed cells hold a key, and so no space. */
  keyPlaces: readonly number[];
  /** How many cells a row must have. Null lets any follow the needed ones. */
  width: number | null;
}

/** Cuts out only the needed cells, and hands `visit` the same array each time. */
export function rowTaker({ places, keyPlaces, width }: RowForm, visit: (cells: string[]) => void): TakeRows {
  const count = places.length;
  const cells = new Array<string>(width ?? places[count - 1] + 1).fill('');
  const patternAt = (place: number): string =>
    keyPlaces.includes(place) ? BARE_CELL : places.includes(place) ? UNQUOTED_CELL : CELL;
  const spelled = cells.map((_, place) => patternAt(place)).slice(1);
  const row = spelled.join('\t') + (width === null ? '(?:\t.*|)' : '') + ROW_END;
  const moreRows = Math.floor(CELLS_PER_MATCH / count);
  const pattern = new RegExp(MARKER + row + `(?:${row}`.repeat(moreRows) + '|)'.repeat(moreRows), 'y');

  return (text, from) => {
    for (let at = from; ; at = pattern.lastIndex - MARKER.length) {
      pattern.lastIndex = at;
      const match = pattern.exec(text);
      if (match === null) return at;
      for (let first = 1; match[first] !== undefined; first += count) {
        for (let i = 0; i < count; i++) cells[places[i]] = match[first + i];
        visit(cells);
      }
    }
  };
}
