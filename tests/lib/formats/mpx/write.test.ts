import { writeMpx } from '@/lib/formats/mpx/write';
import { TooManyRowsError } from '@/lib/formats/writer';
import { Pacer } from '@/lib/io/pacer';
import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { activity, day, node, project } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';

async function written(fields) {
  const { chunks, losses } = await writeMpx(await project(fields), { pacer: new Pacer(), today: day('2026-03-02') });
  const bytes = Buffer.concat(chunks);
  return { bytes, losses, lines: bytes.toString('latin1').split('\r\n') };
}

const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));

describe('the MPX export', () => {
  it('writes its records in order, one a line, and pins work that has not started', async () => {
    const dig = activity('A1', { start: '2026-03-02 08:00', name: 'Dig\r\ndeep', notes: 'a\r\nb', resourceIds: ['r'] });
    const { lines } = await written({ activities: [dig], resources: [{ id: 'r', name: 'Crew', trade: null }] });
    expect(lines.map((line) => line.split(',')[0]).join(' ')).toBe(
      'MPX 0 0 10 11 12 20 25 25 25 25 25 25 25 30 40 41 50 60 61 70 71 75 ',
    );
    expect(lines.slice(-4, -1)).toEqual([
      '70,1,1,Dig deep,1,1,1d,02 March 2026 08:00,,,0%,1d,,,,,,,No,No,Start No Earlier Than,02 March 2026 08:00,Yes,No,A1',
      '71,a\x7Fb',
      '75,1,1,8h,,0h,,,,,,,,1',
    ]);
  });

  it('holds 9,999 rows, summaries included, and refuses more', async () => {
    const activities = () => many(9999, (index) => activity(`A${index}`, { wbsId: 'all' }));
    expect((await written({ activities: activities() })).losses).toEqual([]);
    await expect(written({ activities: activities(), wbs: [node('all', 'All')] })).rejects.toThrow(TooManyRowsError);
  });

  it('uses the code page that fits, and reports what even that one lacks', async () => {
    const { bytes, losses } = await written({ activities: [activity('A', { name: 'Бетонные работы' })] });
    expect([(await read(bytes)).projects[0].activities[0].name, losses]).toEqual(['Бетонные работы', []]);
    expect((await written({ activities: [activity('A', { name: 'Façade 🏗' })] })).losses).toEqual([
      { kind: 'characters', count: 1, details: { encoding: 'windows-1252', examples: '🏗' } },
    ]);
  });

  it("keeps the exceptions from the project's start on, and reports the rest of what has no room", async () => {
    const firstMonday = day('2020-01-06');
    const calendar = { ...STANDARD_CALENDAR, exceptions: new Map(many(400, (week) => [firstMonday + week * 7, []])) };
    const resources = many(101, (index) => ({ id: `r${index}`, name: `Crew ${index}`, trade: null }));
    const [start, finish] = [100, 359].map((week) => (firstMonday + week * 7) * 1440);
    const { lines, losses } = await written({
      resources,
      activities: [
        activity('A', { calendar, start, finish, resourceIds: resources.map(({ id }) => id) }),
        activity('B', { calendar }),
        activity('C'),
      ],
    });
    const exceptions = lines.filter((line) => line.startsWith('26,'));
    expect([exceptions.length, exceptions[0]]).toEqual([250, '26,06/12/2021,06/12/2021,0']);
    expect(losses).toEqual([
      { kind: 'activityCalendars', count: 1 },
      { kind: 'calendarDays', count: 150 },
      { kind: 'assignments', count: 1 },
    ]);
  });
});
