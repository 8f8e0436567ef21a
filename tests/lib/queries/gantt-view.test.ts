import { NO_FILTER } from '@/lib/queries/filter';
import { ganttOpeningDay, ganttRowsOf, placeOfWork, showsWork } from '@/lib/queries/gantt-view';
import { ALL_EXPANDED, outlineOf } from '@/lib/queries/outline';
import { activity, day, project } from '@/tests/builders/model';

const job = (fields = {}) =>
  project({
    wbs: [{ id: 'site', name: 'Site', parentId: null, code: '1' }],
    activities: [
      activity('A1', { wbsId: 'site', start: '2026-01-05', finish: '2026-12-18', name: 'Supervision' }),
      activity('A2', { wbsId: 'site', start: '2026-03-02', finish: '2026-03-06 16:00', name: 'Pour slab' }),
    ],
    ...fields,
  });

function ganttOf(site, { query = '', folds = ALL_EXPANDED } = {}) {
  const filter = { ...NO_FILTER, query };
  return ganttRowsOf(site, outlineOf(site, { filter, folds, referenceDay: day('2026-03-02'), datedOnly: true }), folds);
}

test('the Gantt opens on today while the job runs, and otherwise on its data date or its start', async () => {
  const opening = async (dataDate, today) => ganttOpeningDay(await job({ dataDate }), day(today));
  expect(await opening('2026-02-25', '2026-06-01')).toBe(day('2026-06-01'));
  expect(await opening('2026-02-25', '2031-01-01')).toBe(day('2026-02-25'));
  expect(await opening('2027-02-01', '2031-01-01')).toBe(day('2026-12-18'));
  expect(await opening(undefined, '2031-01-01')).toBe(day('2026-01-05'));
});

test('work a few days away is a better place than a year of supervision', async () => {
  expect(placeOfWork(ganttOf(await job()), day('2026-02-26'), 1)).toEqual({ topRow: 2, day: day('2026-03-02') });
});

test('under a filter, a folded branch stands for its matches alone', async () => {
  const gantt = ganttOf(await job(), { query: 'slab', folds: { expanded: false, toggled: {} } });
  expect(placeOfWork(gantt, day('2026-09-01'), 6)).toEqual({ topRow: 0, day: day('2026-03-06') });
});

test('work with no finish is in sight in any later week', async () => {
  const gantt = ganttOf(await project({ activities: [activity('A1', { start: '2026-01-05', finish: null })] }));
  const sees = (first) =>
    showsWork(gantt, { topRow: 0, rowCount: 6, days: { first: day(first), last: day(first) + 20 } });
  expect(['2025-06-02', '2026-06-01'].map(sees)).toEqual([false, true]);
});

describe('paused work', () => {
  const pauses = [{ from: '2026-02-16', to: '2026-03-09' }];
  const paused = activity('A1', { start: '2026-02-02', finish: '2026-03-20 16:00', pauses });
  const jobWith = async (...others) => ganttOf(await project({ activities: [{ ...paused }, ...others] }));

  test.each(['2026-03-06 16:00', '2026-12-18 16:00'])('gives way to a bar on the day, up to %s', async (finish) => {
    const gantt = await jobWith(activity('A2', { start: '2026-03-02', finish }));
    expect(placeOfWork(gantt, day('2026-03-04'), 1)).toEqual({ topRow: 1, day: day('2026-03-04') });
  });

  test('is found where it resumes, and is not in sight during its pause', async () => {
    const gantt = await jobWith();
    expect(placeOfWork(gantt, day('2026-03-04'), 1).day).toBe(day('2026-03-09'));
    const sees = (last) =>
      showsWork(gantt, { topRow: 0, rowCount: 6, days: { first: day('2026-02-18'), last: day(last) } });
    expect(['2026-03-06', '2026-03-09'].map(sees)).toEqual([false, true]);
  });
});
