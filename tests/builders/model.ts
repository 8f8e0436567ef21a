import { Pacer } from '@/lib/io/pacer';
import { buildProject } from '@/lib/model/build-project';
import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { dayOf, parseWallTime } from '@/lib/model/wall-time';

const DATE_FIELDS = ['start', 'finish', 'actualStart', 'actualFinish', 'baselineFinish'];

export function at(text) {
  const time = parseWallTime(text);
  if (time === null) throw new Error(`Not a date: ${text}`);
  return time;
}

export const day = (text) => dayOf(at(text));

const timeOf = (time) => (typeof time === 'string' ? at(time) : time);

/** An activity with plain defaults. Dates may be given as text, and the code doubles as the id. */
export function activity(code, fields = {}) {
  const dates = DATE_FIELDS.map((name) => [name, timeOf(fields[name])]);
  return {
    id: code,
    key: code,
    code,
    kind: 'task',
    remainingDays: null,
    name: `Work ${code}`,
    wbsId: null,
    sortOrder: 0,
    durationDays: 1,
    isElapsed: false,
    percentComplete: 0,
    isComplete: fields.percentComplete === 100,
    totalFloatDays: null,
    isCritical: false,
    isMilestone: false,
    notes: null,
    resourceIds: [],
    codes: [],
    calendar: STANDARD_CALENDAR,
    ...fields,
    pauses: (fields.pauses ?? []).map(({ from, to }) => ({ from: timeOf(from), to: timeOf(to) })),
    ...Object.fromEntries(dates.map(([name, time]) => [name, time ?? null])),
  };
}

export const node = (id, name, parentId = null, sortOrder = 0) => ({ id, code: id, name, parentId, sortOrder });

export function link(predecessorId, successorId, type = 'FS', lagDays = 0) {
  return { predecessorId, successorId, type, lagDays, isElapsed: false };
}

export function project({ dataDate = null, ...fields } = {}) {
  const empty = { id: '1', name: 'Depot', wbs: [], activities: [], relations: [], resources: [] };
  const draft = { ...empty, defaultCalendar: STANDARD_CALENDAR, dataDate: dataDate && at(dataDate), ...fields };
  return buildProject(draft, new Pacer());
}
