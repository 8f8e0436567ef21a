import { readMpxRecords, record, timeText } from '@/tests/builders/mpx';

const MONTH_FIRST = '12,0,0,480,/,:,am,pm';
const DAY_FIRST = '12,1,1,480,/,:';

async function datesOf(texts, ...settings) {
  const rows = texts.map((text) => record([70, 'Dig', text]));
  const { activities } = await readMpxRecords([...settings, '61,1,50', ...rows]);
  return activities.map(({ start }) => timeText(start));
}

describe('MPX dates', () => {
  it.each([
    [DAY_FIRST, 'Tue 07/01/03', '2003-01-07 00:00'],
    [DAY_FIRST, 'Di 07.01.03', '2003-01-07 00:00'],
    [DAY_FIRST, '7-Jan-03', '2003-01-07 00:00'],
    [DAY_FIRST, '7. Mrz 2003 8:05:59.250', '2003-03-07 08:05'],
    [DAY_FIRST, '7 de março de 2003', '2003-03-07 00:00'],
    [DAY_FIRST, '2003-01-07T13:30:00', '2003-01-07 13:30'],
    [DAY_FIRST, '07/01/2003 24:00', '2003-01-08 00:00'],
    [DAY_FIRST, '31/12/83', '2083-12-31 00:00'],
    [DAY_FIRST, '01/01/84', '1984-01-01 00:00'],
    [DAY_FIRST, '7 jui 2003', null],
    [DAY_FIRST, 'January 2003', null],
    [DAY_FIRST, '07/01/2003 25:00', null],
    ['12,1,1,480,.,.', 'ti 7.1.2003 8.30', '2003-01-07 08:30'],
    ['12,1,0,480,/,:,fm,em', '7/1/03 1:00 em', '2003-01-07 13:00'],
    [MONTH_FIRST, "Tue Jan 7, '03", '2003-01-07 00:00'],
    [MONTH_FIRST, '7 January 03', '2003-01-07 00:00'],
    [MONTH_FIRST, '1/7/03 12:15 AM', '2003-01-07 00:15'],
    [MONTH_FIRST, '1/7/03 12:15 p.m.', '2003-01-07 12:15'],
    ['12,2,0', '2003年1月7日 下午1:00', '2003-01-07 13:00'],
    ['12,2,0', '2003년 1월 7일 오후 1:00', '2003-01-07 13:00'],
    [MONTH_FIRST, '1/7/03\u00A01:15\u202FPM', '2003-01-07 13:15'],
    ['12,2,0', '03/01/07', '2003-01-07 00:00'],
  ])('under %s read %s', async (setting, text, expected) => {
    expect(await datesOf([text], setting)).toEqual([expected]);
  });

  it.each([
    [['02/03/2026', '13/03/2026'], '2026-03-02 00:00'],
    [['02/03/2026', '03/13/2026'], '2026-02-03 00:00'],
    [['Mon 02/03/2026'], '2026-03-02 00:00'],
    [['2 March 2026'], '2026-03-02 00:00'],
    [['2026/03/02'], '2026-03-02 00:00'],
  ])('take an undeclared order from %j', async (texts, first) => {
    expect((await datesOf(texts))[0]).toBe(first);
  });

  it.each([[['02/03/2026']], [['13/03/2026', '03/14/2026']], [['25/03/26']]])(
    'refuse to guess at %j',
    async (texts) => {
      await expect(datesOf(texts)).rejects.toMatchObject({ reason: 'ambiguousDates' });
    },
  );

  it('keep the declared order despite one slip, and leave it where the dates plainly follow another', async () => {
    expect(await datesOf(['02/03/2026', '03/13/2026'], DAY_FIRST)).toEqual(['2026-03-02 00:00', null]);
    expect((await datesOf(['02/03/2026', '03/13/2026', '03/14/2026'], DAY_FIRST))[0]).toBe('2026-02-03 00:00');
  });

  it.each([[DAY_FIRST], [MONTH_FIRST]])('refuse a mix of both orders, though %s declares one', async (declared) => {
    const texts = ['02/03/2026', '20/03/2026', '21/03/2026', '03/13/2026', '03/14/2026', '03/15/2026', '03/16/2026'];
    await expect(datesOf(texts, declared)).rejects.toMatchObject({ reason: 'ambiguousDates' });
  });

  it("take a missing year from the project's dates", async () => {
    expect(await datesOf(['15/12', '20 Jan', 'mar 28/10'], DAY_FIRST, '30,Depot,,,,03/11/2025,27/02/2026')).toEqual([
      '2025-12-15 00:00',
      '2026-01-20 00:00',
      '2025-10-28 00:00',
    ]);
  });

  it('let the weekday choose between years, and refuse where nothing does', async () => {
    const threeYears = '30,Depot,,,,01/01/2025,31/12/2027';
    expect(await datesOf(['Mon 02/03'], DAY_FIRST, threeYears)).toEqual(['2026-03-02 00:00']);
    await expect(datesOf(['02/03'], DAY_FIRST, threeYears)).rejects.toMatchObject({ reason: 'ambiguousDates' });
    await expect(datesOf(['02/03', '04/03'], DAY_FIRST)).rejects.toMatchObject({ reason: 'ambiguousDates' });
  });

  it('lose a single date without a year, not the file', async () => {
    expect(await datesOf(['02/03/2026', '04/03'], DAY_FIRST)).toEqual(['2026-03-02 00:00', null]);
  });
});
