import { MAX_ACTIVITIES } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { tooLarge } from '../io/read-error';
import { buildProject, type ProjectDraft } from '../model/build-project';
import type { WorkCalendar } from '../model/calendar';
import { CodePool } from '../model/code-pool';
import type { Activity, Project } from '../model/schedule';
import { MINUTES_PER_DAY } from '../model/wall-time';
import { activityOf } from './activity';
import { flattenCalendars, RuleBudget } from './calendars';
import { CodeBook } from './codes';
import { fileNameOf, linksOf, type Plan } from './links';
import { isSummaryRow, treeOf, wbsCodeOf, type TaskRow } from './outline';
import { PauseFinder } from './pauses';
import type { ProjectRecords } from './records';
import { inRowOrder } from './row-order';
import { Staff } from './staff';

/** A reader stops at this many activities and summary rows, before the records fill the memory. */
export const MAX_TASK_ROWS = 1.5 * MAX_ACTIVITIES;

const DEFAULT_MINUTES_PER_DAY = 480;
const NOBODY: readonly string[] = [];

/** The length of a working day, given what the file states. */
export function minutesPerDayOf(stated: number | null): number {
  return stated !== null && stated >= 1 && stated <= MINUTES_PER_DAY ? stated : DEFAULT_MINUTES_PER_DAY;
}

/** Works out what Project's records mean, the same way for MPP, Project XML and MPX. It fills the pacer's stage. */
export async function assembleProject(records: ProjectRecords, pacer: Pacer): Promise<Project> {
  if (records.tasks.length > MAX_TASK_ROWS) throw tooLarge();
  const assembly = new Assembly(pacer);
  const defaultCalendar = await assembly.add(records, null);
  await pacer.step(0.5);
  const links = await linksOf(assembly.plans, pacer);
  await pacer.step(0.7);
  const draft: ProjectDraft = {
    id: '1',
    name: records.title.trim(),
    dataDate: records.statusDate,
    savedAt: records.savedAt,
    defaultCalendar,
    wbs: assembly.wbs,
    activities: assembly.activities,
    ...links,
    subprojectFiles: Array.from(assembly.subprojectFiles),
    inactiveCount: assembly.plans.reduce((count, { tree }) => count + tree.inactiveCount, 0),
    lagCalendar: 'successor',
    resources: assembly.staff.resources,
  };
  return buildProject(draft, pacer);
}

/** Joins a project and those inserted in it. Each has its own settings, and may repeat the others' IDs. */
class Assembly {
  readonly plans: Plan[] = [];
  readonly wbs: ProjectDraft['wbs'][number][] = [];
  readonly activities: Activity[] = [];
  readonly subprojectFiles = new Set<string>();
  readonly staff = new Staff();
  private readonly codes = new CodePool();
  private readonly ruleBudget = new RuleBudget();

  constructor(private readonly pacer: Pacer) {}

  /** `holder` is the row of an inserted project. Gives the project's calendar. */
  async add(records: ProjectRecords, holder: TaskRow | null): Promise<WorkCalendar> {
    const { pacer } = this;
    const idPrefix = holder ? `${holder.id}/` : '';
    const minutesPerDay = minutesPerDayOf(records.minutesPerDay);
    const tree = await treeOf(await inRowOrder(records.tasks, pacer), holder, idPrefix, pacer);
    const fileName = holder ? subprojectFileOf(holder) : (records.fileName ?? '');
    this.plans.push({ records, tree, minutesPerDay, fileName });
    const work = tree.rows.filter((row) => !isSummaryRow(row)).map((row) => row.task);
    const calendars = await flattenCalendars(records, work, { minutesPerDay, idPrefix }, this.ruleBudget, pacer);
    const resourceIds = await this.staff.add(records, idPrefix, pacer);
    const codeBook = new CodeBook(records, this.codes);
    await pacer.step(0.25);

    const pauses = new PauseFinder(records);
    const holders: TaskRow[] = [];
    await pacer.each(tree.rows, (row, sortOrder) => {
      const { task, id } = row;
      const parentId = row.parent ? row.parent.id : null;
      if (isSummaryRow(row)) {
        this.wbs.push({ id, parentId, code: wbsCodeOf(row), name: task.name, sortOrder });
        if (task.otherFile !== undefined || task.subproject) holders.push(row);
        return;
      }
      const calendar = calendars.byUid.get(task.calendarUid) ?? calendars.projectCalendar;
      const activity = activityOf(task, calendar, minutesPerDay);
      activity.id = id;
      activity.key = idPrefix + activity.key;
      activity.wbsId = parentId;
      activity.sortOrder = sortOrder;
      activity.resourceIds = resourceIds.get(task.uid) ?? NOBODY;
      activity.codes = codeBook.codesOf(task.fields);
      const activityId = codeBook.activityIdOf(task.fields);
      if (activityId !== null) activity.key = activity.code = activityId;
      pauses.add(task, activity);
      this.activities.push(activity);
    });
    await pauses.addSplits(pacer);

    for (const row of holders) {
      const { subproject } = row.task;
      if (subproject && subproject.tasks.length > 0) await this.add(subproject, row);
      else if (row.childCount === 0) this.subprojectFiles.add(subprojectFileOf(row));
    }
    return calendars.projectCalendar;
  }
}

/** Project names an inserted project's row after its file. */
function subprojectFileOf({ task }: TaskRow): string {
  return fileNameOf(task.otherFile ?? '') || task.name.trim() || String(task.rowId);
}
