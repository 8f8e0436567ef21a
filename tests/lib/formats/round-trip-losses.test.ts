import * as fc from 'fast-check';

import { writeMpx } from '@/lib/formats/mpx/write';
import { writeMspdi } from '@/lib/formats/mspdi/write';
import { writeXer } from '@/lib/formats/xer/write';
import { Pacer } from '@/lib/io/pacer';
import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { faultsOfRoundTrip } from '@/scripts/round-trip/compare';
import { activity, at, day, link, node, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';

const WRITERS = { MSPDI: writeMspdi, XER: writeXer, MPX: writeMpx };

/** Fails unless the losses are exactly what changed on the way back. */
async function lossesOf(source, format) {
  const { chunks, losses } = await WRITERS[format](source, { pacer: new Pacer(), today: day('2026-03-02') });
  const { projects, warnings } = await read(Buffer.concat(chunks));
  expect(warnings).toMatchObject({ unreadableValues: 0, unreadableRows: 0, assumedEncoding: null });
  expect(faultsOfRoundTrip(source, projects[0], format, losses)).toEqual([]);
  return losses.map(({ kind }) => kind).join(' ');
}

const MARCH = { start: '2026-03-02 08:00', finish: '2026-03-27 16:00', durationDays: 10 };
const STARTED = { ...MARCH, actualStart: MARCH.start, percentComplete: 20 };
const pause = (from, to) => ({ from: at(`2026-03-${from} 08:00`), to: to && at(`2026-03-${to} 08:00`) });
const withDay = (name, shifts, hoursPerDay = 8) => ({
  ...STANDARD_CALENDAR,
  name,
  hoursPerDay,
  week: [...Array(5).fill(shifts), [], []],
});
const LONG_DAYS = withDay('Long days', [{ from: 420, to: 1020 }], 10);
const BROKEN_DAYS = withDay(
  'Tides',
  [0, 1, 2, 3].map((part) => ({ from: 360 + part * 180, to: 480 + part * 180 })),
);
const code = (type, value, fields) => ({ type, value, ...fields });
const one = (work, fields) => ({ activities: [activity('A', { ...MARCH, ...work })], ...fields });
const three = (last, fields) => ({ activities: [activity('A'), activity('B'), activity('C', last)], ...fields });

// The losses of Project XML, of XER and of MPX.
test.each([
  ['plain work', one(), '', '', ''],
  ['a data date', one(STARTED, { dataDate: '2026-03-04 08:00' }), '', '', ''],
  ['a time of saving', one({}, { savedAt: at('2026-03-04 09:30') }), '', '', ''],
  ['inactive tasks', one({}, { inactiveCount: 2 }), 'inactiveTasks', 'inactiveTasks', 'inactiveTasks'],
  ['a baseline', one({ baselineFinish: '2026-03-20 16:00' }), '', 'baselines', ''],
  ['level of effort', one({ kind: 'levelOfEffort' }), 'activityKinds', '', 'activityKinds'],
  ['a milestone with a duration', one({ isMilestone: true }), '', 'milestones', 'milestones'],
  ['a milestone with two times', one({ isMilestone: true, durationDays: 0 }), '', 'dates', ''],
  ['a finish without a time', one({ finish: '2026-03-27', hasFinishTime: false }), 'dates', 'dates', 'dates'],
  ['an actual start that is not the start', one({ ...STARTED, actualStart: '2026-03-03' }), '', 'dates', ''],
  ['progress without an actual start', one({ percentComplete: 20 }), '', 'undatedProgress', ''],
  ['a fraction of a percent', one({ ...STARTED, percentComplete: 20.4 }), 'percentages', '', 'percentages'],
  ['more left than planned', one({ ...STARTED, remainingDays: 12 }), 'remainingDurations', '', 'remainingDurations'],
  ['an elapsed duration', one({ isElapsed: true }), '', 'elapsedDurations', ''],
  ['one pause', one({ ...STARTED, pauses: [pause('04', '09')] }), '', '', ''],
  ['a pause without an end', one({ ...STARTED, pauses: [pause('04', null)] }), 'pauses', '', 'pauses'],
  ['a split before the start', one({ pauses: [pause('04', '09')] }), '', 'pauses', 'pauses'],
  ['two pauses', one({ ...STARTED, pauses: [pause('04', '09'), pause('16', '18')] }), '', 'pauses', 'pauses'],
  [
    'a suspension and a late restart',
    one({ ...STARTED, pauses: [pause('04', '09'), pause('16', '18')] }, { dataDate: '2026-03-16 08:00' }),
    ...['', '', 'pauses'],
  ],
  ['days of two lengths', three({ calendar: LONG_DAYS }), 'dayLength', '', 'activityCalendars'],
  [
    "a lag on the predecessor's calendar",
    three({ calendar: BROKEN_DAYS }, { lagCalendar: 'predecessor', relations: [link('C', 'A', 'FS', 2)] }),
    ...['lags', '', 'activityCalendars lags'],
  ],
  ['four periods a day', one({ calendar: BROKEN_DAYS }), '', '', 'workingHours'],
  ['a resource group', one({}, { resources: [{ id: 'r', name: 'Rig', trade: 'Piling' }] }), '', 'resourceGroups', ''],
  ['a P6 code tree', one({ codes: [code('Area', 'L1', { parents: ['A'] })] }), 'codeParents', '', 'codeParents'],
  ['an outline code', one({ codes: [code('Area', 'A.1.x', { parents: ['A', 'A.1'] })] }), '', '', 'codeParents'],
  [
    'two types of one name',
    one({ codes: [code('Trade', 'X'), code('Trade', 'Y')] }),
    'changedTexts',
    '',
    'changedTexts',
  ],
  ['a long user field', one({ codes: [code('Remark', 'x'.repeat(200), { isUserField: true })] }), '', '', ''],
  ['a name of two lines', one({ name: 'Pour\nslab' }), 'changedTexts', 'changedTexts', 'changedTexts'],
  ['a symbol among Cyrillic', one({ name: 'БАЛКА 2×4' }), '', 'characters', 'characters'],
  ['capitals of a Baltic language', one({ name: 'ĮRENGIMAS ŠILDYMŲ' }), '', '', ''],
  ['a branch without work', one({}, { wbs: [node('W', 'Roof', null, 1)] }), 'emptyBranches', '', 'emptyBranches'],
  ['rows out of date order', three(MARCH), '', 'rowOrder', ''],
  ["Project's unique IDs", one({ code: '1', key: '77' }), '', 'uniqueIds', ''],
  ['a subproject', one({}, { subprojectFiles: ['Roof.mpp'] }), 'subprojects', 'subprojects', 'subprojects'],
])('reports exactly what it loses of %s', async (_, fields, ...expected) => {
  const source = await project(fields);
  const reported = [];
  for (const format of Object.keys(WRITERS)) reported.push(await lossesOf(source, format));
  expect(reported).toEqual(expected);
});

test.each(Object.keys(WRITERS))(
  '%s reports exactly what it loses of any mix of values',
  async (format) => {
    const oneOf = (...values) => fc.constantFrom(...values);
    // A cell of nothing but quotes reads as one that a spreadsheet quoted.
    const ascii = fc.string({ maxLength: 6 }).filter((name) => !/^"+$/.test(name.trim()));
    const text = fc.oneof(ascii, oneOf('Бетон', 'Façade ≥ 2', 'a\tb', 'x'.repeat(300)));
    const progress = oneOf(
      {},
      { percentComplete: 40 },
      { ...STARTED, percentComplete: 99.7, remainingDays: 3 },
      { ...STARTED, pauses: [pause('04', '09'), pause('16', null)] },
      { ...STARTED, percentComplete: 100, actualFinish: MARCH.finish, pauses: [pause('04', '09')] },
      { isElapsed: true },
      { isMilestone: true, durationDays: 0, finish: '2026-02-27 16:00' },
      { start: null, finish: null, durationDays: null },
    );
    const work = fc.record({
      name: text,
      notes: oneOf(null, 'Two\n\nlines, "quoted"'),
      wbsId: oneOf(null, 'W', 'V'),
      calendar: oneOf(STANDARD_CALENDAR, LONG_DAYS, BROKEN_DAYS),
      totalFloatDays: oneOf(null, 0, 2.5),
      isCritical: fc.boolean(),
      codes: fc.subarray([code('Text1', 'x'), code('Trade', 'Steel'), code('Area', 'L1', { parents: ['A'] })]),
    });
    const end = oneOf('A0', 'A1', 'A2', 'W');
    const links = fc.tuple(end, end, oneOf('FS', 'SS'), oneOf(0, 2, -0.5));
    const parts = [fc.array(fc.tuple(work, progress), { maxLength: 4 }), fc.array(links, { maxLength: 3 })];
    const settings = fc.record({
      name: text,
      dataDate: oneOf(null, '2026-03-05 08:00'),
      lagCalendar: oneOf('predecessor', 'successor', 'project', '24hour'),
    });
    const property = fc.asyncProperty(...parts, settings, async (rows, relations, fields) => {
      const activities = rows.map(([own, state], index) => activity(`A${index}`, { ...MARCH, ...own, ...state }));
      const wbs = [node('W', 'Shell'), node('V', '', 'W')];
      await lossesOf(
        await project({ ...fields, wbs, activities, relations: relations.map((each) => link(...each)) }),
        format,
      );
    });
    await fc.assert(property, { seed: 16, numRuns: Number(process.env.RUNS ?? 150) });
  },
  300_000,
);
