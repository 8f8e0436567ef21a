import { day, project } from '@/tests/builders/model';

import { smallJob, work } from './jobs';
import { exported } from './request';

const linesOf = async (job, fields) => (await exported('LA_TEXT', await job, fields)).text.split('\n');

test('lists each activity in every week that it overlaps, with the place of a shared name', async () => {
  expect(await linesOf(smallJob())).toEqual([
    'Week of 2 Mar 2026: A1040 Strip forms 26 Feb–3 Mar',
    'Week of 2 Mar 2026: A1010 Pour slab [Level 2 › Structure] 3 Mar–9 Mar',
    'Week of 2 Mar 2026: A1020 Inspection 6 Mar–6 Mar',
    'Week of 2 Mar 2026: A1000 Set out ✓ 2 Mar–2 Mar',
    'Week of 9 Mar 2026: A1010 Pour slab [Level 2 › Structure] 3 Mar–9 Mar',
    'Week of 9 Mar 2026: A1030 Pour slab [Level 3 › Structure] 12 Mar–17 Mar',
    'Week of 16 Mar 2026: A1030 Pour slab [Level 3 › Structure] 12 Mar–17 Mar',
  ]);
});

test('starts with the Overdue block when that is open', async () => {
  expect(await linesOf(smallJob(), { isOverdueOpen: true, filter: { lateOnly: true } })).toEqual([
    'Overdue: A0900 Temporary power 15 Dec 2025–20 Feb 2026',
    'Week of 2 Mar 2026: A1040 Strip forms 26 Feb–3 Mar',
  ]);
});

test('gives the years of dates outside the year of the week', async () => {
  const job = project({ activities: [work('A', 'Crane hire', '2026-03-20', '2027-03-21')] });
  expect(await linesOf(job)).toEqual(['Week of 16 Mar 2026: A Crane hire 20 Mar 2026–21 Mar 2027']);
});

test('keeps an activity on one line, and its dates out of a right-to-left name', async () => {
  const job = project({ activities: [work('A', '$& %{date}\r\n\u202eصب', null, '2026-03-05')] });
  expect(await linesOf(job)).toEqual(['Week of 2 Mar 2026: A $& %{date} صب\u200e 5 Mar–5 Mar']);
});

test('says so when there is no work', async () => {
  expect(await linesOf(smallJob(), { referenceDay: day('2030-01-01') })).toEqual(['No work in these three weeks.']);
});
