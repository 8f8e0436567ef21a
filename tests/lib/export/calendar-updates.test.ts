import ICAL from 'ical.js';

import { Pacer } from '@/lib/io/pacer';
import { compareVersions } from '@/lib/jobs/comparison';
import { firstEventKeys, followEventKeys } from '@/lib/jobs/event-keys';
import { linesOfVersion, versionOfLines } from '@/lib/jobs/version-list';
import { at, node } from '@/tests/builders/model';
import { finished, march, version } from '@/tests/lib/jobs/versions';

import { exportedBytes } from './request';

const pacer = new Pacer();

/** Takes each update of a job through its stored list and the export, into a calendar that goes by UID and SEQUENCE. */
async function calendarAfter(updates, { jobName = 'job', calendar = new Map(), ...fields } = {}) {
  let kept = null;
  for (const [week, update] of updates.entries()) {
    const project = await update;
    const comparison = kept && (await compareVersions(kept.project, project, pacer));
    const earlier = kept && kept.eventKeys;
    const current = kept
      ? await followEventKeys(project, comparison, { earlierKeys: earlier, jobName }, pacer)
      : firstEventKeys(jobName);
    const request = { comparison, eventKeys: { current, earlier }, now: Date.UTC(2026, 2, 4, 9, week), ...fields };
    const file = new ICAL.Component(ICAL.parse((await exportedBytes('LA_ICS', project, request)).toString()));
    const events = file.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
    expect(new Set(events.map(({ uid }) => uid)).size).toBe(events.length);
    for (const event of events) {
      if (event.sequence > (calendar.get(event.uid)?.sequence ?? 0)) calendar.set(event.uid, event);
    }
    kept = await versionOfLines(await linesOfVersion({ project, eventKeys: current }, pacer), pacer);
  }
  return calendar;
}

const shown = (calendar) =>
  [...calendar.values()]
    .filter(({ component }) => component.getFirstPropertyValue('status') !== 'CANCELLED')
    .map(({ summary, startDate }) => `${summary} ${startDate}`)
    .sort();

const inFebruary = { start: at('2026-02-10 08:00'), finish: at('2026-02-11 16:00') };

test('importing an update leaves one event per activity, each on its new dates', async () => {
  const names = ['Dig', 'Blind', 'Pour', 'Hoist', 'Survey', 'Fence', 'Paint'];
  const before = version(names.map((name, i) => march(`A${i}`, name, 10)));
  const update = [
    march('A0', 'Dig', 12),
    march('B1', 'Blind', 10),
    march('A2', 'Pour slab', 30),
    march('A4', 'Survey', 2, 2, { ...inFebruary, percentComplete: 100 }),
    march('A5', 'Fence', 2, 2, inFebruary),
    march('A6', 'Paint', 2, 2, { start: null, finish: null }),
    march('A7', 'Cure', 16),
  ];
  const calendar = await calendarAfter([before, version(update, { name: 'Depot, update 2' })]);
  expect(shown(calendar)).toEqual([
    'A0 Dig 2026-03-12',
    'A2 Pour slab 2026-03-30',
    'A4 Survey ✓ 2026-02-10',
    'A5 Fence 2026-02-10',
    'A7 Cure 2026-03-16',
    'B1 Blind 2026-03-10',
  ]);
  expect([...calendar.values()].map(({ summary }) => summary)).toEqual(
    expect.arrayContaining(['Cancelled: A3 Hoist', 'Cancelled: A6 Paint']),
  );
});

test('finished work follows a corrected date, and goes when it is removed', async () => {
  const before = version([finished('A', 'Dig', 3), finished('B', 'Blind', 3), finished('C', 'Pour', 4)]);
  const update = version([march('A', 'Dig', 2, 2, { ...inFebruary, percentComplete: 100 }), finished('C', 'Pour', 4)]);
  expect(shown(await calendarAfter([before, update]))).toEqual(['A Dig ✓ 2026-02-10', 'C Pour ✓ 2026-03-04']);
});

test("an event follows Project's work through two renames, and a reused name does not take it", async () => {
  const job = (title, ...rows) =>
    version(
      rows.map(([key, name, day], row) => march(String(row + 1), name, day, day, { key, wbsId: 'W' })),
      { wbs: [node('W', title)] },
    );
  const calendar = await calendarAfter([
    job('Baseline', ['7', 'Dig', 3], ['8', 'Pour', 5]),
    job('Update 1', ['7', 'Dig', 3], ['8', 'Pour slab', 6]),
    job('Baseline', ['9', 'Pour', 4], ['7', 'Dig', 3], ['8', 'Pour slab', 9]),
  ]);
  expect(shown(calendar)).toEqual(['1 Pour 2026-03-04', '2 Dig 2026-03-03', '3 Pour slab 2026-03-09']);
});

test('two jobs of one title share no event', async () => {
  const house = () => version([finished('A', 'Dig', 3)], { name: 'Project1' });
  const calendar = await calendarAfter([house()], { jobName: 'school' });
  expect((await calendarAfter([house()], { jobName: 'clinic', calendar })).size).toBe(2);
});

test('with Moved out switched off, only the listed activities have events', async () => {
  const versions = [version([march('A', 'Dig', 3), march('B', 'Pour', 4)]), version([march('A', 'Dig', 5)])];
  const calendar = await calendarAfter(versions, { isMovedOutOpen: false });
  expect(shown(calendar)).toEqual(['A Dig 2026-03-05', 'B Pour 2026-03-04']);
});

test("under the project's name, UIDs are those of version 1.0.0", async () => {
  const job = version([march('A10', 'Pour', 3), march('2', 'Cure', 4, 4, { wbsId: 'L' })], {
    wbs: [node('B', 'Block A'), node('L', 'Level 1', 'B')],
  });
  expect([...(await calendarAfter([job], { jobName: 'Depot' })).keys()]).toEqual([
    'f015948d73f950252658ebbb7a8ec288@schedule-viewer',
    '017c53f63f4f10b7cc20045e3ec81ed0@schedule-viewer',
  ]);
});
