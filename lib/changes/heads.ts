import type { Pacer } from '../io/pacer';
import type { Activity, Project } from '../model/schedule';
import { isStarted } from '../model/status';
import { createWaitFinder, roomOf, timeAt, type End, type Wait } from '../model/waits';
import { daysBetween, type Comparison } from './comparison';

/** An activity at the top of a chain of later starts. */
export interface Head {
  activity: Activity;
  /** Its followers hang on this date of it. */
  end: End;
  /** That date is this many calendar days later than before. Null says that the activity is new. */
  days: number | null;
  /** They stand in outline order. */
  followers: Activity[];
}

/** A link that leaves more working days than this is not what sets the start. */
const MOST_ROOM_DAYS = 2;

/** Traces each later start back along the links that leave it no room. The largest head comes first. */
export async function headsOf(project: Project, comparison: Comparison, pacer: Pacer): Promise<Head[]> {
  const daysLater = (activity: Activity, end: End): number | null => {
    const before = comparison.earlierOf(activity);
    return before && (daysBetween(timeAt(before, end), timeAt(activity, end)) ?? 0);
  };
  // Work that a partial file lacked is not new.
  const hasSlipped = ({ activity, awaits }: Wait): boolean =>
    (daysLater(activity, awaits) ?? Number(comparison.areBothWhole)) > 0;

  const waitsOf = createWaitFinder(project, { takes: () => true, rankOf: () => 0 });
  const drivers = new Map<Activity, Wait>();
  await pacer.each(project.activities, (activity) => {
    const change = comparison.changeOf(activity);
    if (change?.kind !== 'moved' || change.startDays <= 0 || isStarted(activity)) return;
    const waits = waitsOf(activity);
    const rooms = waits.map((wait) => roomOf(project, wait, activity));
    const least = rooms.reduce((smallest, room) => Math.min(smallest, room), MOST_ROOM_DAYS);
    const driver = waits.find((wait, index) => rooms[index] === least && hasSlipped(wait));
    if (driver) drivers.set(activity, driver);
  });

  const topWaits = new Map<Activity, Wait>();
  const heads = new Map<Activity, Head>();
  await pacer.each(Array.from(drivers.keys()), (follower) => {
    const { activity, awaits } = topWaitOf(follower, drivers, topWaits);
    if (activity === follower) return;
    if (!heads.has(activity))
      heads.set(activity, { activity, end: awaits, days: daysLater(activity, awaits), followers: [] });
    heads.get(activity)!.followers.push(follower);
  });
  return Array.from(heads.values()).sort(
    (a, b) => b.followers.length - a.followers.length || a.activity.sortOrder - b.activity.sortOrder,
  );
}

/** Follows drivers back to the last link, or to where they close a cycle. Each is walked once, since `known` keeps the result. */
function topWaitOf(follower: Activity, drivers: Map<Activity, Wait>, known: Map<Activity, Wait>): Wait {
  const chain = new Set<Activity>();
  let top = drivers.get(follower)!;
  for (let at = follower; drivers.has(at) && !chain.has(at); at = top.activity) {
    top = known.get(at) ?? drivers.get(at)!;
    if (known.has(at)) break;
    chain.add(at);
  }
  chain.forEach((activity) => known.set(activity, top));
  return top;
}
