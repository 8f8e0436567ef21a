/** No record has nearly this many. The limit bounds the cost of a line that is all separators. */
const MAX_FIELDS = 4096;

/**
 * Splits a record. A quote that never closes gives null, since the record may go on in the next line, unless
 * `isWhole` says that it does not: then the quote is plain text.
 */
export function splitFields(record: string, separator: string, isWhole: boolean): string[] | null {
  let quote = record.indexOf('"');
  if (quote < 0) return record.split(separator, MAX_FIELDS);
  let fields: string[] = [];
  let from = 0;
  while (quote >= 0 && fields.length < MAX_FIELDS) {
    const start = record.lastIndexOf(separator, quote) + 1;
    // A quote inside a field, as in `6" pipe`, opens nothing.
    const opens = isBlank(record, start, quote);
    const close = opens ? closingQuote(record, quote) : quote;
    if (close < 0 && !isWhole) return null;
    if (close < 0) break;
    const next = record.indexOf(separator, close);
    const end = next < 0 ? record.length : next;
    if (start > from) fields = fields.concat(record.slice(from, start - 1).split(separator, MAX_FIELDS));
    const isQuoted = opens && isBlank(record, close + 1, end);
    fields.push(isQuoted ? undoubled(record.slice(quote + 1, close)) : record.slice(start, end));
    from = end + 1;
    quote = record.indexOf('"', from);
  }
  return from > record.length ? fields : fields.concat(record.slice(from).split(separator, MAX_FIELDS));
}

function closingQuote(record: string, opening: number): number {
  let at = record.indexOf('"', opening + 1);
  while (at >= 0 && record[at + 1] === '"') at = record.indexOf('"', at + 2);
  return at;
}

function isBlank(record: string, from: number, to: number): boolean {
  return from === to || /^ *$/.test(record.slice(from, to));
}

function undoubled(text: string): string {
  return text.includes('"') ? text.replace(/""/g, '"') : text;
}

export function joinFields(fields: readonly (string | number)[], separator: string): string {
  const texts = fields.map((field) =>
    typeof field === 'string' && (field.includes(separator) || field.includes('"'))
      ? `"${field.replace(/"/g, '""')}"`
      : field,
  );
  return texts.join(separator);
}

/** A spreadsheet pads every record with empty fields to the width of the widest. */
export function withoutPadding(fields: readonly string[]): string[] {
  let end = fields.length;
  while (end > 0 && fields[end - 1] === '') end--;
  return fields.slice(0, end);
}
