import { resolve } from 'node:path';

import { createRowFinder } from '@/lib/changes/row-references';
import type { ExportRequest } from '@/lib/export/catalogue';
import { Pacer } from '@/lib/io/pacer';
import { ALL_TRADES, createKeyMaker, reservedEvent, sequenceOf, type RecordedEvent } from '@/lib/library/calendar';
import { firstDayOf, lastShownDayOf, overlapsDays } from '@/lib/model/span';
import { statusDayOf } from '@/lib/model/status';
import { mondayOnOrBefore } from '@/lib/model/wall-time';
import { filterTest } from '@/lib/queries/filter';
import { firstMondayOf, lookAheadSpan } from '@/lib/queries/look-ahead';

/** The open file's id is its path, so this is none. */
const EARLIER = '\0earlier';
/** Project gives every new plan such a title, in its own language. */
const DEFAULT_TITLE = /^(?:pro[jgy]\p{L}+|проект)? ?\d*$/iu;

/** The command stores nothing. So it takes for exported what the earlier file had from its own weeks up to these. */
export async function withCalendar(request: ExportRequest, job: string | undefined): Promise<ExportRequest> {
  const { project, fileId, fileName, comparison, filter } = request;
  // A title that names no job leaves only the file's folder to tell two jobs apart.
  const folder = DEFAULT_TITLE.test(project.name) ? `\n${resolve(fileId, '..')}` : '';
  const name = job ?? `${fileName}\n${project.name}${folder}`;
  const finishedCount = project.activities.filter(({ isComplete }) => isComplete).length;
  const sequence = sequenceOf({ ...project, finishedCount, statusDay: statusDayOf(project) });
  const matches = new Map(comparison ? [[EARLIER, comparison]] : []);
  return {
    ...request,
    filter: { ...filter, rowFinder: createRowFinder({ fileId, project, matches, comparison }) },
    calendar: {
      name,
      sequence,
      events: await earlierEvents(request, name),
      isCurrent: Boolean(comparison?.removed.length),
      newest: null,
    },
  };
}

async function earlierEvents(request: ExportRequest, name: string): Promise<RecordedEvent[]> {
  if (!request.comparison) return [];
  const { earlier } = request.comparison;
  const { first, last } = lookAheadSpan(firstMondayOf(request.referenceDay, request.shiftWeeks));
  const from = Math.min(first, mondayOnOrBefore(statusDayOf(earlier) ?? first));
  const passes = filterTest(earlier, request);
  const keyOf = await createKeyMaker(earlier, name, new Set(), new Pacer({ sliceMs: Infinity }));
  return earlier.activities.map((activity) => {
    const event = reservedEvent(keyOf(activity), activity, earlier, EARLIER);
    if (!overlapsDays(activity, from, last) || !passes(activity)) return event;
    return {
      ...event,
      days: { first: firstDayOf(activity)!, last: lastShownDayOf(activity, last)! },
      picks: [ALL_TRADES],
    };
  });
}
