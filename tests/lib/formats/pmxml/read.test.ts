import { MAX_ACTIVITIES } from '@/lib/io/limits';
import { shiftsOn } from '@/lib/model/calendar';
import { wbsPath } from '@/lib/model/wbs-path';
import { at, day } from '@/tests/builders/model';
import { activity, calendar, pmxml, project, samplePmxml, workTime } from '@/tests/builders/pmxml';
import { read } from '@/tests/builders/read';

async function activityWith(fields, settings = {}, globals = {}) {
  const { projects } = await read(
    pmxml({ Project: project({ ...settings, Activity: activity(1, fields) }), ...globals }),
  );
  return projects[0].activities[0];
}

test('reads a schedule', async () => {
  const { format, projects, warnings } = await read(samplePmxml());
  expect(format).toBe('PMXML');
  expect(warnings.unreadableValues).toBe(0);
  expect(projects).toMatchObject([
    {
      name: 'Depot',
      dataDate: at('2026-03-02 08:00'),
      resources: [{ name: 'Crew A' }],
      relations: [{ predecessorId: '1', successorId: '2', type: 'SS', lagDays: -0.5 }],
      activities: [
        {
          code: 'A1',
          name: 'Pour slab',
          start: at('2026-03-02 08:00'),
          finish: at('2026-03-06 17:00'),
          baselineFinish: at('2026-03-05 17:00'),
          durationDays: 5,
          totalFloatDays: 2,
          notes: 'Method\nCure & cover',
          resourceIds: ['1'],
          codes: [{ type: 'Trade', value: 'Concrete' }],
        },
        { code: 'A2', baselineFinish: null },
      ],
    },
  ]);
  const path = wbsPath(projects[0], projects[0].activities[0].wbsId);
  expect(path.map(({ name }) => name)).toEqual(['Structure', 'Ground floor']);
});

describe('projects', () => {
  test('offers no stub, baseline or index entry, and keeps the contents of each apart', async () => {
    const { projects } = await read(
      pmxml({
        ProjectList: { Project: project({ Name: 'Index' }) },
        BaselineProject: project({ Name: 'Baseline', ObjectId: 3 }),
        "Project external = 'true'": project({ Name: 'Stub', ObjectId: 2, Activity: activity(8) }),
        'Project external="false"': [project({ Name: 'Yard', ObjectId: 4, Activity: activity(9) })],
        'Project ': project({ Name: undefined, ObjectId: 5, Activity: [] }),
      }),
    );
    expect(projects.map(({ name, activities }) => [name, activities.map(({ code }) => code)])).toEqual([
      ['Depot', ['A1']],
      ['Yard', ['A9']],
      ['DEP', []],
    ]);
  });

  test('takes the current baseline only', async () => {
    const BaselineProject = [2, 3].map((ObjectId) => ({
      ObjectId,
      Activity: activity(50, { Id: 'A1', FinishDate: `2026-03-0${ObjectId}T17:00:00` }),
    }));
    const finishWith = async (id) =>
      (await activityWith({}, { CurrentBaselineProjectObjectId: id }, { BaselineProject })).baselineFinish;
    expect(await Promise.all([2, 3, 4, null].map(finishWith))).toEqual([
      at('2026-03-02 17:00'),
      at('2026-03-03 17:00'),
      null,
      null,
    ]);
  });

  test('a file with none is refused', async () => {
    await expect(read(pmxml({ Project: [] }))).rejects.toMatchObject({ reason: 'noProject' });
  });

  test.each([
    ['activities', `<Project>${'<Activity><Id>A</Id></Activity>'.repeat(MAX_ACTIVITIES + 1000)}`],
    ['projects', '<Project/>'.repeat(20_000)],
  ])('stops at too many %s, before the end of the file', async (_, content) => {
    await expect(read(`<APIBusinessObjects>${content}`)).rejects.toMatchObject({ code: 'TOO_LARGE' });
  });
});

describe('float, from an early finish on Friday 6 March', () => {
  const lateFinish = (time) => ({ RemainingLateFinishDate: `2026-03-${time}:00` });

  test.each([
    ['06T17:00', 0, true],
    ['09T08:00', 0, true],
    ['09T13:00', 0.5, false],
    ['13T17:00', 5, false],
    ['04T17:00', -2, true],
  ])('a late finish at %s gives %d days', async (time, totalFloatDays, isCritical) => {
    expect(await activityWith(lateFinish(time))).toMatchObject({ totalFloatDays, isCritical });
  });

  test("counts on the activity's own calendar, with the holidays of its base", async () => {
    const Calendar = calendar(1, { exceptions: [{ Date: '2026-03-10T00:00:00', WorkTime: null }] });
    const everyDay = { Calendar: calendar(2, { workingDays: 7, BaseCalendarObjectId: 1 }) };
    const fields = { ...lateFinish('13T17:00'), CalendarObjectId: 2 };
    expect((await activityWith(fields, everyDay, { Calendar })).totalFloatDays).toBe(6);
  });

  test.each(['CriticalActivityFloatLimit', 'CriticalActivityFloatThreshold'])('is critical up to %s', async (name) => {
    expect((await activityWith(lateFinish('10T17:00'), { [name]: 16 })).isCritical).toBe(true);
    expect((await activityWith(lateFinish('11T17:00'), { [name]: 16 })).isCritical).toBe(false);
  });

  test.each([
    ['Finish Float = Late Finish - Early Finish', '03', 3],
    ['Start Float = Late Start - Early Start', '06', 4],
    ['Smallest of Start Float and Finish Float', '03', 1],
    ['Smallest of Start Float and Finish Float', '06', 3],
  ])('follows "%s"', async (ComputeTotalFloatType, lateStartDay, days) => {
    const fields = { ...lateFinish('11T17:00'), RemainingLateStartDate: `2026-03-${lateStartDay}T08:00:00` };
    expect((await activityWith(fields, { ScheduleOptions: { ComputeTotalFloatType } })).totalFloatDays).toBe(days);
  });

  test.each([
    [{}, {}, null, false],
    [{ ...lateFinish('06T17:00'), Status: 'Completed' }, {}, null, false],
    [{ ...lateFinish('06T17:00'), TotalFloat: '12,0', IsCritical: 'true' }, {}, 1.5, true],
    [{ ...lateFinish('06T17:00'), IsLongestPath: 0 }, { CriticalActivityPathType: 'Longest Path' }, 0, false],
  ])('%j in a project with %j', async (fields, settings, totalFloatDays, isCritical) => {
    expect(await activityWith(fields, settings)).toMatchObject({ totalFloatDays, isCritical });
  });
});

describe('activities', () => {
  test.each([
    [{ PercentCompleteType: 'Physical', PhysicalPercentComplete: 0.07, DurationPercentComplete: 0.5 }, 7],
    [{ PercentCompleteType: 'Units', PercentComplete: '0,25' }, 25],
    [{ PercentCompleteType: 'Duration', DurationPercentComplete: 40 }, 40],
  ])('%j is %d percent', async (fields, percent) => {
    expect((await activityWith({ Status: 'In Progress', ...fields })).percentComplete).toBe(percent);
  });

  test('a finish milestone has its finish for both dates', async () => {
    const finish = at('2026-03-06 17:00');
    expect(await activityWith({ Type: 'Finish Milestone' })).toMatchObject({
      isMilestone: true,
      start: finish,
      finish,
    });
  });

  test('a role stands in for a resource that is not named', async () => {
    const ResourceAssignment = [
      { ActivityObjectId: 1, ResourceObjectId: 1, RoleObjectId: 2 },
      { ActivityObjectId: 1, ResourceObjectId: null, RoleObjectId: 1 },
    ];
    const Role = ['Joiner', 'Labourer'].map((Name, index) => ({ Name, ObjectId: index + 1 }));
    const xml = pmxml({ Resource: { Name: 'Crew A', ObjectId: 1 }, Role, Project: project({ ResourceAssignment }) });
    expect((await read(xml)).projects[0].resources.map(({ name }) => name)).toEqual(['Crew A', 'Joiner']);
  });

  test('loses and counts each value that makes no sense', async () => {
    const Activity = activity(1, { PlannedDuration: 'five', ActualStartDate: 'soon', Status: 'Paused' });
    const { projects, warnings } = await read(pmxml({ Project: project({ Activity }) }));
    expect(warnings.unreadableValues).toBe(3);
    expect(projects[0].activities).toMatchObject([{ name: 'Activity 1', durationDays: null, actualStart: null }]);
  });
});

describe('calendars', () => {
  test.each([
    [workTime('07:00:00', '15:59:00'), [{ from: 420, to: 960 }]],
    [workTime('07:00:00', '16:00:00'), [{ from: 420, to: 960 }]],
    [workTime('00:00:00', '23:59:00'), []],
    [workTime(null, null), []],
  ])('an exception with %j', async (WorkTime, shifts) => {
    const Calendar = calendar(1, { exceptions: [{ Date: '2026-03-04T00:00:00', WorkTime }] });
    expect(shiftsOn((await activityWith({}, {}, { Calendar })).calendar, day('2026-03-04'))).toEqual(shifts);
  });

  test('an activity without one takes the default, here with a 24-hour Sunday', async () => {
    const StandardWorkWeek = { StandardWorkHours: { DayOfWeek: 'Sunday', WorkTime: workTime('00:00:00', '23:59:00') } };
    const Calendar = [calendar(1), calendar(2, { IsDefault: 1, StandardWorkWeek })];
    const { week } = (await activityWith({ CalendarObjectId: null }, {}, { Calendar })).calendar;
    expect(week.slice(5)).toEqual([[], [{ from: 0, to: 1440 }]]);
  });
});

test.each(['StartMilestone', 'START_MILESTONE'])('%s, as other tools spell it, is a milestone', async (Type) => {
  expect((await activityWith({ Type })).isMilestone).toBe(true);
});

test('activities outside their place are refused or counted, and never pass for an empty project', async () => {
  const wrapped = pmxml({ Project: project({ Activity: [], Activities: { Activity: activity(1) } }) });
  const atTheTop = pmxml({ Project: project({ Activity: [] }), Activity: activity(1) });
  for (const file of [wrapped, atTheTop]) await expect(read(file)).rejects.toMatchObject({ reason: 'otherXml' });
  expect((await read(pmxml({ Activity: activity(2) }))).warnings.unreadableRows).toBe(1);
});

test('the root of older versions reads the same', async () => {
  const older = samplePmxml().replaceAll('APIBusinessObjects', 'BusinessObjects');
  expect(await read(older)).toEqual(await read(samplePmxml()));
});
