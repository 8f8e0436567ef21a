import type { PartialSides } from '../changes/comparison';
import { dayOf, type Day } from '../model/wall-time';
import type { ProjectFacts } from './fingerprint';
import type { EarlierFile, Job, RecentFile, ReplacedFile } from './job';

export type Dated = Pick<ProjectFacts, 'dataDate' | 'savedAt' | 'statusDay'>;

/** A file's day is its data date, or else the day that it was last saved, or else its latest actual date. */
export function fileDayOf({ dataDate, savedAt, statusDay }: Dated): Day | null {
  const time = dataDate ?? savedAt;
  return time === null ? statusDay : dayOf(time);
}

/** A file that was cut short, a filtered extract, or a master saved with a subproject collapsed. */
export function isPartialBeside(facts: ProjectFacts, other: ProjectFacts): boolean {
  return (
    facts.mayBeIncomplete ||
    facts.activityCount * 2 < other.activityCount ||
    facts.subprojectCount > other.subprojectCount
  );
}

export function hasSameWork(a: ProjectFacts, b: ProjectFacts): boolean {
  return a.digest === b.digest && a.activityCount === b.activityCount;
}

const BEFORE_ANY_DAY = -1_000_000;

/** Positive where `a` is the newer, and 0 for a full tie. */
export function compareAges(a: ProjectFacts, b: ProjectFacts): number {
  return (
    (fileDayOf(a) ?? BEFORE_ANY_DAY) - (fileDayOf(b) ?? BEFORE_ANY_DAY) ||
    a.finishedCount - b.finishedCount ||
    (a.savedAt ?? 0) - (b.savedAt ?? 0) ||
    Number(isPartialBeside(b, a)) - Number(isPartialBeside(a, b))
  );
}

/** Puts the newest first. The order follows from the files alone, so it is the same however they came to the job. */
export function inOrder(job: Job): Job {
  const byArrival = [...job.files].sort((a, b) => b.arrival - a.arrival);
  const files = byArrival.sort((a, b) => compareAges(b.facts, a.facts));
  const saidNewest = job.saidNewest.filter(({ fileId }) => files.some(({ id }) => id === fileId));
  for (const { fileId, olderIds } of saidNewest) {
    const from = files.findIndex(({ id }) => id === fileId);
    const to = files.findIndex(({ id }) => olderIds.includes(id));
    if (to >= 0 && to < from) files.splice(to, 0, ...files.splice(from, 1));
  }
  return { ...job, files, saidNewest };
}

export interface Baseline extends PartialSides {
  /** It is null where no older file differs. */
  earlier: RecentFile | ReplacedFile | null;
}

/** Chooses what a project is compared with, among the older files that hold it. They come newest first. */
export function baselineOf(facts: ProjectFacts, olderFiles: (RecentFile | ReplacedFile)[]): Baseline {
  const isPartialAmong = (one: ProjectFacts, files: EarlierFile[]): boolean =>
    one.mayBeIncomplete || files.some((other) => isPartialBeside(one, other.facts));
  const differing = olderFiles.filter((file) => !hasSameWork(file.facts, facts));
  const whole = differing.find(
    (file, index) => !isPartialBeside(file.facts, facts) && !isPartialAmong(file.facts, differing.slice(index + 1)),
  );
  return {
    earlier: whole ?? differing[0] ?? null,
    isEarlierPartial: !whole,
    isLaterPartial: isPartialAmong(facts, olderFiles),
  };
}
