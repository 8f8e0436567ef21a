import { SAMPLE_SCHEDULE } from '@/data/sample-schedule';
import { compareProjects } from '@/lib/changes/comparison';
import { slippageOf } from '@/lib/changes/slippage';
import { Pacer } from '@/lib/io/pacer';
import { isWorkingDay, workingMinutesBetween } from '@/lib/model/calendar';
import { dayOf } from '@/lib/model/wall-time';
import { day } from '@/tests/builders/model';
import { read } from '@/tests/builders/read';

const MONDAY = day('2027-01-04');
let schedule, project;

beforeAll(async () => {
  schedule = await read(SAMPLE_SCHEDULE.text, { name: SAMPLE_SCHEDULE.fileName });
  [project] = schedule.projects;
});

test('reads cleanly, as a job well under way', () => {
  expect(schedule.warnings).toEqual({
    unreadableValues: 0,
    unreadableRows: 0,
    mayBeIncomplete: false,
    assumedEncoding: null,
  });
  expect(project.activities).toHaveLength(149);
  expect(dayOf(project.dataDate)).toBe(MONDAY);
  expect(Math.round(project.percentComplete)).toBe(43);
});

test('its three weeks show milestones, Saturday work and critical work, with overdue work before them', () => {
  const ahead = project.activities.filter(({ start, finish }) => dayOf(start) < MONDAY + 21 && dayOf(finish) >= MONDAY);
  expect(ahead).toHaveLength(25);
  expect(ahead.some(({ isMilestone }) => isMilestone)).toBe(true);
  expect(ahead.some(({ isCritical }) => isCritical)).toBe(true);
  expect(ahead.some(({ calendar }) => isWorkingDay(calendar, MONDAY + 5))).toBe(true);
  expect(project.activities.filter(({ finish, isComplete }) => !isComplete && dayOf(finish) < MONDAY)).toHaveLength(3);
});

test('its dates obey its links', () => {
  const byId = new Map(project.activities.map((activity) => [activity.id, activity]));
  const broken = project.relations.filter(({ predecessorId, successorId, type, lagDays }) => {
    const { start, finish, calendar } = byId.get(predecessorId);
    const gap = workingMinutesBetween(calendar, type === 'SS' ? start : finish, byId.get(successorId).start);
    return gap < lagDays * calendar.hoursPerDay * 60;
  });
  expect(broken).toEqual([]);
});

test('its earlier update shows moved, new, finished and removed work, and a later finish', async () => {
  const earlier = await read(SAMPLE_SCHEDULE.earlierText, { name: SAMPLE_SCHEDULE.fileName });
  expect(earlier.warnings).toEqual(schedule.warnings);
  expect(dayOf(earlier.projects[0].dataDate)).toBe(MONDAY - 7);
  const comparison = await compareProjects(earlier.projects[0], project, new Pacer());
  const { groups, heads, finishDays } = await slippageOf(project, comparison, new Pacer());
  expect([groups.new, groups.done, groups.removed].map(({ length }) => length)).toEqual([1, 5, 1]);
  expect([groups.milestones, groups.otherMoves, heads].map(({ length }) => length)).not.toContain(0);
  expect(finishDays).toBe(7);
});
