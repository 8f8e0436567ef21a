const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
/** Embeddings, overrides and isolates reach past the text that holds them. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const NEEDS_TIDYING = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]|[^\S ]|^ | $| {2}/;

/** Schedule text made fit to stand inside a line of ours: no line ends, control characters or runs of spaces. */
export function oneLine(text: string): string {
  if (!NEEDS_TIDYING.test(text)) return text;
  return text
    .replace(DIRECTION_CONTROLS, '')
    .replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ')
    .trim();
}

function hasRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/** Its first letter or direction mark decides, also in a line of an Arabic page that has only digits and Latin names. */
export function startsRightToLeft(text: string): boolean {
  return (
    (hasRightToLeft(text) || text.includes('\u200f')) &&
    /^[^\p{L}\u200e]*[\u200f\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u.test(text)
  );
}

/** The invisible mark that keeps `text` from pulling a neighbouring date or number into its own direction. */
export function directionMark(text: string, isRightToLeft: boolean): string {
  if (isRightToLeft) return '\u200f';
  return hasRightToLeft(text) ? '\u200e' : '';
}

/** In a right-to-left line, an ID such as "001.PROJ." would lose its digits and last dot to the other end. */
function inOwnOrder(part: string): string {
  return /[a-z]/i.test(part) && !hasRightToLeft(part) ? `\u200e${part}\u200e` : part;
}

/** Leaves out empty parts, and keeps the others in reading order whatever their scripts. */
export function joinParts(parts: readonly string[], isRightToLeft: boolean, separator = ' · '): string {
  const mark = directionMark(parts.join(''), isRightToLeft);
  return parts
    .filter((part) => part !== '')
    .map((part) => mark + (isRightToLeft ? inOwnOrder(part) : part) + mark)
    .join(separator);
}

/** Gives "Ann, Bo, +3". */
export function firstNames(names: readonly string[], most: number, isRightToLeft: boolean): string {
  if (names.length < 2) return oneLine(names[0] ?? '');
  const shown = names.length > most ? [...names.slice(0, most), `+${names.length - most}`] : names;
  return joinParts(shown.map(oneLine), isRightToLeft, ', ');
}
