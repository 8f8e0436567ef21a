import { PRINT_PALETTE } from '@/constants/palettes';
import { svgOf } from '@/lib/export/page/svg';
import { day, node, project } from '@/tests/builders/model';

import { manyScriptsJob, smallJob, work } from '../jobs';
import { exported, wordingFor } from '../request';

const pageOf = async (job, fields) => (await exported('LA_IMAGE', await job, fields)).page;
const textShapes = (page) => page.shapes.filter(({ type }) => type === 'text');
const textsOf = async (job, fields) => textShapes(await pageOf(job, fields)).map(({ text }) => text);

/** Reads a row of the grid back from the drawing, under the day numbers: # a bar, : dots, ◆ a diamond. */
function gridRow(page, code) {
  const texts = textShapes(page);
  const middle = texts.find(({ text }) => text === code).y - 3;
  const numbers = texts.filter(({ text, anchor, isBold }) => /^\d+$/.test(text) && anchor === 'middle' && isBold);
  const figures = page.shapes
    .filter(({ type, fill }) => type === 'path' && fill !== 'none')
    .flatMap(({ d }) => [...d.matchAll(/M([\d.]+) ([\d.]+)([hl])([\d.]+)/g)])
    .map(([, x, y, command, width]) => ({ x: Number(x), y: Number(y), command, width: Number(width) }))
    .filter(({ y }) => Math.abs(y - middle) < 7);
  const markAt = ({ x }) => {
    const near = figures.filter((figure) => Math.abs(figure.x - x) < 5);
    if (near.some(({ command }) => command === 'l')) return '◆';
    if (near.length > 0) return ':';
    return figures.some((figure) => figure.x < x && x < figure.x + figure.width) ? '#' : ' ';
  };
  expect(numbers.map(({ text }) => Number(text))).toEqual(Array.from({ length: 21 }, (_, i) => i + 2));
  return numbers
    .sort((a, b) => a.x - b.x)
    .map(markAt)
    .join('');
}

test.each(['en', 'ar'])(
  'in %s, bars cover working days from left to right, and dots the days off',
  async (language) => {
    const page = await pageOf(smallJob(), { wording: wordingFor(language) });
    expect(gridRow(page, 'A1010')).toBe(' #####:#             ');
    expect(gridRow(page, 'A1020')).toBe('    ◆                ');
    expect(gridRow(page, 'A1030')).toBe('          ##::##     ');
    const xOf = (wanted) => textShapes(page).find(({ text }) => text === wanted).x;
    expect(xOf('A1020') < xOf('Inspection')).toBe(language === 'en');
  },
);

test('paused work is dotted until it resumes', async () => {
  const paused = work('A', 'Dig', '2026-02-02', '2026-03-13', {
    actualStart: '2026-02-02',
    pauses: [{ from: '2026-03-04', to: '2026-03-11' }],
  });
  const page = await pageOf(project({ dataDate: '2026-03-04', activities: [paused] }));
  expect(gridRow(page, 'A')).toBe('##:::::::###         ');
});

test('a folded Overdue block is counted, and an open one is listed first', async () => {
  const folded = await textsOf(smallJob());
  expect(folded).toContain('5 activities · 1 overdue activity is not listed');
  expect(folded).not.toContain('A0900');
  const open = (await textsOf(smallJob(), { isOverdueOpen: true })).join('|');
  expect(open).toContain('OVERDUE|Level 3|A0900|Temporary power|15 Dec 2025|20 Feb|0%|12 days late|THESE THREE WEEKS');
});

test('dates outside three weeks that span New Year carry their year', async () => {
  const job = project({ activities: [work('A', 'Crane', '2026-01-05', '2027-01-05')] });
  expect((await textsOf(job, { referenceDay: day('2026-12-29') })).join('|')).toContain('Crane|5 Jan 2026|5 Jan|');
});

test('places with the same last two levels show their whole path', async () => {
  const towers = ['A', 'B'];
  const wbs = towers.flatMap((t) => [node(t, `Tower ${t}`), node(`${t}2`, 'L2', t), node(`${t}S`, 'Slab', `${t}2`)]);
  const activities = towers.map((t) => work(`${t}10`, 'Pour', '2026-03-05', '2026-03-05', { wbsId: `${t}S` }));
  const texts = await textsOf(project({ wbs, activities }));
  expect(texts.filter((text) => text.includes('›'))).toEqual(['Tower A › L2 › Slab', 'Tower B › L2 › Slab']);
});

test("the image is the PDF's first page, and says when there are more", async () => {
  const small = await smallJob();
  expect((await exported('LA_PDF', small)).html).toContain(svgOf(await pageOf(small)));

  const texts = await textsOf(manyScriptsJob(60), { isOverdueOpen: true });
  const shown = texts.filter((text) => /^\d+%$/.test(text)).length;
  const [, more] = /Page 1 of \d+ · (\d+) more activities are in the PDF/.exec(texts.join('|'));
  expect(texts).toContain(`${shown + Number(more)} activities`);
});

test('all text is black or white, and 9 pt or more', async () => {
  const texts = textShapes(await pageOf(smallJob(), { isOverdueOpen: true }));
  expect(Math.min(...texts.map(({ size }) => size))).toBe(9);
  expect(new Set(texts.map(({ fill }) => fill))).toEqual(new Set([PRINT_PALETTE.text, PRINT_PALETTE.page]));
});
