import { Pacer } from '@/lib/io/pacer';
import { compareVersions } from '@/lib/jobs/comparison';
import { linesOfVersion, versionOfLines } from '@/lib/jobs/version-list';
import { firstDayOf, lastDayOf } from '@/lib/model/span';
import { wbsPath } from '@/lib/model/wbs-path';
import { node } from '@/tests/builders/model';

import { finished, march, version } from './versions';

const pacer = new Pacer();
const filler = Array.from({ length: 1200 }, (_, i) => march(`F${i}`, `Fill ${i}`));

async function stored() {
  const code = { type: 'Area', value: 'Level 1', parents: ['Block A'] };
  const pour = march('A', 'Béton\n"dalle"', 3, 6, { wbsId: 'L', resourceIds: ['7'], codes: [code], notes: 'Private' });
  const project = await version([pour, finished('B', 'Dig', 2), ...filler], {
    dataDate: '2026-03-02',
    wbs: [node('B1', 'Block A'), node('L', 'Level 1', 'B1')],
    resources: [{ id: '7', name: 'Pump', trade: 'Concrete' }],
  });
  const eventKeys = { calendarName: 'job', others: new Map([[project.activities.at(-1), 'from before']]) };
  return { project, lines: await linesOfVersion({ project, eventKeys }, pacer) };
}

test('a list gives back all that comparing and filtering need, and no notes', async () => {
  const { project, lines } = await stored();
  expect(lines.join('')).not.toMatch(/\n|Private/);
  const kept = await versionOfLines(lines, pacer);
  const { counts } = await compareVersions(kept.project, project, pacer);
  expect(counts).toEqual({ moved: 0, new: 0, done: 0, removed: 0 });

  const pour = kept.project.activities.at(-1);
  expect(pour).toMatchObject({ name: 'Béton\n"dalle"', codes: project.activities.at(-1).codes });
  expect(wbsPath(kept.project, pour.wbsId).map(({ name }) => name)).toEqual(['Block A', 'Level 1']);
  expect(kept.project.resources).toEqual([{ id: pour.resourceIds[0], name: 'Pump', trade: 'Concrete' }]);
  expect(kept.project.dataDate).toBe(project.dataDate);
  expect(kept.eventKeys).toEqual({ calendarName: 'job', others: new Map([[pour, 'from before']]) });
});

test('a list that is cut short or damaged is not taken for a smaller version', async () => {
  const { lines } = await stored();
  for (const damaged of [[], lines.slice(0, -1), [...lines.slice(0, -1), lines.at(-1).slice(0, 99)], ['{}']]) {
    expect(await versionOfLines(damaged, pacer)).toBeNull();
  }
});

test('listed work keeps its days without its calendar', async () => {
  const project = await version([
    march('A', 'Ends at midnight', 2, 2, { finish: '2026-03-03 00:00' }),
    march('B', 'Dated without a time', 2, 2, { finish: '2026-03-03 00:00', durationDays: 2 }),
    march('C', 'Milestone', 2, 6, { isMilestone: true, durationDays: 0 }),
    march('D', 'Long milestone', 2, 6, { isMilestone: true, durationDays: 5 }),
    march('E', 'Backwards', 6, 2),
    march('F', 'Undated', 2, 2, { start: null, finish: null }),
  ]);
  const lines = await linesOfVersion({ project, eventKeys: { calendarName: '', others: new Map() } }, pacer);
  const daysOf = ({ activities }) => activities.map((one) => [firstDayOf(one), lastDayOf(one)]);
  expect(daysOf((await versionOfLines(lines, pacer)).project)).toEqual(daysOf(project));
});
