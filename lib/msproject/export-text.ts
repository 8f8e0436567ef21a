/** Project's limit for names and text fields. */
const MAX_LENGTH = 255;
const BREAKS = /[\0-\x1F\x7F\u2028\u2029]+/g;

/** Fits texts to Project's one-line fields, and counts those that it had to cut. */
export class TextFitter {
  shortened = 0;

  fit(text: string, room = MAX_LENGTH): string {
    const line = text.replace(BREAKS, ' ');
    if (line.length <= room) return line;
    this.shortened++;
    return line.slice(0, room).replace(/[\uD800-\uDBFF]$/, '');
  }
}

/** Hands out names that differ from each other in more than letter case. */
export class UniqueNames {
  /** The last number that each name was given. */
  private readonly taken = new Map<string, number>();

  constructor(reserved: readonly string[] = []) {
    reserved.forEach((name) => this.claim(name));
  }

  claim(wanted: string): string {
    const key = wanted.toLowerCase();
    let number = this.taken.get(key);
    let name = wanted;
    if (number !== undefined) {
      do name = `${wanted} (${++number})`;
      while (this.taken.has(name.toLowerCase()));
      this.taken.set(key, number);
    }
    this.taken.set(name.toLowerCase(), 1);
    return name;
  }
}
