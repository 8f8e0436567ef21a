import { meansNoEnd, type WallTime } from '../../model/wall-time';
import { NO_END, type P6Activity } from '../../p6/records';
import { ACTIVITY_KINDS, PERCENT_TYPES, STATUSES } from '../../p6/vocabulary';
import type { Cells, Columns } from './rows';
import type { Values } from './values';

/** Makes the reader of TASK rows. A row without an id gets one from its place, and one that says nothing is null. */
export function taskReader(column: Columns, values: Values): (cells: Cells, place: number) => P6Activity | null {
  const id = column('task_id');
  const code = column('task_code');
  const name = column('task_name');
  const wbsId = column('wbs_id');
  const calendarId = column('clndr_id');
  const kind = column('task_type');
  const status = column('status_code');
  const actualStart = column('act_start_date');
  const actualFinish = column('act_end_date');
  const remainingStart = column('restart_date');
  const remainingFinish = column('reend_date');
  const earlyStart = column('early_start_date');
  const earlyFinish = column('early_end_date');
  const plannedStart = column('target_start_date');
  const plannedFinish = column('target_end_date');
  const suspend = column('suspend_date');
  const resume = column('resume_date');
  const plannedHours = column('target_drtn_hr_cnt');
  const remainingHours = column('remain_drtn_hr_cnt');
  const totalFloatHours = column('total_float_hr_cnt');
  const percentType = column('complete_pct_type');
  const physicalPercent = column('phys_complete_pct');
  const isOnLongestPath = column('driving_path_flag');
  const actualUnits = [column('act_work_qty'), column('act_equip_qty')];
  const remainingUnits = [column('remain_work_qty'), column('remain_equip_qty')];

  const telling = [code, name, actualStart, earlyStart, plannedStart];

  const finishIn = (cell: string | undefined): WallTime | null =>
    cell && meansNoEnd(cell) ? NO_END : values.date(cell);
  const unitsPercentIn = (cells: Cells): number | null => {
    const sum = (places: number[]): number => places.reduce((total, i) => total + (values.number(cells[i]) ?? 0), 0);
    const actual = sum(actualUnits);
    const all = actual + sum(remainingUnits);
    return all > 0 ? (actual / all) * 100 : null;
  };

  return (cells, place) => {
    const ownId = cells[id] || null;
    if (ownId === null && telling.every((cell) => !cells[cell]?.trim())) return null;
    const type = values.word(cells[percentType], PERCENT_TYPES);
    return {
      id: ownId ?? `row:${place}`,
      code: values.text(cells[code]),
      name: values.text(cells[name]),
      wbsId: cells[wbsId] || null,
      calendarId: cells[calendarId] || null,
      kind: values.word(cells[kind], ACTIVITY_KINDS),
      status: values.word(cells[status], STATUSES),
      start: null,
      finish: null,
      actualStart: values.date(cells[actualStart]),
      actualFinish: values.date(cells[actualFinish]),
      remainingStart: values.date(cells[remainingStart]),
      remainingFinish: finishIn(cells[remainingFinish]),
      earlyStart: values.date(cells[earlyStart]),
      earlyFinish: finishIn(cells[earlyFinish]),
      plannedStart: values.date(cells[plannedStart]),
      plannedFinish: finishIn(cells[plannedFinish]),
      suspend: values.date(cells[suspend]),
      resume: values.date(cells[resume]),
      lateStart: null,
      lateFinish: null,
      plannedHours: values.number(cells[plannedHours]),
      remainingHours: values.number(cells[remainingHours]),
      totalFloatHours: values.number(cells[totalFloatHours]),
      percentType: type,
      physicalPercent: values.number(cells[physicalPercent]),
      durationPercent: null,
      unitsPercent: type === 'units' ? unitsPercentIn(cells) : null,
      statedPercent: null,
      isCritical: null,
      isOnLongestPath: values.flag(cells[isOnLongestPath]),
    };
  };
}
