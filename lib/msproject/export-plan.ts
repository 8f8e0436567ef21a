import type { Pacer } from '../io/pacer';
import { workingMinutesBetween, type WorkCalendar } from '../model/calendar';
import type { Project } from '../model/schedule';
import { mainCalendarOf } from './export-calendars';
import { TextFields } from './export-fields';
import { exportRows, type ExportRow } from './export-rows';
import { TextFitter } from './export-text';

interface ExportResource {
  /** From 1. It serves as the unique ID too. */
  id: number;
  name: string;
  group: string | null;
}

/** A project in Project's terms, as Project XML and MPX both write it. */
export interface ExportPlan {
  title: string;
  rows: ExportRow[];
  lostLinks: number;
  /** By the model's id. */
  resources: Map<string, ExportResource>;
  textFields: TextFields;
  /** It becomes the project's calendar, and its day the project's day. */
  calendar: WorkCalendar;
  activitiesOnOtherCalendars: number;
  minutesPerDay: number;
  minutesPerWeek: number;
  texts: TextFitter;
}

export async function planExport(project: Project, textFieldCount: number, pacer: Pacer): Promise<ExportPlan> {
  const texts = new TextFitter();
  const { rows, lostLinks } = await exportRows(project, texts, pacer);
  const resources = new Map<string, ExportResource>();
  await pacer.each(project.resources, ({ id, name, trade }, index) => {
    resources.set(id, { id: index + 1, name: resourceName(texts.fit(name)), group: trade && texts.fit(trade) });
  });
  const { calendar, activitiesOnOthers } = await mainCalendarOf(project, pacer);
  const minutesPerDay = Math.round(calendar.hoursPerDay * 60);
  const workingDays = calendar.week.filter((shifts) => shifts.length > 0).length;
  return {
    title: texts.fit(project.name),
    rows,
    lostLinks,
    resources,
    textFields: await TextFields.of(rows, textFieldCount, texts, pacer),
    calendar,
    activitiesOnOtherCalendars: activitiesOnOthers,
    minutesPerDay,
    minutesPerWeek: minutesPerDay * (workingDays || 5),
    texts,
  };
}

/** Project reads a comma as the end of a name, and square brackets as units. */
function resourceName(name: string): string {
  return name.replace(/ *, */g, ' ').replace(/\[/g, '(').replace(/\]/g, ')');
}

/** The working time that a summary row spans. */
export function summaryMinutes({ start, finish }: ExportRow, { calendar }: ExportPlan): number | null {
  return start === null || finish === null ? null : Math.max(0, workingMinutesBetween(calendar, start, finish));
}
