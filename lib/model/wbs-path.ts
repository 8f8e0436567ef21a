import { oncePer } from './once-per';
import type { Project, WbsNode } from './schedule';

export const PATH_SEPARATOR = ' › ';

export const nodesById = oncePer((project: Project) => {
  const nodes = new Map<string, WbsNode>();
  project.wbs.forEach((node) => nodes.set(node.id, node));
  return nodes;
});

/** Gives the node and those above it, from the top down. */
export function wbsPath(project: Project, wbsId: string | null): WbsNode[] {
  const nodes = nodesById(project);
  const path: WbsNode[] = [];
  for (let id = wbsId; id !== null;) {
    const node = nodes.get(id)!;
    path.unshift(node);
    id = node.parentId;
  }
  return path;
}
