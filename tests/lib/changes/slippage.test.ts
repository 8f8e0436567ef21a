import { messagesOf } from '@/data/locales';
import { compareProjects } from '@/lib/changes/comparison';
import { slippageOf } from '@/lib/changes/slippage';
import { Pacer } from '@/lib/io/pacer';
import { headText, outlookLines } from '@/lib/wording/changes';
import { createWording } from '@/lib/wording/wording';
import { link, node } from '@/tests/builders/model';
import { finished, march, version } from '@/tests/builders/versions';

const english = createWording('en', messagesOf('en'), 'en-GB');
const work = (name, from, to, fields) => march(name, name, from, to, fields);
const milestone = (name, day) => work(name, day, day, { isMilestone: true, durationDays: 0 });

async function slipped(before, now, { earlierFields, sides, ...fields } = {}) {
  const [earlier, later] = [
    await version(before, { wbs: fields.wbs ?? [], ...earlierFields }),
    await version(now, fields),
  ];
  const slippage = await slippageOf(later, await compareProjects(earlier, later, new Pacer(), sides), new Pacer());
  return {
    ...slippage,
    lines: outlookLines(english, later, slippage).map(({ text }) => text),
    sentences: slippage.heads.map((head) => headText(english, later, head)),
    chains: slippage.heads.map(({ activity, followers }) => [activity, ...followers].map(({ code }) => code).join(' ')),
  };
}

describe('Overview', () => {
  const before = [
    work('Dig', 2, 3),
    work('Pour', 4, 6),
    work('Old', 4, 5),
    work('Cure', 6, 9),
    milestone('Dry', 12),
    milestone('Handover', 27),
  ];
  const now = [
    finished('Dig', 'Dig', 3),
    work('Pour', 9, 11, { totalFloatDays: -24 }),
    work('Cure', 12, 13),
    milestone('Dry', 20),
    milestone('Handover', 27),
  ];
  const dated = { dataDate: '2026-03-09', earlierFields: { dataDate: '2026-03-02' } };

  test('tells of the slips behind an unchanged finish', async () => {
    const { lines, due } = await slipped(before, now, dated);
    expect(lines).toEqual([
      'Finish 27 Mar 2026, unchanged · Handover',
      '24 working days behind a required date',
      '1 of 2 open milestones is later, by 8 days',
      'Finished 1 of the 2 that were due',
    ]);
    expect(due.unfinished.map(({ code }) => code)).toEqual(['Pour']);
  });

  test('counts nothing as due without both data dates, or without any finished work', async () => {
    expect((await slipped(before, now, { dataDate: '2026-03-09' })).due).toBeNull();
    expect((await slipped(before, now.slice(1), dated)).due).toBeNull();
  });

  test("does not take the last day of a partial file for the job's finish moving", async () => {
    expect((await slipped(before, now.slice(0, 2), { sides: { isLaterPartial: true } })).finishDays).toBeNull();
  });

  test('puts each change into one part', async () => {
    const { groups } = await slipped(
      [...before, work('Tile', 20, 20)],
      [...now, work('Tile', 18, 18), work('Paint', 2, 2)],
    );
    expect(Object.entries(groups).map(([kind, rows]) => `${kind}: ${rows.map(({ code }) => code)}`)).toEqual([
      'milestones: Dry',
      'new: Paint',
      'earlier: Tile',
      'otherMoves: Pour,Cure',
      'done: Dig',
      'removed: Old',
    ]);
  });
});

describe('what the slips follow', () => {
  const started = { actualStart: '2026-03-02 08:00' };
  const before = [work('Dig', 2, 3, started), work('Pour', 4, 5), work('Cure', 6, 6)];
  const now = [work('Dig', 2, 10, started), work('Pour', 11, 12), work('Cure', 13, 13)];
  const chain = [link('Dig', 'Pour'), link('Pour', 'Cure')];

  test('is the top of a chain of links that leave no room', async () => {
    const { chains, sentences } = await slipped(before, now, { relations: chain });
    expect([chains, sentences]).toEqual([['Dig Pour Cure'], ['Dig ends 7 days later. 2 later starts follow it.']]);
  });

  test('reads from the right in Arabic, though it starts with a Latin name', async () => {
    const { heads } = await slipped(before, now, { relations: chain });
    expect(headText(createWording('ar', messagesOf('ar'), 'ar'), await version(now), heads[0])).toMatch(/^\u200fDig/);
  });

  test('may be new work', async () => {
    const relations = [link('Rain delay', 'Pour'), chain[1]];
    const { sentences } = await slipped(before, [...now, work('Rain delay', 4, 10)], { relations });
    expect(sentences).toEqual(['Rain delay is new. 2 later starts follow it.']);
  });

  test.each([
    ['leaves two working days', work('Dig', 2, 6, started), 0, ['Dig Pour Cure']],
    ['leaves three', work('Dig', 2, 5, started), 0, ['Pour Cure']],
    ['leaves none after its lag', work('Dig', 2, 5, started), 3, ['Dig Pour Cure']],
    ['comes from a date that held', work('Dig', 2, 3, started), 5, ['Pour Cure']],
  ])('where the first link %s', async (_, dig, lagDays, expected) => {
    const relations = [link('Dig', 'Pour', 'FS', lagDays), chain[1]];
    expect((await slipped(before, [dig, ...now.slice(1)], { relations })).chains).toEqual(expected);
  });

  test('is not a slipped predecessor that leaves more room than one that held', async () => {
    const permit = work('Permit', 2, 10);
    const later = [work('Dig', 2, 9, started), ...now.slice(1), permit];
    const { chains } = await slipped([...before, permit], later, { relations: [...chain, link('Permit', 'Pour')] });
    expect(chains).toEqual(['Pour Cure']);
  });

  test('is found through links to and from summary rows', async () => {
    const under = (rows) => rows.map((one) => ({ ...one, wbsId: one.code === 'Dig' ? 'ground' : 'slab' }));
    const fields = {
      wbs: [node('ground', 'Ground'), node('slab', 'Slab')],
      relations: [link('ground', 'slab'), chain[1]],
    };
    expect((await slipped(under(before), under(now), fields)).chains).toEqual(['Dig Pour Cure']);
  });

  test('is one activity of a cycle', async () => {
    const ring = (day) => ['A', 'B', 'C'].map((name) => work(name, day, day));
    const relations = [link('A', 'B', 'SS'), link('B', 'C', 'SS'), link('C', 'A', 'SS')];
    expect((await slipped(ring(2), ring(9), { relations })).chains).toEqual(['A B C']);
  });

  test('is found at the top of 20,000 links', async () => {
    const line = (day) => Array.from({ length: 20_000 }, (_, i) => work(`A${i}`, day, day));
    const relations = Array.from({ length: 19_999 }, (_, i) => link(`A${i + 1}`, `A${i}`, 'SS'));
    const { heads } = await slipped(line(2), line(9), { relations });
    expect(heads.map(({ activity, followers }) => [activity.code, followers.length])).toEqual([['A19999', 19_999]]);
  });
});
