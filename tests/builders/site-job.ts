import { calendarData, task, xer } from './xer';

const DAY = ['s|08:00|f|16:00'];
const WEEKDAYS = { 2: DAY, 3: DAY, 4: DAY, 5: DAY, 6: DAY };

function work(id, name, wbs, [start, finish], fields = {}) {
  const dates = { early_start_date: `${start} 08:00`, early_end_date: `${finish} 16:00` };
  return task(id, { task_name: name, wbs_id: wbs, clndr_id: 1, total_float_hr_cnt: 40, ...dates, ...fields });
}

/**
 * A small XER for tests that go through the screens. Seen from the week of 2 March 2026, the concrete crew has
 * "Pour slab" over a worked Saturday, "Form walls" and a milestone, and the electricians have one overdue activity.
 */
export function siteJob({ dataDate = '2026-03-02', projects = ['Riverside Depot'] } = {}) {
  const branch = (id, name, parent) => ({ wbs_id: id, proj_id: 1, wbs_name: name, parent_wbs_id: parent, seq_num: id });
  const assign = (resource, tasks) => tasks.map((id) => ({ task_id: id, rsrc_id: resource }));
  const ids = projects.map((_, index) => index + 1);
  return xer({
    PROJECT: ids.map((id) => ({ proj_id: id, export_flag: 'Y', last_recalc_date: `${dataDate} 08:00` })),
    CALENDAR: [
      { clndr_id: 1, clndr_name: 'Five days', day_hr_cnt: 8, clndr_data: calendarData(WEEKDAYS) },
      { clndr_id: 2, clndr_name: 'Six days', day_hr_cnt: 8, clndr_data: calendarData({ ...WEEKDAYS, 7: DAY }) },
    ],
    PROJWBS: [
      ...ids.map((id) => ({ wbs_id: id, proj_id: id, proj_node_flag: 'Y', wbs_name: projects[id - 1] })),
      branch(10, 'Level 1', 1),
      branch(11, 'Structure', 10),
      branch(20, 'Level 2', 1),
    ],
    RSRC: [
      { rsrc_id: 1, rsrc_name: 'Concrete' },
      { rsrc_id: 2, rsrc_name: 'Electrical' },
    ],
    TASK: [
      work(1, 'Pour slab', 11, ['2026-03-05', '2026-03-09'], { clndr_id: 2, total_float_hr_cnt: 0 }),
      work(2, 'Form walls', 11, ['2026-03-10', '2026-03-17']),
      work(3, 'Slab inspected', 11, ['2026-03-11', '2026-03-11'], { task_type: 'TT_FinMile', target_drtn_hr_cnt: 0 }),
      work(4, 'Lay conduit', 10, ['2026-03-02', '2026-03-04'], {
        status_code: 'TK_Active',
        act_start_date: '2026-03-02',
      }),
      work(5, 'Temporary power', 10, ['2026-02-16', '2026-02-20']),
      work(6, 'Pull cable', 20, ['2026-04-06', '2026-04-10']),
      ...ids.slice(1).map((id) => work(id * 100, 'Clear site', id, ['2026-03-02', '2026-03-03'], { proj_id: id })),
    ],
    TASKPRED: [{ task_id: 2, pred_task_id: 1, pred_type: 'PR_SS', lag_hr_cnt: 24 }],
    TASKRSRC: [...assign(1, [1, 2, 3]), ...assign(2, [4, 5, 6])],
  });
}

/** Many activities in the week of 2 March 2026 and the years after it. */
export function largeJob(count) {
  const dateAt = (days) => new Date(Date.UTC(2026, 2, 2 + days)).toISOString().slice(0, 10);
  const rows = Array.from({ length: count }, (_, i) =>
    work(i + 1, `Work ${i + 1}`, '', [dateAt(i >> 4), dateAt((i >> 4) + 4)]),
  );
  return xer({ TASK: rows });
}
