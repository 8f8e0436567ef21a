import { encodeXML } from 'entities/escape';

import type { WallTime } from '../../model/wall-time';
import { ACTIVITY_KINDS, LINK_TYPES, PERCENT_TYPES, STATUSES } from '../../p6/vocabulary';
import { remainingDaysOf } from '../../writing/durations';
import { all, decimal, flag, ONLY_ID, quoted, rowId, type Layout, type TableWriter } from './table-writer';
import type { P6Work } from './write-activity';
import type { AssignmentRow, TaskRow, WritePlan } from './write-plan';

const NAME_LENGTH = 120;

export function writeTasks(plan: WritePlan, out: TableWriter): Promise<void> {
  return out.table('TASK', plan.tasks, {
    task_id: rowId,
    proj_id: ONLY_ID,
    wbs_id: ({ activity }) => plan.wbsIds.get(activity.wbsId)!,
    clndr_id: (task) => task.calendarId,
    // Only the physical percent is stored as given. P6 derives the others.
    phys_complete_pct: ({ activity }) => (activity.isComplete ? 100 : decimal(activity.percentComplete)),
    complete_pct_type: PERCENT_TYPES.xerWord('physical'),
    task_type: ({ work }) => ACTIVITY_KINDS.xerWord(work.type),
    duration_type: 'DT_FixedDUR2',
    status_code: ({ work }) => STATUSES.xerWord(work.status),
    task_code: (task) => quoted(task.code),
    task_name: ({ activity }) => quoted(plan.texts.fit(activity.name, NAME_LENGTH)),
    total_float_hr_cnt: ({ work, activity }) => hours(work, activity.totalFloatDays),
    target_drtn_hr_cnt: ({ work, activity }) => hours(work, activity.durationDays),
    remain_drtn_hr_cnt: ({ work, activity }) => hours(work, remainingDaysOf(activity)),
    ...datesOf<TaskRow>(out),
    early_start_date: ({ work }) => out.date(work.restart),
    early_end_date: ({ work }) => out.date(remainingFinishOf(work)),
    suspend_date: ({ work }) => (work.suspension ? out.date(work.suspension.from) : ''),
    resume_date: ({ work }) => (work.suspension ? out.date(work.suspension.to) : ''),
    cstr_type: (task) => (isPinned(task) ? (task.work.type === 'finishMilestone' ? 'CS_MEOA' : 'CS_MSOA') : ''),
    cstr_date: (task) => (isPinned(task) ? out.date(task.work.start) : ''),
    driving_path_flag: ({ activity }) => flag(activity.isCritical),
    priority_type: 'PT_Normal',
    ...all('N', 'rev_fdbk_flag lock_plan_flag auto_compute_act_flag'),
    ...all(0, 'act_work_qty remain_work_qty target_work_qty act_this_per_work_qty'),
    ...all(0, 'act_equip_qty remain_equip_qty target_equip_qty act_this_per_equip_qty'),
    ...all(out.date(plan.writtenAt), 'create_date update_date'),
    ...all('admin', 'create_user update_user'),
  });
}

/** Without a link or a constraint, P6 would move the work to the data date when it next schedules. */
function isPinned({ work, activity, hasPredecessor }: TaskRow): boolean {
  return !hasPredecessor && work.status === 'notStarted' && work.start !== null && activity.kind === 'task';
}

export async function writeCodesAndNotes(plan: WritePlan, out: TableWriter): Promise<void> {
  await plan.codes.writeValues(out);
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
    task_id: (link) => link.successorId,
    pred_task_id: (link) => link.predecessorId,
    ...all(ONLY_ID, 'proj_id pred_proj_id'),
    pred_type: ({ type }) => LINK_TYPES.xerWord(type),
    lag_hr_cnt: ({ lagMinutes }) => decimal(lagMinutes / 60),
  });
}

export function writeAssignments(plan: WritePlan, out: TableWriter): Promise<void> {
  return out.table('TASKRSRC', plan.assignments, {
    taskrsrc_id: rowId,
    task_id: (row) => row.taskId,
    proj_id: ONLY_ID,
    rsrc_id: (row) => row.resourceId,
    ...datesOf<AssignmentRow>(out),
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

export function writeTaskCodes({ codes }: WritePlan, out: TableWriter): Promise<void> {
  return codes.writeUses(out);
}

/** The dates that an activity and its assignments share. */
function datesOf<Row extends TaskRow | AssignmentRow>({ date }: TableWriter): Layout<Row> {
  return {
    act_start_date: ({ activity }) => date(activity.actualStart),
    act_end_date: ({ activity }) => date(activity.actualFinish),
    restart_date: ({ work }) => date(work.restart),
    reend_date: ({ work }) => date(remainingFinishOf(work)),
    target_start_date: ({ work }) => date(work.start),
    target_end_date: ({ work }) => date(work.finish),
  };
}

function remainingFinishOf({ status, finish }: P6Work): WallTime | null {
  return status === 'complete' ? null : finish;
}

function hours({ calendar }: P6Work, days: number | null): string | number {
  return decimal(days === null ? null : days * calendar.hoursPerDay);
}

/** Character references keep a note whole in any code page. P6's editor does not know `&apos;`. */
function htmlOf(notes: string): string {
  return encodeXML(notes)
    .replace(/&apos;/g, "'")
    .replace(/\r\n?|\n/g, '<BR>')
    .replace(/[\0-\x1F\x7F]/g, ' ');
}
