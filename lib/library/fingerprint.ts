import { foldedName, foldedNamesOf } from '../changes/folded-names';
import type { Pacer } from '../io/pacer';
import type { Project, ReadWarnings, Schedule } from '../model/schedule';
import { statusDayOf } from '../model/status';
import { dayOf, type Day } from '../model/wall-time';

/** The index holds these, since they order a job's files and Home shows them. */
export interface ProjectFacts extends Pick<
  Project,
  'id' | 'name' | 'dataDate' | 'savedAt' | 'finishDate' | 'percentComplete'
> {
  statusDay: Day | null;
  activityCount: number;
  finishedCount: number;
  subprojectCount: number;
  mayBeIncomplete: boolean;
  /** A hash of every activity's key, name, days and done flag, in any order. */
  digest: number;
}

/** This is enough to recognise a project by. It holds activity names only as hashes. */
export interface Fingerprint {
  facts: ProjectFacts;
  /** Each distinct name is here once. */
  names: number[];
  /** Each activity's key and name, as one hash. */
  work: number[];
  /** Beside each entry of `work`, the day that it finished, or null while it has not. */
  finishedDays: (Day | null)[];
}

/** A file's summary has a fingerprint for each of its projects. It can always be made again from the copy. */
export type Summary = Fingerprint[];

export async function summaryOf({ projects, warnings }: Schedule, pacer: Pacer): Promise<Summary> {
  const summary: Summary = [];
  for (const project of projects) summary.push(await fingerprintOf(project, warnings, pacer));
  return summary;
}

async function fingerprintOf(project: Project, warnings: ReadWarnings, pacer: Pacer): Promise<Fingerprint> {
  const foldedNames = await foldedNamesOf(project, pacer);
  const nameHashes = new Map<string, number>();
  const work: number[] = [];
  const finishedDays: (Day | null)[] = [];
  let finishedCount = 0;
  let digest = 0;
  await pacer.each(project.activities, ({ key, start, finish, actualFinish, isComplete }, index) => {
    const name = foldedNames[index];
    let nameHash = nameHashes.get(name);
    if (nameHash === undefined) nameHashes.set(name, (nameHash = hashOf(name)));
    const hash = hashOf(key, nameHash);
    work.push(hash);
    finishedDays.push(isComplete ? dayOf(actualFinish ?? finish ?? 0) : null);
    if (isComplete) finishedCount++;
    digest = (digest + mixed(mixed(mixed(hash, dayOf(start ?? 0)), dayOf(finish ?? 0)), isComplete ? 1 : 0)) | 0;
  });

  const { id, name, dataDate, savedAt, finishDate, percentComplete } = project;
  const facts: ProjectFacts = {
    ...{ id, name, dataDate, savedAt, finishDate, percentComplete, finishedCount, digest },
    statusDay: statusDayOf(project),
    activityCount: work.length,
    subprojectCount: project.subprojectFiles.length,
    mayBeIncomplete: warnings.mayBeIncomplete,
  };
  return { facts, names: Array.from(nameHashes.values()), work, finishedDays };
}

/** Takes names that are not yet a project, such as a file's while its code page is still open. */
export async function nameHashesOf(names: readonly string[], pacer: Pacer): Promise<Set<number>> {
  const hashes = new Set<number>();
  await pacer.each(names, (name) => hashes.add(hashOf(foldedName(name))));
  return hashes;
}

/** It multiplies plainly, since a call of `Math.imul` for each character is slow on Hermes. */
export function hashOf(text: string, seed = text.length): number {
  let hash = seed;
  for (let i = 0; i < text.length; i++) hash = (hash * 65_599 + text.charCodeAt(i)) | 0;
  return hash;
}

/** It is not linear, so that two activities that swap dates change the sum. */
function mixed(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, 0x9e3779b1);
  return product ^ (product >>> 15);
}
