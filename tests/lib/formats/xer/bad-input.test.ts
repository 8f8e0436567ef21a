import { MAX_ACTIVITIES, MAX_RECORD_BYTES } from '@/lib/io/limits';
import { at } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';
import { DEPOT, task, xer } from '@/tests/builders/xer';

const CLEAN = xer(DEPOT);
const withDates = (start, finish) =>
  xer({ PROJECT: [], TASK: [task(1, { early_start_date: start, early_end_date: finish })] });

test.each([
  ['cutShort', 'a file that stops within a line', CLEAN.slice(0, CLEAN.indexOf('Pour slab'))],
  ['otherSeparator', 'semicolons', CLEAN.replaceAll('\t', ';')],
  ['noColumns', 'rows without column names', CLEAN.replace(/%F\ttask_id\tproj_id.*\r\n/, '')],
  ['noColumns', 'unknown column names', xer({ TASK: [{ id: 1, name: 'Dig' }] })],
  ['noProject', 'a header alone', xer({ PROJECT: [] })],
  ['damaged', 'a table that lost its name', CLEAN.replace('%T\tTASK\r', '#T\tTASK\r')],
  ['damaged', 'two exports in one file', CLEAN + CLEAN],
  ['ambiguousDates', 'dates that fit either order', withDates('02/03/2026', '06/03/2026')],
  ['ambiguousDates', 'dates in both orders', withDates('13/03/2026', '03/16/2026')],
  ['ambiguousDates', 'dates that may start with the year', withDates('26-03-02', '26-03-16')],
  ['ambiguousDates', 'dates in an unknown spelling', withDates('2 mrt 2026', '6 mrt 2026')],
])('%s: %s', async (reason, _, text) => {
  await expect(read(text)).rejects.toMatchObject({ code: 'UNREADABLE', reason });
});

test('a file without its end marker opens with a warning', async () => {
  const { projects, warnings } = await read(CLEAN.replace('%E\r\n', ''));
  expect(projects).toEqual((await read(CLEAN)).projects);
  expect(warnings.mayBeIncomplete).toBe(true);
});

test('an unreadable value is lost and counted, and the rest stays', async () => {
  const fields = { early_end_date: '2026-02-30', target_drtn_hr_cnt: '0x10', total_float_hr_cnt: '1e999' };
  const { projects, warnings } = await read(xer({ TASK: [task(1, { ...fields, task_type: 'TT_What' })] }));
  expect(projects[0].activities).toMatchObject([
    { start: at('2026-03-02 08:00'), finish: null, durationDays: null, totalFloatDays: null },
  ]);
  expect(warnings.unreadableValues).toBe(4);
});

test('one date of doubtful order among plain ones is lost, not guessed', async () => {
  const { projects, warnings } = await read(xer({ TASK: [task(1), task(2, { early_end_date: '04/03/2026' })] }));
  expect(projects[0].activities[1].finish).toBeNull();
  expect(warnings.unreadableValues).toBe(1);
});

test('a row with a damaged marker is counted, and stays out of the row above', async () => {
  const { projects, warnings } = await read(xer({ TASK: [task(1), task(2)] }).replace('%R\t2\t', '?R\t2\t'));
  expect(projects[0].activities).toMatchObject([{ finish: at('2026-03-06 16:00') }]);
  expect(warnings.unreadableRows).toBe(1);
});

test('garbage in a table that is not read does no harm', async () => {
  const text = xer({ POBS: [{ pobs_name: '\0"\t\t\r\nnoise\tnoise' }], ...DEPOT });
  expect(await read(text)).toEqual(await read(CLEAN));
});

test.each([
  ['activities', () => `%T\tTASK\n%F\ttask_id\n${'%R\t1\n'.repeat(MAX_ACTIVITIES + 1)}`],
  ['WBS nodes', () => `%T\tPROJWBS\n%F\twbs_id\n${'%R\t1\n'.repeat(MAX_ACTIVITIES + 1)}`],
  ['bytes in a line', () => 'x'.repeat(MAX_RECORD_BYTES + 1)],
  ['bytes in a row', () => `%T\tTASK\n%F\ttask_name\n%R\t${`${'x'.repeat(MAX_RECORD_BYTES / 4)}\n`.repeat(5)}`],
])('too many %s', async (_, body) => {
  await expect(read(`ERMHDR\n${body()}\n%E`)).rejects.toMatchObject({ code: 'TOO_LARGE' });
});

test.each([
  ['00000', 1],
  ['1899-12-30 00:00', 0],
])('%s is no date', async (cell, unreadableValues) => {
  const { projects, warnings } = await read(xer({ TASK: [task(1, { act_start_date: cell })] }));
  expect(projects[0].activities[0]).toMatchObject({ actualStart: null, start: at('2026-03-02 08:00') });
  expect(warnings.unreadableValues).toBe(unreadableValues);
});
