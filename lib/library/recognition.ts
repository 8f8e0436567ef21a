import { foldedName } from '../changes/folded-names';
import { oncePer } from '../model/once-per';
import { dayOf } from '../model/wall-time';
import type { Fingerprint, Summary } from './fingerprint';
import { compareAges, hasSameWork } from './order';

export type Verdict = 'sure' | 'likely' | 'no';

export interface Likeness {
  verdict: Verdict;
  hasSameName: boolean;
  /** The two have this share of their names and finished work in common. */
  closeness: number;
}

/** Two houses of one template share keys, names, and their first few finished rows. */
const FINISHED_TO_BE_SURE = 10;
const VERDICT_RANKS: Record<Verdict, number> = { no: 0, likely: 1, sure: 2 };

/** An arriving project is held against many others, so only it is indexed. */
const indexOf = oncePer(({ names, work }: Fingerprint) => {
  const places = new Map<number, number>();
  for (let i = 0; i < work.length; i++) places.set(work[i], i);
  return { names: new Set(names), places };
});

/** Judges whether two projects are one job. */
export function likenessOf(arriving: Fingerprint, kept: Fingerprint, hasSameFileName: boolean): Likeness {
  const [a, b] = [arriving.facts, kept.facts];
  const hasSameName = foldedName(a.name) === foldedName(b.name);
  const isNamedAlike = hasSameFileName && hasSameName;
  const shared = sharedNameCount(indexOf(arriving).names, kept);
  const fewest = Math.max(Math.min(arriving.names.length, kept.names.length), 1);
  if (shared * 4 < fewest) return { verdict: isNamedAlike ? 'likely' : 'no', hasSameName, closeness: 0 };

  const { finished, agreeing } = finishedWorkOf(arriving, kept);
  // A builder updates all the houses of one site on the same day.
  const areSiblings =
    !hasSameName && a.dataDate !== null && b.dataDate !== null && dayOf(a.dataDate) === dayOf(b.dataDate);
  const isProven =
    (agreeing >= FINISHED_TO_BE_SURE && agreeing * 3 >= finished * 2) ||
    (isNamedAlike && agreeing === finished) ||
    (hasSameName && hasSameWork(a, b));
  return {
    verdict: shared * 2 >= fewest && isProven && !areSiblings ? 'sure' : 'likely',
    hasSameName,
    closeness: (shared + agreeing) / (arriving.names.length + kept.names.length - shared + finished),
  };
}

/** Of the older project's finished work that the other has too, how much ended on the same day in both. */
function finishedWorkOf(arriving: Fingerprint, kept: Fingerprint): { finished: number; agreeing: number } {
  const { places } = indexOf(arriving);
  const isKeptOlder = compareAges(arriving.facts, kept.facts) >= 0;
  let finished = 0;
  let agreeing = 0;
  for (let i = 0; i < kept.work.length; i++) {
    const place = places.get(kept.work[i]);
    if (place === undefined) continue;
    const day = arriving.finishedDays[place];
    if ((isKeptOlder ? kept.finishedDays[i] : day) === null) continue;
    finished++;
    if (day === kept.finishedDays[i]) agreeing++;
  }
  return { finished, agreeing };
}

export function sharedNameCount(names: ReadonlySet<number>, kept: Fingerprint): number {
  let shared = 0;
  for (let i = 0; i < kept.names.length; i++) if (names.has(kept.names[i])) shared++;
  return shared;
}

/** Sorts the best match first. Between houses of one template, the name tells more than the work does. */
export function byLikeness(a: Likeness, b: Likeness): number {
  return (
    VERDICT_RANKS[b.verdict] - VERDICT_RANKS[a.verdict] ||
    Number(b.hasSameName) - Number(a.hasSameName) ||
    b.closeness - a.closeness
  );
}

/** The project of another file that is most like this one, whatever the verdict. */
export function mostAlike(own: Summary, project: Fingerprint, other: Summary): [Fingerprint, Likeness] {
  const tieRankOf = (one: Fingerprint): number =>
    2 * Number(one.facts.id === project.facts.id) + Number(other.indexOf(one) === own.indexOf(project));
  return other
    .map((one): [Fingerprint, Likeness] => [one, likenessOf(project, one, true)])
    .sort(([a, aLikeness], [b, bLikeness]) => byLikeness(aLikeness, bLikeness) || tieRankOf(b) - tieRankOf(a))[0];
}

/** Finds a project in another file. Each must be the other's best match, or a new house would take its neighbour's past. */
export function counterpartOf(own: Summary, projectId: string, other: Summary): Fingerprint | null {
  if (own.length === 1 && other.length === 1) return other[0];
  const project = own.find(({ facts }) => facts.id === projectId);
  if (!project) return null;
  const [best, { verdict }] = mostAlike(own, project, other);
  return verdict !== 'no' && mostAlike(other, best, own)[0] === project ? best : null;
}
