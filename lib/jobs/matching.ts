import type { Pacer } from '../io/pacer';
import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { wbsPath } from '../model/wbs-path';
import { foldedName, foldedNamesOf } from './folded-names';

interface Row {
  activity: Activity;
  name: string;
  project: Project;
}

/** Rows by what they must have in common to match. */
type Groups = Map<string, { earlier: Row[]; later: Row[] }>;

const [NOBODY, SEVERAL] = [-1, -2];

/** Pairs each activity of the later version with the same work in the earlier one. The order of rows plays no part. */
export async function matchActivities(
  earlier: Project,
  later: Project,
  pacer: Pacer,
): Promise<Map<Activity, Activity>> {
  const pairs = new Map<Activity, Activity>();
  let left = await pairUnchanged(earlier, later, pairs, pacer);

  const match = async (groupOf: (row: Row) => string, twins: 'pairByDates' | 'leave'): Promise<void> => {
    if (left.earlier.length === 0 || left.later.length === 0) return;
    const groups: Groups = new Map();
    for (const side of ['earlier', 'later'] as const) {
      await pacer.each(left[side], (row) => {
        const label = groupOf(row);
        let group = groups.get(label);
        if (!group) groups.set(label, (group = { earlier: [], later: [] }));
        group[side].push(row);
      });
    }
    left = { earlier: [], later: [] };
    await pacer.each(Array.from(groups.values()), ({ earlier: before, later: now }) => {
      const hasTwins = before.length > 1 || now.length > 1;
      if (hasTwins && twins === 'pairByDates') [before, now].forEach((rows) => rows.sort(byDates));
      const count = hasTwins && twins === 'leave' ? 0 : Math.min(before.length, now.length);
      for (let i = 0; i < count; i++) pairs.set(now[i].activity, before[i].activity);
      for (let i = count; i < before.length; i++) left.earlier.push(before[i]);
      for (let i = count; i < now.length; i++) left.later.push(now[i]);
    });
  };

  const keyAndName = ({ activity, name }: Row): string => `${activity.key}\n${name}`;
  // Only a file that repeats a key has any left for these two.
  await match((row) => `${keyAndName(row)}\n${placeOf(row)}`, 'pairByDates');
  await match(keyAndName, 'pairByDates');
  const keysHeld = pairs.size * 2 >= Math.min(earlier.activities.length, later.activities.length);

  // Planners renumber and rebuild.
  await match((row) => `${row.name}\n${placeOf(row)}`, 'leave');
  await match(({ name }) => name, 'leave');
  if (keysHeld) await match(({ activity }) => activity.key, 'leave');
  return pairs;
}

/** Most work has a key of its own and the name that it had. Pairing that first spares it the groups. Returns the rest. */
async function pairUnchanged(
  earlier: Project,
  later: Project,
  pairs: Map<Activity, Activity>,
  pacer: Pacer,
): Promise<{ earlier: Row[]; later: Row[] }> {
  const [before, now] = [await rowsOf(earlier, pacer), await rowsOf(later, pacer)];
  // The index of the one earlier row with a key, and then of the one later row with that key.
  const indexByKey = new Map<string, number>();
  const partners = new Int32Array(before.length).fill(NOBODY);
  await pacer.each(before, ({ activity: { key } }, index) =>
    indexByKey.set(key, indexByKey.has(key) ? SEVERAL : index),
  );
  await pacer.each(now, ({ activity: { key } }, index) => {
    const own = indexByKey.get(key) ?? NOBODY;
    if (own >= 0) partners[own] = partners[own] === NOBODY ? index : SEVERAL;
  });
  const isPaired = new Uint8Array(now.length);
  const rest: Row[] = [];
  await pacer.each(before, (row, index) => {
    const partner = partners[index];
    if (partner < 0 || now[partner].name !== row.name) return void rest.push(row);
    pairs.set(now[partner].activity, row.activity);
    isPaired[partner] = 1;
  });
  return { earlier: rest, later: now.filter((_, index) => !isPaired[index]) };
}

async function rowsOf(project: Project, pacer: Pacer): Promise<Row[]> {
  const names = await foldedNamesOf(project, pacer);
  return project.activities.map((activity, index) => ({ activity, name: names[index], project }));
}

const placesOf = oncePer((project: Project) => ({
  texts: new Map<string | null, string>(),
  // A branch that holds the whole job is its title, which planners change with each update.
  titleLevels: project.wbs.filter(({ depth }) => depth === 0).length === 1 ? 1 : 0,
}));

function placeOf({ project, activity: { wbsId } }: Row): string {
  const { texts, titleLevels } = placesOf(project);
  let text = texts.get(wbsId);
  if (text === undefined) {
    const path = wbsPath(project, wbsId).slice(titleLevels);
    texts.set(wbsId, (text = path.map(({ name, code }) => foldedName(name || code)).join('\n')));
  }
  return text;
}

function byDates({ activity: a }: Row, { activity: b }: Row): number {
  return (
    (a.start ?? 0) - (b.start ?? 0) || (a.finish ?? 0) - (b.finish ?? 0) || Number(b.isComplete) - Number(a.isComplete)
  );
}
