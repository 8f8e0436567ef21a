import { task, xer } from './xer';

export const WORK = ['Clear site', 'Dig footings', 'Pour slab', 'Frame walls', 'Lay conduit', 'Hang doors', 'Paint'];

const dateAt = (days) => new Date(Date.UTC(2026, 1, 9 + days)).toISOString().slice(0, 10);

/**
 * An XER of one or more projects, each a week of work per name from 9 February 2026. The first `done` are finished,
 * `slip` moves the rest, and `shift` moves all, as for another house of the same template. A null name leaves its
 * row out. An entry may also be `{name, code, floor}`.
 */
export function update(...projects) {
  const all = (projects.length > 0 ? projects : [{}]).map((fields, index) => ({
    ...{ id: index + 1, name: 'Depot', dataDate: '2026-03-02', work: WORK, done: 3, slip: 0, shift: 0 },
    ...fields,
  }));
  const floorsOf = ({ work }) => [...new Set(work.flatMap((row) => row?.floor ?? []))];
  return xer({
    PROJECT: all.map(({ id, dataDate }) => ({ proj_id: id, last_recalc_date: dataDate && `${dataDate} 08:00` })),
    PROJWBS: all.flatMap((project) => {
      const { id, name } = project;
      const floors = floorsOf(project).map((n) => ({
        wbs_id: id * 100 + n,
        wbs_name: `Level ${n}`,
        parent_wbs_id: id,
      }));
      return [{ wbs_id: id, proj_node_flag: 'Y', wbs_name: name }, ...floors].map((row) => ({ ...row, proj_id: id }));
    }),
    TASK: all.flatMap(({ id, work, done, slip, shift }) =>
      work.flatMap((row, n) => {
        if (row === null) return [];
        const { name = row, code = `A${n}`, floor } = row;
        const first = n * 7 + shift + (n < done ? 0 : slip);
        const [start, finish] = [`${dateAt(first)} 08:00`, `${dateAt(first + 4)} 16:00`];
        return task(id * 100 + n, {
          ...{ proj_id: id, wbs_id: floor ? id * 100 + floor : id, task_code: code, task_name: name },
          ...{ early_start_date: start, early_end_date: finish },
          ...(n < done && { status_code: 'TK_Complete', act_start_date: start, act_end_date: finish }),
        });
      }),
    ),
  });
}

/** Names that no other label's work has. */
export const workOf = (label) => WORK.map((name) => `${name} ${label}`);

/** A week after the default: one more activity is finished, and the rest are three days later. */
export const NEXT_WEEK = { dataDate: '2026-03-09', done: 4, slip: 3 };

/** What `changesOf` gives for that week. */
export const NEXT_WEEKS_CHANGES = { 'Frame walls': 'done', 'Lay conduit': 3, 'Hang doors': 3, Paint: 3 };

/** The update of that many weeks after the default, each with a day's slip. */
export const weeksOn = (weeks, fields) => update({ dataDate: dateAt(21 + 7 * weeks), slip: weeks, ...fields });

/** A job that resembles no other. */
export const otherJob = (label, fields) => update({ name: label, work: workOf(label), ...fields });
