import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import { dayOf, type Day, type WallTime } from '../model/wall-time';
import { foldedName, foldedNamesOf } from './folded-names';

/** What tells which of two versions is the newer. */
export interface VersionAge {
  dataDate: WallTime | null;
  finishedCount: number;
}

/** As much of a version as recognising it takes. It is plain JSON, and holds names only as hashes. */
export interface Fingerprint extends VersionAge {
  activityCount: number;
  /** The distinct activity names. */
  names: number[];
  /** The key and name of each finished activity, and beside it the day that it finished. */
  finished: number[];
  finishedDays: (Day | null)[];
  /** Every activity's key, name, dates and done flag, in any order. */
  digest: number;
}

/** The project that is being opened, made ready to be held against many fingerprints. */
export interface Arrival {
  fingerprint: Fingerprint;
  names: ReadonlySet<number>;
  /** By key and name. */
  finishedDays: ReadonlyMap<number, Day | null>;
  unfinished: ReadonlySet<number>;
}

const arrivals = new WeakMap<Project, Arrival>();

/** Recognising a project and storing its list both need this, so it is kept. */
export async function arrivalOf(project: Project, pacer: Pacer): Promise<Arrival> {
  if (!arrivals.has(project)) arrivals.set(project, await newArrival(project, pacer));
  return arrivals.get(project)!;
}

async function newArrival(project: Project, pacer: Pacer): Promise<Arrival> {
  const foldedNames = await foldedNamesOf(project, pacer);
  const nameHashes = new Map<string, number>();
  const finishedDays = new Map<number, Day | null>();
  const unfinished = new Set<number>();
  let finishedCount = 0;
  let digest = 0;
  await pacer.each(project.activities, ({ key, start, finish, actualFinish, isComplete }, index) => {
    const name = foldedNames[index];
    let nameHash = nameHashes.get(name);
    if (nameHash === undefined) nameHashes.set(name, (nameHash = hashOfName(name)));
    const work = hashOf(key, nameHash);
    if (isComplete) {
      const finishedAt = actualFinish ?? finish;
      finishedDays.set(work, finishedAt === null ? null : dayOf(finishedAt));
      finishedCount++;
    } else {
      unfinished.add(work);
    }
    digest = (digest + mixed(mixed(mixed(work, start ?? -1), finish ?? -1), isComplete ? 1 : 0)) | 0;
  });

  const names = Array.from(nameHashes.values());
  const fingerprint: Fingerprint = {
    dataDate: project.dataDate,
    finishedCount,
    activityCount: project.activities.length,
    names,
    finished: Array.from(finishedDays.keys()),
    finishedDays: Array.from(finishedDays.values()),
    digest,
  };
  await pacer.step();
  return { fingerprint, names: new Set(names), finishedDays, unfinished };
}

/** For names that are not yet a project, such as a file's while its code page is still open. */
export async function nameHashesOf(names: readonly string[], pacer: Pacer): Promise<Set<number>> {
  const hashes = new Set<number>();
  await pacer.each(names, (name) => hashes.add(hashOfName(foldedName(name))));
  return hashes;
}

function hashOfName(folded: string): number {
  return hashOf(folded, folded.length);
}

/** A plain multiplication, since a call of `Math.imul` for each character is slow on Hermes. */
function hashOf(text: string, seed: number): number {
  let hash = seed;
  for (let i = 0; i < text.length; i++) hash = (hash * 65_599 + text.charCodeAt(i)) | 0;
  return hash;
}

/** Not linear, so that two activities that swap dates change the sum. */
function mixed(hash: number, value: number): number {
  const product = Math.imul(hash ^ value, 0x9e3779b1);
  return product ^ (product >>> 15);
}

export function isFingerprint(value: unknown): value is Fingerprint {
  const { dataDate, finishedCount, activityCount, names, finished, finishedDays, digest } = Object(value);
  return (
    [dataDate ?? 0, finishedCount, activityCount, digest].every(Number.isFinite) &&
    [names, finished, finishedDays].every(Array.isArray)
  );
}
