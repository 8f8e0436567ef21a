import type { Pacer } from '../io/pacer';
import { timeAfterWorking, workingMinutesBetween } from '../model/calendar';
import { pausedMinutesOf, pausesFrom } from '../model/pauses';
import type { Activity, Pause } from '../model/schedule';
import { MINUTES_PER_DAY, type WallTime } from '../model/wall-time';
import type { ProjectRecords, ReadWork, Stretch, TaskClock, TaskRecord } from './records';
import { joinStretches } from './stretches';
import { FIRST_PROJECT_TIME } from './vocabulary';

/** Project rounds each stretch on its own. */
const TOLERANCE_MINUTES = 1;

interface Suspect extends TaskClock {
  task: TaskRecord;
  activity: Activity;
  start: WallTime;
  finish: WallTime;
}

/** Finds where unfinished tasks stand still: from Stop to Resume, and in the gaps of a split. */
export class PauseFinder {
  private readonly suspects = new Map<number, Suspect>();

  constructor(private readonly records: Pick<ProjectRecords, 'readWork' | 'readListedWork'>) {}

  /** Gives the activity its Stop and Resume, and notes whether its dates leave room for more. */
  add(task: TaskRecord, activity: Activity): void {
    const { start, finish, durationMinutes } = task;
    if (activity.isComplete || task.isElapsed || durationMinutes === 0 || start === null) return;
    const stopped = stopAndResumeOf(task, activity);
    if (stopped) activity.pauses = pausesFrom([stopped], activity);
    if (!this.records.readWork || finish === null || durationMinutes === null) return;
    const minutesTo = (time: WallTime): number => workingMinutesBetween(activity.calendar, start, time);
    const suspect = { task, activity, start, finish, minutesTo };
    // A fixed duration includes its gaps, so its dates cannot rule them out.
    if (task.isFixedDuration || spareMinutesOf(suspect) > TOLERANCE_MINUTES) this.suspects.set(task.uid, suspect);
  }

  async addSplits(pacer: Pacer): Promise<void> {
    const { readWork, readListedWork } = this.records;
    if (!readWork || this.suspects.size === 0) return;
    const unexplained = new Map<number, Suspect>();
    await addGaps(this.suspects, readWork, pacer, (suspect) => {
      if (lacksADay(suspect)) unexplained.set(suspect.task.uid, suspect);
    });
    if (readListedWork && unexplained.size > 0) await addGaps(unexplained, readListedWork, pacer);
  }
}

async function addGaps(
  suspects: ReadonlyMap<number, Suspect>,
  readWork: ReadWork,
  pacer: Pacer,
  onNoGaps?: (suspect: Suspect) => void,
): Promise<void> {
  const worked = await readWork(suspects);
  await pacer.each(Array.from(worked.keys()), (uid) => {
    const suspect = suspects.get(uid)!;
    const { activity } = suspect;
    const gaps = gapsBetween(joinStretches(worked.get(uid)!), suspect);
    if (gaps.length > 0) activity.pauses = pausesFrom([...activity.pauses, ...gaps], activity);
    else onNoGaps?.(suspect);
  });
}

/** The working time between a task's dates that neither its duration nor its known pauses account for. */
function spareMinutesOf({ task, activity, start, finish, minutesTo }: Suspect): number {
  return minutesTo(finish) - pausedMinutesOf(activity, start, finish) - task.durationMinutes!;
}

/** Less than a day's spare time can idle no day. */
function lacksADay(suspect: Suspect): boolean {
  return spareMinutesOf(suspect) + TOLERANCE_MINUTES >= suspect.activity.calendar.hoursPerDay * 60;
}

/** Other tools fill these with 1970, or with the task's own start and finish, which would leave no time to work. */
function stopAndResumeOf(task: TaskRecord, { calendar }: Activity): Pause | null {
  const { stop = null, resume = null, finish } = task;
  if (stop === null || resume === null || stop >= resume || stop < FIRST_PROJECT_TIME) return null;
  if (task.hasFinishTime === false) {
    // Without times, the work done so far takes in the day of the Stop.
    return { from: task.percentComplete > 0 ? stop + MINUTES_PER_DAY : stop, to: resume };
  }
  const takesAllTime = finish !== null && stop <= task.start! && workingMinutesBetween(calendar, resume, finish) <= 0;
  return takesAllTime ? null : { from: stop, to: resume };
}

/** A hole after the last stretch is no gap, since a fixed duration can outlast its work. */
function gapsBetween(stretches: readonly Stretch[], suspect: Suspect): Pause[] {
  const { activity, start, finish } = suspect;
  const holes: Stretch[] = [];
  stretches.forEach(({ from }, index) => {
    const workedUntil = index > 0 ? stretches[index - 1].to : activity.actualStart === null ? from : 0;
    if (from - workedUntil > TOLERANCE_MINUTES) holes.push({ from: Math.round(workedUntil), to: Math.round(from) });
  });
  if (holes.length === 0 || !fitsTask(stretches, suspect)) return [];
  const timeAt = (minutes: number): WallTime => timeAfterWorking(activity.calendar, start, finish, minutes);
  // Work goes on with the minute after the hole, which may be the next morning.
  return holes.map(({ from, to }) => ({ from: timeAt(from), to: timeAt(to + 1) - 1 }));
}

/** Work that does not fit was counted on a resource's own calendar, and would put its gaps on the wrong days. */
function fitsTask(stretches: readonly Stretch[], { task, activity, finish, minutesTo }: Suspect): boolean {
  const spareAtEnd = minutesTo(finish) - stretches[stretches.length - 1].to;
  if (Math.min(stretches[0].from, spareAtEnd) < -TOLERANCE_MINUTES) return false;
  if (task.isFixedDuration) return true;
  if (spareAtEnd > TOLERANCE_MINUTES) return false;
  const paused = activity.pauses.map(({ from, to }) => ({ from: minutesTo(from), to: minutesTo(to ?? finish) }));
  const worked = lengthOf(joinStretches([...stretches, ...paused])) - lengthOf(paused);
  return Math.abs(worked - task.durationMinutes!) <= TOLERANCE_MINUTES;
}

function lengthOf(stretches: readonly Stretch[]): number {
  return stretches.reduce((minutes, { from, to }) => minutes + to - from, 0);
}
