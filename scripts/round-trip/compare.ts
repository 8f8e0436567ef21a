import type { Activity, Project, Resource } from '@/lib/model/schedule';
import { dayOf } from '@/lib/model/wall-time';
import { countStatuses } from '@/lib/queries/overview';
import type { Loss, LossKind } from '@/lib/writing/losses';

import { activityRules } from './activities';
import { CALENDAR_RULES, originalsOf } from './calendars';
import { compareLinks } from './links';
import { compareOutline } from './outline';
import { Check, COMPARED_ELSEWHERE, inWrittenOrder, RoundTrip, type ExportFormat, type Rules } from './round-trip';

const PROJECT_RULES: Rules<Project> = {
  id: COMPARED_ELSEWHERE,
  name: (source, copy, check) => check.text(source.name, copy.name),
  // The time of saving belongs to the source file, and only Project XML has a place for it.
  savedAt: (source, copy, check) => check.same(check.trip.format === 'MSPDI' ? source.savedAt : null, copy.savedAt),
  externalLinks: (source, copy, check) => leftOut(source.externalLinks, copy.externalLinks, check, 'links'),
  subprojectFiles: (source, copy, check) => leftOut(source.subprojectFiles, copy.subprojectFiles, check, 'subprojects'),
  inactiveCount: (source, copy, check) =>
    leftOut(Array(source.inactiveCount).fill('row'), Array(copy.inactiveCount).fill('row'), check, 'inactiveTasks'),
  // Project has no such setting, so there it shows only in each lag.
  lagCalendar: (source, copy, check) =>
    check.trip.format !== 'XER' || check.same(source.lagCalendar ?? 'successor', copy.lagCalendar),
  startDate: COMPARED_ELSEWHERE,
  finishDate: COMPARED_ELSEWHERE,
  percentComplete: COMPARED_ELSEWHERE,
  wbs: COMPARED_ELSEWHERE,
  activities: COMPARED_ELSEWHERE,
  relations: COMPARED_ELSEWHERE,
  resources: COMPARED_ELSEWHERE,
  calendars: COMPARED_ELSEWHERE,
};

const RESOURCE_RULES: Rules<Resource> = {
  id: COMPARED_ELSEWHERE,
  name: (source, copy, check) => check.text(source.name, copy.name),
  trade: (source, copy, check) => {
    if (source.trade !== null && copy.trade !== null) check.text(source.trade, copy.trade);
    else check.same(source.trade, copy.trade, 'resourceGroups');
  },
};

/** Lists each change that an export did not report, and each reported loss that did not happen. */
export function faultsOfRoundTrip(source: Project, copy: Project, format: ExportFormat, losses: Loss[]): string[] {
  if (copy.activities.length !== source.activities.length) {
    return [`expected ${source.activities.length} activities, read ${copy.activities.length}`];
  }
  const trip = new RoundTrip(source, copy, format);
  const pairs = inWrittenOrder(copy.activities, format).map((read, index) => [source.activities[index], read]);
  pairs.forEach(([own, read]) => trip.copyIds.set(own.id, read.id));
  const originals = originalsOf([
    { source: source.calendars[0], copy: copy.calendars[0] },
    ...pairs.map(([own, read]) => ({ source: own.calendar, copy: read.calendar })),
  ]);

  trip.compare('project', source, copy, PROJECT_RULES);
  if (format !== 'MPX' && originals.get(copy.calendars[0]) !== source.calendars[0]) {
    trip.ledger.differ('project', 'calendar', source.calendars[0].name, copy.calendars[0].name);
  }
  originals.forEach((own, read) => trip.compare(`calendar ${own.name}`, own, read, CALENDAR_RULES));
  const rules = activityRules(originals);
  pairs.forEach(([own, read]) => trip.compare(`activity ${own.id}`, own, read, rules));
  compareOutline(trip);
  compareLinks(trip, originals);
  compareResources(trip, pairs);
  compareOverview(trip);
  return trip.ledger.faults(losses);
}

function leftOut(source: readonly unknown[], copy: readonly unknown[], { trip }: Check, cause: LossKind): void {
  if (copy.length > 0) trip.ledger.differ('project', cause, source, copy);
  else source.forEach((item, index) => trip.ledger.differ(`${cause} ${index + 1}`, 'itself', item, null, [cause]));
}

/** Every format numbers resources in their order. */
function compareResources(trip: RoundTrip, pairs: Activity[][]): void {
  const copyIds = new Map(trip.source.resources.map(({ id }, index) => [id, String(index + 1)]));
  const copies = new Map(trip.copy.resources.map((resource) => [resource.id, resource]));
  for (const own of trip.source.resources) {
    // The P6 readers list only the resources that have work, which the assignments below check.
    const read = copies.get(copyIds.get(own.id)!) ?? (trip.format === 'XER' ? { ...own, trade: null } : null);
    if (read) trip.compare(`resource ${own.id}`, own, read, RESOURCE_RULES);
    else trip.ledger.differ(`resource ${own.id}`, 'itself', own.name, null);
  }
  for (const [own, read] of pairs) {
    const expected = own.resourceIds.map((id) => copyIds.get(id));
    const isCut = read.resourceIds.every((id, index) => id === expected[index]);
    const check = new Check(trip, `activity ${own.id}`, 'resourceIds');
    check.same(expected, read.resourceIds, ...(isCut ? ['assignments' as const] : []));
  }
}

/** Overall progress weighs each duration, capped at the working time that its dates span. */
const PROGRESS_CAUSES: LossKind[] = [
  'percentages',
  'dates',
  'dayLength',
  'activityCalendars',
  'calendarDays',
  'workingHours',
];
const COUNT_CAUSES: LossKind[] = ['dates', 'percentages', 'milestones', 'activityKinds'];

/** This is the data date, or else halfway through the work. */
function compareOverview(trip: RoundTrip): void {
  const { source, copy } = trip;
  const check = (field: string): Check => new Check(trip, 'Overview', field);
  check('startDate').same(source.startDate, copy.startDate, 'dates');
  check('finishDate').same(source.finishDate, copy.finishDate, 'dates');
  check('percentComplete').near(source.percentComplete, copy.percentComplete, 0.01, ...PROGRESS_CAUSES);
  const halfway = ((source.startDate ?? 0) + (source.finishDate ?? 0)) / 2;
  const [own, read] = [source, copy].map((project) => countStatuses(project, dayOf(project.dataDate ?? halfway)));
  check('counts').same(own, read, ...COUNT_CAUSES);
}
