import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { writeMspdi } from '@/lib/formats/mspdi/write';
import { Pacer } from '@/lib/io/pacer';
import { STANDARD_CALENDAR } from '@/lib/model/calendar';
import { activity, day, node, project } from '@/tests/builders/model';

const LISTS = ['Task', 'Assignment', 'Calendar', 'Exception', 'ExtendedAttribute'];

async function written(fields) {
  const { chunks, losses } = await writeMspdi(await project(fields), { pacer: new Pacer(), today: 0 });
  const xml = Buffer.concat(chunks).toString();
  expect(XMLValidator.validate(xml)).toBe(true);
  const parser = new XMLParser({ parseTagValue: false, isArray: (name) => LISTS.includes(name) });
  return { xml, losses, ...parser.parse(xml).Project };
}

describe('the Project XML export', () => {
  it("pins dates, in Project's order of elements", async () => {
    const dig = activity('A1', { start: '2026-03-02 08:00', finish: '2026-03-03 16:00', durationDays: 2 });
    const { xml, Tasks, StatusDate, StartDate } = await written({ dataDate: '2026-03-01', activities: [dig] });
    expect(xml).toContain('<Project xmlns="http://schemas.microsoft.com/project">');
    expect([StatusDate, StartDate]).toEqual(['2026-03-01T00:00:00', '2026-03-02T08:00:00']);
    expect(Object.keys(Tasks.Task[0]).join(' ')).toBe(
      'UID ID Name Manual Type WBS OutlineNumber OutlineLevel Start Finish Duration ManualStart ManualFinish ' +
        'ManualDuration DurationFormat Milestone Summary Critical PercentComplete RemainingDuration ConstraintType ' +
        'CalendarUID ConstraintDate ExtendedAttribute',
    );
    expect(Tasks.Task[0]).toMatchObject({ Manual: '1', ConstraintType: '4', ConstraintDate: '2026-03-02T08:00:00' });
  });

  it('puts activity IDs in Text1 under an alias', async () => {
    const { ExtendedAttributes } = await written({ activities: [activity('A1')] });
    expect(ExtendedAttributes.ExtendedAttribute).toEqual([
      { FieldID: '188743731', FieldName: 'Text1', Alias: 'P6 Activity ID' },
    ]);
  });

  it('gives progress without a resource an assignment that agrees with it', async () => {
    const half = activity('A1', { durationDays: 2.5, percentComplete: 50, actualStart: '2026-03-02 08:00' });
    const { Tasks, Assignments } = await written({ activities: [half, activity('A2')] });
    expect(Tasks.Task[0]).toMatchObject({ ActualDuration: 'PT10H0M0S', RemainingDuration: 'PT10H0M0S' });
    expect(Assignments.Assignment).toMatchObject([
      { TaskUID: '1', ResourceUID: '-65535', Work: 'PT20H0M0S', ActualWork: 'PT10H0M0S' },
    ]);
  });

  it('names calendars apart, sorts and joins exceptions, and keeps the hours of a longer day', async () => {
    const holidays = ['2026-12-25', '2026-04-03', '2026-12-24'].map((text) => [day(text), []]);
    const calendar = { ...STANDARD_CALENDAR, hoursPerDay: 10, exceptions: new Map(holidays) };
    const { Calendars, Tasks } = await written({ activities: [activity('A1'), activity('A2', { calendar })] });
    expect(Calendars.Calendar.map(({ Name }) => Name)).toEqual(['Standard', 'Standard (2)']);
    expect(Calendars.Calendar[1].Exceptions.Exception.map(({ TimePeriod }) => TimePeriod)).toEqual([
      { FromDate: '2026-04-03T00:00:00', ToDate: '2026-04-03T23:59:00' },
      { FromDate: '2026-12-24T00:00:00', ToDate: '2026-12-25T23:59:00' },
    ]);
    expect(Tasks.Task[1]).toMatchObject({ CalendarUID: '2', Duration: 'PT10H0M0S' });
  });

  it('spans summaries over their work, and gives each row its own WBS code', async () => {
    const wbs = [node('a', 'A'), node('b', 'B', null, 1), { ...node('a1', 'A1', 'a'), code: 'b' }];
    const activities = [
      activity('1', { wbsId: 'a1', start: '2026-03-02 08:00', finish: '2026-03-02 16:00' }),
      activity('2', { wbsId: 'a1', start: '2026-03-09 08:00', finish: '2026-03-09 16:00' }),
      activity('3', { wbsId: 'b' }),
    ];
    const { Tasks } = await written({ wbs, activities });
    expect(Tasks.Task.map(({ WBS }) => WBS)).toEqual(['a', 'a.b', 'a.b.1', 'a.b.2', 'b', 'b.1']);
    expect(Tasks.Task[0]).toMatchObject({ Summary: '1', Finish: '2026-03-09T16:00:00', Duration: 'PT48H0M0S' });
  });

  it('puts a milestone that finishes before it starts on its finish', async () => {
    const odd = activity('M', { isMilestone: true, start: '2026-03-02 17:00', finish: '2026-03-02 08:00' });
    const { Tasks, losses } = await written({ activities: [odd] });
    expect(Tasks.Task[0]).toMatchObject({ Start: '2026-03-02T08:00:00', Finish: '2026-03-02T08:00:00' });
    expect(losses).toEqual([{ kind: 'dates', count: 1 }]);
  });

  it('stays small when many calendars share years of holidays, and keeps those within the work', async () => {
    const exceptions = new Map(Array.from({ length: 1000 }, (_, week) => [day('2015-01-05') + 7 * week, []]));
    const activities = Array.from({ length: 200 }, (_, index) => {
      const calendar = { ...STANDARD_CALENDAR, name: `Calendar ${index}`, exceptions };
      return activity(`A${index}`, { calendar, start: '2026-03-02 08:00', finish: '2027-09-27 16:00' });
    });
    const { xml, Calendars, losses } = await written({ activities });
    const days = Calendars.Calendar[200].Exceptions.Exception.map(({ TimePeriod }) => TimePeriod.FromDate.slice(0, 10));
    expect([days[0], days.at(-1)]).toEqual(['2026-03-02', '2027-09-27']);
    expect(losses).toEqual([{ kind: 'calendarDays', count: 200 * (1000 - days.length) }]);
    expect(xml.length).toBeLessThan(5e6);
  }, 30_000);

  it('drops characters that XML forbids, and keeps every script', async () => {
    const { Tasks } = await written({ activities: [activity('A', { name: 'صب 基础 🏗', notes: 'a\0b\x1Bc\uFFFF' })] });
    expect(Tasks.Task[0]).toMatchObject({ Name: 'صب 基础 🏗', Notes: 'abc' });
  });
});
