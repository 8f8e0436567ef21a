import JSZip from 'jszip';

import { activity, project } from '@/tests/builders/model';
import { openInLibreOffice } from '@/tests/support/spreadsheet';

import { NAMES, smallJob } from './jobs';
import { exportedBytes, prepared, wordingFor, resources } from './request';

const FORMULAS = ['=1+1', '+1+1', '-1+1', '@SUM(1)', '=HYPERLINK("#A1","x")'];
const TEXTS = [NAMES[1], NAMES[2], 'a "b", c', '<b>&amp;</b>', '_x0041_'];

const text = (value) => ({ type: 'string', value });
const date = (value) => ({ type: 'date', value });
const number = (value) => ({ type: 'float', value });
const csvLines = async (job, fields) => (await exportedBytes('CSV', await job, fields)).toString().split('\r\n');

describe.each([
  ['CSV', 'csv', "'"],
  ['XLSX', 'xlsx', ''],
])('%s in LibreOffice', (kind, extension, guard) => {
  let cells;
  let records;

  beforeAll(async () => {
    const job = await smallJob();
    const odd = [...FORMULAS, ...TEXTS].map((name, i) =>
      activity(`Z${i}`, { name, sortOrder: 99, codes: [{ type: '=2+2', value: name }] }),
    );
    const whole = await project({ ...job, dataDate: null, activities: [...job.activities, ...odd] });
    cells = openInLibreOffice(await exportedBytes(kind, whole), extension);
    const [headings, ...rows] = cells;
    const named = rows.map((row) =>
      Object.fromEntries(headings.filter(Boolean).map(({ value }, i) => [value, row[i]])),
    );
    records = new Map(named.map((record) => [record.ID.value, record]));
  });

  test('has a row per activity, with real dates and numbers', () => {
    expect(cells).toHaveLength(1 + 8 + FORMULAS.length + TEXTS.length);
    expect(records.get('A1010')).toMatchObject({
      Name: text('Pour slab'),
      Start: date('2026-03-03'),
      Finish: date('2026-03-09'),
      'Percent complete': number(40),
      'Duration (days)': number(6),
      'Total float (days)': number(-2.5),
      Status: text('Critical'),
      WBS: text('Level 2 › Structure'),
      Resources: text('Concrete'),
      'Actual start': date('2026-03-03'),
      Predecessors: text('A1000 FS'),
      Successors: text('A1030 SS-1.5d'),
      Calendar: text('Six days'),
      Zone: text('North'),
      Notes: text('Pump booked,\n"Gate 2"'),
    });
  });

  test('leaves missing fields blank', () => {
    const blanks = { Start: null, Finish: null, 'Duration (days)': null, 'Total float (days)': null, Zone: null };
    expect(records.get('A3000')).toMatchObject(blanks);
  });

  test('keeps schedule text as text', () => {
    const expected = [...FORMULAS.map((formula) => guard + formula), ...TEXTS];
    expect(expected.map((_, i) => records.get(`Z${i}`).Name)).toEqual(expected.map(text));
    expect(cells.flat().filter((cell) => cell?.formula)).toEqual([]);
  });
});

describe('CSV', () => {
  test('LibreOffice would run an unguarded formula, so the test above can fail', () => {
    expect(openInLibreOffice(Buffer.from('a,b\r\n"=1+1",=1+1\r\n'), 'csv')[1][1].formula).toBe('of:=1+1');
  });

  test('starts with a byte order mark and the main columns, and ends each record in CRLF', async () => {
    const lines = await csvLines(smallJob());
    expect(lines[0]).toMatch(/^\ufeffID,Name,Start,Finish,Percent complete,/);
    expect(lines.at(-1)).toBe('');
  });

  test('holds what the list shows, after filters and folds', async () => {
    const idsOf = async (fields) => (await csvLines(smallJob(), fields)).slice(1, -1).map((line) => line.slice(0, 5));
    expect((await idsOf({ filter: resources('Electrical') })).sort()).toEqual(['A0900', 'A1030']);
    expect(await idsOf({ folds: { expanded: false, toggled: { L3: true } } })).toEqual(['A0900', 'A2000', 'A3000']);
  });

  test('guards a formula that would begin a cell where Excel splits on semicolons', async () => {
    const job = project({
      activities: [activity('A', { name: 'a;=1+1;+A1; -B2;"@C3;b-c', notes: 'To do:\n- pump\n=2+2' })],
    });
    const [, line] = await csvLines(job);
    expect(line).toContain(`"a;'=1+1;'+A1;' -B2;'""@C3;b-c"`);
    expect(line).toContain(`"To do:\n'- pump\n'=2+2"`);
  });

  test('keeps a finish before the start as stored, and never rounds up to 100', async () => {
    const odd = activity('A', { start: '2026-03-09', finish: '2026-03-02', percentComplete: 99.999 });
    expect((await csvLines(project({ activities: [odd] })))[1]).toMatch(/^A,Work A,2026-03-09,2026-03-02,99.99,/);
  });
});

describe('XLSX', () => {
  const partOf = async (bytes, path) => (await JSZip.loadAsync(bytes, { checkCRC32: true })).file(path).async('string');
  const sheetOf = async (job, fields) => partOf(await exportedBytes('XLSX', job, fields), 'xl/worksheets/sheet1.xml');

  test('freezes the header, filters every row, and sizes the columns', async () => {
    const sheet = await sheetOf(await smallJob(), { wording: wordingFor('ar') });
    expect(sheet).toMatch(/<pane ySplit="1" [^>]*state="frozen"/);
    expect(sheet).toContain('<autoFilter ref="A1:R9"');
    expect(sheet).toContain('<col min="9" max="9" width="21"');
    expect(sheet).toContain('rightToLeft="1"');
  });

  test('stays whole past column Z and at a size that is not compressed', async () => {
    const codes = Array.from({ length: 30 }, (_, i) => ({ type: `Type ${i}`, value: 'x' }));
    const activities = Array.from({ length: 3000 }, (_, i) => activity(`A${i}`, { codes }));
    const sheet = await sheetOf(await project({ activities }));
    expect(sheet.length).toBeGreaterThan(3 * 1024 * 1024);
    expect(sheet).toMatch(/<c r="AT3001" t="s"><v>\d+<\/v><\/c><\/row><\/sheetData>/);
  });

  test('warns before it shortens a text that no cell can hold', async () => {
    const job = await project({ activities: [activity('A', { notes: `\0${'n'.repeat(40_000)}` })] });
    const { warnings, render } = await prepared('XLSX', job);
    expect(warnings).toEqual([expect.stringMatching(/too long for Excel.*: 1$/)]);
    const strings = await partOf(Buffer.concat((await render()).chunks), 'xl/sharedStrings.xml');
    expect(/>(n+…)</.exec(strings)[1]).toHaveLength(32_766);
  });
});
