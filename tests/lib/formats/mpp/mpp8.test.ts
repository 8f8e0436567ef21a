import { shiftsOn } from '@/lib/model/calendar';
import { at, day, link } from '@/tests/builders/model';
import { compoundFile } from '@/tests/builders/mpp/compound-file';
import { DAY, properties, rtf } from '@/tests/builders/mpp/mpp';
import { buildMpp8, mpp8Streams } from '@/tests/builders/mpp/mpp8';
import { read } from '@/tests/builders/read';

const open = async (bytes) => (await read(bytes)).projects[0];
const MORNING = [{ from: 420, to: 720 }];

test.each([
  ['Project 98', false, 2],
  ['a later release', true, null],
])('reads MPP8 as %s writes it', async (_, isLong, totalFloatDays) => {
  const name = 'A name long enough to fill several blocks of the heap';
  const project = await open(
    buildMpp8({
      isLong,
      tasks: [
        { name, rowId: 2, level: 2, start: '2026-03-02T08:00', slack: 2 * DAY, text1: 'Steel', notes: rtf('Lift') },
        { name: 'Frame', rowId: 1 },
        { name: 'Deleted', status: 2 },
        { name: 'Handover', rowId: 7, flags: 3 },
      ],
      links: [{ from: 1, to: 4, lag: DAY }],
      resources: [{ name: 'Crew', group: 'Steel' }],
      assignments: [{ task: 1, resource: 1 }],
      calendar: { week: [MORNING], exceptions: [{ from: '2026-03-03' }] },
    }),
  );
  expect(project).toMatchObject({
    name: 'Old depot',
    wbs: [{ name: 'Frame' }],
    activities: [
      { code: '2', name, wbsId: '2', start: at('2026-03-02T08:00'), totalFloatDays, notes: 'Lift', resourceIds: ['1'] },
      { code: '7', isMilestone: true, isCritical: true, notes: null },
    ],
    relations: [link('1', '4', 'FS', 1)],
    resources: [{ name: 'Crew', trade: 'Steel' }],
  });
  expect(project.activities[0].codes).toEqual([{ type: 'Text1', value: 'Steel' }]);
  expect(['2026-03-02', '2026-03-03'].map((date) => shiftsOn(project.calendars[0], day(date)))).toEqual([MORNING, []]);
});

test.each([
  [158, true],
  [183, false],
])('tells the record size of %i tasks, whose stream would fit both', async (length, isLong) => {
  const names = Array.from({ length }, (_, i) => `Task ${i}`);
  const { activities } = await open(buildMpp8({ isLong, tasks: names.map((name) => ({ name })) }));
  expect(activities.map(({ name }) => name)).toEqual(names);
});

test('ignores the default week that later releases leave in the settings', async () => {
  const streams = {
    ...mpp8Streams({ tasks: [{ name: 'Dig' }] }),
    '   1/Props': properties([[0x02401388, Buffer.alloc(424)]]),
  };
  expect((await open(compoundFile(streams))).calendars[0].week.map((shifts) => shifts.length)).toEqual([
    2, 2, 2, 2, 2, 0, 0,
  ]);
});
