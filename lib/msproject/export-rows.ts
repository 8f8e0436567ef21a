import type { Pacer } from '../io/pacer';
import type { Activity, Project, WbsNode } from '../model/schedule';
import type { WallTime } from '../model/wall-time';
import type { LossReport } from '../writing/losses';
import { UniqueNames, type TextFitter } from '../writing/text-fitter';
import type { ExportLink } from './export-links';
import { projectWorkOf, type ProjectWork } from './export-work';

/** Project's limit for names and text fields. */
export const TEXT_LENGTH = 255;

/** A row of Project's task list. */
export interface ExportRow {
  source: WbsNode | Activity;
  /** The row number, which ascends in outline order. */
  id: number;
  uid: number;
  parent: ExportRow | null;
  /** The top level is 1. */
  level: number;
  /** Siblings are numbered from 1. */
  position: number;
  outlineNumber: string;
  /** No other row has the same. */
  wbsCode: string;
  name: string;
  /** Null for a summary row. */
  work: ProjectWork | null;
  /** A summary row spans the work under it. */
  start: WallTime | null;
  finish: WallTime | null;
  predecessors: ExportLink[];
  childCount: number;
}

/** Project takes a row without children for work, so WBS branches that hold no activity are left out. */
export async function exportRows(
  project: Project,
  texts: TextFitter,
  losses: LossReport,
  pacer: Pacer,
): Promise<ExportRow[]> {
  const nodes = new Map<string | null, WbsNode>();
  await pacer.each(project.wbs, (node) => nodes.set(node.id, node));
  const rows: ExportRow[] = [];
  const summaries = new Map<string | null, ExportRow>();
  let topCount = 0;

  const add = (source: WbsNode | Activity, parent: ExportRow | null, work: ProjectWork | null): ExportRow => {
    const position = parent ? ++parent.childCount : ++topCount;
    const row: ExportRow = {
      source,
      id: rows.length + 1,
      uid: rows.length + 1,
      parent,
      level: parent ? parent.level + 1 : 1,
      position,
      outlineNumber: parent ? `${parent.outlineNumber}.${position}` : String(position),
      wbsCode: '',
      name: texts.fit(source.name, TEXT_LENGTH),
      work,
      start: work && work.start,
      finish: work && work.finish,
      predecessors: [],
      childCount: 0,
    };
    rows.push(row);
    if (!work) summaries.set(source.id, row);
    return row;
  };
  const summaryRow = (id: string | null): ExportRow | null => {
    const node = nodes.get(id);
    return node ? (summaries.get(id) ?? add(node, summaryRow(node.parentId), null)) : null;
  };
  await pacer.each(project.activities, (activity) =>
    widenSummaries(add(activity, summaryRow(activity.wbsId), projectWorkOf(activity, project.dataDate, losses))),
  );
  losses.add('emptyBranches', nodes.size - summaries.size);
  await assignWbsCodes(rows, Array.from(summaries.values()), texts, pacer);
  return rows;
}

function widenSummaries({ parent, start, finish }: ExportRow): void {
  for (let above = parent; above; above = above.parent) {
    if (start !== null && (above.start === null || start < above.start)) above.start = start;
    if (finish !== null && (above.finish === null || finish > above.finish)) above.finish = finish;
  }
}

/** P6 refuses a file with a repeated WBS code. Branches choose first, since activities have no code of their own. */
async function assignWbsCodes(
  rows: ExportRow[],
  summaries: ExportRow[],
  texts: TextFitter,
  pacer: Pacer,
): Promise<void> {
  const ownCodes = new Set<string>();
  await pacer.each(summaries, ({ source }) => ownCodes.add(source.code.toLowerCase()));
  // P6's own codes are unique only among siblings, and each stands for its whole path.
  const areWhole = ownCodes.size === summaries.length;
  const codes = new UniqueNames(TEXT_LENGTH);
  const under = ({ parent }: ExportRow, code: string | number): string =>
    parent ? `${parent.wbsCode}.${code}` : String(code);
  await pacer.each(summaries, (row) => {
    const { code } = row.source;
    const isWhole = areWhole || code === '' || code.startsWith(under(row, ''));
    row.wbsCode = texts.fitUnique(isWhole ? code : under(row, code), codes, under(row, row.position));
  });
  await pacer.each(rows, (row) => {
    if (row.work) row.wbsCode = codes.claim(under(row, row.position));
  });
}
