import { pixelSizeOf } from '@/lib/export/page/picture';
import { day, node, project } from '@/tests/builders/model';

import { monthOldJob, NAMES, smallJob, updatedJob, work } from './jobs';
import { exported, prepared, resources, textsOf, wordingFor } from './request';

async function cardsOf(job, fields) {
  const { cardCount } = await prepared('LA_CARD', await job, fields);
  const cardAt = async (_, index) => (await exported('LA_CARD', await job, { ...fields, cardNumber: index + 1 })).page;
  return Promise.all(Array.from({ length: cardCount }, cardAt));
}

const rows = (count, fields) =>
  Array.from({ length: count }, (_, i) =>
    work(`A${i}`, `Work number ${i}`, `2026-03-${String(2 + (i % 15)).padStart(2, '0')}`, '2026-03-20', fields),
  );

test('is portrait, 360 wide, with no text under 12, and has the trade, dates and job on top', async () => {
  const [page] = await cardsOf(smallJob(), { filter: resources('Concrete') });
  expect(page.width).toBe(360);
  expect(page.height).toBeGreaterThan(page.width);
  expect(Math.min(...page.shapes.map(({ size }) => size ?? Infinity))).toBe(12);
  expect(textsOf(page).slice(0, 4)).toEqual([
    'Concrete',
    '2 MAR 2026 – 22 MAR 2026',
    'Riverside Depot',
    'Card 1 of 1 · Status as of 2 Mar 2026',
  ]);
});

test("one day's card is headed by that day", async () => {
  const [page] = await cardsOf(smallJob(), { onlyDay: day('2026-03-05') });
  expect(textsOf(page)[1]).toMatch(/^ONLY: THU,? 5 MAR 2026$/);
});

test.each(['en', 'es', 'ar'])(
  'in %s, each of 60 activities stands once, on cards that no chat app shrinks',
  async (language) => {
    const activities = rows(60);
    const cards = await cardsOf(project({ activities }), { wording: wordingFor(language) });
    const names = cards.flatMap(textsOf).flatMap((text) => text.match(/Work number \d+/g) ?? []);
    expect(names.sort()).toEqual(activities.map(({ name }) => name).sort());
    for (const card of cards) expect(pixelSizeOf(card).height).toBeLessThanOrEqual(1600);
  },
);

test('seven activities fit one card, even with long names', async () => {
  expect(await cardsOf(project({ activities: rows(7, { name: NAMES[0] }) }))).toHaveLength(1);
});

test('very tall rows are fewer to a card, and their names stay whole', async () => {
  const name = NAMES[0].repeat(2);
  const cards = await cardsOf(project({ activities: rows(20, { name }) }));
  expect(cards.flatMap(textsOf).join(' ').split(name)).toHaveLength(21);
  expect(textsOf(cards[1])).toContain(`Card 2 of ${cards.length}`);
});

test('work that left the weeks comes last, a line each, and what is left out is counted', async () => {
  const fields = await updatedJob();
  const text = textsOf((await cardsOf(fields.project, fields))[0]).join('|');
  expect(text).toContain('Rough-in|9 Mar – 11 Mar · 7 days later · E1 · Level 1 · Electrical');
  expect(text).toMatch(/NO LONGER IN THESE WEEKS\|C1 Pour ramp · 7 Apr – 8 Apr\|C2 Pour kerbs.* · Removed\|1 overdue/);
});

test('paperwork is only counted', async () => {
  const text = textsOf((await cardsOf(monthOldJob()))[0]).join('|');
  expect(text).toMatch(/Frame walls.*CARRIED OVER\|Pour slab\|Was due 20 Feb.*Hang doors.*\|[^|]*1[^|]*procurement/i);
  expect(text).not.toContain('Order lift');
});

test('in Arabic, a numeric ID stays apart from its place', async () => {
  const activities = [work('1100', 'Pour', '2026-03-03', '2026-03-04', { wbsId: 'L1' })];
  const [page] = await cardsOf(project({ wbs: [node('L1', 'Level 1')], activities }), { wording: wordingFor('ar') });
  expect(textsOf(page).join()).toContain('1100\u200f · \u200f\u200eLevel 1');
});
