import { tooLarge } from '../../io/read-error';
import { element, record, type Shape } from '../../io/xml/shape';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import { emptyRecords, type ProjectRecords } from '../../msproject/records';
import { PROJECT_FILE_ENDING } from '../../msproject/vocabulary';
import type { ReadContext } from '../reader';
import { assignmentShape, workReader, type TimedAssignment } from './assignments';
import { calendarShape } from './calendars';
import { CustomFields, fillLookups, type FieldTables } from './custom-fields';
import { addLinks, TASK, taskOf } from './tasks';
import { MspdiValues } from './values';

/** Project's own limit. */
const MAX_SUBPROJECTS = 998;

/** Gathers the file's project and those inserted in it, each of which is a whole `Project` inside a task. */
export class Projects {
  private readonly read: MspdiValues;
  /** In the order that they closed, so the file's own is the last. */
  private readonly closed: { records: ProjectRecords; tables: FieldTables }[] = [];
  private taskCount = 0;

  constructor(private readonly context: ReadContext) {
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
    const project = element(['Title', 'Name', 'StatusDate', 'MinutesPerDay', 'CalendarUID'], {
      OutlineCodes: element([], { OutlineCode: customFields.tableShape() }),
      ExtendedAttributes: element([], { ExtendedAttribute: customFields.definitionShape() }),
      Calendars: element([], { Calendar: calendarShape(open, read) }),
      Tasks: element([], { Task: this.taskShape(open, customFields) }),
      Resources: element([], { Resource: resourceShape(open, read) }),
      Assignments: element([], { Assignment: assignmentShape(assignments, read) }),
    });
    return record(project, ({ Title, Name = '', StatusDate, MinutesPerDay, CalendarUID }) => {
      const tables = customFields.take();
      const ownAssignments = assignments.splice(0);
      const records: ProjectRecords = {
        ...emptyRecords(),
        // Project puts the file's name in `Name`. Other tools put the project's there, and write no title.
        title: Title ?? (PROJECT_FILE_ENDING.test(Name) ? '' : Name),
        fileName: Name,
        statusDate: read.time(StatusDate),
        minutesPerDay: read.number(MinutesPerDay),
        calendarUid: read.reference(CalendarUID),
        calendars: open.calendars.splice(0),
        tasks: open.tasks.splice(0),
        links: open.links.splice(0),
        resources: open.resources.splice(0),
        assignments: ownAssignments,
        readWork: workReader(ownAssignments, read, this.context.pacer),
        aliases: tables.aliases,
      };
      if (this.closed.push({ records, tables }) > MAX_SUBPROJECTS + 1) throw tooLarge();
      visit(records);
    });
  }

  private taskShape({ tasks, links }: ProjectRecords, customFields: CustomFields): Shape {
    const { read } = this;
    let inserted: ProjectRecords | undefined;
    let inner: Shape | undefined;
    // Projects nest to any depth, so the next one's shape is made only when a file has it. A getter written beside the
    // spread would be called at once where Babel compiles that to `Object.assign`.
    const children = Object.defineProperty({ ...TASK.children }, 'Project', {
      enumerable: true,
      get: () => (inner ??= this.projectShape((records) => (inserted = records))),
    });
    return record({ ...TASK, children }, (values) => {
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
