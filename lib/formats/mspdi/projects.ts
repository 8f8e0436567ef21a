import type { ByteSource } from '../../io/byte-source';
import { tooLarge } from '../../io/read-error';
import { element, record, type Shape } from '../../io/xml/shape';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import { emptyRecords, type ProjectRecords } from '../../msproject/records';
import { PROJECT_FILE_ENDING } from '../../msproject/vocabulary';
import type { ReadContext } from '../reader';
import { assignmentShape, workReader, type TimedAssignment } from './assignments';
import { calendarShape } from './calendars';
import { CustomFields, fillLookups, type FieldTables } from './custom-fields';
import { withLazyChild } from './lazy-child';
import { ListedWork } from './listed-work';
import { addLinks, TASK, taskOf } from './tasks';
import { MspdiValues } from './values';

/** Project itself allows no more. */
const MAX_SUBPROJECTS = 998;

/** Gathers the file's project and those inserted in it, each of which is a whole `Project` inside a task. */
export class Projects {
  private readonly read: MspdiValues;
  /** Projects stand in the order that they closed, so the file's own is the last. */
  private readonly closed: { records: ProjectRecords; tables: FieldTables }[] = [];
  private readonly listedWork: ListedWork;
  private taskCount = 0;
  private listsWork = false;

  constructor(
    source: ByteSource,
    private readonly context: ReadContext,
  ) {
    this.listedWork = new ListedWork(source, context);
    this.read = new MspdiValues(context.warnings);
  }

  rootShape(): Shape {
    return this.projectShape(() => {});
  }

  async finish(): Promise<ProjectRecords> {
    for (const { records, tables } of this.closed) await fillLookups(tables, records, this.context.pacer);
    return this.closed[this.closed.length - 1].records;
  }

  /** One shape serves every project of its depth, so each project takes what was gathered when it closes. */
  private projectShape(visit: (records: ProjectRecords) => void): Shape {
    const { read } = this;
    const open = emptyRecords();
    const assignments: TimedAssignment[] = [];
    const customFields = new CustomFields(read);
    const project = element(['Title', 'Name', 'StatusDate', 'LastSaved', 'MinutesPerDay', 'CalendarUID'], {
      OutlineCodes: element([], { OutlineCode: customFields.tableShape() }),
      ExtendedAttributes: element([], { ExtendedAttribute: customFields.definitionShape() }),
      Calendars: element([], { Calendar: calendarShape(open, read) }),
      Tasks: element([], { Task: this.taskShape(open, customFields) }),
      Resources: element([], { Resource: resourceShape(open, read) }),
      Assignments: element([], { Assignment: assignmentShape(assignments, read, () => (this.listsWork = true)) }),
    });
    return record(project, ({ Title, Name = '', StatusDate, LastSaved, MinutesPerDay, CalendarUID }) => {
      const tables = customFields.take();
      const ownAssignments = assignments.splice(0);
      const index = this.closed.length;
      const records: ProjectRecords = {
        ...emptyRecords(),
        // Project puts the file's name in `Name`. Other tools put the project's there, and write no title.
        title: Title ?? (PROJECT_FILE_ENDING.test(Name) ? '' : Name),
        fileName: Name,
        statusDate: read.time(StatusDate),
        savedAt: read.time(LastSaved),
        minutesPerDay: read.number(MinutesPerDay),
        calendarUid: read.reference(CalendarUID),
        calendars: open.calendars.splice(0),
        tasks: open.tasks.splice(0),
        links: open.links.splice(0),
        resources: open.resources.splice(0),
        assignments: ownAssignments,
        readWork: workReader(ownAssignments, read, this.context.pacer),
        readListedWork: this.listsWork ? (tasks) => this.listedWork.stretchesOf(index, tasks) : undefined,
        aliases: tables.aliases,
      };
      if (this.closed.push({ records, tables }) > MAX_SUBPROJECTS + 1) throw tooLarge();
      visit(records);
    });
  }

  private taskShape({ tasks, links }: ProjectRecords, customFields: CustomFields): Shape {
    const { read } = this;
    let inserted: ProjectRecords | undefined;
    // Projects nest to any depth.
    const shape = withLazyChild(TASK, 'Project', () => this.projectShape((records) => (inserted = records)));
    return record(shape, (values) => {
      const subproject = inserted;
      inserted = undefined;
      if (read.flag(values.IsNull)) return;
      if (!(values.UID ?? values.ID ?? values.Name ?? values.Start ?? values.Finish ?? subproject)) {
        this.context.warnings.unreadableRows++;
        return;
      }
      if (++this.taskCount > MAX_TASK_ROWS) throw tooLarge();
      const task = taskOf(values, tasks.length + 1, subproject, read, customFields);
      tasks.push(task);
      addLinks(links, values, task.uid, read);
    });
  }
}

function resourceShape({ resources }: ProjectRecords, read: MspdiValues): Shape {
  return record(element(['UID', 'Name', 'Group']), (resource) => {
    const uid = read.number(resource.UID);
    if (uid !== null) resources.push({ uid, name: resource.Name ?? '', group: resource.Group ?? null });
  });
}
