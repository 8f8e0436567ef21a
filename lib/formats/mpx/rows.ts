import type { WallTime } from '../../model/wall-time';
import { withoutPadding } from './fields';
import {
  ColumnHeadings,
  COMMENT_KEYS,
  NO_PLACE,
  NO_RECORD,
  OTHER_RECORDS,
  RECORD,
  RESOURCE_COLUMNS,
  TEXT_COLUMNS,
} from './layout';
import type { Spelling } from './spellings';
import { TaskRows } from './task-rows';
import { ValuePool } from './value-pool';

interface CalendarRow {
  fields: string[];
  hours: string[][];
  exceptions: { from: Spelling<WallTime>; to: Spelling<WallTime>; fields: string[] }[];
}

const KNOWN_COMMENTS: readonly string[] = [...Object.values(COMMENT_KEYS), ...TEXT_COLUMNS.map(({ label }) => label)];

/** Keeps what matters of each record, as written. */
export class MpxRows {
  readonly values = new ValuePool();
  readonly tasks = new TaskRows(this.values);
  /** The records that occur once, by number. */
  readonly settings = new Map<number, string[]>();
  /** What our own exports state in comments, by key. */
  readonly comments = new Map<string, string>();
  readonly calendars: CalendarRow[] = [];
  readonly resources: { id: number; uid: number | null; name: string; group: string }[] = [];
  private readonly resourceHeadings = new ColumnHeadings();
  private resourcePlaces: Record<keyof typeof RESOURCE_COLUMNS, number> | null = null;

  add(record: number, fields: string[], separator: string): void {
    this.tasks.endInShortRow = false;
    switch (record) {
      case RECORD.task:
        return this.tasks.add(fields, separator, this.settings.get(RECORD.currency)?.[5]);
      case RECORD.assignment:
        return this.tasks.addAssignment(fields);
      case RECORD.taskNotes:
        return this.tasks.addNotes(withoutPadding(fields).slice(1).join(separator));
      case RECORD.comment:
        return this.addComment(fields);
      case NO_RECORD:
        if (!this.tasks.loseIfTask(fields)) this.values.unreadableValues++;
        return;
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
        this.tasks.headings[record === RECORD.taskLabels ? 'labels' : 'numbers'] = fields;
        return;
      default:
        if (!OTHER_RECORDS.includes(record) && this.tasks.loseIfTask(fields)) return;
        if (!this.settings.has(record)) this.settings.set(record, fields);
    }
  }

  private addComment([, key, value]: string[]): void {
    if (value && KNOWN_COMMENTS.includes(key)) this.comments.set(key, this.values.sample.add(value));
  }

  private addResource(fields: string[]): void {
    const at = (this.resourcePlaces ??= this.resourceHeadings.placesOf(RESOURCE_COLUMNS));
    fields[NO_PLACE] = '';
    this.values.count(1);
    const id = this.values.wholeNumber(fields[at.id]) ?? this.resources.length + 1;
    this.resources.push({
      id,
      uid: this.values.wholeNumber(fields[at.uid]),
      name: this.values.sample.add(fields[at.name] ?? ''),
      group: this.values.sample.add(fields[at.group] ?? ''),
    });
  }

  private addCalendarPart(record: number, fields: string[]): void {
    this.values.count(fields.length);
    const calendar = this.calendars[this.calendars.length - 1];
    if (record === RECORD.calendar) this.calendars.push({ fields, hours: [], exceptions: [] });
    else if (record === RECORD.calendarHours) calendar?.hours.push(fields);
    else
      calendar?.exceptions.push({ from: this.values.dates.of(fields[1]), to: this.values.dates.of(fields[2]), fields });
  }
}
