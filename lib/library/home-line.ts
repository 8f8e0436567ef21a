import type { Day } from '../model/wall-time';
import { countsOn, type WeekCount } from '../queries/week-counts';
import type { TradeChoice, TradeChoices } from '../trades/choices';
import { hashOf } from './fingerprint';
import { shownProjectOf, type Job, type RecentFile } from './job';

export interface HomeLine extends WeekCount {
  choices: TradeChoice[];
}

/** A hash of all that the weekly counts depend on. */
export function basisOfCounts({ id, encoding, facts }: RecentFile, trades: TradeChoices, language: string): number {
  return hashOf(JSON.stringify([id, encoding, facts.id, trades, language]));
}

/** Null for a job that is not running, and for one without counts for its newest file and its trade. */
export function homeLineOf(job: Job, today: Day, language: string): HomeLine | null {
  const [file] = job.files;
  const trades = shownProjectOf({ job, file })?.trades;
  if (!trades || job.weekCounts?.basis !== basisOfCounts(file, trades, language)) return null;
  const count = countsOn(job.weekCounts.counts, today);
  return count && { ...count, choices: trades.choices };
}
