import { day, project } from '@/tests/builders/model';

import { monthOldJob, smallJob, updatedJob, work } from './jobs';
import { exported, resources } from './request';

const textOf = async (job, fields) => exported('LA_TEXT', await job, fields);
const linesOf = async (job, fields) => (await textOf(job, fields)).lines;

test('lists each activity in every week that it overlaps, under one heading and over what is left out', async () => {
  expect((await textOf(smallJob())).text.split('\n')).toEqual([
    'Riverside Depot · 2 Mar 2026 – 22 Mar 2026',
    'Week of 2 Mar 2026: A1010 Pour slab [Level 2 › Structure] 3 Mar–9 Mar [Critical]',
    'Week of 2 Mar 2026: A1020 Inspection 6 Mar',
    'Week of 2 Mar 2026: A1040 Strip forms 26 Feb–3 Mar [Late]',
    'Week of 2 Mar 2026: A1000 Set out ✓ 2 Mar',
    'Week of 9 Mar 2026: A1030 Pour slab [Level 3 › Structure] 12 Mar–17 Mar',
    'Week of 9 Mar 2026: A1010 Pour slab [Level 2 › Structure] 3 Mar–9 Mar [Critical]',
    'Week of 16 Mar 2026: A1030 Pour slab [Level 3 › Structure] 12 Mar–17 Mar',
    '1 overdue activity is not listed',
  ]);
});

test("dates anywhere in the year of a line's week go without it", async () => {
  const activities = [work('A', 'Guard', '2026-01-05', '2026-12-18'), work('B', 'Hoist', '2026-01-05', '2027-01-08')];
  expect((await linesOf(project({ activities }))).slice(0, 2)).toEqual([
    'Week of 2 Mar 2026: A Guard 5 Jan–18 Dec',
    'Week of 2 Mar 2026: B Hoist 5 Jan 2026–8 Jan 2027',
  ]);
});

test('the heading names the trade and whatever else narrows the list', async () => {
  const filter = { ...resources('Concrete'), criticalOnly: true, query: 'slab' };
  expect((await textOf(smallJob(), { filter, onlyDay: day('2026-03-05') })).heading).toMatch(
    /^Riverside Depot · Concrete · 2 Mar 2026 – 22 Mar 2026 · Only: Thu,? 5 Mar 2026 · Only: Critical · Search: “slab”$/,
  );
});

test('ends with the Overdue block when that is open', async () => {
  expect(await textOf(smallJob(), { isOverdueOpen: true, filter: { lateOnly: true } })).toMatchObject({
    lines: [
      'Week of 2 Mar 2026: A1040 Strip forms 26 Feb–3 Mar [Late]',
      'Overdue: A0900 Temporary power 15 Dec 2025–20 Feb 2026 [Late]',
    ],
    text: expect.not.stringContaining('not listed'),
  });
});

test('carried-over work follows week 1, paperwork follows the site work, and the status day closes', async () => {
  const { text } = await textOf(monthOldJob());
  expect(text.split('\n').slice(1)).toEqual([
    'Week of 2 Mar 2026: A2 Frame walls 3 Mar–5 Mar [After: Pour slab, late since 20 Feb]',
    'Carried over: A1 Pour slab 16 Feb 2026–20 Feb 2026',
    'Week of 9 Mar 2026: A3 Hang doors 10 Mar',
    'PROCUREMENT AND SUBMITTALS',
    'Week of 2 Mar 2026: P1 Order lift 2 Mar–6 Mar',
    'Status as of 2 Feb 2026',
  ]);
});

test('a change follows the dates, and work that moved out comes last or is counted', async () => {
  const fields = await updatedJob();
  expect(await linesOf(fields.project, fields)).toEqual([
    'Week of 2 Mar 2026: F1 Frame walls 2 Mar–6 Mar',
    'Week of 9 Mar 2026: E1 Rough-in 9 Mar–11 Mar [7 days later]',
    'Week of 16 Mar 2026: X1 Survey 16 Mar [New]',
    'Moved out: C1 Pour ramp 7 Apr 2026–8 Apr 2026 [28 days later]',
    'Moved out: C2 Pour kerbs 12 Mar 2026–13 Mar 2026 [Removed]',
  ]);
  const folded = await textOf(fields.project, { ...fields, isMovedOutOpen: false });
  expect(folded.lines).toHaveLength(3);
  expect(folded.text.split('\n').slice(-2)).toEqual([
    '1 overdue activity is not listed',
    '2 activities that moved out are not listed',
  ]);
});

test.each([
  ['the years of dates outside the year of the week', '2026-03-20', '2027-03-21', '20 Mar 2026–21 Mar 2027'],
  ['one day for a finish before the start', '2026-03-17', '2026-03-16', '17 Mar'],
  ['no finish where the file has none', '2026-03-17', null, '17 Mar–'],
])('gives %s', async (_, start, finish, dates) => {
  const job = project({ activities: [work('A', 'Crane hire', start, finish)] });
  expect(await linesOf(job)).toEqual([`Week of 16 Mar 2026: A Crane hire ${dates}`]);
});

test('keeps an activity on one line, and its dates out of a right-to-left name', async () => {
  const job = project({ activities: [work('A', '$& %{date}\r\n\u202eصب', null, '2026-03-05')] });
  expect(await linesOf(job)).toEqual(['Week of 2 Mar 2026: A $& %{date} صب\u200e 5 Mar']);
});

test('says so when there is no work', async () => {
  const { text, lines } = await textOf(smallJob(), { referenceDay: day('2020-01-01') });
  expect([text.split('\n').slice(1), lines]).toEqual([['No work in these three weeks.'], []]);
});
