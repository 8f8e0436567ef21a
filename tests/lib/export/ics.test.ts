import * as fc from 'fast-check';
import ICAL from 'ical.js';

import { oneLine } from '@/lib/wording/plain-text';
import { project } from '@/tests/builders/model';

import { smallJob, work } from './jobs';
import { exportedBytes } from './request';

function eventsIn(bytes) {
  const calendar = new ICAL.Component(ICAL.parse(bytes.toString()));
  return calendar.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}

const eventsOf = async (job, fields) => eventsIn(await exportedBytes('LA_ICS', await job, fields));
const daysOf = ({ startDate, endDate }) => [startDate.toString(), endDate.toString()];
const uidsOf = async (job, fields) => (await eventsOf(job, fields)).map(({ uid }) => uid);
const inMarch = (code, name, fields) => work(code, name, '2026-03-03', '2026-03-04', fields);

test('has one all-day event per activity, ending the day after its last', async () => {
  const events = await eventsOf(smallJob(), { isOverdueOpen: true });
  expect(events.map((event) => [event.summary, ...daysOf(event)])).toEqual([
    ['A1010 Pour slab [Level 2 › Structure]', '2026-03-03', '2026-03-10'],
    ['A1020 Inspection', '2026-03-06', '2026-03-07'],
    ['A1040 Strip forms', '2026-02-26', '2026-03-04'],
    ['A1030 Pour slab [Level 3 › Structure]', '2026-03-12', '2026-03-18'],
    ['A1000 Set out ✓', '2026-03-02', '2026-03-03'],
    ['A0900 Temporary power', '2025-12-15', '2026-02-21'],
  ]);
  expect(events[0].description).toBe(
    'Riverside Depot\ndepot.xer\nLevel 2 › Structure\nCritical\nPercent complete: 40%\nResources: Concrete',
  );
  expect(events[0].location).toBe('Riverside Depot');
  expect(events[0].component.getFirstPropertyValue('dtstamp').toString()).toBe('2026-03-04T09:30:00Z');
});

test('gives one day to work that finishes before it starts', async () => {
  const [event] = await eventsOf(project({ activities: [work('A', 'Odd', '2026-03-10', '2026-03-05')] }));
  expect(daysOf(event)).toEqual(['2026-03-10', '2026-03-11']);
});

test('folds by bytes and escapes, so that any name comes back', async () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('\\n', ';', ',', '\r\nEND:VEVENT\r\n', '👷'));
  const name = fc.array(piece, { maxLength: 20, size: 'max' }).map((pieces) => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(name, async (text) => {
      const bytes = await exportedBytes('LA_ICS', await project({ activities: [inMarch('A', text)] }));
      for (const line of bytes.toString('latin1').split('\r\n')) {
        expect(line).toMatch(/^[^\r\n]{0,75}$/);
        expect(() => new TextDecoder('utf-8', { fatal: true }).decode(Buffer.from(line, 'latin1'))).not.toThrow();
      }
      expect(eventsIn(bytes).map(({ summary }) => summary)).toEqual([oneLine(`A ${text}`)]);
    }),
  );
});

test('twins have UIDs of their own, whatever the filter', async () => {
  const job = () => project({ activities: [inMarch('A', 'Pour'), inMarch('A', 'Pour', { isCritical: true })] });
  const uids = await uidsOf(job());
  expect(new Set(uids).size).toBe(2);
  expect(await uidsOf(job(), { filter: { criticalOnly: true } })).toEqual([uids[1]]);
});

test('tells of a pause, and runs work with no finish to the end of the three weeks', async () => {
  const pauses = [{ from: '2026-03-03 08:00', to: '2026-04-06 08:00' }];
  const activities = [work('A', 'Dig', '2026-02-02', '2026-04-10', { pauses }), inMarch('B', 'Pump', { finish: null })];
  const [paused, open] = (await eventsOf(project({ activities }))).sort((a, b) => a.summary.localeCompare(b.summary));
  expect(paused.description).toContain('resumes 6 Apr');
  expect([...daysOf(open), open.description]).toEqual(['2026-03-03', '2026-03-23', expect.stringMatching(/no finish/)]);
});

test('says how much overdue work it leaves out', async () => {
  expect(String(await exportedBytes('LA_ICS', await smallJob()))).toContain('X-WR-CALDESC:1 overdue activity is not');
});
