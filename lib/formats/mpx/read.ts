import type { Pacer } from '../../io/pacer';
import { unreadable } from '../../io/read-error';
import { chooseDecoder } from '../../io/text/choose-code-page';
import { CODE_PAGES } from '../../io/text/code-pages';
import type { Decode } from '../../io/text/decoder';
import { MINUTES_PER_DAY, parseWallTime } from '../../model/wall-time';
import { assembleProject } from '../../msproject/assemble';
import { emptyRecords, type ProjectRecords, type TaskRecord } from '../../msproject/records';
import { TEXT_FIELDS } from '../../msproject/vocabulary';
import type { Reader } from '../reader';
import { interpretValues, type Dialect } from './dialect';
import { withoutPadding } from './fields';
import { COMMENT_KEYS, MAX_ASSIGNMENTS, NOTE_BREAK, RECORD, TEXT_COLUMNS } from './layout';
import { calendarRecords } from './read-calendars';
import { readRecords } from './record-reader';
import { MpxRows } from './rows';
import type { TaskRow } from './task-rows';

/** `ANSI` is left out: it stands for whatever code page the sender's Windows had. */
const NAMED_CODE_PAGES = new Map([
  ['MAC', 'macintosh'],
  ['RU', 'windows-1251'],
  ['ZH', 'gbk'],
  ['437', 'cp437'],
  ['850', 'cp850'],
]);

export const readMpx: Reader = async (source, context) => {
  const { pacer, warnings } = context;
  const rows = new MpxRows();
  pacer.stage(0, 0.6);
  const file = await readRecords(source, pacer, (record, fields, separator) => rows.add(record, fields, separator));
  const project = rows.settings.get(RECORD.project);
  if (rows.tasks.rows.length === 0 && !project) throw unreadable('noProject');
  // The format has no end marker, but Project ends every record with a line end.
  if (!file.endsWithLineEnd && (rows.tasks.endInShortRow || rows.tasks.rows.length === 0)) throw unreadable('cutShort');
  warnings.mayBeIncomplete = !file.endsWithLineEnd;

  pacer.stage(0.6, 0.75);
  const title = rows.values.sample.add(project?.[1] ?? '');
  const declared =
    NAMED_CODE_PAGES.get(withoutPadding(file.header).pop()!.trim().toUpperCase()) ??
    CODE_PAGES.find((page) => page === rows.comments.get(COMMENT_KEYS.charset));
  const activityNames = (): string[][] => [rows.tasks.rows.map(({ task }) => task.name)];
  const decode = await chooseDecoder(
    { sample: rows.values.sample, marked: file.marked, declared, activityNames },
    context,
  );
  const dialect = await interpretValues(rows, file.separator, decode, pacer);

  const records = emptyRecords();
  records.title = decode(title);
  records.statusDate = parseWallTime(rows.comments.get(COMMENT_KEYS.statusDate) ?? '');
  TEXT_COLUMNS.forEach(({ label }, index) => {
    const alias = rows.comments.get(label);
    if (alias) records.aliases.set(TEXT_FIELDS[index], decode(alias));
  });
  records.minutesPerDay = dialect.minutesPerDay;
  records.calendarName = decode(project?.[4] ?? '').trim();
  records.calendars = await calendarRecords(rows, dialect.clock, decode, pacer);
  await pacer.each(rows.tasks.textValues, (text) => (text.value = decode(String(text.value)).trim()));
  await pacer.track(rows.tasks.rows, (row) => records.tasks.push(taskRecord(row, dialect, decode)));
  await addLinks(rows, records, pacer);
  await addResources(rows, records, decode, pacer);
  warnings.unreadableValues += rows.values.unreadableValues;
  warnings.unreadableRows += rows.tasks.lostRows;

  pacer.stage(0.75, 1);
  return [await assembleProject(records, pacer)];
};

function taskRecord(row: TaskRow, { minutesPerDay, datesWithoutTime }: Dialect, decode: Decode): TaskRecord {
  const { task } = row;
  task.name = decode(task.name).trim();
  task.wbsCode = task.wbsCode && decode(task.wbsCode).trim();
  task.notes = task.notes && decode(task.notes).split(NOTE_BREAK).join('\n');
  if (task.otherFile) task.otherFile = decode(task.otherFile).trim() || undefined;
  task.isSummary = task.otherFile !== undefined;

  task.actualStart = row.actualStart.value;
  task.actualFinish = row.actualFinish.value;
  task.start = row.start.value ?? task.actualStart;
  task.finish = row.finish.value ?? task.actualFinish;
  task.baselineFinish = row.baselineFinish.value;
  if (datesWithoutTime.has(row.finish.value === null ? row.actualFinish : row.finish)) task.hasFinishTime = false;
  if (row.pause) {
    task.stop = row.pause.stop.value;
    task.resume = row.pause.resume.value ?? row.pause.resumeNoEarlier.value;
  }

  const duration = row.duration.value;
  task.isElapsed = duration !== null && duration.isElapsed;
  const dayLength = task.isElapsed ? MINUTES_PER_DAY : minutesPerDay;
  task.durationMinutes = duration && duration.days * dayLength;
  if (row.remaining.value) task.remainingMinutes = row.remaining.value.days * dayLength;
  task.totalSlackMinutes = row.slack.value && row.slack.value.days * dayLength;
  task.percentComplete = row.percent.value ?? 0;
  task.isCritical = row.critical.value === true;
  task.isMilestone = duration ? duration.days === 0 && row.milestone.value !== false : row.milestone.value === true;
  return task;
}

async function addLinks(rows: MpxRows, records: ProjectRecords, pacer: Pacer): Promise<void> {
  const uidByRowId = new Map<number, number>();
  await pacer.each(records.tasks, ({ rowId, uid }) => uidByRowId.has(rowId) || uidByRowId.set(rowId, uid));
  await pacer.each(rows.tasks.links, (link) => {
    const predecessorUid = link.isByUid ? link.predecessorUid : uidByRowId.get(link.predecessorUid);
    const terms = link.terms?.text ? link.terms.value : undefined;
    if (predecessorUid === undefined || terms === null) return;
    link.predecessorUid = predecessorUid;
    records.links.push(terms ? Object.assign(link, terms) : link);
  });
}

/** Resources are numbered by their place in the list, since the file may give them neither kind of ID. */
async function addResources(rows: MpxRows, records: ProjectRecords, decode: Decode, pacer: Pacer): Promise<void> {
  const byUid = new Map<number | null, number>();
  const byRowId = new Map<number | null, number>();
  const byName = new Map<string, number>();
  const add = (name: string, group: string | null): number => {
    const uid = records.resources.length + 1;
    records.resources.push({ uid, name, group });
    byName.set(name, uid);
    return uid;
  };
  await pacer.each(rows.resources, ({ id, uid, name, group }) => {
    const place = add(decode(name).trim(), decode(group));
    byRowId.set(id, place);
    if (uid !== null) byUid.set(uid, place);
  });
  await pacer.each(rows.tasks.assignments, ({ taskUid, id, uid }) => {
    const resourceUid = byUid.get(uid) ?? byRowId.get(id);
    if (resourceUid !== undefined) records.assignments.push({ taskUid, resourceUid });
  });
  await pacer.each(rows.tasks.rows, ({ task, resourceNames }) => {
    if (resourceNames === '') return;
    // The list reads like `Carpenter[200%],Crane`. Project allows none of these marks in a name.
    const list = decode(resourceNames).replace(/\[[^[\]]*\]/g, '');
    list.split(/[,;]/, MAX_ASSIGNMENTS).forEach((listed) => {
      const name = listed.trim();
      if (name) records.assignments.push({ taskUid: task.uid, resourceUid: byName.get(name) ?? add(name, null) });
    });
  });
}
