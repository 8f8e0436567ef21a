import type { Pacer } from '../../io/pacer';
import type { Activity, Project } from '../../model/schedule';
import type { Day } from '../../model/wall-time';
import { nodesById } from '../../model/wbs-path';
import { pathText } from '../../queries/place';
import type { DaySpan } from '../../queries/tree';
import { joinParts, oneLine } from '../../wording/plain-text';
import { datesText, dayText } from '../../wording/spans';
import type { MessageKey, Wording } from '../../wording/wording';
import type { ExportRequest } from '../exporter';
import { createEntryWriter, daysLateText, formerDatesText, tagOf, type Entry, type Handout } from '../handout';
import type { Report } from './report';
import { column, leadingColumns, marksBesideBar, PERCENT_COLUMN } from './rows';
import { bandRow, type PageColumn, type Row } from './table-layout';
import { withDatesWhole } from './wrap';

const WHO_WIDTH = { most: 100, least: 66 };
const MAX_DATES_WIDTH = 110;
const LEAST_PLACE_LEVELS = 2;

type EntryColumn = PageColumn & { textOf(entry: Entry): string };

interface LookAheadTable extends Pick<Report, 'columns' | 'lead' | 'rows' | 'tail'> {
  hasChanges: boolean;
}

/** The columns and rows of one section: Overdue, the three weeks by place, and Moved out. */
export async function lookAheadTable(
  request: ExportRequest,
  handout: Handout,
  sectionName: string,
  pacer: Pacer,
): Promise<LookAheadTable> {
  const { project, referenceDay, wording } = request;
  const { span } = handout;
  const entryOf = createEntryWriter(request, span);
  let hasChanges = false;
  let namesDoers = false;
  const entriesOf = async (activities: Activity[]): Promise<Entry[]> => {
    const entries: Entry[] = [];
    await pacer.each(activities, (activity) => {
      const entry = entryOf(activity);
      hasChanges ||= tagOf(entry) !== '';
      namesDoers ||= entry.who !== '' && entry.who !== sectionName;
      entries.push(entry);
    });
    return entries;
  };
  const overdue = await entriesOf(handout.overdue);
  const inWeeks = await entriesOf(handout.inWeeks);
  const movedOut = await entriesOf(handout.movedOut);
  const columns = columnsOf(request, span, namesDoers);

  const rowOf = (entry: Entry, heading: string, place: string): Row => ({
    look: 'activity',
    texts: columns.map(({ textOf }) => textOf(entry)),
    depth: 0,
    marks: entry.facts.project === project ? marksBesideBar(entry.activity, referenceDay) : [],
    item: entry.activity,
    placeName: () => joinParts([heading, place], wording.isRightToLeft),
    tag: tagOf(entry),
    notes: entry.notes,
  });
  const headingOf = (key: MessageKey): string => wording.capitals(wording.t(key));

  const lead: Row[] = [];
  const overdueHeading = headingOf('lookAhead.overdue');
  if (overdue.length > 0) lead.push(bandRow('section', overdueHeading));
  await pacer.each(await byPlace(project, overdue, pacer), ({ entry, place, isFirst }) => {
    if (isFirst && place !== '') lead.push(bandRow('place', place, overdueHeading));
    lead.push({ ...rowOf(entry, overdueHeading, place), chartText: daysLateText(entry.activity, request) });
  });

  const rows: Row[] = [];
  if (overdue.length > 0 && inWeeks.length > 0) rows.push(bandRow('section', headingOf('page.threeWeeks')));
  await pacer.track(await byPlace(project, inWeeks, pacer), ({ entry, place, isFirst }) => {
    if (isFirst && place !== '') rows.push(bandRow('place', place));
    rows.push(rowOf(entry, '', place));
  });

  const tail: Row[] = [];
  const movedOutHeading = headingOf('lookAhead.movedOut');
  if (movedOut.length > 0) tail.push(bandRow('section', movedOutHeading));
  await pacer.each(movedOut, (entry) =>
    tail.push({
      ...rowOf(entry, movedOutHeading, ''),
      tag: entry.change,
      notes: [oneLine(entry.facts.place), ...entry.notes],
      chartText: formerDatesText(entry.activity, request, span),
    }),
  );
  return { columns, lead, rows, tail, hasChanges };
}

function columnsOf({ hasWriteIn, wording }: ExportRequest, span: DaySpan, namesDoers: boolean): EntryColumn[] {
  const [id, name, start, finish] = leadingColumns(wording);
  const dateText = (day: Day | null): string => (day === null ? '' : dayText(wording, day, span));
  const who: EntryColumn = {
    ...column(wording, 'page.who', 'start', WHO_WIDTH.most),
    leastWidth: WHO_WIDTH.least,
    keepRank: 1,
    textOf: (entry) => entry.who,
  };
  const dates: EntryColumn[] = hasWriteIn
    ? [stackedDatesColumn(wording, span)]
    : [
        { ...start, textOf: (entry) => dateText(entry.start) },
        { ...finish, textOf: (entry) => dateText(entry.finish) },
      ];
  const percentText = ({ activity, start: day }: Entry): string =>
    day === null ? '' : wording.percent(activity.percentComplete);
  return [
    { ...id, keepRank: 3, textOf: ({ activity }) => oneLine(activity.code) },
    { ...name, textOf: ({ activity }) => oneLine(activity.name) },
    ...(namesDoers ? [who] : []),
    ...dates,
    { ...PERCENT_COLUMN, keepRank: 2, textOf: percentText },
  ];
}

/** The start over the finish, since a row to write in is two lines high. */
function stackedDatesColumn(wording: Wording, span: DaySpan): EntryColumn {
  return {
    ...column(wording, 'page.dates', 'start', MAX_DATES_WIDTH),
    isStacked: true,
    textOf: ({ start, finish }) => (start === null ? '' : withDatesWhole(datesText(wording, start, finish, span))),
  };
}

interface PlacedEntry {
  entry: Entry;
  place: string;
  isFirst: boolean;
}

/** Branches come in outline order, and the rows of each keep theirs. A branch's heading ends in each of its rows' places. */
async function byPlace(project: Project, entries: Entry[], pacer: Pacer): Promise<PlacedEntry[]> {
  const groups = new Map<string | null, { place: string; entries: Entry[] }>();
  await pacer.each(entries, (entry) => {
    const { wbsId } = entry.activity;
    if (!groups.has(wbsId)) groups.set(wbsId, { place: pathText(project, wbsId, LEAST_PLACE_LEVELS), entries: [] });
    const group = groups.get(wbsId)!;
    if (entry.facts.place.length > group.place.length) group.place = entry.facts.place;
    group.entries.push(entry);
  });

  // Two towers can each have a "Level 2 › Structure". Such headings show their whole path.
  const isShared = new Map<string, boolean>();
  groups.forEach(({ place }) => isShared.set(place, isShared.has(place)));

  const nodes = nodesById(project);
  const orderOf = (wbsId: string | null): number => (wbsId === null ? -1 : nodes.get(wbsId)!.sortOrder);
  const placed: PlacedEntry[] = [];
  await pacer.each(
    Array.from(groups).sort(([a], [b]) => orderOf(a) - orderOf(b)),
    ([wbsId, group]) => {
      const place = oneLine(isShared.get(group.place) ? pathText(project, wbsId) : group.place);
      group.entries.forEach((entry, index) => placed.push({ entry, place, isFirst: index === 0 }));
    },
  );
  return placed;
}
