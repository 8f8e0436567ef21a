import type { Pacer } from '../../io/pacer';
import { CRITICAL_PATH_TYPES, LAG_CALENDARS, PLAIN_NOTES_TOPIC } from '../../p6/vocabulary';
import { headOf, UniqueNames } from '../../writing/text-fitter';
import { all, flag, ONLY_ID, quoted, rowId, type TableWriter } from './table-writer';
import { writeCalendars } from './write-calendars';
import type { WritePlan } from './write-plan';

export const CURRENCY = 'USD';
const ONE_ROW = [null];
const NAME_LENGTH = 100;
const WBS_CODE_LENGTH = 40;

/** The tables that come before TASK, in P6's order. */
export async function writeSetup(plan: WritePlan, out: TableWriter, pacer: Pacer): Promise<void> {
  await writeEnterprise(out);
  await plan.codes.writeUserFields(out);
  const shortName = headOf(plan.project.name.replace(/[^\w -]+/g, '').trim(), 20) || 'PROJECT';
  await writeProject(plan, shortName, out);
  await writeCalendars(plan, out, pacer);
  await writeOptions(plan, out);
  await writeWbs(plan, shortName, out);
  await writeResources(plan, out);
  await plan.codes.writeTypes(out);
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
    memo_type: PLAIN_NOTES_TOPIC,
  });
  await out.table('OBS', ONE_ROW, { obs_id: ONLY_ID, parent_obs_id: '', seq_num: 0, obs_name: 'Enterprise' });
}

function writeProject(plan: WritePlan, shortName: string, out: TableWriter): Promise<void> {
  return out.table('PROJECT', ONE_ROW, {
    proj_id: ONLY_ID,
    proj_short_name: shortName,
    clndr_id: 1,
    last_recalc_date: out.date(plan.project.dataDate),
    plan_start_date: out.date(plan.project.startDate ?? plan.project.dataDate ?? plan.writtenAt),
    scd_end_date: out.date(plan.project.finishDate),
    add_date: out.date(plan.writtenAt),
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

/** The options are P6's defaults, but for the calendar that lags count on. */
function writeOptions({ project }: WritePlan, out: TableWriter): Promise<void> {
  return out.table('SCHEDOPTIONS', ONE_ROW, {
    ...all(ONLY_ID, 'schedoptions_id proj_id'),
    sched_calendar_on_relationship_lag: LAG_CALENDARS.xerWord(project.lagCalendar ?? 'successor'),
    sched_outer_depend_type: 'SD_Both',
    sched_float_type: 'FT_FF',
    ...all('Y', 'sched_lag_early_start_flag sched_retained_logic sched_use_expect_end_flag'),
    ...all('Y', 'sched_use_project_end_date_for_float level_keep_sched_date_flag level_all_rsrc_flag'),
    ...all('Y', 'limit_multiple_longest_path_calc use_total_float_multiple_longest_paths'),
    ...all('N', 'sched_open_critical_flag sched_setplantoforecast sched_progress_override'),
    ...all('N', 'level_outer_assign_flag level_within_float_flag enable_multiple_longest_path_calc'),
    level_float_thrs_cnt: 0,
    level_outer_assign_priority: 5,
    level_over_alloc_pct: 25,
    max_multiple_longest_path: 10,
    key_activity_for_multiple_longest_paths: '',
    LevelPriorityList: 'priority_type,ASC',
  });
}

function writeWbs({ project, wbsIds, texts }: WritePlan, shortName: string, out: TableWriter): Promise<void> {
  const name = texts.fitFilled(project.name, NAME_LENGTH, shortName);
  const root = { id: null, parentId: null, code: shortName, name };
  const codesUnder = new Map<string | null, UniqueNames>();
  const siblingCodes = (parentId: string | null): UniqueNames =>
    codesUnder.get(parentId) ?? codesUnder.set(parentId, new UniqueNames(WBS_CODE_LENGTH)).get(parentId)!;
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
      id === null ? code : quoted(texts.fitUnique(code, siblingCodes(parentId), String(index))),
    wbs_name: (node) => quoted(texts.fit(node.name, NAME_LENGTH)),
    parent_wbs_id: (node) => (node === root ? '' : wbsIds.get(node.parentId)!),
    ev_user_pct: 6,
    ev_etc_user_value: 0.88,
    ...all(0, 'orig_cost indep_remain_total_cost'),
    ev_compute_type: 'EC_Cmp_pct',
    ev_etc_compute_type: 'EE_Rem_hr',
  });
}

function writeResources({ resourceNames }: WritePlan, out: TableWriter): Promise<void> {
  const shortNames = new UniqueNames(20);
  return out.table('RSRC', resourceNames, {
    rsrc_id: rowId,
    parent_rsrc_id: '',
    clndr_id: 1,
    rsrc_seq_num: rowId,
    rsrc_name: quoted,
    // P6 matches resources by this on import, so a bare number would take over someone else's.
    rsrc_short_name: (name) => quoted(shortNames.claim(headOf(name, 10))),
    rsrc_type: 'RT_Labor',
    def_qty_per_hr: 1,
    cost_qty_type: 'QT_Hour',
    curr_id: ONLY_ID,
    ...all('Y', 'active_flag auto_compute_act_flag def_cost_qty_link_flag'),
    ot_flag: 'N',
  });
}
