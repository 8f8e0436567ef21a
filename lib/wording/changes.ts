import type { Change } from '../changes/comparison';
import type { Head } from '../changes/heads';
import { outlookOf, type Slippage } from '../changes/slippage';
import type { Activity, Project } from '../model/schedule';
import { isMoment } from '../model/span';
import { dayOf } from '../model/wall-time';
import { hasSharedName, placeOfActivity } from '../queries/place';
import { directionMark, joinParts, oneLine } from './plain-text';
import type { Wording } from './wording';

export interface RowChange {
  /** Only new work and work that came earlier get a framed tag, since a crew must act on those. */
  tag: string;
  /** Any other change is told in plain words after the dates. */
  moved: string;
}

export function rowChangeOf(wording: Wording, change: Change | null, activity: Activity): RowChange {
  const days = change?.kind === 'moved' ? change.days : null;
  // Finished work has its tick, and started work that keeps its finish has not moved for the crew.
  const text = !change || change.kind === 'done' || days === 0 ? '' : changeText(wording, change, activity);
  return change?.kind === 'new' || (days ?? 0) < 0 ? { tag: text, moved: '' } : { tag: '', moved: text };
}

/** Gives "7 days later", "ends 2 days earlier", "New", "Done" or "Removed". */
export function changeText({ t }: Wording, change: Change, activity: Activity): string {
  if (change.kind !== 'moved') return t(`changes.kind.${change.kind}`);
  const { days, startDays } = change;
  if (days === 0) return t('change.startMoved');
  // A crew that read "later" would come later, where only the finish has moved.
  const subject = days === startDays || isMoment(activity) ? 'moves' : 'ends';
  return t(`change.${subject}.${days > 0 ? 'later' : 'earlier'}`, { count: Math.abs(days) });
}

export function nameIn(project: Project, activity: Activity): string {
  const place = hasSharedName(project, activity) ? placeOfActivity(project, activity) : '';
  return oneLine((activity.name || activity.code) + (place && ` [${place}]`));
}

export interface OutlookLine {
  text: string;
  isBad: boolean;
}

/** Says whether the job is slipping. A line is left out where the files lack what it needs. */
export function outlookLines(wording: Wording, project: Project, slippage: Slippage | null): OutlookLine[] {
  const { t, number } = wording;
  const { last, tightest } = outlookOf(project);
  const { finishDays = null, milestones, due } = slippage ?? {};
  const lines: OutlookLine[] = [];
  if (last) {
    const date = wording.date(dayOf(project.finishDate!), 'full');
    const change = finishDays
      ? t(`change.moves.${finishDays > 0 ? 'later' : 'earlier'}`, { count: Math.abs(finishDays) })
      : t('outlook.unchanged');
    const finish = finishDays === null ? t('outlook.finish', { date }) : t('outlook.finishSince', { date, change });
    lines.push({
      text: joinParts([finish, nameIn(project, last)], wording.isRightToLeft),
      isBad: (finishDays ?? 0) > 0,
    });
  }
  const behind = Math.round(-(tightest?.totalFloatDays ?? 0));
  if (behind > 0)
    lines.push({
      text: t(tightest!.isElapsed ? 'outlook.behindElapsed' : 'outlook.behind', { count: behind }),
      isBad: true,
    });
  if (milestones) {
    const { open, later, mostDays } = milestones;
    const values = { count: later, open: number(open), days: t('unit.days', { count: mostDays }) };
    lines.push({ text: t(later > 0 ? 'outlook.milestonesLater' : 'outlook.milestonesHeld', values), isBad: later > 0 });
  }
  if (due && due.count > 0) {
    const finished = due.count - due.unfinished.length;
    lines.push({
      text: t('outlook.finishedOfDue', { count: due.count, finished: number(finished) }),
      isBad: finished < due.count,
    });
  }
  return lines;
}

/** Gives "Pond construction ends 36 days later. 56 later starts follow it." It names no cause, since the file shows none. */
export function headText(
  { t, isRightToLeft }: Wording,
  project: Project,
  { activity, end, days, followers }: Head,
): string {
  const isPast = end === 'finish' ? activity.isComplete : activity.actualStart !== null;
  const name = nameIn(project, activity);
  const key = isMoment(activity) ? 'milestone' : (`${end}${isPast ? 'Past' : ''}` as const);
  const what =
    days === null ? t('head.new', { name }) : t(`head.${key}`, { name, days: t('unit.days', { count: days }) });
  // A Latin name at its start would otherwise set an Arabic sentence from left to right.
  return `${directionMark(what, isRightToLeft)}${what} ${t('head.followers', { count: followers.length })}`;
}
