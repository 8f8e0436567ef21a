import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { link } from '@/tests/builders/model';
import { task, xer } from '@/tests/builders/xer';
import { exportedBytes } from '@/tests/lib/export/request';
import { finished, march, version } from '@/tests/lib/jobs/versions';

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
  const { rows, overdue, movedOut, ...head } = await jsonOf('--since', BEFORE);
  expect(head).toEqual({ firstDay: '2026-03-09', sameJob: 'sure' });
  expect(rows[0]).toEqual({
    id: expect.any(String),
    code: 'B1',
    name: 'Pour concrete slab',
    place: '',
    start: '2026-03-12',
    finish: '2026-03-16',
    days: '---##..#-------------',
    who: ['Concrete'],
    after: null,
    change: { kind: 'moved', startDays: 3, finishDays: 5 },
  });
  expect(rows.slice(1)).toMatchObject([
    { code: 'B5', after: 'B1', change: { kind: 'new' } },
    { code: 'B4', change: null },
  ]);
  expect(codesOf(overdue)).toEqual(['B0']);
  expect(movedOut).toMatchObject([
    { code: 'B2', start: '2026-03-31', change: { kind: 'moved', startDays: 15 } },
    { code: 'B3', days: '-'.repeat(21), change: { kind: 'removed' } },
  ]);
  expect(await jsonOf()).toEqual({ firstDay: '2026-03-09', rows: expect.any(Array), overdue, movedOut: [] });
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
  expect((await cli('lookahead', NOW, '--overdue', ...OPTIONS)).out).toMatch(/^Overdue: B0 Fence.*\nWeek of/);
});

test('says when --since is another job, or the newer file', async () => {
  expect((await jsonOf('--since', OTHER)).sameJob).toBe('no');
  expect((await cli('lookahead', NOW, '--since', OTHER)).err).toContain('other.xer looks like another job');
  expect((await cli('lookahead', BEFORE, '--since', NOW)).err).toContain('week2.xer is the newer');
});

test('UIDs carry over with --since or --job, and otherwise differ between files', async () => {
  const uidOf = async (...args) => /UID:(\S+)[^@]*Pour concrete/.exec(await written('la-ics', ...args))[1];
  const first = await uidOf(BEFORE);
  expect(await uidOf(NOW, '--since', BEFORE)).toBe(first);
  expect(await uidOf(NOW)).not.toBe(first);
  expect(await uidOf(NOW, '--job', 'Depot')).toBe(await uidOf(BEFORE, '--job', 'Depot'));
});

test('--by gives each trade its pages, and --write-in adds columns', async () => {
  const pagesOf = (html) => html.match(/<svg /g).length;
  const plain = await written('la-pdf', NOW);
  expect([pagesOf(plain), pagesOf(await written('la-pdf', NOW, '--by', 'trade'))]).toEqual([1, 3]);
  expect([plain, await written('la-pdf', NOW, '--write-in')].map((html) => /actual/i.test(html))).toEqual([
    false,
    true,
  ]);
});
