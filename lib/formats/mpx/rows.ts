import { tooLarge, unreadable } from '../../io/read-error';
import { NameSample } from '../../io/text/name-sample';
import type { WallTime } from '../../model/wall-time';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import { newTask, type FieldValueRecord, type TaskRecord } from '../../msproject/records';
import { TEXT_FIELDS } from '../../msproject/vocabulary';
import {
  ASSIGNED_UID_FIELD,
  ColumnHeadings,
  NO_PLACE,
  NOTE_BREAK,
  RECORD,
  RESOURCE_COLUMNS,
  TASK_COLUMNS,
  TEXT_COLUMNS,
} from './layout';
import { splitPredecessors, type LinkTerms } from './predecessors';
import type { Duration } from './quantities';
import { Spellings, type Spelling } from './spellings';

export interface TaskRow {
  /** Holds the numbers already, and the texts not yet decoded. */
  task: TaskRecord;
  start: Spelling<WallTime>;
  finish: Spelling<WallTime>;
  actualStart: Spelling<WallTime>;
  actualFinish: Spelling<WallTime>;
  baselineFinish: Spelling<WallTime>;
  duration: Spelling<Duration>;
  slack: Spelling<Duration>;
  percent: Spelling<number>;
  milestone: Spelling<boolean>;
  critical: Spelling<boolean>;
  /** Counts only where no assignment record follows the task. */
  resourceNames: string;
}

export interface LinkRow {
  successorUid: number;
  predecessor: number;
  isByUid: boolean;
  terms: Spelling<LinkTerms>;
}

export interface CalendarRow {
  fields: string[];
  hours: string[][];
  exceptions: { from: Spelling<WallTime>; to: Spelling<WallTime>; fields: string[] }[];
}

/** Links, assignments and the like, all together. It stops a file before they fill the memory. */
const MAX_OTHER_ROWS = 10 * MAX_TASK_ROWS;
const LINK = /^ *(\d+)(\D[^]*)$/;

/** Keeps what matters of each record, as written. */
export class MpxRows {
  readonly sample = new NameSample();
  readonly dates = new Spellings<WallTime>(this.sample);
  readonly durations = new Spellings<Duration>(this.sample);
  readonly percents = new Spellings<number>(this.sample);
  readonly flags = new Spellings<boolean>(this.sample);
  readonly linkTerms = new Spellings<LinkTerms>(this.sample);

  /** The records that occur once, by number. */
  readonly settings = new Map<number, string[]>();
  readonly taskHeadings = new ColumnHeadings();
  readonly calendars: CalendarRow[] = [];
  readonly resources: { id: number; uid: number | null; name: string; group: string }[] = [];
  readonly tasks: TaskRow[] = [];
  /** Each distinct value of a text field. Tasks share these. */
  readonly textValues: FieldValueRecord[] = [];
  readonly links: LinkRow[] = [];
  readonly assignments: { taskUid: number; id: number | null; uid: number | null }[] = [];
  unreadableValues = 0;
  /** The last record is a task with fewer fields than the tasks before it, which all have the same number. */
  endsInShortTask = false;

  private readonly resourceHeadings = new ColumnHeadings();
  private resourcePlaces: Record<keyof typeof RESOURCE_COLUMNS, number> | null = null;
  private taskPlaces: Record<keyof typeof TASK_COLUMNS, number> | null = null;
  private textPlaces: { place: number; field: number; known: Map<string, FieldValueRecord> }[] = [];
  private current: TaskRow | null = null;
  private previous = { id: 0, level: 1, wbsCode: '' };
  /** Null before the first task, and 0 once two have differed. */
  private usualWidth: number | null = null;
  private otherRows = 0;
  private hasDecimalComma: boolean | null = null;

  add(record: number, fields: string[], separator: string): void {
    this.endsInShortTask = false;
    switch (record) {
      case RECORD.task:
        return this.addTask(fields, separator);
      case RECORD.assignment:
        return this.addAssignment(fields);
      case RECORD.taskNotes:
        return this.addNotes(withoutPadding(fields).slice(1).join(separator));
      case RECORD.resource:
        return this.addResource(fields);
      case RECORD.calendar:
      case RECORD.calendarHours:
      case RECORD.calendarException:
        return this.addCalendarPart(record, fields);
      case RECORD.resourceLabels:
      case RECORD.resourceColumns:
        this.resourceHeadings[record === RECORD.resourceLabels ? 'labels' : 'numbers'] = fields;
        return;
      case RECORD.taskLabels:
      case RECORD.taskColumns:
        this.taskHeadings[record === RECORD.taskLabels ? 'labels' : 'numbers'] = fields;
        return;
      default:
        if (!this.settings.has(record)) this.settings.set(record, fields);
    }
  }

  private addTask(fields: string[], separator: string): void {
    const at = this.taskPlaces ?? this.placeTaskColumns();
    const { dates, durations, flags, sample, previous } = this;
    this.endsInShortTask = this.tasks.length > 1 && fields.length < (this.usualWidth ?? 0);
    this.usualWidth = this.usualWidth === null || this.usualWidth === fields.length ? fields.length : 0;

    const level = this.wholeNumber(fields[at.level]);
    const id = this.wholeNumber(fields[at.id]) ?? (level === 0 && this.tasks.length === 0 ? 0 : previous.id + 1);
    previous.id = id;
    const start = fields[at.start] || fields[at.earlyStart];
    const finish = fields[at.finish] || fields[at.earlyFinish];
    this.current = null;
    // A blank row still takes a row number.
    if (!fields[at.name] && !/\d/.test(`${start}${finish}${fields[at.duration]}${fields[at.percent]}`)) return;
    if (this.tasks.length >= MAX_TASK_ROWS) throw tooLarge();

    // Where only some rows lack a unique ID, their row number could be another task's.
    const task = newTask(this.wholeNumber(fields[at.uid]) ?? (at.uid === NO_PLACE ? id : -id), id);
    task.outlineLevel = level ?? (id === 0 ? 0 : Math.max(previous.level, 1));
    // Only summary rows keep their WBS code, and it takes the next row to show that one is.
    if (task.outlineLevel > previous.level && this.tasks.length > 0) {
      this.tasks[this.tasks.length - 1].task.wbsCode = sample.add(previous.wbsCode);
    }
    previous.level = task.outlineLevel;
    previous.wbsCode = fields[at.wbs] ?? '';
    task.name = sample.add(fields[at.name] ?? '');
    if (this.textPlaces.length > 0) task.fields = this.textFields(fields);
    this.current = {
      task,
      start: dates.of(start),
      finish: dates.of(finish),
      actualStart: dates.of(fields[at.actualStart]),
      actualFinish: dates.of(fields[at.actualFinish]),
      baselineFinish: dates.of(fields[at.baselineFinish]),
      duration: durations.of(fields[at.duration]),
      // Some tools leave a slack of zero blank.
      slack: durations.of(
        fields[at.slack] === '' && finish && fields[at.lateFinish] === finish ? '0' : fields[at.slack],
      ),
      percent: this.percents.of(fields[at.percent]),
      milestone: flags.of(fields[at.milestone]),
      critical: flags.of(fields[at.critical]),
      resourceNames: fields[at.resourceNames] ? sample.add(fields[at.resourceNames]) : '',
    };
    this.tasks.push(this.current);
    if (fields[at.notes]) this.addNotes(fields[at.notes]);
    const list = fields[at.predecessors] || fields[at.uidPredecessors];
    if (list) this.addLinks(task.uid, list, !fields[at.predecessors], separator);
  }

  private placeTaskColumns(): Record<keyof typeof TASK_COLUMNS, number> {
    const places = this.taskHeadings.placesOf(TASK_COLUMNS);
    const needed = [places.start, places.earlyStart, places.finish, places.duration, places.id];
    // "Name" alone is also German, so it does not show that the other labels were understood.
    if (needed.every((place) => place === NO_PLACE)) throw unreadable('noColumns');
    this.textPlaces = TEXT_COLUMNS.map((column, index) => ({
      place: this.taskHeadings.placeOf(column),
      field: TEXT_FIELDS[index],
      known: new Map(),
    })).filter(({ place }) => place !== NO_PLACE);
    return (this.taskPlaces = places);
  }

  private textFields(fields: string[]): FieldValueRecord[] {
    const values: FieldValueRecord[] = [];
    for (let i = 0; i < this.textPlaces.length; i++) {
      const { place, field, known } = this.textPlaces[i];
      const text = fields[place];
      if (!text) continue;
      let value = known.get(text);
      if (value === undefined) {
        known.set(text, (value = { field, value: this.sample.add(text) }));
        this.textValues.push(value);
      }
      values.push(value);
    }
    return values;
  }

  private addLinks(successorUid: number, list: string, isByUid: boolean, separator: string): void {
    this.hasDecimalComma ??= separator !== ',' || this.settings.get(RECORD.currency)?.[5] === ',';
    const items = splitPredecessors(list, separator, this.hasDecimalComma);
    this.count(items.length);
    for (let i = 0; i < items.length; i++) {
      // Most are a bare number, which needs no pattern.
      const match = +items[i] > 0 ? null : LINK.exec(items[i]);
      const predecessor = +(match ? match[1] : items[i]);
      if (predecessor > 0)
        this.links.push({ successorUid, predecessor, isByUid, terms: this.linkTerms.of(match?.[2]) });
      // A path names a task in another file, and such links are not shown.
      else if (/[1-9]/.test(items[i]) && !items[i].includes('\\')) this.unreadableValues++;
    }
  }

  private addNotes(text: string): void {
    const task = this.current?.task;
    if (!task || task.notes === text) return;
    this.count(1);
    task.notes = task.notes ? task.notes + NOTE_BREAK + this.sample.add(text) : this.sample.add(text);
  }

  private addAssignment(fields: string[]): void {
    if (!this.current) return;
    this.count(1);
    this.current.resourceNames = '';
    const id = this.wholeNumber(fields[1]);
    this.assignments.push({ taskUid: this.current.task.uid, id, uid: this.wholeNumber(fields[ASSIGNED_UID_FIELD]) });
  }

  private addResource(fields: string[]): void {
    const at = (this.resourcePlaces ??= this.resourceHeadings.placesOf(RESOURCE_COLUMNS));
    this.count(1);
    const id = this.wholeNumber(fields[at.id]) ?? this.resources.length + 1;
    this.resources.push({
      id,
      uid: this.wholeNumber(fields[at.uid]),
      name: this.sample.add(fields[at.name] ?? ''),
      group: this.sample.add(fields[at.group] ?? ''),
    });
  }

  private addCalendarPart(record: number, fields: string[]): void {
    this.count(fields.length);
    const calendar = this.calendars[this.calendars.length - 1];
    if (record === RECORD.calendar) this.calendars.push({ fields, hours: [], exceptions: [] });
    else if (record === RECORD.calendarHours) calendar?.hours.push(fields);
    else calendar?.exceptions.push({ from: this.dates.of(fields[1]), to: this.dates.of(fields[2]), fields });
  }

  private wholeNumber(field: string | undefined): number | null {
    if (!field) return null;
    const number = +field;
    if (number % 1 === 0 && (number !== 0 || field.includes('0'))) return number;
    if (/\d/.test(field)) this.unreadableValues++;
    return null;
  }

  private count(rows: number): void {
    this.otherRows += rows;
    if (this.otherRows > MAX_OTHER_ROWS) throw tooLarge();
  }
}

/** A spreadsheet pads every record with empty fields to the width of the widest. */
export function withoutPadding(fields: readonly string[]): string[] {
  let end = fields.length;
  while (end > 0 && fields[end - 1] === '') end--;
  return fields.slice(0, end);
}
