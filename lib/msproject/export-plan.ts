import type { Pacer } from '../io/pacer';
import { workingMinutesBetween, type WorkCalendar } from '../model/calendar';
import type { Project } from '../model/schedule';
import { MINUTES_PER_DAY } from '../model/wall-time';
import type { LossReport } from '../writing/losses';
import { TextFitter } from '../writing/text-fitter';
import { calendarUses, type CalendarUse } from './export-calendars';
import { CustomFieldPlan } from './export-fields';
import { linkRows } from './export-links';
import { restoreNumbers } from './export-numbers';
import { exportRows, TEXT_LENGTH, type ExportRow } from './export-rows';

/** What one of Project's formats has room for. */
export interface FormatRoom {
  /** Its text and outline-code fields, in Project's order. */
  fields: readonly number[];
  maxRowNumber: number;
  hasTaskCalendars: boolean;
}

interface ExportResource {
  /** The row number starts at 1, and serves as the unique ID too. */
  id: number;
  name: string;
  group: string | null;
}

/** A project in Project's terms, as Project XML and MPX both write it. */
export interface ExportPlan {
  title: string;
  rows: ExportRow[];
  /** The key is the resource's id in the model. */
  resources: Map<string, ExportResource>;
  customFields: CustomFieldPlan;
  calendarUses: Map<WorkCalendar, CalendarUse>;
  /** Where the format holds only one calendar, the project gets the one that most activities use. */
  calendar: WorkCalendar;
  /** A project has one length of day, so it takes that of the calendar that most activities use. */
  minutesPerDay: number;
  minutesPerWeek: number;
  texts: TextFitter;
  losses: LossReport;
}

export async function planExport(
  project: Project,
  room: FormatRoom,
  losses: LossReport,
  pacer: Pacer,
): Promise<ExportPlan> {
  const texts = new TextFitter(losses);
  const uses = await calendarUses(project, pacer);
  const mostUsed = project.calendars.reduce((most, next) =>
    uses.get(next)!.count > uses.get(most)!.count ? next : most,
  );
  const calendar = room.hasTaskCalendars ? project.calendars[0] : mostUsed;
  const calendarOf = (own = calendar): WorkCalendar => (room.hasTaskCalendars ? own : calendar);
  const minutesPerDay = Math.min(Math.round(mostUsed.hoursPerDay * 60), MINUTES_PER_DAY);
  uses.forEach(({ count }, own) => {
    if (calendarOf(own) !== own) losses.add('activityCalendars', count);
    else if (Math.abs(own.hoursPerDay * 60 - minutesPerDay) > 0.5) losses.add('dayLength', count);
  });

  const rows = await exportRows(project, texts, losses, pacer);
  await linkRows(project, rows, { minutesPerDay, calendarOf }, losses, pacer);
  const { needsIdField } = await restoreNumbers(rows, room.maxRowNumber, losses, pacer);
  const customFields = new CustomFieldPlan(texts, losses);
  await customFields.place(project.activities, room.fields, needsIdField, pacer);
  const resources = new Map<string, ExportResource>();
  await pacer.each(project.resources, ({ id, name, trade }, index) => {
    const fitted = texts.fit(name, TEXT_LENGTH);
    const group = trade && texts.fit(trade, TEXT_LENGTH);
    resources.set(id, { id: index + 1, name: texts.changed(fitted, resourceName(fitted) || String(index + 1)), group });
  });
  const workingDays = mostUsed.week.filter((shifts) => shifts.length > 0).length;
  return {
    title: texts.fit(project.name, TEXT_LENGTH),
    rows,
    resources,
    customFields,
    calendarUses: uses,
    calendar,
    minutesPerDay,
    minutesPerWeek: minutesPerDay * (workingDays || 5),
    texts,
    losses,
  };
}

/** Project reads a comma as the end of a name, and square brackets as units. A resource without a name is nobody. */
function resourceName(name: string): string {
  return name.replace(/ *, */g, ' ').replace(/\[/g, '(').replace(/\]/g, ')').trim();
}

/** The working time that a summary row spans. */
export function summaryMinutes({ start, finish }: ExportRow, { calendar }: ExportPlan): number {
  return start === null || finish === null ? 0 : Math.max(0, workingMinutesBetween(calendar, start, finish));
}
