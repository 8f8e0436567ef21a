import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';

import { isWorkingDay, shiftsOn } from '@/lib/model/calendar';
import { wbsPath } from '@/lib/model/wbs-path';
import { day } from '@/tests/builders/model';
import { mpx, readMpxRecords, timeText } from '@/tests/builders/mpx';
import { read } from '@/tests/builders/read';

const DAY_FIRST = '12,1,1,480,/,:';
const names = (items) => items.map(({ name }) => name);

describe('an MPX file', () => {
  const DEPOT = [
    '0,Sent on Friday',
    '11,2,0,1,10.00,50.00',
    DAY_FIRST,
    '20,Standard,0,1,1,1,1,1,0',
    '20,Site,0,1,1,1,1,1,1',
    '25,1,08:00,12:00',
    '25,7,07:00 am,12:00 pm,01:00 pm,03:30 pm',
    '26,03/04/2026,06/04/2026,0',
    '26,12/04/2026,,1,22:00,00:00',
    '30,"Depot, east",,,Site,02/03/2026,20/04/2026,0,09/03/2026',
    '41,40,49,1,3',
    '50,1,7,Crew A,Concrete',
    '55,Standard,0,0,0,0,0,0,0',
    '57,04/03/2026,04/03/2026,0',
    '50,2,1,Crane',
    '61,90,98,1,3,2,40,44,50,51,57,58,70,81,82,94,4,120',
    '70,0,0,Depot,0',
    '70,1,11,Shell,1,SH,,,,,,,,,,,,No',
    '70,2,12,"Pour ""A"", slab",2,,25h,40%,02/03/2026 07:00,04/03/2026 12:00,03/03/2026,02/03/2026,,No,Yes,1w,Concrete',
    '71,Pump booked\x7FGate 2, north',
    '75,2,1,,,,,,,,,,,7',
    '75,2,1',
    '75,9,1,,,,,,,,,,,99',
    '70,3,13',
    '70,4,14,Cure,2,,3ed,0%,04/03/2026,07/03/2026,NA,NA,"2FS+50%,5SS-1d,77",Yes,No,-1d,,Yes',
    '72,1',
    '70,5,15,Handover,1,,0d,0%,20/04/2026,20/04/2026,NA,NA,1FF+12eh,Yes',
  ];

  it('gives the outline, the work and its values', async () => {
    const project = await readMpxRecords(DEPOT);
    const [pour, cure, handover] = project.activities;
    expect(project).toMatchObject({ name: 'Depot, east', dataDate: null, wbs: [{ name: 'Shell', code: 'SH' }] });
    expect(project.activities.map(({ wbsId }) => names(wbsPath(project, wbsId)))).toEqual([['Shell'], ['Shell'], []]);
    expect(pour).toMatchObject({
      id: '12',
      code: '2',
      name: 'Pour "A", slab',
      durationDays: 2.5,
      percentComplete: 40,
      totalFloatDays: 5,
      isCritical: true,
      notes: 'Pump booked\nGate 2, north',
      codes: [{ type: 'Text1', value: 'Concrete' }],
    });
    expect([pour.start, pour.finish, pour.baselineFinish, pour.actualStart, pour.actualFinish].map(timeText)).toEqual([
      '2026-03-02 07:00',
      '2026-03-04 12:00',
      '2026-03-03 00:00',
      '2026-03-02 00:00',
      null,
    ]);
    expect(cure).toMatchObject({ durationDays: 3, isElapsed: true, totalFloatDays: -1, isMilestone: false });
    expect(handover).toMatchObject({ isMilestone: true, totalFloatDays: null });
    expect(project.warnings).toEqual({
      unreadableValues: 0,
      unreadableRows: 0,
      mayBeIncomplete: false,
      assumedEncoding: null,
    });
  });

  it('resolves links forwards and to summaries, and drops those to unknown rows', async () => {
    expect((await readMpxRecords(DEPOT)).relations).toEqual([
      { predecessorId: '12', successorId: '14', type: 'FS', lagDays: 1.25, isElapsed: false },
      { predecessorId: '15', successorId: '14', type: 'SS', lagDays: -1, isElapsed: false },
      { predecessorId: '11', successorId: '15', type: 'FF', lagDays: 0.5, isElapsed: true },
    ]);
  });

  it('assigns resources by unique ID before row ID', async () => {
    const { activities, resources } = await readMpxRecords(DEPOT);
    expect(activities[0].resourceIds.map((id) => resources.find((resource) => resource.id === id))).toMatchObject([
      { name: 'Crew A', trade: 'Concrete' },
      { name: 'Crane', trade: null },
    ]);
  });

  it("uses the project's calendar, whose flags win over listed hours", async () => {
    const { calendar } = (await readMpxRecords(DEPOT)).activities[0];
    const days = ['2026-03-04', '2026-03-07', '2026-03-08', '2026-04-03', '2026-04-06', '2026-04-07', '2026-04-12'];
    expect(days.map((text) => isWorkingDay(calendar, day(text)))).toEqual([
      true,
      true,
      false,
      false,
      false,
      true,
      true,
    ]);
    expect(shiftsOn(calendar, day('2026-03-07'))).toEqual([
      { from: 420, to: 720 },
      { from: 780, to: 930 },
    ]);
  });

  it('falls back to English labels, early dates, unique-ID links and resource names', async () => {
    const { activities, relations, resources } = await readMpxRecords([
      DAY_FIRST,
      '60,name,Unique ID,Early Start,Early Finish,Unique ID Predecessors,Resource Names,Notes',
      '70,Dig,8,02/03/2026,03/03/2026,,"Digger[200%],Crew",Call first',
      '70,Fill,9,04/03/2026,05/03/2026,8SS,Crew',
    ]);
    expect(activities).toMatchObject([
      { code: '1', notes: 'Call first', resourceIds: ['1', '2'] },
      { code: '2', resourceIds: ['2'] },
    ]);
    expect(timeText(activities[1].finish)).toBe('2026-03-05 00:00');
    expect(names(resources)).toEqual(['Digger', 'Crew']);
    expect(relations).toMatchObject([{ predecessorId: '8', successorId: '9', type: 'SS' }]);
  });

  it('takes a blank slack as zero only where the late finish says so', async () => {
    const rows = ['70,A,02/03/2026,02/03/2026,', '70,B,02/03/2026,09/03/2026,'];
    const { activities } = await readMpxRecords([DAY_FIRST, '61,1,51,55,94', ...rows]);
    expect(activities.map(({ totalFloatDays }) => totalFloatDays)).toEqual([0, null]);
  });
});

describe('durations', () => {
  const durationOf = async (text, settings = []) =>
    (await readMpxRecords([...settings, '61,1,40', `70,Dig,"${text}"`])).activities[0].durationDays;

  it.each([
    ['1 day?', 1],
    ['2 wks', 10],
    ['12 HRS', 1.5],
    ['240 mins', 0.5],
    ['1 mon', 20],
    ['2 ewks', 14],
    ['4', 4],
    ['0,5d', 0.5],
    ['1,200h', 150],
    ['1.200,5 d', 1200.5],
    ['.5d', 0.5],
    ['3 jours', 3],
    ['2,5 Tage', 2.5],
  ])('reads %s', async (text, days) => expect(await durationOf(text)).toBe(days));

  it('follows the declared decimal mark where three digits follow it', async () => {
    expect(await durationOf('1,250d', ['10,$,1,2,.,","'])).toBe(1.25);
  });

  it('does not guess whether t is a day or an hour', async () => {
    const { activities, warnings } = await readMpxRecords(['61,1,40', '70,Dig,4t']);
    expect([activities[0].durationDays, warnings.unreadableValues]).toEqual([null, 1]);
  });
});

describe('quotes', () => {
  it.each([
    ['70,6" pipe,2d', '6" pipe'],
    ['70,"A" block,2d', '"A" block'],
    ['70,"Open quote,2d', '"Open quote'],
    ['70, "Pipe, east" ,2d', 'Pipe, east'],
    ['70,"Two\r\nlines",2d', 'Two\nlines'],
    ['"70","""","2d"', '"'],
  ])('keeps the columns of %j', async (row, name) => {
    const { activities } = await readMpxRecords(['61,1,40', row, '70,Next,1d']);
    expect(activities).toMatchObject([{ name, durationDays: 2 }, { name: 'Next' }]);
  });
});

describe('code pages', () => {
  const named = (name, codePage) => latin1fromString(mpx(['61,1,40', `70,${name},1d`], { codePage }));
  const nameIn = async (...file) => (await read(...file)).projects[0].activities[0].name;

  it('uses the one that the header names', async () => {
    expect(await nameIn(named('\xD1\xE2\xE0\xE8', 'RU'))).toBe('Сваи');
    expect(await nameIn(named('Fa\x8Dade', 'MAC'))).toBe('Façade');
  });

  it("takes ANSI as the sender's own, and says which it used", async () => {
    const name = '기초 공사 및 철근 배근 작업';
    const { projects, warnings } = await read(createMultibyteEncoder('euc-kr')(mpx(['61,1,40', `70,${name},1d`])));
    expect([projects[0].activities[0].name, warnings.assumedEncoding]).toEqual([name, 'euc-kr']);
  });

  it("reads the DOS code pages, unless the user's choice or UTF-8 overrules them", async () => {
    expect(await nameIn(named('Fa\x87ade \x9D300 m\xFC', '850'))).toBe('Façade Ø300 m³');
    expect(await nameIn(named('Fa\x87ade \x9D300 \xF2', '437'))).toBe('Façade ¥300 ≥');
    expect(await nameIn(named('Fa\xE7ade', '850'), { encoding: 'windows-1252' })).toBe('Façade');
    expect(await nameIn(named('Fa\xC3\xA7ade', '850'))).toBe('Façade');
  });
});

it('reads back what our exports state in comments', async () => {
  const comments = ['0,Charset,windows-1251', '0,Status Date,2026-03-02T08:00', '0,Text1,\xC7\xCE\xCD\xC0'];
  const { projects } = await read(latin1fromString(mpx([...comments, '61,1,40,4', '70,\xD1\xC2\xC0\xC8,1d,A'])));
  expect(timeText(projects[0].dataDate)).toBe('2026-03-02 08:00');
  expect(projects[0].activities).toMatchObject([{ name: 'СВАИ', codes: [{ type: 'ЗОНА', value: 'A' }] }]);
});

it('reads a pause, the remaining duration and the files of a master schedule', async () => {
  const { activities, subprojectFiles } = await readMpxRecords([
    DAY_FIRST,
    '61,1,40,43,44,50,51,58,150,151,152,96',
    '70,Dig,5d,3d,40%,02/03/2026 08:00,18/03/2026 17:00,02/03/2026 08:00,03/03/2026 17:00,09/03/2026 08:00,16/03/2026 08:00',
    '70,Fill,5d,24h,40%,02/03/2026 08:00,11/03/2026 17:00,02/03/2026 08:00,03/03/2026 17:00,09/03/2026 08:00,NA',
    '70,Block B,20d,,,,,,,,,C:\\Jobs\\Block B.mpp',
  ]);
  const seen = activities.map(({ remainingDays, pauses }) => [remainingDays, ...pauses.map(({ to }) => timeText(to))]);
  expect(seen).toEqual([
    [3, '2026-03-16 08:00'],
    [3, '2026-03-09 08:00'],
  ]);
  expect(subprojectFiles).toEqual(['Block B.mpp']);
});

describe('bad input', () => {
  const WHOLE = mpx([
    DAY_FIRST,
    '61,1,50,51,40',
    ...['A', 'B', 'C'].map((name) => `70,${name},02/03/2026,03/03/2026,2d`),
  ]);

  it('loses and counts unreadable values, never the file', async () => {
    const { activities, relations, warnings } = await readMpxRecords([
      DAY_FIRST,
      '61,1,50,40,44,82,70',
      '70,Dig,31/02/2026,3 fortnights,half,perhaps',
      '70,Fill,02/03/2026,3 fortnights,10%,Yes,"1XX,1SS+soon"',
    ]);
    expect(activities).toMatchObject([
      { start: null, durationDays: null, percentComplete: 0 },
      { percentComplete: 10 },
    ]);
    expect(relations).toMatchObject([{ type: 'SS', lagDays: 0 }]);
    expect(warnings.unreadableValues).toBe(7);
  });

  it.each([
    ['noProject', mpx([])],
    ['noColumns', mpx(['70,Dig,2d'])],
    ['noColumns', mpx(['60,Name,Dauer', '70,Graben,2t'])],
    ['cutShort', WHOLE.slice(0, -7)],
    ['cutShort', `${WHOLE}71,"Half a no`],
    ['unknownKind', '61,1,40\r\n70,Dig,2d\r\n'],
  ])('is refused as %s', async (reason, text) => {
    await expect(read(text, { name: 'job.mpx' })).rejects.toMatchObject({ code: 'UNREADABLE', reason });
  });

  it.each(['7O', '7', '79', ''])('counts a task numbered "%s", and gives its notes to no other', async (number) => {
    const lines = ['61,1,40', '70,Fill,1d', `${number},Dig,2d`, '71,Call before digging', ',,', 'stray', '\x1A'];
    const { activities, warnings } = await readMpxRecords(lines);
    expect(activities).toMatchObject([{ name: 'Fill', notes: null }]);
    expect(warnings).toMatchObject({ unreadableRows: 1, unreadableValues: 1 });
  });

  it('warns of a file without its last line end', async () => {
    const { projects, warnings } = await read(WHOLE.trimEnd());
    expect([projects[0].activities.length, warnings.mayBeIncomplete]).toEqual([3, true]);
  });

  it('ends on endless lists of lags and of resource names', async () => {
    const lags = `1+1${',1d+1'.repeat(100_000)}`;
    const crews = Array.from({ length: 1000 }, (_, index) => `Crew ${index}`).join();
    const { resources } = await readMpxRecords(['10,$,1,2,.,","', '61,1,40,70,72', `70,Dig,1d,"${lags}","${crews}"`]);
    expect(resources).toHaveLength(100);
  });

  it('is refused past the limit of one record', async () => {
    const note = `71,"${`${'x'.repeat(1 << 20)}\n`.repeat(17)}`;
    await expect(read(WHOLE + note)).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });
});

test('rows are put in the order of their numbers, unless the outline numbers confirm the file', async () => {
  const parentOfWalls = async (east, west, walls) => {
    const rows = [`70,1,East,1,${east}`, `70,3,West,1,${west}`, `70,2,Walls,2,${walls}`];
    const { wbs } = await readMpxRecords(['61,90,1,3,99', ...rows]);
    return names(wbs);
  };
  expect(await parentOfWalls('1', '2', '1.1')).toEqual(['East']);
  expect(await parentOfWalls('1', '2', '2.1')).toEqual(['West']);
});
