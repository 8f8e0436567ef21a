import { workingMinutesBetween, type WorkCalendar } from '@/lib/model/calendar';
import type { Activity, ActivityCode, Pause } from '@/lib/model/schedule';
import { lastDayOf } from '@/lib/model/span';
import { isoWallTime } from '@/lib/model/wall-time';
import { dayMinutesOf, remainingDaysOf } from '@/lib/writing/durations';
import type { LossKind } from '@/lib/writing/losses';

import { COMPARED_ELSEWHERE, type Check, type Rules } from './round-trip';
import { lossesBetween, withoutLayout } from './texts';

/** The formats hold durations to the minute. */
const MINUTE_IN_DAYS = 1 / 60 / 7;
const PERCENT_TOLERANCE = 0.005;

/** `originals` gives the source's calendar for each of the export's. */
export function activityRules(originals: ReadonlyMap<WorkCalendar, WorkCalendar>): Rules<Activity> {
  const keepsCalendar = (source: Activity, copy: Activity): boolean => originals.get(copy.calendar) === source.calendar;
  return {
    id: COMPARED_ELSEWHERE,
    wbsId: COMPARED_ELSEWHERE,
    sortOrder: COMPARED_ELSEWHERE,
    key: (source, copy, check) => {
      if (source.key === source.code) check.text(source.key, copy.key);
      else check.same(source.key, copy.key, 'uniqueIds');
    },
    code: (source, copy, check) => check.text(source.code, copy.code),
    name: (source, copy, check) => check.text(source.name, copy.name),
    notes: (source, copy, check) => check.text(withoutLayout(source.notes), withoutLayout(copy.notes)),
    kind: (source, copy, check) => check.same(source.kind, copy.kind, 'activityKinds'),
    start: (source, copy, check) => check.same(source.start, copy.start, 'dates'),
    finish: (source, copy, check) => check.same(source.finish, copy.finish, 'dates'),
    // It only decides whether a finish at 00:00 takes in its day.
    hasFinishTime: (source, copy, check) => {
      if (source.hasFinishTime === false && !source.isMilestone) check.same(lastDayOf(source), lastDayOf(copy));
    },
    actualFinish: (source, copy, check) => leftOutOrSame(source.actualFinish, copy.actualFinish, check, 'dates'),
    // Our reader goes by the status of an XER's activity, where P6 and the peer go by its actual dates.
    isComplete: (source, copy, check) => {
      check.same(source.isComplete, copy.isComplete);
      const actuals = [copy.actualStart, copy.actualFinish].filter((time) => time !== null).length;
      const needed = copy.isComplete && !copy.isMilestone ? 2 : Math.sign(copy.percentComplete);
      if (check.trip.format === 'XER' && actuals < needed)
        check.differ('progress', 'no actual date', 'undatedProgress');
    },
    baselineFinish: (source, copy, check) =>
      leftOutOrSame(source.baselineFinish, copy.baselineFinish, check, 'baselines'),
    isMilestone: (source, copy, check) => check.same(source.isMilestone, copy.isMilestone, 'milestones'),
    // Project has one kind of milestone, and P6 has no milestone without a side.
    milestoneSide: (source, copy, check) => {
      if (source.milestoneSide && check.trip.format === 'XER') check.same(source.milestoneSide, copy.milestoneSide);
    },
    isElapsed: (source, copy, check) => check.same(source.isElapsed, copy.isElapsed, 'elapsedDurations'),
    durationDays: (source, copy, check) => compareDays(source.durationDays, copy.durationDays, source, copy, check),
    remainingDays: (source, copy, check) =>
      compareDays(remainingDaysOf(source), copy.remainingDays, source, copy, check, 'remainingDurations'),
    totalFloatDays: (source, copy, check) => check.near(source.totalFloatDays, copy.totalFloatDays, MINUTE_IN_DAYS),
    percentComplete: (source, copy, check) =>
      check.near(source.percentComplete, copy.percentComplete, PERCENT_TOLERANCE, 'percentages'),
    // Finished work is never critical, whatever its flag says.
    isCritical: (source, copy, check) => source.isComplete || check.same(source.isCritical, copy.isCritical),
    calendar: (source, copy, check) => {
      const [own, read] = [source.calendar, copy.calendar];
      if (source.isElapsed && !copy.isElapsed) check.same(24, read.hoursPerDay);
      else if (!keepsCalendar(source, copy)) check.differ(own.name, read.name, 'activityCalendars');
      else check.near(own.hoursPerDay, read.hoursPerDay, 1 / 120, 'dayLength');
    },
    pauses: (source, copy, check) => {
      const isSame = (pause: Pause, index: number): boolean => isSamePause(pause, copy.pauses[index], source.calendar);
      if (source.pauses.length === copy.pauses.length && source.pauses.every(isSame)) return;
      const causes: LossKind[] = keepsCalendar(source, copy) ? ['pauses'] : ['pauses', 'activityCalendars'];
      check.differ(source.pauses.map(pauseText), copy.pauses.map(pauseText), ...causes);
    },
    resourceIds: COMPARED_ELSEWHERE,
    codes: compareCodes,
  };
}

function leftOutOrSame(expected: number | null, read: number | null, check: Check, cause: LossKind): void {
  check.same(expected, read, ...(read === null ? [cause] : []));
}

/** The same hours in days of another length are a loss of their own. */
function compareDays(
  expected: number | null,
  read: number | null,
  source: Activity,
  copy: Activity,
  check: Check,
  ...causes: LossKind[]
): void {
  const keepsHours =
    expected !== null && read !== null && Math.abs(expected * dayMinutesOf(source) - read * dayMinutesOf(copy)) <= 1;
  if (keepsHours && dayMinutesOf(source) === dayMinutesOf(copy)) return;
  const isRecounted = keepsHours && check.trip.format === 'MSPDI';
  check.near(expected, read, 1e-4, ...(isRecounted ? ['dayLength' as const] : causes));
}

/** Friday evening and Monday morning are the same moment of the work. */
function isSamePause(one: Pause, other: Pause, calendar: WorkCalendar): boolean {
  const isSameTime = (a: number | null, b: number | null): boolean =>
    a === null || b === null ? a === b : workingMinutesBetween(calendar, a, b) === 0;
  return isSameTime(one.from, other.from) && isSameTime(one.to, other.to);
}

function pauseText({ from, to }: Pause): string {
  return `${isoWallTime(from)} to ${to === null ? 'no end' : isoWallTime(to)}`;
}

const CODE_RULES: Rules<ActivityCode> = {
  type: (source, copy, check) => check.text(source.type, copy.type),
  value: (source, copy, check) => check.text(source.value, copy.value),
  parents: ({ parents = [] }, copy, check) => {
    if (copy.parents?.length !== parents.length) check.same(parents, copy.parents ?? [], 'codeParents');
    else parents.forEach((parent, depth) => check.text(parent, copy.parents![depth]));
  },
  // A text field of Project stands for both a code and a user field.
  isUserField: (source, copy, check) => check.trip.format !== 'XER' || check.same(source.isUserField, copy.isUserField),
};

function compareCodes(source: Activity, copy: Activity, check: Check): void {
  const unmatched = new Set(copy.codes);
  for (const code of source.codes) {
    const distanceTo = ({ type, value, parents, isUserField }: ActivityCode): number =>
      (lossesBetween(code.type, type)?.length ?? Infinity) +
      (lossesBetween(code.value, value)?.length ?? Infinity) +
      (String(parents) === String(code.parents) && isUserField === code.isUserField ? 0 : 0.5);
    const [twin] = [...unmatched]
      .filter((each) => distanceTo(each) < Infinity)
      .sort((a, b) => distanceTo(a) - distanceTo(b));
    if (unmatched.delete(twin)) check.trip.compare(`code ${code.type}`, code, twin, CODE_RULES);
    else check.differ(code, null, 'codeTypes');
  }
  unmatched.forEach((code) => check.differ(null, code));
}
