import { xmlDocument } from './xml';

export function task(UID, fields = {}) {
  const dates = { Start: '2026-03-02T08:00:00', Finish: '2026-03-06T17:00:00', Duration: 'PT40H0M0S' };
  return { UID, ID: UID, Name: `Task ${UID}`, OutlineLevel: 1, ...dates, ...fields };
}

/** `tasks`, `calendars`, `resources` and `assignments` are lists. Any other key is a child of the root. */
export function mspdi({ tasks = [task(1)], calendars = [], resources = [], assignments = [], ...settings } = {}) {
  return xmlDocument('Project', 'http://schemas.microsoft.com/project', {
    Title: 'Depot',
    ...settings,
    Calendars: { Calendar: calendars },
    Tasks: { Task: tasks },
    Resources: { Resource: resources },
    Assignments: { Assignment: assignments },
  });
}

export const period = (from, to = from) => ({ FromDate: `${from}T00:00:00`, ToDate: `${to}T23:59:00` });

export function workingTimes(...ranges) {
  return { WorkingTime: ranges.map(([FromTime, ToTime]) => ({ FromTime, ToTime })) };
}

/** A little of everything that the reader keeps, and some of what it cuts. */
export function sampleMspdi(name = 'Pour slab') {
  const timephased = { Type: 1, UID: 99, Start: '2001-01-01T08:00:00', Finish: '2001-01-02T08:00:00', Value: 1 };
  const holiday = { TimePeriod: period('2025-01-01', '2030-12-31'), Type: 2, Month: 2, MonthDay: 4, DayWorking: 0 };
  const saturday = { DayType: 7, DayWorking: 1, WorkingTimes: workingTimes(['07:00:00', '12:00:00']) };
  return mspdi({
    StatusDate: '2026-03-03T17:00:00',
    CalendarUID: 1,
    OutlineCodes: { OutlineCode: { FieldID: 188744096, Values: { Value: { ValueID: 1, Value: 'North' } } } },
    ExtendedAttributes: { ExtendedAttribute: { FieldID: 188743731, Alias: 'Trade' } },
    calendars: [{ UID: 1, Name: 'Site', WeekDays: { WeekDay: saturday }, Exceptions: { Exception: holiday } }],
    tasks: [
      task(1, { Name: 'Ground floor', WBS: '1.10', Summary: 1 }),
      task(2, {
        Name: name,
        OutlineLevel: 2,
        Active: 1,
        PercentComplete: 40,
        ActualStart: '2026-03-02T08:00:00',
        TotalSlack: 9600,
        Cost: null,
        Notes: 'Cure &lt; 3 days\nNo traffic',
        ExtendedAttribute: { FieldID: 188743731, Value: 'Concrete' },
        OutlineCode: { FieldID: 188744096, ValueID: 1 },
        Baseline: { Number: 0, Finish: '2026-03-05T17:00:00', TimephasedData: timephased },
        TimephasedData: [timephased, timephased],
      }),
      task(3, { OutlineLevel: 2, Critical: 1, PredecessorLink: { PredecessorUID: 2, Type: 3, LinkLag: -2400 } }),
    ],
    resources: [{ UID: 7, Name: 'Crew A', Group: 'Concrete' }],
    assignments: [{ UID: 1, TaskUID: 2, ResourceUID: 7, TimephasedData: timephased }],
  });
}
