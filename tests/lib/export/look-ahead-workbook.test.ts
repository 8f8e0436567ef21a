import JSZip from 'jszip';

import { PRINT_PALETTE } from '@/constants/palettes';
import { poppler, textOfPdf } from '@/tests/support/printing';
import { openInLibreOffice, printInLibreOffice } from '@/tests/support/spreadsheet';

import { manyScriptsJob, smallJob, updatedJob } from './jobs';
import { exportedBytes, wordingFor } from './request';

const DAYS = Array.from({ length: 21 }, (_, i) => `2026-03-${String(i + 2).padStart(2, '0')}`);
const SIGNS = {
  [PRINT_PALETTE.normal]: '#',
  [PRINT_PALETTE.critical]: 'C',
  [PRINT_PALETTE.late]: 'L',
  [PRINT_PALETTE.complete]: 'D',
  [PRINT_PALETTE.milestone]: '*',
  '#D9D9D9': '.',
};

async function open(job, fields) {
  const rows = openInLibreOffice(await exportedBytes('LA_XLSX', await job, fields), 'xlsx');
  const headingAt = rows.findIndex((cells) => cells.some((cell) => cell?.type === 'date'));
  const headings = rows[headingAt].filter(Boolean).map(({ value }) => value);
  const records = rows
    .slice(headingAt + 1)
    .map((cells) => Object.fromEntries(headings.map((name, i) => [name, cells[i]])));
  return { titles: rows.slice(0, 2).map(([{ value }]) => value), headings, records };
}

const shadesOf = (record) => DAYS.map((date) => SIGNS[record[date]?.fill] ?? '-').join('');

test('has a row per activity, with real dates, its shaded days and blank columns to fill', async () => {
  const { titles, headings, records } = await open(smallJob());
  expect(titles).toEqual([
    'LOOK-AHEAD · Riverside Depot',
    '2 Mar 2026 – 22 Mar 2026 · 5 activities · 1 overdue activity is not listed',
  ]);
  expect(headings.slice(-25)).toEqual([...DAYS, 'Crew', 'Actual start', 'Actual finish or %', 'What is in the way']);
  expect(records.map((record) => `${record.ID.value} ${shadesOf(record)}`).sort()).toEqual([
    'A1000 D--------------------',
    'A1010 -CCCCC.C-------------',
    'A1020 ----*----------------',
    'A1030 ----------##..##-----',
    'A1040 LL-------------------',
  ]);
  expect(records.find(({ ID }) => ID.value === 'A1010')).toMatchObject({
    Activity: { value: 'Pour slab' },
    Place: { value: 'Level 2 › Structure' },
    Who: { value: 'Concrete' },
    Start: { type: 'date', value: '2026-03-03' },
    Finish: { type: 'date', value: '2026-03-09' },
    '%': { type: 'percentage', value: 0.4 },
    Crew: null,
  });
});

test('tells overdue and moved-out rows by their status, and gives each change', async () => {
  const fields = await updatedJob();
  const { records } = await open(fields.project, { ...fields, isOverdueOpen: true });
  expect(records.map((record) => ['ID', 'Status', 'Change', 'Start'].map((name) => record[name]?.value))).toEqual([
    ['F1', undefined, undefined, '2026-03-02'],
    ['E1', undefined, '7 days later', '2026-03-09'],
    ['X1', undefined, 'New', '2026-03-16'],
    ['C1', 'Moved out', '28 days later', '2026-04-07'],
    ['C2', 'Moved out', 'Removed', undefined],
    ['E0', 'Overdue, Late', undefined, '2026-02-16'],
  ]);
  expect(shadesOf(records.at(-2))).toBe('-'.repeat(21));
});

test('a right-to-left sheet turns its days round, so that time still runs left to right', async () => {
  const { headings, records } = await open(smallJob(), { wording: wordingFor('ar') });
  expect(headings.slice(-25, -4)).toEqual([...DAYS].reverse());
  expect(records.map(shadesOf)).toContain('-CCCCC.C-------------');
});

test('freezes its headings, and its filter spans every column', async () => {
  const zip = await JSZip.loadAsync(await exportedBytes('LA_XLSX', await smallJob()));
  const sheet = await zip.file('xl/worksheets/sheet1.xml').async('string');
  expect(sheet).toMatch(/<pane ySplit="7" [^>]*state="frozen"/);
  expect(sheet).toContain('<autoFilter ref="A7:AG12">');
});

test.each([
  ['en-GB', '(A4)'],
  ['en-US', '(letter)'],
])('in %s prints landscape on %s, with all its columns on each page', async (locale, paper) => {
  const bytes = await exportedBytes('LA_XLSX', await manyScriptsJob(60), { wording: wordingFor('en', locale) });
  const pdf = printInLibreOffice(bytes);
  const [, width, height, name] = /Page size: +([\d.]+) x ([\d.]+) pts (\S+)/.exec(poppler('pdfinfo', ['-'], pdf));
  expect([Number(width) > Number(height), name]).toEqual([true, paper]);
  const pages = textOfPdf(pdf).split('\f').slice(0, -1);
  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) {
    expect(page.replaceAll(' ', '')).toContain(DAYS.map((_, i) => i + 2).join(''));
    expect(page).toMatch(/ID +Activity[^]*Crew/);
  }
});
