const QUOTE = 34;
const SPACE = 32;
const OPENS_QUOTE = /^ *"/;
const QUOTED = /^ *"([^]*)" *$/;

/**
 * Splits a record. A quote that never closes gives null, since the record may go on in the next line, unless
 * `isWhole` says that it does not: then the quote is plain text.
 */
export function splitFields(record: string, separator: string, isWhole: boolean): string[] | null {
  const pieces = record.split(separator);
  if (!record.includes('"')) return pieces;
  let kept = 0;
  let canClose = true;
  for (let index = 0; index < pieces.length; index++) {
    let field = pieces[index];
    const first = field.charCodeAt(0);
    if (canClose && (first === QUOTE || (first === SPACE && OPENS_QUOTE.test(field)))) {
      const last = closingPiece(pieces, index);
      if (last >= 0) {
        field = unquoted(last === index ? field : pieces.slice(index, last + 1).join(separator));
        index = last;
      } else if (isWhole) canClose = false;
      else return null;
    }
    pieces[kept++] = field;
  }
  pieces.length = kept;
  return pieces;
}

/** The first piece at whose end the quotes pair up, or -1. */
function closingPiece(pieces: readonly string[], from: number): number {
  let isOpen = false;
  for (let index = from; index < pieces.length; index++) {
    const piece = pieces[index];
    for (let at = piece.indexOf('"'); at >= 0; at = piece.indexOf('"', at + 1)) isOpen = !isOpen;
    if (!isOpen) return index;
  }
  return -1;
}

/** A name such as `"A" block` only starts with a quote, and stays as it is. */
function unquoted(field: string): string {
  const last = field.length - 1;
  if (field.charCodeAt(0) === QUOTE && field.indexOf('"', 1) === last) return field.slice(1, last);
  return QUOTED.exec(field)?.[1].replace(/""/g, '"') ?? field;
}

export function joinFields(fields: readonly (string | number)[], separator: string): string {
  const texts = fields.map((field) =>
    typeof field === 'string' && (field.includes(separator) || field.includes('"'))
      ? `"${field.replace(/"/g, '""')}"`
      : field,
  );
  return texts.join(separator);
}
