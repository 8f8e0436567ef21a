import type { WorkCalendar } from '@/lib/model/calendar';
import { lagOf, type Lag } from '@/lib/model/lags';
import type { Project, Relation } from '@/lib/model/schedule';

import { COMPARED_ELSEWHERE, type RoundTrip, type Rules } from './round-trip';

/** A lag is the same when it is as long and counts on the same calendar, whichever end of the link lends that. */
export function compareLinks(trip: RoundTrip, originals: ReadonlyMap<WorkCalendar, WorkCalendar>): void {
  const [sourceLagOf, copyLagOf] = [trip.source, trip.copy].map(lagReader);
  const rules: Rules<Relation> = {
    predecessorId: COMPARED_ELSEWHERE,
    successorId: COMPARED_ELSEWHERE,
    isElapsed: COMPARED_ELSEWHERE,
    lagDays: (source, copy, check) => {
      const [own, read] = [sourceLagOf(source), copyLagOf(copy)];
      const isOnSameCalendar = own.calendar === (read.calendar && originals.get(read.calendar));
      if (Math.abs(own.minutes - read.minutes) < 1 && (source.lagDays === 0 || isOnSameCalendar)) return;
      const shown = ({ minutes, calendar }: Lag): string => `${minutes / 60} h on ${calendar?.name ?? 'the clock'}`;
      const keepsLength = Math.abs(own.minutes - read.minutes) < 1 || Math.abs(source.lagDays - copy.lagDays) < 0.001;
      if (source.isElapsed) check.differ(shown(own), shown(read), 'elapsedLags');
      else check.differ(shown(own), shown(read), ...(keepsLength ? ['lags' as const] : []));
    },
  };

  const unmatched = new Map<string, Relation[]>();
  for (const link of trip.copy.relations) {
    const key = `${link.predecessorId} ${link.type} ${link.successorId}`;
    unmatched.set(key, [...(unmatched.get(key) ?? []), link]);
  }
  trip.source.relations.forEach((link, index) => {
    const key = `${trip.copyIds.get(link.predecessorId)} ${link.type} ${trip.copyIds.get(link.successorId)}`;
    const twin = unmatched.get(key)?.shift();
    if (twin) trip.compare(`link ${index + 1}`, link, twin, rules);
    else trip.ledger.differ(`link ${index + 1}`, 'itself', link, null, ['links']);
  });
  [...unmatched.values()].flat().forEach((link) => trip.ledger.differ('a link', 'itself', null, link));
}

function lagReader(project: Project): (link: Relation) => Lag {
  const calendars = new Map(project.activities.map(({ id, calendar }) => [id, calendar]));
  return (link) => lagOf(project, link, calendars.get(link.predecessorId), calendars.get(link.successorId));
}
