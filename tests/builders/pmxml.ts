import { xmlDocument } from './xml';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const workTime = (Start, Finish) => ({ Start, Finish });

/** Eight hours a day around a lunch break, from Monday on. */
export function calendar(ObjectId, { workingDays = 5, exceptions = [], ...fields } = {}) {
  const day = [workTime('08:00:00', '11:59:00'), workTime('13:00:00', '16:59:00')];
  const week = WEEKDAYS.map((DayOfWeek, index) => ({ DayOfWeek, WorkTime: index < workingDays ? day : null }));
  return {
    HoursPerDay: 8,
    Name: `Calendar ${ObjectId}`,
    ObjectId,
    StandardWorkWeek: { StandardWorkHours: week },
    HolidayOrExceptions: { HolidayOrException: exceptions },
    ...fields,
  };
}

export function activity(ObjectId, fields = {}) {
  return {
    ActualStartDate: null,
    CalendarObjectId: 1,
    FinishDate: '2026-03-06T17:00:00',
    Id: `A${ObjectId}`,
    Name: `Activity ${ObjectId}`,
    ObjectId,
    PlannedDuration: 40,
    RemainingEarlyFinishDate: '2026-03-06T17:00:00',
    RemainingEarlyStartDate: '2026-03-02T08:00:00',
    StartDate: '2026-03-02T08:00:00',
    Status: 'Not Started',
    Type: 'Task Dependent',
    ...fields,
  };
}

export function project(fields = {}) {
  const heading = { DataDate: '2026-03-02T08:00:00', Id: 'DEP', Name: 'Depot', ObjectId: 100 };
  return { ...heading, Activity: [activity(1)], ...fields };
}

/** Each key is a child of the root. */
export function pmxml(values = {}) {
  const namespace = 'http://xmlns.oracle.com/Primavera/P6Professional/V20.12/API/BusinessObjects';
  return xmlDocument('APIBusinessObjects', namespace, { Calendar: calendar(1), Project: project(), ...values });
}

/** A little of everything that the reader keeps, and some of what it cuts. */
export function samplePmxml(name = 'Pour slab') {
  const slab = activity(1, {
    Name: name,
    WBSObjectId: 2,
    RemainingLateFinishDate: '2026-03-11T17:00:00',
    Code: { TypeObjectId: 1, ValueObjectId: 1 },
    UDF: { TypeObjectId: 9, TextValue: 'Drawing A-405' },
  });
  return pmxml({
    Calendar: calendar(1, { exceptions: [{ Date: '2026-03-09T00:00:00', WorkTime: null }] }),
    Resource: { Name: 'Crew A', ObjectId: 1 },
    ActivityCodeType: { Name: 'Trade', ObjectId: 1 },
    NotebookTopic: { Name: 'Method', ObjectId: 1 },
    Project: project({
      CurrentBaselineProjectObjectId: 200,
      ActivityCode: { CodeTypeObjectId: 1, CodeValue: 'CON', Description: 'Concrete', ObjectId: 1 },
      WBS: [
        { Code: '1', Name: 'Ground floor', ObjectId: 2, ParentObjectId: 1 },
        { Code: 'S', Name: 'Structure', ObjectId: 1, ParentObjectId: null },
      ],
      Activity: [slab, activity(2, { WBSObjectId: 2 })],
      ResourceAssignment: { ActivityObjectId: 1, ObjectId: 5, ResourceObjectId: 1 },
      ActivityNote: { ActivityObjectId: 1, Note: '&lt;p&gt;Cure &amp;amp; cover&lt;/p&gt;', NotebookTopicObjectId: 1 },
      Relationship: { Lag: -4, PredecessorActivityObjectId: 1, SuccessorActivityObjectId: 2, Type: 'Start to Start' },
    }),
    BaselineProject: { ObjectId: 200, Activity: activity(900, { Id: 'A1', FinishDate: '2026-03-05T17:00:00' }) },
  });
}
