import { read } from './read';

const HEADER = 'ERMHDR\t8.2\t2026-03-02\tProject\tadmin\tadmin\tdb\tProject Management\tUSD';

/** An XER of one project. Each table is a list of rows, and its columns are all that those rows name. */
export function xer(tables = {}) {
  const all = { PROJECT: [{ proj_id: 1, export_flag: 'Y', last_recalc_date: '2026-03-02 08:00' }], ...tables };
  const lines = Object.entries(all).flatMap(([name, rows]) => {
    if (rows.length === 0) return [];
    const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
    const cells = rows.map((row) => ['%R', ...columns.map((column) => row[column] ?? '')]);
    return [['%T', name], ['%F', ...columns], ...cells].map((line) => line.join('\t'));
  });
  return [HEADER, ...lines, '%E', ''].join('\r\n');
}

export function task(id, fields = {}) {
  return {
    task_id: id,
    proj_id: 1,
    task_code: `A${id}`,
    task_name: `Work ${id}`,
    target_drtn_hr_cnt: 40,
    status_code: 'TK_NotStart',
    early_start_date: '2026-03-02 08:00',
    early_end_date: '2026-03-06 16:00',
    ...fields,
  };
}

/** `week` maps P6's day numbers (1 is Sunday) and `exceptions` its day serials to ranges such as `s|08:00|f|16:00`. */
export function calendarData(week, exceptions = {}) {
  const node = (name, fields, children = []) => `(0||${name}(${fields})(${children.join('')}))`;
  const ranges = (list = []) => list.map((range, i) => node(i, range));
  const days = [1, 2, 3, 4, 5, 6, 7].map((day) => node(day, '', ranges(week[day])));
  const dated = Object.entries(exceptions).map(([serial, list], i) => node(i, `d|${serial}`, ranges(list)));
  return node('CalendarData', '', [node('DaysOfWeek', '', days), node('Exceptions', '', dated)]);
}

export async function readProject(tables, options = {}) {
  return (await read(xer(tables), options)).projects[0];
}

/** A small job that uses every table that is read. */
export const DEPOT = {
  MEMOTYPE: [{ memo_type_id: 1, memo_type: 'Access' }],
  CALENDAR: [
    {
      clndr_id: 1,
      clndr_name: 'Two days',
      day_hr_cnt: 7.5,
      clndr_data: calendarData({ 2: ['s|08:00|f|15:30'], 7: ['s|08:00|f|12:00'] }, { 46090: [] }),
    },
  ],
  PROJWBS: [
    { wbs_id: 1, proj_id: 1, proj_node_flag: 'Y', wbs_short_name: 'DEP', wbs_name: 'Depot', parent_wbs_id: 99 },
    { wbs_id: 2, proj_id: 1, proj_node_flag: 'N', wbs_short_name: 'L1', wbs_name: 'Level 1', parent_wbs_id: 1 },
  ],
  RSRC: [{ rsrc_id: 1, rsrc_name: 'Concrete crew' }],
  ACTVTYPE: [{ actv_code_type_id: 1, actv_code_type: 'Zone' }],
  TASK: [
    task(1, { wbs_id: 2, clndr_id: 1, task_name: 'Pour slab, 6"" thick', total_float_hr_cnt: -3.75 }),
    task(2, { wbs_id: 2, early_start_date: '2026-03-16 08:00', early_end_date: '2026-03-20 16:00' }),
  ],
  ACTVCODE: [{ actv_code_id: 1, actv_code_type_id: 1, actv_code_name: 'North', short_name: 'N' }],
  TASKMEMO: [{ task_id: 1, memo_type_id: 1, task_memo: '<HTML><BODY><P>Gate 2</P>\x7F\x7F</BODY></HTML>' }],
  TASKPRED: [{ task_id: 2, pred_task_id: 1, pred_type: 'PR_SS', lag_hr_cnt: -11.25 }],
  TASKRSRC: [{ task_id: 1, rsrc_id: 1 }],
  TASKACTV: [{ task_id: 1, actv_code_type_id: 1, actv_code_id: 1 }],
};
