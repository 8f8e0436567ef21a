import { encodeXML } from 'entities/escape';

import type { WallTime } from '../../model/wall-time';
import { ACTIVITY_KINDS, LINK_TYPES, PERCENT_TYPES, STATUSES } from '../../p6/vocabulary';
import { all, decimal, flag, ONLY_ID, rowId, type Layout, type TableWriter } from './table-writer';
import type { TextFitter } from './text-fitter';
import type { TaskRow, WritePlan } from './write-plan';
import { CODE_VALUE_LENGTH } from './write-setup';

export function writeTasks(plan: WritePlan, out: TableWriter, text: TextFitter): Promise<void> {
  const codes = new Set<string>();
  // Without a link or a constraint, P6 would move the work to the data date when it next schedules.
  const isPinned = (task: TaskRow): boolean =>
    task.status === 'notStarted' && !task.hasPredecessor && task.activity.start !== null;
  return out.table('TASK', plan.tasks, {
    task_id: rowId,
    proj_id: ONLY_ID,
    wbs_id: ({ activity }) => plan.wbsIds.get(activity.wbsId)!,
    clndr_id: (task) => task.calendarId,
    // Only the physical percent is stored as given. P6 derives the others.
    phys_complete_pct: ({ activity }) => decimal(activity.percentComplete),
    complete_pct_type: PERCENT_TYPES.xerWord('physical'),
    task_type: (task) => ACTIVITY_KINDS.xerWord(task.kind),
    duration_type: 'DT_FixedDUR2',
    status_code: (task) => STATUSES.xerWord(task.status),
    task_code: ({ activity, id }) => text.key(activity.code, 40, codes, id),
    task_name: ({ activity }) => text.cell(activity.name, 120),
    total_float_hr_cnt: (task) => hours(task, task.activity.totalFloatDays),
    target_drtn_hr_cnt: (task) => hours(task, task.activity.durationDays ?? 0),
    remain_drtn_hr_cnt: (task) => hours(task, remainingDays(task)),
    ...datesOf((task: TaskRow) => task, plan, out),
    early_start_date: (task) => out.date(restartOf(task, plan.dataDate)),
    early_end_date: (task) => out.date(remainingFinishOf(task)),
    cstr_type: (task) => (isPinned(task) ? (task.kind === 'finishMilestone' ? 'CS_MEOA' : 'CS_MSOA') : ''),
    cstr_date: (task) => (isPinned(task) ? out.date(task.activity.start) : ''),
    driving_path_flag: ({ activity }) => flag(activity.isCritical),
    priority_type: 'PT_Normal',
    ...all('N', 'rev_fdbk_flag lock_plan_flag auto_compute_act_flag'),
    ...all(0, 'act_work_qty remain_work_qty target_work_qty act_this_per_work_qty'),
    ...all(0, 'act_equip_qty remain_equip_qty target_equip_qty act_this_per_equip_qty'),
    ...all(out.date(plan.dataDate), 'create_date update_date'),
    ...all('admin', 'create_user update_user'),
  });
}

export async function writeCodesAndNotes(plan: WritePlan, out: TableWriter, text: TextFitter): Promise<void> {
  const shortNames = plan.codeTypes.map(() => new Set<string>());
  await out.table('ACTVCODE', plan.codeValues, {
    actv_code_id: rowId,
    parent_actv_code_id: '',
    actv_code_type_id: (row) => row.typeId,
    actv_code_name: (row) => text.cell(row.value, 120),
    short_name: ({ id, typeId, value }) =>
      text.key(value.length > CODE_VALUE_LENGTH ? '' : value, CODE_VALUE_LENGTH, shortNames[typeId - 1], id),
    seq_num: rowId,
  });
  const noted = plan.tasks.filter(({ activity }) => activity.notes !== null);
  await out.table('TASKMEMO', noted, {
    memo_id: rowId,
    task_id: (task) => task.id,
    memo_type_id: ONLY_ID,
    proj_id: ONLY_ID,
    task_memo: ({ activity }) => `<HTML><BODY>${htmlOf(activity.notes!)}</BODY></HTML>`,
  });
}

export function writeLinks(plan: WritePlan, out: TableWriter): Promise<void> {
  return out.table('TASKPRED', plan.links, {
    task_pred_id: rowId,
    task_id: ({ successor }) => successor.id,
    pred_task_id: ({ predecessor }) => predecessor.id,
    ...all(ONLY_ID, 'proj_id pred_proj_id'),
    pred_type: ({ relation }) => LINK_TYPES.xerWord(relation.type),
    lag_hr_cnt: ({ relation, predecessor }) => hours(predecessor, relation.lagDays),
  });
}

export function writeAssignments(plan: WritePlan, out: TableWriter): Promise<void> {
  return out.table('TASKRSRC', plan.assignments, {
    taskrsrc_id: rowId,
    task_id: ({ task }) => task.id,
    proj_id: ONLY_ID,
    rsrc_id: (row) => row.resourceId,
    ...datesOf(({ task }: WritePlan['assignments'][number]) => task, plan, out),
    ...all(0, 'target_qty remain_qty act_reg_qty act_ot_qty act_this_per_qty target_qty_per_hr remain_qty_per_hr'),
    ...all(0, 'cost_per_qty target_cost remain_cost act_reg_cost act_ot_cost act_this_per_cost'),
    ...all(0, 'target_lag_drtn_hr_cnt relag_drtn_hr_cnt'),
    ...all('Y', 'cost_qty_link_flag rollup_dates_flag'),
    ts_pend_act_end_flag: 'N',
    rate_type: 'COST_PER_QTY',
    rsrc_type: 'RT_Labor',
    cost_per_qty_source_type: 'ST_Rsrc',
  });
}

export function writeTaskCodes(plan: WritePlan, out: TableWriter): Promise<void> {
  return out.table('TASKACTV', plan.taskCodes, {
    task_id: ({ task }) => task.id,
    actv_code_type_id: ({ value }) => value.typeId,
    actv_code_id: ({ value }) => value.id,
    proj_id: ONLY_ID,
  });
}

/** P6 shows an actual date where there is one, so the actuals follow from the status and the dates shown. */
function datesOf<Row>(taskOf: (row: Row) => TaskRow, { dataDate }: WritePlan, { date }: TableWriter): Layout<Row> {
  return {
    act_start_date: (row) => (taskOf(row).status === 'notStarted' ? '' : date(taskOf(row).activity.start)),
    act_end_date: (row) => (taskOf(row).status === 'complete' ? date(taskOf(row).activity.finish) : ''),
    restart_date: (row) => date(restartOf(taskOf(row), dataDate)),
    reend_date: (row) => date(remainingFinishOf(taskOf(row))),
    target_start_date: (row) => date(taskOf(row).activity.start),
    target_end_date: (row) => date(taskOf(row).activity.finish),
  };
}

function restartOf({ status, activity: { start, finish, resume } }: TaskRow, dataDate: WallTime): WallTime | null {
  if (status === 'complete' || start === null) return null;
  return status === 'notStarted' ? start : (resume ?? Math.max(start, Math.min(dataDate, finish ?? dataDate)));
}

function remainingFinishOf({ status, activity }: TaskRow): WallTime | null {
  return status === 'complete' ? null : activity.finish;
}

function remainingDays({ status, activity }: TaskRow): number {
  return status === 'complete' ? 0 : (activity.durationDays ?? 0) * (1 - activity.percentComplete / 100);
}

function hours(task: TaskRow, days: number | null): string | number {
  return decimal(days === null ? null : days * task.hoursPerDay);
}

/** Character references keep a note whole in any code page. P6's editor does not know `&apos;`. */
function htmlOf(notes: string): string {
  return encodeXML(notes)
    .replace(/&apos;/g, "'")
    .replace(/\r\n?|\n/g, '<BR>')
    .replace(/[\0-\x1F\x7F]/g, ' ');
}
