import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { zipSync } from 'fflate';

import { link, node } from '@/tests/builders/model';
import { finished, march, version } from '@/tests/builders/versions';
import { task, xer } from '@/tests/builders/xer';
import { exportedBytes } from '@/tests/lib/export/request';

import { cli } from './run-cli';

const folder = fs.mkdtempSync(join(tmpdir(), 'cli-'));
const [BEFORE, NOW, OTHER, OUT] = ['week1.xer', 'week2.xer', 'other.xer', 'out'].map((name) => join(folder, name));
const OPTIONS = ['--today', '2026-03-09', '--language', 'en-GB'];

beforeAll(async () => {
  const write = async (path, activities, fields) =>
    fs.writeFileSync(path, await exportedBytes('XER', await version(activities, fields)));
  const steady = [...['Set out', 'Dig', 'Blind'].map((name, i) => finished(`A${i}`, name, 2)), march('B0', 'Fence', 3)];
  const planned = [march('B1', 'Pour concrete slab', 9, 11), march('B2', 'Pull cables', 16), march('B3', 'Hoist', 17)];
  await write(BEFORE, [...steady, ...planned, march('B4', 'Survey', 20)], { dataDate: '2026-03-02' });
  const moved = [march('B1', 'Pour concrete slab', 12, 16), march('B2', 'Pull cables', 31)];
  await write(NOW, [...steady, ...moved, march('B4', 'Survey', 20), march('B5', 'Paint walls', 18)], {
    name: 'Depot, week 2',
    dataDate: '2026-03-09',
    relations: [link('B1', 'B5')],
  });
  await write(OTHER, [march('C1', 'Lay track', 10)], { name: 'Depot, week 2' });
});
afterAll(() => fs.rmSync(folder, { recursive: true }));

const jsonOf = async (...args) => JSON.parse((await cli('lookahead', NOW, '--json', ...OPTIONS, ...args)).out);
const codesOf = (rows) => rows.map(({ code }) => code);

async function written(kind, file, ...args) {
  expect((await cli('export', kind, file, '--out', OUT, ...OPTIONS, ...args)).code).toBe(0);
  return fs.readFileSync(OUT, 'utf8');
}

test('--json gives each row its days, trade, hand-off and change, and always both blocks', async () => {
  const { rows, overdue, carriedOver, movedOut, ...head } = await jsonOf('--since', BEFORE);
  expect(head).toEqual({ firstDay: '2026-03-09', statusDay: '2026-03-09', sameJob: 'likely' });
  expect(rows[0]).toEqual({
    id: expect.any(String),
    code: 'B1',
    name: 'Pour concrete slab',
    place: '',
    start: '2026-03-12',
    finish: '2026-03-16',
    days: '---##..#-------------',
    who: ['Concrete'],
    isPaperwork: false,
    after: null,
    change: { kind: 'moved', startDays: 3, finishDays: 5 },
  });
  expect(rows.slice(1)).toMatchObject([
    { code: 'B5', after: 'B1', change: { kind: 'new' } },
    { code: 'B4', change: null },
  ]);
  expect([codesOf(overdue), carriedOver]).toEqual([['B0'], []]);
  expect(movedOut).toMatchObject([
    { code: 'B2', start: '2026-03-31', change: { kind: 'moved', startDays: 15 } },
    { code: 'B3', days: '-'.repeat(21), change: { kind: 'removed' } },
  ]);
  expect(await jsonOf()).toMatchObject({ overdue, movedOut: [] });
});

test('two weeks on, --json has the carried-over rows, and overdue still holds all late work', async () => {
  const { carriedOver, overdue } = await jsonOf('--today', '2026-03-23');
  expect([codesOf(carriedOver), codesOf(overdue)]).toEqual([
    ['B4', 'B5', 'B1'],
    ['B0', 'B1', 'B5', 'B4'],
  ]);
});

test('changes says what Overview and What changed do, in words and as JSON', async () => {
  const changes = (...args) => cli('changes', NOW, '--since', BEFORE, ...OPTIONS, ...args);
  expect((await changes()).out).toMatch(/^Finish 31 Mar 2026, 11 days later · Pull cables\n[^]*\nRemoved · 1\n +Hoist/);
  const { rows, ...head } = JSON.parse((await changes('--json')).out);
  expect(head).toMatchObject({
    finish: { date: '2026-03-31', name: 'Pull cables', days: 11 },
    due: 1,
    finishedOfDue: 0,
  });
  expect(rows.map(({ code, change }) => `${code} ${change.kind}`)).toEqual([
    'B1 moved',
    'B5 new',
    'B2 moved',
    'B3 removed',
  ]);
  expect(await cli('changes', NOW)).toMatchObject({ code: 2, err: expect.stringContaining('--since') });
});

test('--card says which of how many, and refuses one past the last', async () => {
  const path = join(folder, 'busy.xer');
  const activities = Array.from({ length: 30 }, (_, i) => march(`A${i}`, `Work ${i}`, 10));
  fs.writeFileSync(path, await exportedBytes('XER', await version(activities)));
  const card = (number) => cli('export', 'la-card', path, '--out', `${OUT}.svg`, '--card', number, ...OPTIONS);
  expect(await card('2')).toMatchObject({ code: 0, err: expect.stringContaining('Card 2 of 3') });
  expect((await card('4')).code).not.toBe(0);
});

test('one --encoding mends the ambiguous file of two, and spares the one in UTF-8', async () => {
  const [ambiguous, plain] = ['ambiguous.xer', 'plain.xer'].map((name) => join(folder, name));
  const text = xer({ TASK: [task(1, { task_name: 'CAFÉ FIT-OUT' })] });
  fs.writeFileSync(ambiguous, text, 'latin1');
  fs.writeFileSync(plain, text, 'utf8');
  const compare = (...args) => cli('lookahead', plain, '--since', ambiguous, '--json', '--today=2026-03-02', ...args);
  expect(await compare()).toMatchObject({ code: 1, err: expect.stringContaining(`${ambiguous}: This file does not`) });
  expect(JSON.parse((await compare('--encoding', 'windows-1252')).out).rows).toMatchObject([
    { name: 'CAFÉ FIT-OUT', change: null },
  ]);
});

test('a calendar export warns of the overdue work that it leaves out', async () => {
  const { err } = await cli('export', 'la-ics', NOW, '--out', OUT, ...OPTIONS);
  expect(err).toBe('1 overdue activity is not listed (--overdue)\n');
});

test.each([
  ['--changed', ['B1', 'B5'], ['B2', 'B3']],
  ['--trade electrical', [], ['B2']],
  ['--trade painting --word survey', ['B5', 'B4'], []],
  ['--language de --trade Betonarbeiten', ['B1'], []],
])('%s', async (args, rows, movedOut) => {
  const json = await jsonOf('--since', BEFORE, ...args.split(' '));
  expect([codesOf(json.rows), codesOf(json.movedOut)]).toEqual([rows, movedOut]);
});

test('the text keeps standard output to activities, and counts the overdue work that it leaves out', async () => {
  const { out, err } = await cli('lookahead', NOW, '--since', BEFORE, ...OPTIONS);
  expect(out).toMatch(/^((Week of .*|Moved out): B\d .*\n){6}$/);
  expect(err).toMatch(/^Depot, week 2 · .*\n.*1 overdue.*\(--overdue\)\n$/i);
  expect((await cli('lookahead', NOW, '--overdue', ...OPTIONS)).out).toMatch(/\nOverdue: B0 Fence.*\n$/);
});

test('a zip of several schedules for --since has to be unpacked', async () => {
  const path = join(folder, 'weeks.zip');
  fs.writeFileSync(path, zipSync({ 'a.xer': fs.readFileSync(BEFORE), 'b.xer': fs.readFileSync(OTHER) }));
  expect(await cli('lookahead', NOW, '--since', path)).toMatchObject({
    code: 1,
    err: expect.stringContaining('Unpack'),
  });
});

test('says when --since is another job, or the newer file', async () => {
  expect((await jsonOf('--since', OTHER)).sameJob).toBe('no');
  expect((await cli('lookahead', NOW, '--since', OTHER)).err).toContain('other.xer looks like another job');
  expect((await cli('lookahead', BEFORE, '--since', NOW)).err).toContain('week2.xer is the newer');
});

describe('a calendar', () => {
  const fieldOf = async (name, ...args) =>
    new RegExp(`${name}:(\\S+)[^@]*Pour concrete`).exec(await written('la-ics', ...args))[1];

  test('keeps its UIDs under one --job, and otherwise each file has its own', async () => {
    const first = await fieldOf('UID', BEFORE, '--job', 'Depot');
    expect(await fieldOf('UID', NOW, '--job', 'Depot')).toBe(first);
    expect(await fieldOf('UID', NOW, '--job', 'Depot', '--since', BEFORE)).toBe(first);
    expect(await fieldOf('UID', NOW)).not.toBe(await fieldOf('UID', BEFORE));
  });

  test('with --since needs --job', async () => {
    const refusal = await cli('export', 'la-ics', NOW, '--out', OUT, '--since', BEFORE);
    expect(refusal).toMatchObject({ code: 2, err: expect.stringContaining('--job') });
  });

  test('of an older file has the lower SEQUENCE, though it is made later', async () => {
    const [newer, older] = [await fieldOf('SEQUENCE', NOW), await fieldOf('SEQUENCE', BEFORE)].map(Number);
    expect(older).toBeLessThan(newer);
    expect(older).toBeGreaterThan(Date.now() / 60_000);
  });

  test('of two jobs that are both Project1 shares no UID', async () => {
    const bytes = await exportedBytes('XER', await version([march('A', 'Pour concrete', 10)], { name: 'Project1' }));
    const uidIn = (job) => {
      fs.mkdirSync(join(folder, job));
      fs.writeFileSync(join(folder, job, 'plan.xer'), bytes);
      return fieldOf('UID', join(folder, job, 'plan.xer'));
    };
    expect(await uidIn('school')).not.toBe(await uidIn('clinic'));
  });

  test('has the UIDs that the first release gave under that name', async () => {
    const wbs = [node('a', 'Block A'), node('l', 'Level 1', 'a')];
    const activities = [march('A10', 'Pour', 10, 10, { wbsId: 'l' }), march('2', 'Cure', 11, 11, { wbsId: 'l' })];
    const path = join(folder, 'first.xer');
    fs.writeFileSync(path, await exportedBytes('XER', await version(activities, { wbs })));
    expect((await written('la-ics', path, '--job', 'Depot')).match(/(?<=UID:)\w+/g)).toEqual([
      'f015948d73f950252658ebbb7a8ec288',
      '017c53f63f4f10b7cc20045e3ec81ed0',
    ]);
  });
});

test('--by gives each trade its pages, and --write-in adds columns', async () => {
  const pagesOf = (html) => html.match(/<svg /g).length;
  const plain = await written('la-pdf', NOW);
  expect([pagesOf(plain), pagesOf(await written('la-pdf', NOW, '--by', 'trade'))]).toEqual([1, 4]);
  expect([plain, await written('la-pdf', NOW, '--write-in')].map((html) => /actual/i.test(html))).toEqual([
    false,
    true,
  ]);
});
