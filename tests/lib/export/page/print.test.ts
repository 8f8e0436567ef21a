import { compareProjects } from '@/lib/changes/comparison';
import { handoutOf } from '@/lib/export/handout';
import { svgOf } from '@/lib/export/page/svg';
import { Pacer } from '@/lib/io/pacer';
import { LANGUAGES } from '@/lib/wording/languages';
import { launchChromium } from '@/scripts/chromium';
import { node, project } from '@/tests/builders/model';
import { pdfOfHtml, poppler, textOfPdf, withHtml } from '@/tests/support/printing';

import { manyScriptsJob, NAMES, smallJob, work } from '../jobs';
import { exported, requestFor, wordingFor, resources } from '../request';

const KINDS = ['LA_PDF', 'GANTT_PDF', 'LIST_PDF'];

let browser;
beforeAll(async () => (browser = await launchChromium()));
afterAll(() => browser?.close());

async function print(kind, job, fields) {
  const { html, page } = await exported(kind, await job, fields);
  const pdf = await pdfOfHtml(browser, html);
  return { html, page, pdf, pages: textOfPdf(pdf).split('\f').slice(0, -1) };
}

test('a look-ahead filtered to one trade holds only that trade', async () => {
  const { pages } = await print('LA_PDF', smallJob(), { filter: resources('Concrete') });
  expect(pages).toHaveLength(1);
  expect(pages[0].match(/A\d{4}/g)).toEqual(['A1010', 'A1020', 'A1000']);
  expect(pages[0]).toMatch(/A1010 +Pour slab +3 Mar +9 Mar +40%/);
  for (const text of ['Riverside Depot', 'depot.xer', '2 MAR 2026 – 22 MAR 2026', 'Data date 2 Mar 2026']) {
    expect(pages[0]).toContain(text);
  }
  expect(pages[0]).toContain('Trade: Concrete · 3 activities');
});

test('the list keeps the WBS and undated work, and the Gantt leaves that work out', async () => {
  const fields = { folds: { expanded: true, toggled: { L2: true } } };
  const [list] = (await print('LIST_PDF', smallJob(), fields)).pages;
  expect(list).toMatch(/Level 2 +2 Mar 2026 +9 Mar 2026\s+Level 3/);
  expect(list).toContain('5 activities · 3 more are in collapsed branches');
  expect(list).toContain('Snagging');
  const [gantt] = (await print('GANTT_PDF', smallJob(), fields)).pages;
  expect(gantt.match(/A\d{4}/g).sort()).toEqual(['A0900', 'A1030', 'A1040', 'A2000']);
  expect(gantt).toContain('Today, 4 Mar 2026');
});

test.each(['GANTT_PDF', 'LIST_PDF'])(
  'a filtered %s spans only the listed work, and gives no branch an ID',
  async (kind) => {
    const [text] = (await print(kind, smallJob(), { filter: { query: 'Strip' } })).pages;
    expect(text).toContain('26 FEB 2026 – 3 MAR 2026');
    expect(text).toMatch(/^ *Level 3 +26 Feb 2026 +3 Mar 2026/m);
  },
);

describe.each([
  ['en-GB', 'A4', { width: 842, height: 595 }],
  ['en-US', 'letter', { width: 792, height: 612 }],
])('on the paper of %s', (locale, paper, size) => {
  test.each(KINDS)('a long %s prints each activity once, under a header on every page', async (kind) => {
    const job = await manyScriptsJob(400);
    const fields = { wording: wordingFor('en', locale), isOverdueOpen: true };
    const { html, page, pdf, pages } = await print(kind, job, fields);
    expect(page).toEqual(size);
    expect(poppler('pdfinfo', ['-'], pdf).toString()).toContain(`pts (${paper})`);
    expect(pages).toHaveLength(html.match(/<svg/g).length);
    pages.forEach((text, index) => {
      expect(text).toMatch(/depot\.xer[^]*ACTIVITY[^]*[A-]1\d{3}/);
      expect(text).toMatch(new RegExp(`Critical[^]*Page ${index + 1} of ${pages.length}`));
    });
    const sent = kind === 'LA_PDF' ? handoutOf(requestFor(job, fields)).work : job.activities;
    const printed = pages.join('').match(/(?<!\d)1[0-3]\d\d(?!\d)/g);
    expect(printed.sort()).toEqual(sent.map(({ code }) => code.slice(-4)).sort());
  });
});

test('a page starts by saying where its rows belong, and never ends on a heading', async () => {
  const wbs = Array.from({ length: 60 }, (_, i) => node(`W${i}`, `Zone ${i}`));
  const activities = wbs.flatMap(({ id }, i) =>
    Array.from({ length: 1 + (i % 4) }, (_, n) =>
      work(`A${i}.${n}`, `In ${i}`, '2026-03-05', '2026-03-06', { wbsId: id }),
    ),
  );
  for (const kind of KINDS) {
    const { html } = await exported(kind, await project({ wbs, activities }));
    const pages = html
      .split('<svg')
      .slice(1)
      .map((svg) => svg.match(/(?<=>)(Zone|In) \d+[^<]*/g));
    expect(pages.some(([first]) => first.endsWith('(continued)'))).toBe(true);
    for (const names of pages) {
      expect(names[1]).toBe(names[0].replace('Zone', 'In').replace(' (continued)', ''));
      expect(names.at(-1)).toMatch(/^In/);
    }
  }
});

/** Runs in the browser. Lists each text that, as really set, leaves the page or meets another text or a table rule. */
function findCollisions(margin) {
  return [...document.querySelectorAll('svg')].flatMap((svg) => {
    const shapes = [...svg.children];
    const texts = shapes.flatMap((shape, order) => {
      if (shape.tagName !== 'text') return [];
      const { x, width } = shape.getBBox();
      const [baseline, size] = [Number(shape.getAttribute('y')), Number(shape.getAttribute('font-size') ?? 9)];
      return {
        text: shape.textContent,
        order,
        left: x,
        right: x + width,
        top: baseline - size * 0.8,
        foot: baseline + size * 0.2,
      };
    });
    const meet = (a, b) => a.left < b.right && b.left < a.right && a.top < b.foot && b.top < a.foot;
    const covers = shapes.flatMap((shape, order) => {
      if (shape.tagName !== 'rect' || shape.getAttribute('fill') === 'none') return [];
      const { x, y, width, height } = shape.getBBox();
      return { order, left: x, right: x + width, top: y, foot: y + height };
    });
    const rules = shapes.flatMap((shape, order) =>
      [...(shape.getAttribute('d') ?? '').matchAll(/M([\d.]+) ([\d.]+)([hv])([\d.]+)(?=M|$)/g)].map((match) => {
        const [x, y, length] = [match[1], match[2], match[4]].map(Number);
        return {
          order,
          left: x,
          top: y,
          right: match[3] === 'h' ? x + length : x,
          foot: match[3] === 'v' ? y + length : y,
        };
      }),
    );
    const isCovered = (rule, text) =>
      covers.some((cover) => cover.order > rule.order && cover.order < text.order && meet(cover, text));
    const { width, height } = svg.viewBox.baseVal;
    return texts
      .filter(
        (text) =>
          text.left < margin ||
          text.right > width - margin ||
          text.foot > height ||
          texts.some((other) => other !== text && meet(text, other)) ||
          rules.some((rule) => meet(text, rule) && !isCovered(rule, text)),
      )
      .map(({ text }) => text);
  });
}

const CARD_MARGIN = 10;
const collisionsIn = (html, margin = 21) => withHtml(browser, html, (page) => page.evaluate(findCollisions, margin));

describe('nothing clips or overlaps', () => {
  test('and the check notices when it does', async () => {
    const { html } = await exported('LA_PDF', await smallJob());
    expect(await collisionsIn(html.replace('>A1020<', '>A1020-STR<'))).toContain('A1020-STR');
  });

  test.each(LANGUAGES)('in %s, on the narrower paper', async (language) => {
    const job = await manyScriptsJob();
    const fields = {
      wording: wordingFor(language, 'en-US'),
      isOverdueOpen: true,
      filter: resources(...job.resources.map(({ name }) => name)),
    };
    const later = await manyScriptsJob(undefined, 45);
    const update = { ...fields, comparison: await compareProjects(job, later, new Pacer()), isOverdueOpen: false };
    const documents = await Promise.all([
      ...KINDS.map((kind) => exported(kind, job, fields)),
      exported('LA_PDF', later, update),
      exported('LA_PDF', later, { ...update, hasWriteIn: true, sectionsBy: { kind: 'resource' } }),
    ]);
    expect(await collisionsIn(documents.map(({ html }) => html).join(''))).toEqual([]);
    expect(await collisionsIn(svgOf((await exported('LA_CARD', later, update)).page), CARD_MARGIN)).toEqual([]);
  });

  test.each([...KINDS.map((kind) => [kind, false]), ['LA_PDF', true]])(
    'in a %s of absurdly long texts and a deep WBS (to write in: %s)',
    async (kind, hasWriteIn) => {
      const long = NAMES.join(' ').repeat(3);
      const wbs = Array.from({ length: 30 }, (_, i) => node(`W${i}`, i % 5 ? `L${i}` : long, i ? `W${i - 1}` : null));
      const activities = [0, 1, 2].map((i) =>
        work(long + i, long, '1990-01-01', '2040-03-06', { wbsId: 'W29', resourceIds: ['r'] }),
      );
      const job = await project({ name: long, wbs, activities, resources: [{ id: 'r', name: long, trade: null }] });
      const filter = { choices: [...resources(long).choices, { kind: 'branch', path: [long] }], query: NAMES[0] };
      expect(await collisionsIn((await exported(kind, job, { fileName: long, filter, hasWriteIn })).html)).toEqual([]);
    },
  );
});

test('markup in a schedule stays text', async () => {
  const markup = '</title><script>1</script><img src="a.png">';
  const job = await project({ name: markup, activities: [work('A', markup, '2026-03-05', '2026-03-05')] });
  const { html } = await exported('LA_PDF', job);
  const seen = await withHtml(browser, html, (page) =>
    page.evaluate(() => [document.querySelectorAll('script, img').length, document.title, document.body.textContent]),
  );
  expect(seen).toEqual([0, `${markup} · Look-ahead`, expect.stringContaining(`A\n${markup}\n`)]);
});
