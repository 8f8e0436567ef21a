import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { foldedNamesOf, foldedPlace } from './folded-names';

/** Pairs the same work in two files of a job. */
export interface Match {
  earlier: Project;
  /** Its name differs where the work was renamed. */
  earlierOf(activity: Activity): Activity | null;
  laterOf(earlierActivity: Activity): Activity | null;
}

interface Row {
  activity: Activity;
  name: string;
  place: string;
}

interface Sides {
  earlier: Row[];
  later: Row[];
}

const SIDES = ['earlier', 'later'] as const;
/** Chinese and Japanese put no spaces between words, so each of their characters counts as one. */
const WORD = /[\u3040-\u9fff]|[^\s!-/:-@[-`{-~\u2010-\u2027\u3000-\u9fff]+/g;

/** Each step works on the rows that those before it left. The order of rows plays no part. */
export async function matchActivities(earlier: Project, later: Project, pacer: Pacer): Promise<Match> {
  const all: Sides = { earlier: await rowsOf(earlier, pacer), later: await rowsOf(later, pacer) };
  const earlierByLater = new Map<Activity, Activity>();
  const laterByEarlier = new Map<Activity, Activity>();
  const pair = (before: Row, now: Row): void => {
    earlierByLater.set(now.activity, before.activity);
    laterByEarlier.set(before.activity, now.activity);
  };
  let left = all;
  const step = async (labelOf: (row: Row) => string, pairUp: (group: Sides) => void): Promise<void> => {
    if (left.earlier.length === 0 || left.later.length === 0) return;
    await pacer.each(Array.from((await groupsOf(left, labelOf, pacer)).values()), pairUp);
    left = {
      earlier: left.earlier.filter(({ activity }) => !laterByEarlier.has(activity)),
      later: left.later.filter(({ activity }) => !earlierByLater.has(activity)),
    };
  };
  // Only a file that repeats a key has more than one row to a side here.
  const byDates = ({ earlier: before, later: now }: Sides): void => {
    if (before.length + now.length > 2) [before, now].forEach((rows) => rows.sort(compareDates));
    for (let i = 0; i < before.length && i < now.length; i++) pair(before[i], now[i]);
  };
  const ifAlone = (group: Sides, isSame: (before: Row, now: Row) => boolean = () => true): void => {
    if (isOneEach(group) && isSame(group.earlier[0], group.later[0])) pair(group.earlier[0], group.later[0]);
  };

  await step(({ activity, name, place }) => `${activity.key}\n${name}\n${place}`, byDates);
  // Planners renumber, and "Hang doors" stands on every floor, so the place counts for more than the key.
  await step(
    ({ name, place }) => `${name}\n${place}`,
    (group) => ifAlone(group),
  );
  await step(({ activity, name }) => `${activity.key}\n${name}`, byDates);
  const namesakes = await namesakesOf(left.later, all, pacer);
  await step(
    ({ name }) => name,
    (group) => ifAlone(group, ({ name }) => isOneEach(namesakes.get(name)!)),
  );
  if (earlierByLater.size * 2 >= Math.min(all.earlier.length, all.later.length)) {
    await step(
      ({ activity }) => activity.key,
      (group) => ifAlone(group, isReworded),
    );
  }
  return {
    earlier,
    earlierOf: (activity) => earlierByLater.get(activity) ?? null,
    laterOf: (activity) => laterByEarlier.get(activity) ?? null,
  };
}

async function rowsOf(project: Project, pacer: Pacer): Promise<Row[]> {
  const names = await foldedNamesOf(project, pacer);
  const rows: Row[] = [];
  await pacer.each(project.activities, (activity, index) =>
    rows.push({ activity, name: names[index], place: foldedPlace(project, activity) }),
  );
  return rows;
}

async function groupsOf(rows: Sides, labelOf: (row: Row) => string, pacer: Pacer): Promise<Map<string, Sides>> {
  const groups = new Map<string, Sides>();
  for (const side of SIDES) {
    await pacer.each(rows[side], (row) => {
      const label = labelOf(row);
      let group = groups.get(label);
      if (!group) groups.set(label, (group = { earlier: [], later: [] }));
      group[side].push(row);
    });
  }
  return groups;
}

/** By name, every row of the two whole files that is named like one of these. */
function namesakesOf(rows: Row[], all: Sides, pacer: Pacer): Promise<Map<string, Sides>> {
  const names = new Set(rows.map(({ name }) => name));
  const [earlier, later] = SIDES.map((side) => all[side].filter(({ name }) => names.has(name)));
  return groupsOf({ earlier, later }, ({ name }) => name, pacer);
}

const isOneEach = ({ earlier, later }: Sides): boolean => earlier.length === 1 && later.length === 1;

/** A key that comes back under a name with little in common was reused for other work. */
function isReworded(before: Row, now: Row): boolean {
  const [old, current] = [before, now].map(({ name }) => new Set(name.match(WORD)));
  const shared = Array.from(old).filter((word) => current.has(word)).length;
  return shared > 0 && shared * 2 >= Math.min(old.size, current.size);
}

function compareDates({ activity: a }: Row, { activity: b }: Row): number {
  return (
    (a.start ?? 0) - (b.start ?? 0) || (a.finish ?? 0) - (b.finish ?? 0) || Number(b.isComplete) - Number(a.isComplete)
  );
}
