import { MAX_NESTING } from '../io/limits';
import type { Pacer } from '../io/pacer';
import { unreadable } from '../io/read-error';
import type { Activity, WbsNode } from './schedule';

type Row = WbsNode | Activity;

/**
 * Puts nodes and activities in outline order, and renumbers `sortOrder` and `depth` to match.
 * A row whose parent is missing, or that closes a loop, moves to the top.
 */
export async function arrangeOutline(
  nodes: Map<string, WbsNode>,
  activities: readonly Activity[],
  pacer: Pacer,
): Promise<{ wbs: WbsNode[]; activities: Activity[] }> {
  const nodeList = Array.from(nodes.values());
  const firstVisitOf = new Map<WbsNode, number>();
  await pacer.each(nodeList, (node, walk) => cutDanglingParent(node, walk, nodes, firstVisitOf));

  const children = new Map<string | null, Row[]>();
  const adopt = (parentId: string | null, row: Row): void => {
    const siblings = children.get(parentId);
    if (siblings) siblings.push(row);
    else children.set(parentId, [row]);
  };
  await pacer.each(activities, (activity) => {
    if (activity.wbsId !== null && !nodes.has(activity.wbsId)) activity.wbsId = null;
    adopt(activity.wbsId, activity);
  });
  await pacer.each(nodeList, (node) => adopt(node.parentId, node));
  await pacer.each(Array.from(children.values()), sortSiblings);

  const ordered = { wbs: [] as WbsNode[], activities: [] as Activity[] };
  const open = [{ rows: children.get(null) ?? [], next: 0 }];
  const placeNext = (_: unknown, sortOrder: number): void => {
    let branch = open[open.length - 1];
    while (branch.next === branch.rows.length) {
      open.pop();
      branch = open[open.length - 1];
    }
    const row = branch.rows[branch.next++];
    row.sortOrder = sortOrder;
    if ('depth' in row) {
      if (open.length > MAX_NESTING) throw unreadable('nestedTooDeep');
      row.depth = open.length - 1;
      ordered.wbs.push(row);
      open.push({ rows: children.get(row.id) ?? [], next: 0 });
    } else {
      ordered.activities.push(row);
    }
  };
  // The outline is a tree by now, so the walk meets each row once.
  await pacer.each(new Array(nodeList.length + activities.length), placeNext);
  return ordered;
}

function cutDanglingParent(
  from: WbsNode,
  walk: number,
  nodes: Map<string, WbsNode>,
  firstVisitOf: Map<WbsNode, number>,
): void {
  for (let node = from; !firstVisitOf.has(node) && node.parentId !== null;) {
    firstVisitOf.set(node, walk);
    const parent = nodes.get(node.parentId);
    if (!parent || firstVisitOf.get(parent) === walk) node.parentId = null;
    else node = parent;
  }
}

/** Rows mostly arrive in order, and checking that is far cheaper than sorting on Hermes. */
function sortSiblings(rows: Row[]): void {
  for (let i = 1; i < rows.length; i++) {
    if (rows[i].sortOrder < rows[i - 1].sortOrder) {
      rows.sort((a, b) => a.sortOrder - b.sortOrder);
      return;
    }
  }
}
