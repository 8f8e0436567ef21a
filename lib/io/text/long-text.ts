import { MAX_RECORD_BYTES, MEGABYTE } from '../limits';
import { tooLarge } from '../read-error';

/** Longer than a piece, so that the outcome never depends on where pieces end. */
const LONG = MEGABYTE / 4;
/** The data of a picture that was pasted into a note. XER writes its line ends as 0x7F, and XML may escape them. */
const PICTURE_DATA = /;base64,(?:[\w+/=\r\n\x7F]+|&#\w{2,3};)+/g;

/** Gathers one line or value from its parts. A long one loses its pictures, which no screen shows, as they arrive. */
export class LongText {
  private parts: string[] = [];
  private length = 0;
  private added = 0;
  private sweepAt = LONG;

  add(part: string): void {
    this.parts.push(part);
    this.length += part.length;
    this.added += part.length;
    if (this.length >= this.sweepAt) this.sweep();
  }

  whole(): string {
    if (this.added >= LONG) this.sweep();
    return this.parts.join('');
  }

  private sweep(): void {
    const text = this.parts.join('').replace(PICTURE_DATA, ';base64,');
    if (text.length > MAX_RECORD_BYTES) throw tooLarge();
    this.parts = [text];
    this.length = text.length;
    // Each sweep starts from the top, so the text has to double before the next.
    this.sweepAt = Math.max(LONG, 2 * text.length);
  }
}
