const NEEDS_CARE = /[\0-\x1F\x7F"]/;

/** Fits text into P6's fields, and counts what had to be cut. */
export class TextFitter {
  shortenedCount = 0;

  cell(text: string, maxLength: number): string {
    return escaped(this.cut(text, maxLength));
  }

  /** For a field that P6 wants filled and unique whatever its letter case. A repeat gets its row's number. */
  key(text: string, maxLength: number, taken: Set<string>, rowNumber: number): string {
    const wanted = this.cut(text.replace(/[\0- \x7F]+/g, ' ').trim(), maxLength) || String(rowNumber);
    let key = wanted;
    for (let number = rowNumber; taken.has(key.toLowerCase()); number++) {
      key = `${head(wanted, maxLength - `-${number}`.length)}-${number}`;
    }
    taken.add(key.toLowerCase());
    return escaped(key);
  }

  private cut(text: string, maxLength: number): string {
    if (text.length <= maxLength) return text;
    this.shortenedCount++;
    return head(text, maxLength);
  }
}

function head(text: string, length: number): string {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$|\s+$/, '');
}

function escaped(text: string): string {
  return NEEDS_CARE.test(text) ? text.replace(/[\0-\x1F\x7F]+/g, ' ').replace(/"/g, '""') : text;
}
