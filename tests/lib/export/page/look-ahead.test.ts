import { PRINT_PALETTE } from '@/constants/palettes';
import { svgOf } from '@/lib/export/page/svg';
import { day, node, project } from '@/tests/builders/model';

import { manyScriptsJob, smallJob, updatedJob, work } from '../jobs';
import { exported, pagesOf, resources, textsOf as textsOfPage, wordingFor } from '../request';

const pageOf = async (job, fields) => (await exported('LA_IMAGE', await job, fields)).page;
const textShapes = (page) => page.shapes.filter(({ type }) => type === 'text');
const textsOf = async (job, fields) => textsOfPage(await pageOf(job, fields));

/** Reads a row of the grid back from the drawing, under the day numbers: # a bar, : dots, ◆ a diamond. */
function gridRow(page, code) {
  const texts = textShapes(page);
  const middle = texts.find(({ text }) => text === code).y - 3;
  const numbers = texts.filter(({ text, anchor, y }) => /^\d+$/.test(text) && anchor === 'middle' && y < middle);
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

test('a folded Overdue block is counted, and an open one is listed last', async () => {
  const folded = await textsOf(smallJob());
  expect(folded).toContain('5 activities · 1 overdue activity is not listed');
  expect(folded).not.toContain('A0900');
  const open = (await textsOf(smallJob(), { isOverdueOpen: true })).join('|');
  expect(open).toContain('OVERDUE|Level 3|A0900|Temporary power|Electrical|15 Dec 2025|20 Feb 2026|0%|12 days late');
});

test('where one of two dates needs its year, both have it', async () => {
  const job = project({ activities: [work('A', 'Crane', '2026-01-05', '2027-01-05')] });
  expect((await textsOf(job, { referenceDay: day('2026-12-29') })).join('|')).toContain('Crane|5 Jan 2026|5 Jan 2027|');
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
  expect(await pageOf(small, { sectionsBy: { kind: 'resource' } })).toEqual(await pageOf(small));

  const texts = await textsOf(manyScriptsJob(60), { isOverdueOpen: true });
  const shown = texts.filter((text) => /^\d+%$/.test(text)).length;
  const [, more] = /Page 1 of \d+ · (\d+) more activities are in the PDF/.exec(texts.join('|'));
  expect(texts).toContain(`${shown + Number(more)} activities · 7 of them overdue`);
});

test('an overdue milestone has its diamond', async () => {
  const diamondsFor = async (isMilestone) => {
    const activities = [work('M', 'Permit', '2026-02-02', '2026-02-02', { isMilestone, durationDays: 0 })];
    const { shapes } = await pageOf(project({ activities }), { isOverdueOpen: true });
    return shapes.filter(({ fill }) => fill === PRINT_PALETTE.milestone).flatMap(({ d }) => d.match(/M/g)).length;
  };
  expect(await diamondsFor(true)).toBe((await diamondsFor(false)) + 1);
});

test('all text is black or white, and 9 pt or more', async () => {
  const texts = textShapes(await pageOf(smallJob(), { isOverdueOpen: true }));
  expect(Math.min(...texts.map(({ size }) => size))).toBe(9);
  expect(new Set(texts.map(({ fill }) => fill))).toEqual(new Set([PRINT_PALETTE.text, PRINT_PALETTE.page]));
});

test('a long Overdue block follows the three weeks, so that the first page shows them', async () => {
  const overdue = Array.from({ length: 40 }, (_, i) => work(`L${i}`, 'Late work', '2026-02-02', '2026-02-06'));
  const job = await project({ activities: [...overdue, work('A', 'Pour slab', '2026-03-05', '2026-03-06')] });
  const text = (await textsOf(job, { isOverdueOpen: true })).join('|');
  expect(text).toMatch(/41 activities · 40 of them overdue.*\|A\|Pour slab.*OVERDUE\|L0\|/);
});

test('the reference day is headed in white on black, and named in the legend', async () => {
  const whiteTexts = async (fields) =>
    textShapes(await pageOf(smallJob(), fields))
      .filter(({ fill }) => fill === PRINT_PALETTE.page)
      .map(({ text }) => text);
  expect(await whiteTexts()).toEqual(['LOOK-AHEAD', 'W', '4', '4']);
  expect(await textsOf(smallJob())).toContain('Today, 4 Mar');
  expect(await whiteTexts({ shiftWeeks: 1 })).not.toContain('4');
});

test('a finish before the start prints as one day, and a missing one stays blank', async () => {
  const activities = [work('A', 'Inspect', '2026-03-04', '2026-03-03'), work('B', 'Watch', '2026-03-05', null)];
  const text = (await textsOf(project({ activities }))).join('|');
  expect(text).toContain('A|Inspect|4 Mar|4 Mar|0%');
  expect(text).toContain('B|Watch|5 Mar|0%');
});

describe('after an update', () => {
  const textOf = async (more) => {
    const fields = await updatedJob();
    return pagesOf(await exported('LA_PDF', fields.project, { ...fields, ...more }))[0];
  };

  test('rows say who does them and how they changed, and Moved out follows with the former dates', async () => {
    const text = await textOf();
    expect(text).toContain('3 activities · 2 more moved out · 1 overdue activity is not listed');
    expect(text).toContain(
      '7 days later|E1|Rough-in|Electrical|9 Mar|11 Mar|0%|X1|Survey|16 Mar|16 Mar|0%|New|NO LONGER IN THESE WEEKS',
    );
    expect(text).toContain('28 days later|C1|Pour ramp|Concrete|7 Apr|8 Apr|0%|Was planned for 10 Mar – 11 Mar');
    expect(text).toContain('Removed|C2|Pour kerbs|Concrete|Was planned for 12 Mar – 13 Mar');
  });

  test('a folded Moved out is counted', async () => {
    const text = await textOf({ isMovedOutOpen: false });
    expect(text).toContain('2 activities that moved out are not listed');
    expect(text).not.toContain('Pour');
  });

  test("another trade's hand-off is a note, and no row", async () => {
    const text = await textOf({ filter: resources('Electrical') });
    expect(text).toContain('After: Frame walls, due 6 Mar');
    expect(text).not.toContain('F1');
  });
});
