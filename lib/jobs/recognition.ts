import { dayOf } from '../model/wall-time';
import type { Arrival, Fingerprint, VersionAge } from './fingerprint';

export type Verdict = 'sure' | 'likely' | 'no';

export interface Likeness {
  verdict: Verdict;
  /** The same activities on the same dates. */
  isIdentical: boolean;
  /** Work that the kept version has finished is unfinished here, or finished on another day. */
  finishedWorkDisagrees: boolean;
  /** From 0 to 1: how much of their names and finished work the two have in common. */
  closeness: number;
}

/** A builder's template gives two houses the same keys and names, but not the same finished days. */
const FINISHED_TO_BE_SURE = 3;
const VERDICT_RANKS: Record<Verdict, number> = { no: 0, likely: 1, sure: 2 };

/** Whether the arriving project is a version of the job that `kept` is one of. */
export function likenessOf(arrival: Arrival, kept: Fingerprint): Likeness {
  const { names, activityCount, digest } = arrival.fingerprint;
  const sharedNames = sharedNameCount(arrival.names, kept);
  if (sharedNames === 0) return { verdict: 'no', isIdentical: false, finishedWorkDisagrees: false, closeness: 0 };

  let finishedInBoth = 0;
  let onSameDay = 0;
  let reopened = 0;
  for (let i = 0; i < kept.finished.length; i++) {
    const day = arrival.finishedDays.get(kept.finished[i]);
    if (day !== undefined) finishedInBoth++;
    else if (arrival.unfinished.has(kept.finished[i])) reopened++;
    if (day === kept.finishedDays[i]) onSameDay++;
  }
  const allNames = names.length + kept.names.length - sharedNames;
  return {
    verdict: finishedInBoth >= FINISHED_TO_BE_SURE && onSameDay * 2 > finishedInBoth ? 'sure' : 'likely',
    isIdentical: digest === kept.digest && activityCount === kept.activityCount,
    finishedWorkDisagrees: reopened > 0 || onSameDay < finishedInBoth,
    closeness: (sharedNames + onSameDay) / (allNames + finishedInBoth + reopened),
  };
}

/** 0 where under half of the smaller one's names are in the other, which makes them different jobs. */
export function sharedNameCount(names: ReadonlySet<number>, kept: Fingerprint): number {
  let shared = 0;
  for (let i = 0; i < kept.names.length; i++) if (names.has(kept.names[i])) shared++;
  return shared * 2 < Math.min(names.size, kept.names.length) ? 0 : shared;
}

/** Sorts the best match first. */
export function byLikeness(a: Likeness, b: Likeness): number {
  return (
    Number(b.isIdentical) - Number(a.isIdentical) ||
    VERDICT_RANKS[b.verdict] - VERDICT_RANKS[a.verdict] ||
    b.closeness - a.closeness
  );
}

/** Positive where `a` is the newer version, and 0 for a tie. Finished work decides what the data dates leave open. */
export function compareAges(a: VersionAge, b: VersionAge): number {
  const days = a.dataDate === null || b.dataDate === null ? 0 : dayOf(a.dataDate) - dayOf(b.dataDate);
  return days || a.finishedCount - b.finishedCount;
}
