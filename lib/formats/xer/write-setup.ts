import { minutesIn, type WorkCalendar } from '../../model/calendar';
import { CRITICAL_PATH_TYPES } from '../../p6/vocabulary';
import { calendarDataOf } from './calendar-data';
import { all, decimal, flag, ONLY_ID, rowId, type TableWriter } from './table-writer';
import type { TextFitter } from './text-fitter';
import type { WritePlan } from './write-plan';

export const CURRENCY = 'USD';
export const CODE_VALUE_LENGTH = 60;
const ONE_ROW = [null];

/** The tables that come before TASK, in P6's order. */
export async function writeSetup(plan: WritePlan, out: TableWriter, text: TextFitter): Promise<void> {
  await writeEnterprise(out);
  const shortName =
    plan.project.name
      .replace(/[^\w -]+/g, '')
      .slice(0, 20)
      .trim() || 'PROJECT';
  await writeProject(plan, shortName, out);
  await writeCalendars(plan, out, text);
  await writeWbs(plan, shortName, out, text);
  await writeResources(plan, out, text);
  const typeNames = new Set<string>();
  await out.table('ACTVTYPE', plan.codeTypes, {
    actv_code_type_id: rowId,
    actv_short_len: CODE_VALUE_LENGTH,
    seq_num: rowId,
    actv_code_type: (type, index) => text.key(type, 40, typeNames, index + 1),
    proj_id: ONLY_ID,
    actv_code_type_scope: 'AS_Project',
  });
}

async function writeEnterprise(out: TableWriter): Promise<void> {
  await out.table('CURRTYPE', ONE_ROW, {
    curr_id: ONLY_ID,
    decimal_digit_cnt: 2,
    curr_symbol: '$',
    decimal_symbol: '.',
    digit_group_symbol: ',',
    pos_curr_fmt_type: '#1.1',
    neg_curr_fmt_type: '(#1.1)',
    curr_type: 'US Dollar',
    curr_short_name: CURRENCY,
    group_digit_cnt: 3,
    base_exch_rate: 1,
  });
  await out.table('MEMOTYPE', ONE_ROW, {
    memo_type_id: ONLY_ID,
    seq_num: 0,
    ...all('N', 'eps_flag proj_flag wbs_flag'),
    task_flag: 'Y',
    memo_type: 'Notes',
  });
  await out.table('OBS', ONE_ROW, { obs_id: ONLY_ID, parent_obs_id: '', seq_num: 0, obs_name: 'Enterprise' });
}

function writeProject(plan: WritePlan, shortName: string, out: TableWriter): Promise<void> {
  return out.table('PROJECT', ONE_ROW, {
    proj_id: ONLY_ID,
    proj_short_name: shortName,
    clndr_id: 1,
    last_recalc_date: out.date(plan.dataDate),
    plan_start_date: out.date(plan.start),
    scd_end_date: out.date(plan.project.finishDate),
    add_date: out.date(plan.start),
    critical_path_type: CRITICAL_PATH_TYPES.xerWord(plan.usesLongestPath ? 'longestPath' : 'float'),
    critical_drtn_hr_cnt: 0,
    fy_start_month_num: 1,
    name_sep_char: '.',
    task_code_prefix: 'A',
    task_code_base: 1000,
    task_code_step: 10,
    priority_num: 10,
    strgy_priority_num: 500,
    wbs_max_sum_level: 2,
    def_cost_per_qty: 0,
    def_complete_pct_type: 'CP_Phys',
    def_duration_type: 'DT_FixedDUR2',
    def_qty_type: 'QT_Hour',
    def_rate_type: 'COST_PER_QTY',
    def_task_type: 'TT_Task',
    sum_assign_level: 'SL_Taskrsrc',
    loaded_scope_level: 7,
    add_by_name: 'admin',
    ...all('Y', 'export_flag project_flag rsrc_self_add_flag allow_complete_flag rsrc_multi_assign_flag'),
    ...all('Y', 'batch_sum_flag act_this_per_link_flag act_pct_link_flag task_code_prefix_flag'),
    ...all('Y', 'def_rollup_dates_flag use_project_baseline_flag rem_target_link_flag'),
    ...all('N', 'checkout_flag step_complete_flag cost_qty_recalc_flag add_act_remain_flag'),
    ...all('N', 'reset_planned_flag allow_neg_act_flag'),
  });
}

function writeCalendars(plan: WritePlan, out: TableWriter, text: TextFitter): Promise<void> {
  const names = new Set<string>();
  const weekHours = ({ week }: WorkCalendar): number => week.reduce((sum, shifts) => sum + minutesIn(shifts), 0) / 60;
  return out.table('CALENDAR', plan.calendars, {
    clndr_id: rowId,
    default_flag: 'N',
    clndr_name: ({ name }, index) => text.key(name, 255, names, index + 1),
    // P6 lets a resource use only a global calendar, and the resources here use the first.
    proj_id: (_, index) => (index === 0 ? '' : ONLY_ID),
    base_clndr_id: '',
    last_chng_date: out.date(plan.dataDate),
    clndr_type: (_, index) => (index === 0 ? 'CA_Base' : 'CA_Project'),
    day_hr_cnt: ({ hoursPerDay }) => decimal(hoursPerDay),
    week_hr_cnt: (calendar) => decimal(weekHours(calendar)),
    month_hr_cnt: (calendar) => Math.round(weekHours(calendar) * 4.3),
    year_hr_cnt: (calendar) => Math.round(weekHours(calendar) * 50),
    rsrc_private: 'N',
    clndr_data: calendarDataOf,
  });
}

function writeWbs(
  { project, wbsIds }: WritePlan,
  shortName: string,
  out: TableWriter,
  text: TextFitter,
): Promise<void> {
  const root = { id: null, parentId: null, code: shortName, name: project.name || shortName };
  const codesUnder = new Map<string | null, Set<string>>();
  const siblingCodes = (parentId: string | null): Set<string> =>
    codesUnder.get(parentId) ?? codesUnder.set(parentId, new Set()).get(parentId)!;
  const nodes: readonly (typeof root | (typeof project.wbs)[number])[] = [root];
  return out.table('PROJWBS', nodes.concat(project.wbs), {
    wbs_id: rowId,
    proj_id: ONLY_ID,
    obs_id: ONLY_ID,
    seq_num: rowId,
    proj_node_flag: (node) => flag(node === root),
    sum_data_flag: 'N',
    status_code: 'WS_Open',
    wbs_short_name: ({ id, code, parentId }, index) =>
      id === null ? code : text.key(code, 40, siblingCodes(parentId), index),
    wbs_name: ({ name }) => text.cell(name, 100),
    parent_wbs_id: (node) => (node === root ? '' : wbsIds.get(node.parentId)!),
    ev_user_pct: 6,
    ev_etc_user_value: 0.88,
    ...all(0, 'orig_cost indep_remain_total_cost'),
    ev_compute_type: 'EC_Cmp_pct',
    ev_etc_compute_type: 'EE_Rem_hr',
  });
}

function writeResources({ project }: WritePlan, out: TableWriter, text: TextFitter): Promise<void> {
  const shortNames = new Set<string>();
  return out.table('RSRC', project.resources, {
    rsrc_id: rowId,
    parent_rsrc_id: '',
    clndr_id: 1,
    rsrc_seq_num: rowId,
    rsrc_name: ({ name }) => text.cell(name, 100),
    // P6 matches resources by this on import, so a bare number would take over someone else's.
    rsrc_short_name: ({ name }, index) => text.key(Array.from(name).slice(0, 10).join(''), 20, shortNames, index + 1),
    rsrc_type: 'RT_Labor',
    def_qty_per_hr: 1,
    cost_qty_type: 'QT_Hour',
    curr_id: ONLY_ID,
    ...all('Y', 'active_flag auto_compute_act_flag def_cost_qty_link_flag'),
    ot_flag: 'N',
  });
}
