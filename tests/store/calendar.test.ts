import { moveFile, sayNewest } from '@/store/corrections';
import { update, weeksOn, WORK } from '../builders/updates';
import { phone } from '../fakes/phone';
import { act, answer, fileNamed, jobsOf, launch, questionOf, receive, relaunch, reopen } from './harness';
import { exportCalendar, pick } from './user';

let store;
let calendar;

beforeEach(async () => {
  phone.reset();
  store = await launch();
  calendar = new Map();
});

async function open(name, content) {
  await receive(store, name, content);
  if (questionOf(store)) await answer(store, questionOf(store).jobs[0].id);
}

/** Imports the export into a calendar that goes by UID and SEQUENCE. */
async function send(fields) {
  const events = await exportCalendar(store, fields);
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(events.length);
  for (const event of events)
    if (event.sequence > (calendar.get(event.uid)?.sequence ?? 0)) calendar.set(event.uid, event);
  return events;
}

const isLive = ({ component }) => component.getFirstPropertyValue('status') !== 'CANCELLED';
const shown = () =>
  [...calendar.values()]
    .filter(isLive)
    .map(({ summary, startDate }) => `${summary} ${startDate}`)
    .sort();

const FAR_OFF = { slip: 70 };
const AT_LAST = ['A3 Frame walls 2026-05-18', 'A4 Lay conduit 2026-05-25', 'A5 Hang doors 2026-06-01'];

test('an event is corrected however far its work has gone, also after a restart', async () => {
  await open('1.xer', update());
  await send();
  await open('2.xer', weeksOn(1, FAR_OFF));
  await send();
  store = await relaunch();
  await open('3.xer', weeksOn(2, { slip: 77 }));
  await send();
  expect(shown()).toEqual([...AT_LAST, 'A6 Paint 2026-06-08']);
});

test.each([
  ['never made', () => {}],
  ['made and never imported', () => exportCalendar(store)],
])('an export that was %s leaves no stale day', async (_, skip) => {
  await open('1.xer', update());
  await send();
  await open('2.xer', weeksOn(1, { slip: 77, work: WORK.with(3, null) }));
  await skip();
  await open('3.xer', weeksOn(2, { slip: 77, work: WORK.with(3, null).with(6, 'Paint walls') }));
  await send();
  expect(shown()).toEqual(AT_LAST.slice(1));
  expect([...calendar.values()].map(({ summary }) => summary)).toContain('Cancelled: A3 Frame walls');
});

test('an older file that is exported last takes no event back, and adds none on an old day', async () => {
  await open('1.xer', update());
  await open('2.xer', weeksOn(1, { slip: 77, work: WORK.with(6, null) }));
  await open('3.xer', weeksOn(9, { slip: 70, work: WORK.with(6, null) }));
  await open('4.xer', weeksOn(10, { slip: 77, work: WORK.with(6, null) }));
  const [newest] = await send();
  await reopen(store, '1.xer');
  const [older] = await send();
  expect(shown()).toEqual(AT_LAST);
  // Version 1.1.0 gave the minute of the export.
  expect([Date.UTC(2100) / 60_000 < older.sequence, older.sequence < newest.sequence]).toEqual([true, true]);
});

test('the file that the user calls the newest outranks what went out before', async () => {
  await open('1.xer', update());
  await open('2.xer', weeksOn(1));
  await send();
  await act(store, sayNewest(fileNamed(store, '1.xer').id));
  await reopen(store, '1.xer');
  await send();
  expect(shown()).toEqual([
    'A3 Frame walls 2026-03-02',
    'A4 Lay conduit 2026-03-09',
    'A5 Hang doors 2026-03-16',
    'A6 Paint 2026-03-23',
  ]);
});

test('an event follows a new name and a new ID, and other work under its old ID does not take it', async () => {
  await open('1.xer', update());
  await send();
  await open('2.xer', weeksOn(1, { slip: 0, work: WORK.with(4, 'Lay conduit and boxes').with(5, 'Scaffold') }));
  await send();
  await open(
    '3.xer',
    weeksOn(2, { slip: 1, work: WORK.with(4, { name: 'Lay conduit and boxes', code: 'E1' }).with(5, 'Scaffold') }),
  );
  await send();
  expect(shown()).toEqual([
    'A3 Frame walls 2026-03-03',
    'A5 Scaffold 2026-03-17',
    'A6 Paint 2026-03-24',
    'E1 Lay conduit and boxes 2026-03-10',
  ]);
  expect(calendar.size).toBe(5);
});

test("only the chosen trade's events are corrected, and none while work that left the weeks is switched off", async () => {
  await open('1.xer', update());
  await send();
  await open('2.xer', weeksOn(1, FAR_OFF));
  await open('3.xer', weeksOn(2, { slip: 77 }));
  expect(await send({ isMovedOutOpen: false })).toEqual([]);
  await pick(store, 'electrical');
  expect((await send()).map(({ summary }) => summary)).toEqual(['A4 Lay conduit']);
});

test('a partial file cancels nothing', async () => {
  await open('1.xer', update());
  await send();
  await open('2.xer', weeksOn(1, { work: WORK.map((name, n) => (n === 4 ? name : null)) }));
  await send();
  expect(shown()).toEqual(['A3 Frame walls 2026-03-02', 'A4 Lay conduit 2026-03-10', 'A5 Hang doors 2026-03-16']);
});

test('two jobs of one title share no event, and once joined have one for each activity', async () => {
  await open('1.xer', update());
  await send();
  await receive(store, '2.xer', update({ dataDate: '2026-03-03', slip: 1 }));
  await answer(store, '');
  await send();
  expect(shown()).toHaveLength(6);
  await act(store, moveFile(fileNamed(store, '1.xer').id, jobsOf(store)[0].id));
  await reopen(store, '2.xer');
  await send();
  expect(shown()).toEqual(['A3 Frame walls 2026-03-03', 'A4 Lay conduit 2026-03-10', 'A5 Hang doors 2026-03-17']);
});
