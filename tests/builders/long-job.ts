import { task, xer } from './xer';

/** 20 areas of 10 activities, one after the other, a week each. "Work 101" is in the week of 2 March 2026. */
export function longJob(fieldsOf = () => ({})) {
  const dateAt = (days) => new Date(Date.UTC(2026, 2, 2 + days)).toISOString().slice(0, 10);
  const areas = Array.from({ length: 20 }, (_, i) => ({
    wbs_id: i + 1,
    proj_id: 1,
    seq_num: i,
    wbs_name: `Area ${i + 1}`,
  }));
  const tasks = Array.from({ length: 200 }, (_, i) =>
    task(i + 1, {
      wbs_id: Math.floor(i / 10) + 1,
      early_start_date: `${dateAt(7 * (i - 100))} 08:00`,
      early_end_date: `${dateAt(7 * (i - 100) + 4)} 16:00`,
      ...fieldsOf(i + 1),
    }),
  );
  const project = { proj_id: 1, export_flag: 'Y', last_recalc_date: '2026-02-23 00:00' };
  return xer({ PROJECT: [project], PROJWBS: areas, TASK: tasks });
}

/** Makes every fifth activity critical. */
export const fifthsCritical = (number) => ({ total_float_hr_cnt: number % 5 === 0 ? 0 : 40 });
