import type { Activity, Project } from '../model/schedule';
import { isLate, isStarted } from '../model/status';
import { createWaitFinder, tightestOf, timeAt, type End } from '../model/waits';
import { dayOf, type Day } from '../model/wall-time';
import { hasSharedName, placeOfActivity } from './place';

/** An unstarted activity waits on this. */
export interface HandOff {
  activity: Activity;
  /** It is empty unless the activity lies in another branch, and its name alone is ambiguous. */
  place: string;
  awaits: End;
  due: Day | null;
  isLate: boolean;
}

const RANKS = { passedOver: -1, onTime: 0, late: 1 };

/** A late predecessor comes first. Otherwise it is the one of another's work that lets the row start last. */
export function createHandOffFinder(
  project: Project,
  referenceDay: Day,
  isOwnWork: (activity: Activity) => boolean,
): (activity: Activity) => HandOff | null {
  const dueOf = (predecessor: Activity, awaits: End): Day | null => {
    const time = timeAt(predecessor, awaits);
    return time === null ? null : dayOf(time);
  };
  const waitsOf = createWaitFinder(project, {
    // With a negative lag the two overlap, so nothing is handed over.
    takes: ({ type, lagDays }) => type === 'SS' || (type === 'FS' && lagDays >= 0),
    rankOf: (predecessor, awaits) => {
      if (awaits === 'start' ? isStarted(predecessor) : predecessor.isComplete) return RANKS.passedOver;
      const isOverdue = awaits === 'start' && (dueOf(predecessor, awaits) ?? Infinity) < referenceDay;
      if (isOverdue || isLate(predecessor, referenceDay)) return RANKS.late;
      return isOwnWork(predecessor) ? RANKS.passedOver : RANKS.onTime;
    },
  });
  return (successor) => {
    const wait = isStarted(successor) ? null : tightestOf(project, waitsOf(successor), successor);
    if (!wait) return null;
    const { activity, awaits, rank } = wait;
    const needsPlace = activity.wbsId !== successor.wbsId && hasSharedName(project, activity);
    const place = needsPlace ? placeOfActivity(project, activity) : '';
    return { activity, place, awaits, due: dueOf(activity, awaits), isLate: rank === RANKS.late };
  };
}
