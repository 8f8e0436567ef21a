import { MAX_RECORD_BYTES, MEGABYTE } from '../limits';
import { tooLarge } from '../read-error';

/** This is longer than a piece, so that the outcome never depends on where pieces end. */
const LONG = MEGABYTE / 4;
/** What a part takes in memory beside its text. */
const PART_BYTES = 32;
/** The data of a picture that was pasted into a note. XER writes its line ends as 0x7F, and XML may escape them. */
const PICTURE_DATA = /;base64,(?:[\w+/=\r\n\x7F]+|&#\w{2,3};)+/g;

/** Gathers one line or value from its parts. A long one loses its pictures, which no screen shows, as they arrive. */
export class LongText {
  private parts: string[] = [];
  private heldBytes = 0;
  private added = 0;
  private sweepAt = LONG;

  add(part: string): void {
    this.parts.push(part);
    this.heldBytes += part.length + PART_BYTES;
    this.added += part.length;
    if (this.heldBytes >= this.sweepAt) this.sweep();
  }

  whole(): string {
    if (this.added >= LONG) this.sweep();
    return this.parts.join('');
  }

  private sweep(): void {
    const joined = this.parts.join('');
    const text = this.added >= LONG ? joined.replace(PICTURE_DATA, ';base64,') : joined;
    if (text.length > MAX_RECORD_BYTES) throw tooLarge();
    this.parts = [text];
    this.heldBytes = text.length;
    // Each sweep starts from the top, so the text has to double before the next.
    this.sweepAt = Math.max(LONG, 2 * text.length);
  }
}
