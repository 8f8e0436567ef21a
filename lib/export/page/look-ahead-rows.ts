import type { Pacer } from '../../io/pacer';
import type { Project } from '../../model/schedule';
import type { DaySpan } from '../../model/span';
import { nodesById } from '../../model/wbs-path';
import { pathText } from '../../queries/place';
import { joinParts, oneLine } from '../../wording/plain-text';
import { notesOf, type RowText } from '../../wording/row';
import { dayText, spanEnds } from '../../wording/spans';
import type { Wording } from '../../wording/wording';
import type { ExportRequest } from '../exporter';
import { rowWriterFor, runsOf, type Handout } from '../handout';
import { marksOfRow } from './legend';
import type { Report } from './report';
import { column, leadingColumns, PERCENT_COLUMN } from './rows';
import { bandRow, type PageColumn, type Row } from './table-layout';
import { withDatesWhole } from './wrap';

const WHO_WIDTH = { most: 100, least: 66 };
const MAX_DATES_WIDTH = 110;
const LEAST_PLACE_LEVELS = 2;

type EntryColumn = PageColumn & { textOf(entry: RowText): string };

export async function lookAheadTable(
  request: ExportRequest,
  handout: Handout,
  pacer: Pacer,
): Promise<Pick<Report, 'columns' | 'rows'>> {
  const { project, wording } = request;
  const runs = runsOf(handout);
  const entryOf = rowWriterFor(request, handout);
  const entries = runs.map((): RowText[] => []);
  for (const [index, { block, activities }] of runs.entries()) {
    await pacer.each(activities, (activity) => entries[index].push(entryOf(activity, block)));
  }
  const columns = columnsOf(
    request,
    handout.span,
    entries.some((run) => run.some(({ who }) => who !== '')),
  );

  const rows: Row[] = [];
  for (const [index, { title, block }] of runs.entries()) {
    const heading = title === null ? '' : wording.capitals(wording.t(title));
    const add = (entry: RowText, place: string, notes: string[]): number =>
      rows.push({
        look: 'activity',
        texts: columns.map(({ textOf }) => textOf(entry)),
        depth: 0,
        marks: marksOfRow(entry),
        item: entry.activity,
        placeName: () => joinParts([heading, place], wording.isRightToLeft),
        tag: entry.tag,
        notes: [...notes, entry.moved, ...notesOf(entry, wording)].filter(Boolean),
        chartText: entry.standing || undefined,
      });
    if (heading !== '' && entries[index].length > 0) rows.push(bandRow('section', heading));
    // Removed work has no branch in this file to stand under.
    if (block === 'movedOut') await pacer.each(entries[index], (entry) => add(entry, '', [entry.place]));
    else {
      await pacer.each(await byPlace(project, entries[index], pacer), ({ entry, place, isFirst }) => {
        if (isFirst && place !== '') rows.push(bandRow('place', place, heading));
        add(entry, place, []);
      });
    }
    await pacer.step((index + 1) / runs.length);
  }
  return { columns, rows };
}

function columnsOf({ hasWriteIn, wording }: ExportRequest, span: DaySpan, namesDoers: boolean): EntryColumn[] {
  const [id, name, startColumn, finishColumn] = leadingColumns(wording);
  // A finish without its year would be read in the year of the start beside it.
  const endsOf = ({ start, finish }: RowText): string[] =>
    start === null
      ? ['', '']
      : finish === null
        ? [dayText(wording, start, span), '']
        : spanEnds(wording, start, finish, span);
  const who: EntryColumn = {
    ...column(wording, 'page.who', 'start', WHO_WIDTH.most),
    leastWidth: WHO_WIDTH.least,
    keepRank: 1,
    textOf: (entry) => entry.who,
  };
  const dates: EntryColumn[] = hasWriteIn
    ? [stackedDatesColumn(wording)]
    : [startColumn, finishColumn].map((one, end) => ({ ...one, textOf: (entry) => endsOf(entry)[end] }));
  const percentText = ({ activity, start }: RowText): string =>
    start === null ? '' : wording.percent(activity.percentComplete);
  return [
    { ...id, keepRank: 3, textOf: (entry) => entry.code },
    { ...name, textOf: (entry) => entry.name },
    ...(namesDoers ? [who] : []),
    ...dates,
    { ...PERCENT_COLUMN, keepRank: 2, textOf: percentText },
  ];
}

/** The start stands over the finish, since a row to write in is two lines high. */
function stackedDatesColumn(wording: Wording): EntryColumn {
  return {
    ...column(wording, 'page.dates', 'start', MAX_DATES_WIDTH),
    isStacked: true,
    textOf: ({ dates }) => withDatesWhole(dates),
  };
}

interface PlacedEntry {
  entry: RowText;
  place: string;
  isFirst: boolean;
}

/** Branches come in outline order, and the rows of each keep theirs. A branch's heading ends in each of its rows' places. */
async function byPlace(project: Project, entries: RowText[], pacer: Pacer): Promise<PlacedEntry[]> {
  const groups = new Map<string | null, { place: string; entries: RowText[] }>();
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
