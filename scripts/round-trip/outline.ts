import type { Activity, Project, WbsNode } from '@/lib/model/schedule';
import { nodesById } from '@/lib/model/wbs-path';

import { COMPARED_ELSEWHERE, type RoundTrip, type Rules } from './round-trip';

const NODE_RULES: Rules<WbsNode> = {
  id: COMPARED_ELSEWHERE,
  projectId: COMPARED_ELSEWHERE,
  sortOrder: COMPARED_ELSEWHERE,
  parentId: (source, copy, check) =>
    check.same(source.parentId && check.trip.copyIds.get(source.parentId), copy.parentId),
  name: (source, copy, check) => check.text(source.name, copy.name),
  // P6 stores a branch's own part of the code and shows the whole path, which is what Project stores.
  code: (source, copy, check) => {
    const above = copy.parentId && `${nodesById(check.trip.copy).get(copy.parentId)!.code}.`;
    const isPath = above && copy.code.startsWith(above) && !source.code.startsWith(above) && source.code !== '';
    check.text(source.code, isPath && check.trip.format !== 'XER' ? copy.code.slice(above.length) : copy.code);
  },
};

/** Pairs the WBS nodes, which every format keeps in order. The activities must be paired already. */
export function compareOutline(trip: RoundTrip): void {
  const { source, copy, copyIds, ledger } = trip;
  const holdsWork = new Set<string | null>(source.activities.map(({ wbsId }) => wbsId));
  for (const { id, parentId } of source.wbs.slice().reverse()) if (holdsWork.has(id)) holdsWork.add(parentId);
  const kept = copy.wbs.length === source.wbs.length ? source.wbs : source.wbs.filter(({ id }) => holdsWork.has(id));
  if (kept.length !== copy.wbs.length) return ledger.differ('project', 'wbs', kept.length, copy.wbs.length);
  kept.forEach(({ id }, index) => copyIds.set(id, copy.wbs[index].id));
  kept.forEach((node, index) => trip.compare(`branch ${node.id}`, node, copy.wbs[index], NODE_RULES));
  for (const { id, name } of source.wbs) {
    if (!copyIds.has(id)) ledger.differ(`branch ${id}`, 'itself', name, null, ['emptyBranches']);
  }

  const copyChildren = childrenOf(copy);
  childrenOf(source).forEach((children, parentId) => {
    const expected = children.flatMap((id) => copyIds.get(id) ?? []);
    const read = copyChildren.get(parentId && (copyIds.get(parentId) ?? '')) ?? [];
    if (String(expected) === String(read)) return;
    const hasSameRows = String(expected.slice().sort()) === String(read.slice().sort());
    ledger.differ(`branch ${parentId}`, 'rows', expected, read, hasSameRows ? ['rowOrder'] : []);
  });
}

function childrenOf({ wbs, activities }: Project): Map<string | null, string[]> {
  const children = new Map<string | null, string[]>();
  const rows: (WbsNode | Activity)[] = [...wbs, ...activities];
  for (const row of rows.sort((a, b) => a.sortOrder - b.sortOrder)) {
    const parentId = 'parentId' in row ? row.parentId : row.wbsId;
    if (!children.has(parentId)) children.set(parentId, []);
    children.get(parentId)!.push(row.id);
  }
  return children;
}
