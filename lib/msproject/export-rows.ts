import type { Pacer } from '../io/pacer';
import type { Activity, Project, Relation, WbsNode } from '../model/schedule';
import type { WallTime } from '../model/wall-time';
import { UniqueNames, type TextFitter } from './export-text';

/** A row of Project's task list. */
export interface ExportRow {
  /** From 1, in outline order. It serves as the unique ID too. */
  id: number;
  parent: ExportRow | null;
  /** From 1. */
  level: number;
  outlineNumber: string;
  /** No other row has the same. */
  wbsCode: string;
  name: string;
  /** Null for a summary row. */
  activity: Activity | null;
  /** A summary row spans the work under it. */
  start: WallTime | null;
  finish: WallTime | null;
  predecessors: { id: number; link: Relation }[];
  childCount: number;
}

/** Project takes a row without children for work, so WBS branches that hold no activity are left out. */
export async function exportRows(
  project: Project,
  texts: TextFitter,
  pacer: Pacer,
): Promise<{ rows: ExportRow[]; lostLinks: number }> {
  const nodes = new Map<string | null, WbsNode>();
  const nodeCodes = new Set<string>();
  await pacer.each(project.wbs, (node) => {
    nodes.set(node.id, node);
    nodeCodes.add(node.code);
  });
  // P6's codes are unique only among siblings, and each stands for its whole path.
  const areCodesWhole = nodeCodes.size === nodes.size;
  const wbsCodes = new UniqueNames();
  const rows: ExportRow[] = [];
  const byId = new Map<string | null, ExportRow>();
  let topCount = 0;

  const add = (source: WbsNode | Activity, parent: ExportRow | null, activity: Activity | null): ExportRow => {
    const position = String(parent ? ++parent.childCount : ++topCount);
    const ownCode = activity ? '' : texts.fit(source.code);
    const path = parent ? `${parent.wbsCode}.${ownCode || position}` : ownCode || position;
    const row: ExportRow = {
      id: rows.length + 1,
      parent,
      level: parent ? parent.level + 1 : 1,
      outlineNumber: parent ? `${parent.outlineNumber}.${position}` : position,
      wbsCode: wbsCodes.claim(areCodesWhole && ownCode ? ownCode : texts.fit(path)),
      name: texts.fit(source.name),
      activity,
      start: activity && activity.start,
      finish: activity && activity.finish,
      predecessors: [],
      childCount: 0,
    };
    rows.push(row);
    byId.set(source.id, row);
    return row;
  };
  const summaryRow = (id: string | null): ExportRow | null => {
    const node = nodes.get(id);
    return node ? (byId.get(id) ?? add(node, summaryRow(node.parentId), null)) : null;
  };
  await pacer.each(project.activities, (activity) =>
    widenSummaries(add(activity, summaryRow(activity.wbsId), activity)),
  );

  let lostLinks = 0;
  await pacer.each(project.relations, (link) => {
    const predecessor = byId.get(link.predecessorId);
    const successor = byId.get(link.successorId);
    if (predecessor && successor && predecessor !== successor)
      successor.predecessors.push({ id: predecessor.id, link });
    else lostLinks++;
  });
  return { rows, lostLinks };
}

function widenSummaries({ parent, start, finish }: ExportRow): void {
  for (let above = parent; above; above = above.parent) {
    if (start !== null && (above.start === null || start < above.start)) above.start = start;
    if (finish !== null && (above.finish === null || finish > above.finish)) above.finish = finish;
  }
}

/** Project holds whole percentages, and takes 100 to mean finished. */
export function wholePercent({ percentComplete }: Activity): number {
  return percentComplete < 100 ? Math.min(Math.round(percentComplete), 99) : 100;
}
