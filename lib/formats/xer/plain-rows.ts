const MARKER = '%R\t';
/** A row counts only with the next one's marker, since it could otherwise continue on the following line. */
const ROW_END = `\\r?\\n${MARKER}`;
const CELL = '[^\\t-\\r]*';
const UNQUOTED_CELL = '([^\\t-\\r"][^\\t-\\r]*|)';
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

/**
 * Cuts out only the cells at `places`, which are in rising order, and hands `visit` the same array each time. With a
 * `width`, a row must have exactly that many cells.
 */
export function rowTaker(places: readonly number[], width: number | null, visit: (cells: string[]) => void): TakeRows {
  const count = places.length;
  const cells = new Array<string>(width ?? places[count - 1] + 1).fill('');
  const spelled = cells.map((_, place) => (places.includes(place) ? UNQUOTED_CELL : CELL)).slice(1);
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
