import type { Pacer } from '../io/pacer';
import { toHundredths } from '../model/hundredths';
import type { Activity, LinkTerms } from '../model/schedule';
import { tagsOf, type StatusTag } from '../model/status';
import { dayOf, type WallTime } from '../model/wall-time';
import { resourcesOf } from '../queries/links';
import { outlineOf } from '../queries/outline';
import { pathText } from '../queries/place';
import { pauseText } from '../wording/pause-text';
import type { MessageKey } from '../wording/wording';
import type { ExportRequest } from './exporter';

/** A missing field is null or empty text, and stays blank. */
export type Column = { heading: string } & (
  | { type: 'text'; cellOf(activity: Activity): string }
  | { type: 'number' | 'day'; cellOf(activity: Activity): number | null }
);

export interface Table {
  columns: Column[];
  activities: Activity[];
}

/** CSV and XLSX both hold this table, with the activities that the list shows. */
export async function tableOf(request: ExportRequest, pacer: Pacer): Promise<Table> {
  const { project, referenceDay, wording } = request;
  const { activities } = outlineOf(project, request);
  const { predecessors, successors } = await linkTextsOf(request, pacer);
  const codeTypes = new Set<string>();
  const pauseOf = (activity: Activity): string => pauseText(wording, activity, referenceDay);
  let hasPauses = false;
  await pacer.each(activities, (activity) => {
    activity.codes.forEach(({ type }) => codeTypes.add(type));
    hasPauses ||= pauseOf(activity) !== '';
  });

  const text = (key: MessageKey, cellOf: (activity: Activity) => string): Column => {
    return { heading: wording.t(key), type: 'text', cellOf };
  };
  const number = (key: MessageKey, read: (activity: Activity) => number | null): Column => {
    return { heading: wording.t(key), type: 'number', cellOf: (activity) => nullOr(read(activity), toHundredths) };
  };
  const day = (key: MessageKey, read: (activity: Activity) => WallTime | null): Column => {
    return { heading: wording.t(key), type: 'day', cellOf: (activity) => nullOr(read(activity), dayOf) };
  };
  const paths = new Map<string | null, string>();
  await pacer.each(project.wbs, ({ id }) => paths.set(id, pathText(project, id)));
  const tagNames: Partial<Record<StatusTag, string>> = {};
  const tagName = (tag: StatusTag): string => (tagNames[tag] ??= wording.t(`status.${tag}`));

  const columns = [
    text('field.id', ({ code }) => code),
    text('field.name', ({ name }) => name),
    day('field.start', ({ start }) => start),
    day('field.finish', ({ finish }) => finish),
    // Unfinished work must not round up to 100.
    number('field.percentComplete', ({ percentComplete: percent }) => (percent < 100 ? Math.min(percent, 99.99) : 100)),
    number('page.durationDays', ({ durationDays }) => durationDays),
    number('page.totalFloatDays', ({ totalFloatDays }) => totalFloatDays),
    text('page.status', (activity) => listText(tagsOf(activity, referenceDay).map(tagName))),
    text('field.wbs', ({ wbsId }) => paths.get(wbsId) ?? ''),
    text('field.resources', (activity) => listText(resourcesOf(project, activity).map(({ name }) => name))),
    day('field.actualStart', ({ actualStart }) => actualStart),
    day('field.actualFinish', ({ actualFinish }) => actualFinish),
    day('field.baselineFinish', ({ baselineFinish }) => baselineFinish),
    text('field.predecessors', ({ id }) => predecessors.get(id) ?? ''),
    text('field.successors', ({ id }) => successors.get(id) ?? ''),
    text('field.calendar', ({ calendar }) => calendar.name),
    ...Array.from(codeTypes, codeColumn),
    text('field.notes', ({ notes }) => notes ?? ''),
  ];
  if (hasPauses) columns.push(text('page.pause', pauseOf));
  return { columns, activities };
}

const listText = (items: string[]): string => items.join(', ');

function nullOr(value: number | null, convert: (value: number) => number): number | null {
  return value === null ? null : convert(value);
}

function codeColumn(type: string): Column {
  return {
    heading: type,
    type: 'text',
    cellOf: ({ codes }) => {
      for (let i = 0; i < codes.length; i++) if (codes[i].type === type) return codes[i].value;
      return '';
    },
  };
}

/** An activity's links read `A1000 FS, A1005 SS+2d, B20 [Mains] FF`, where the last is in another project. */
async function linkTextsOf(
  { project, wording }: ExportRequest,
  pacer: Pacer,
): Promise<Record<'predecessors' | 'successors', Map<string, string>>> {
  const codes = new Map<string, string>();
  await pacer.each(project.activities, ({ id, code }) => codes.set(id, code));
  await pacer.each(project.wbs, ({ id, code, name }) => codes.set(id, name || code));
  const predecessors = new Map<string, string>();
  const successors = new Map<string, string>();
  const add = (texts: Map<string, string>, id: string, link: string): void => {
    const before = texts.get(id);
    texts.set(id, before === undefined ? link : `${before}, ${link}`);
  };
  await pacer.each(project.relations, (relation) => {
    const kind = kindOf(relation);
    add(predecessors, relation.successorId, `${codes.get(relation.predecessorId)} ${kind}`);
    add(successors, relation.predecessorId, `${codes.get(relation.successorId)} ${kind}`);
  });
  await pacer.each(project.externalLinks, (link) => {
    const { rowId, role, other, otherProject } = link;
    const name = `${other.code || other.name} [${otherProject || wording.t('detail.inOtherProject')}]`;
    add(role === 'predecessor' ? predecessors : successors, rowId, `${name} ${kindOf(link)}`);
  });
  return { predecessors, successors };
}

/** An elapsed lag is in `ed`, as Project writes it. */
function kindOf({ type, lagDays, isElapsed }: LinkTerms): string {
  const lag = toHundredths(lagDays);
  return lag === 0 ? type : `${type}${lag > 0 ? '+' : ''}${lag}${isElapsed ? 'ed' : 'd'}`;
}
