import { tooLarge } from '../../io/read-error';
import { NameSample } from '../../io/text/name-sample';
import type { WallTime } from '../../model/wall-time';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import type { LinkTerms } from './predecessors';
import type { Duration } from './quantities';
import { Spellings } from './spellings';

/** Links, assignments and the like share this limit, which stops a file before they fill the memory. */
const MAX_OTHER_ROWS = 5 * MAX_TASK_ROWS;

/** The values of all kinds of record, and what they add up to. */
export class ValuePool {
  readonly sample = new NameSample();
  readonly dates = new Spellings<WallTime>(this.sample);
  readonly durations = new Spellings<Duration>(this.sample);
  readonly percents = new Spellings<number>(this.sample);
  readonly flags = new Spellings<boolean>(this.sample);
  readonly linkTerms = new Spellings<LinkTerms>(this.sample);
  unreadableValues = 0;
  private otherRows = 0;

  wholeNumber(field: string | undefined): number | null {
    if (!field) return null;
    const number = +field;
    if (number % 1 === 0 && (number !== 0 || field.includes('0'))) return number;
    if (/\d/.test(field)) this.unreadableValues++;
    return null;
  }

  count(rows: number): void {
    this.otherRows += rows;
    if (this.otherRows > MAX_OTHER_ROWS) throw tooLarge();
  }
}
