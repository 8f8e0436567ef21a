import { oncePer } from '../model/once-per';
import type { Activity, LinkTerms, Project, Resource } from '../model/schedule';
import { findRow, type OutlineRow } from '../model/tree';

const resourcesById = oncePer((project: Project) => new Map(project.resources.map((one) => [one.id, one])));

export function resourcesOf(project: Project, activity: Activity): Resource[] {
  const resources = resourcesById(project);
  return activity.resourceIds.map((id) => resources.get(id)!);
}

export interface LinkedRow {
  terms: LinkTerms;
  row: OutlineRow;
  /** This is null for a row of this project, and empty for a project that the file does not name. */
  otherProject: string | null;
}

/** Links to and from summary rows and other projects are included. */
export function linksOf(project: Project, id: string): { predecessors: LinkedRow[]; successors: LinkedRow[] } {
  const predecessors: LinkedRow[] = [];
  const successors: LinkedRow[] = [];
  const linked = (terms: LinkTerms, rowId: string): LinkedRow => ({
    terms,
    row: findRow(project, rowId)!,
    otherProject: null,
  });
  project.relations.forEach((relation) => {
    if (relation.successorId === id) predecessors.push(linked(relation, relation.predecessorId));
    if (relation.predecessorId === id) successors.push(linked(relation, relation.successorId));
  });
  project.externalLinks.forEach((link) => {
    if (link.rowId !== id) return;
    const list = link.role === 'predecessor' ? predecessors : successors;
    list.push({ terms: link, row: link.other, otherProject: link.otherProject });
  });
  return { predecessors, successors };
}
