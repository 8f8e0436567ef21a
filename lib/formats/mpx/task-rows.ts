import { tooLarge, unreadable } from '../../io/read-error';
import type { WallTime } from '../../model/wall-time';
import { MAX_TASK_ROWS } from '../../msproject/assemble';
import { newTask, type FieldValueRecord, type LinkRecord, type TaskRecord } from '../../msproject/records';
import { TEXT_FIELDS } from '../../msproject/vocabulary';
import { withoutPadding } from './fields';
import {
  ASSIGNED_UID_FIELD,
  ColumnHeadings,
  MAX_ASSIGNMENTS,
  NO_PLACE,
  NOTE_BREAK,
  TASK_COLUMNS,
  TEXT_COLUMNS,
} from './layout';
import { splitPredecessors, type LinkTerms } from './predecessors';
import type { Duration } from './quantities';
import type { Spelling } from './spellings';
import type { ValuePool } from './value-pool';

export interface TaskRow {
  /** Holds the numbers already, and the texts not yet decoded. */
  task: TaskRecord;
  start: Spelling<WallTime>;
  finish: Spelling<WallTime>;
  actualStart: Spelling<WallTime>;
  actualFinish: Spelling<WallTime>;
  baselineFinish: Spelling<WallTime>;
  /** Null in the many files that have no Stop column. */
  pause: Record<'stop' | 'resume' | 'resumeNoEarlier', Spelling<WallTime>> | null;
  duration: Spelling<Duration>;
  remaining: Spelling<Duration>;
  slack: Spelling<Duration>;
  percent: Spelling<number>;
  milestone: Spelling<boolean>;
  critical: Spelling<boolean>;
  /** Counts only where no assignment record follows the task. */
  resourceNames: string;
}

/** It becomes the record itself. Until then it is a plain link, and `predecessorUid` may be a row's number. */
interface LinkRow extends LinkRecord {
  isByUid: boolean;
  terms: Spelling<LinkTerms> | null;
}

const LINK = /^ *(\d+)(\D[^]*)$/;
/** A path names a task in another file, and such links are not shown. */
const PATH_MARK = '\\';

/** The task records, and the notes and assignments that follow each. */
export class TaskRows {
  readonly headings = new ColumnHeadings();
  readonly rows: TaskRow[] = [];
  /** Each distinct value of a text field. Tasks share these. */
  readonly textValues: FieldValueRecord[] = [];
  readonly links: LinkRow[] = [];
  readonly assignments: { taskUid: number; id: number | null; uid: number | null }[] = [];
  /** The last record is a task with fewer fields than the tasks before it, which all have the same number. */
  endInShortRow = false;
  lostRows = 0;

  private places: Record<keyof typeof TASK_COLUMNS, number> | null = null;
  private textPlaces: { place: number; field: number; known: Map<string, FieldValueRecord> }[] = [];
  private current: TaskRow | null = null;
  private readonly previous = { id: 0, level: 1, wbsCode: '' };
  /** Null before the first task, and 0 once two have differed. */
  private usualWidth: number | null = null;

  constructor(private readonly values: ValuePool) {}

  add(fields: string[], separator: string, decimalMark: string | undefined): void {
    const at = this.places ?? this.placeColumns();
    fields[NO_PLACE] = '';
    const { values, previous } = this;
    const { dates, durations, flags, sample } = values;
    this.endInShortRow = this.rows.length > 1 && fields.length < (this.usualWidth ?? 0);
    this.usualWidth = this.usualWidth === null || this.usualWidth === fields.length ? fields.length : 0;

    const level = values.wholeNumber(fields[at.level]);
    const id = values.wholeNumber(fields[at.id]) ?? (level === 0 && this.rows.length === 0 ? 0 : previous.id + 1);
    previous.id = id;
    const start = fields[at.start] || fields[at.earlyStart];
    const finish = fields[at.finish] || fields[at.earlyFinish];
    this.current = null;
    // A blank row still takes a row number.
    if (!fields[at.name] && !/\d/.test(`${start}${finish}${fields[at.duration]}${fields[at.percent]}`)) return;
    if (this.rows.length >= MAX_TASK_ROWS) throw tooLarge();

    // Where only some rows lack a unique ID, their row number could be another task's.
    const task = newTask(values.wholeNumber(fields[at.uid]) ?? (at.uid === NO_PLACE ? id : -id), id);
    task.outlineNumber = fields[at.outlineNumber];
    task.outlineLevel = level ?? (id === 0 ? 0 : Math.max(previous.level, 1));
    // Only summary rows keep their WBS code, and it takes the next row to show that one is.
    if (task.outlineLevel > previous.level && this.rows.length > 0) {
      this.rows[this.rows.length - 1].task.wbsCode = sample.add(previous.wbsCode);
    }
    previous.level = task.outlineLevel;
    previous.wbsCode = fields[at.wbs] ?? '';
    task.name = sample.add(fields[at.name] ?? '');
    if (fields[at.subprojectFile]) task.otherFile = sample.add(fields[at.subprojectFile]);
    if (this.textPlaces.length > 0) task.fields = this.textFields(fields);
    this.current = {
      task,
      start: dates.of(start),
      finish: dates.of(finish),
      actualStart: dates.of(fields[at.actualStart]),
      actualFinish: dates.of(fields[at.actualFinish]),
      baselineFinish: dates.of(fields[at.baselineFinish]),
      pause: fields[at.stop]
        ? {
            stop: dates.of(fields[at.stop]),
            resume: dates.of(fields[at.resume]),
            resumeNoEarlier: dates.of(fields[at.resumeNoEarlier]),
          }
        : null,
      duration: durations.of(fields[at.duration]),
      remaining: durations.of(fields[at.remaining]),
      // Some tools leave a slack of zero blank.
      slack: durations.of(
        at.slack !== NO_PLACE && fields[at.slack] === '' && finish && fields[at.lateFinish] === finish
          ? '0'
          : fields[at.slack],
      ),
      percent: values.percents.of(fields[at.percent]),
      milestone: flags.of(fields[at.milestone]),
      critical: flags.of(fields[at.critical]),
      resourceNames: fields[at.resourceNames] ? sample.add(fields[at.resourceNames]) : '',
    };
    this.rows.push(this.current);
    if (this.current.resourceNames) values.count(this.current.resourceNames.split(/[,;]/, MAX_ASSIGNMENTS).length);
    if (fields[at.notes]) this.addNotes(fields[at.notes]);
    const list = fields[at.predecessors] || fields[at.uidPredecessors];
    if (list) this.addLinks(task.uid, splitPredecessors(list, separator, decimalMark), !fields[at.predecessors]);
  }

  /** Counts a line that has a task's fields but not its record number. The records after it then belong to no task. */
  loseIfTask(fields: readonly string[]): boolean {
    const columns = Math.max(this.headings.labels.length, this.headings.numbers.length);
    if (columns === 0 || withoutPadding(fields).length <= columns / 2) return false;
    this.lostRows++;
    this.current = null;
    return true;
  }

  private placeColumns(): Record<keyof typeof TASK_COLUMNS, number> {
    const places = this.headings.placesOf(TASK_COLUMNS);
    const needed = [places.start, places.earlyStart, places.finish, places.duration, places.id];
    // "Name" alone is also German, so it does not show that the other labels were understood.
    if (needed.every((place) => place === NO_PLACE)) throw unreadable('noColumns');
    this.textPlaces = TEXT_COLUMNS.map((column, index) => ({
      place: this.headings.placeOf(column),
      field: TEXT_FIELDS[index],
      known: new Map(),
    })).filter(({ place }) => place !== NO_PLACE);
    return (this.places = places);
  }

  private textFields(fields: string[]): FieldValueRecord[] {
    const held: FieldValueRecord[] = [];
    for (let i = 0; i < this.textPlaces.length; i++) {
      const { place, field, known } = this.textPlaces[i];
      const text = fields[place];
      if (!text) continue;
      let value = known.get(text);
      if (value === undefined) {
        known.set(text, (value = { field, value: this.values.sample.add(text) }));
        this.textValues.push(value);
      }
      held.push(value);
    }
    return held;
  }

  private addLinks(successorUid: number, items: string[], isByUid: boolean): void {
    this.values.count(items.length);
    for (let i = 0; i < items.length; i++) {
      // Most are a bare number, which needs no pattern.
      const match = +items[i] > 0 ? null : LINK.exec(items[i]);
      const predecessor = +(match ? match[1] : items[i]);
      if (predecessor > 0) {
        const terms = match && this.values.linkTerms.of(match[2]);
        this.links.push({
          predecessorUid: predecessor,
          successorUid,
          type: 'FS',
          lag: 0,
          isPercent: false,
          isElapsed: false,
          isByUid,
          terms,
        });
      } else if (/[1-9]/.test(items[i]) && !items[i].includes(PATH_MARK)) this.values.unreadableValues++;
    }
  }

  addNotes(text: string): void {
    const task = this.current?.task;
    if (!task || task.notes === text) return;
    this.values.count(1);
    task.notes = task.notes ? task.notes + NOTE_BREAK + this.values.sample.add(text) : this.values.sample.add(text);
  }

  addAssignment(fields: string[]): void {
    if (!this.current) return;
    this.values.count(1);
    this.current.resourceNames = '';
    const id = this.values.wholeNumber(fields[1]);
    this.assignments.push({
      taskUid: this.current.task.uid,
      id,
      uid: this.values.wholeNumber(fields[ASSIGNED_UID_FIELD]),
    });
  }
}
