import { oncePer } from '../model/once-per';
import type { Activity, Project, Relation, Resource } from '../model/schedule';
import { nodesById } from '../model/wbs-path';
import type { OutlineRow } from './tree';

const activitiesById = oncePer((project: Project) => {
  const activities = new Map<string, Activity>();
  project.activities.forEach((activity) => activities.set(activity.id, activity));
  return activities;
});

const resourcesById = oncePer((project: Project) => new Map(project.resources.map((one) => [one.id, one])));

export function findRow(project: Project, id: string): OutlineRow | undefined {
  return activitiesById(project).get(id) ?? nodesById(project).get(id);
}

export function resourcesOf(project: Project, activity: Activity): Resource[] {
  const resources = resourcesById(project);
  return activity.resourceIds.map((id) => resources.get(id)!);
}

export interface LinkedRow {
  relation: Relation;
  row: OutlineRow;
}

/** Links to and from summary rows are included. */
export function linksOf(project: Project, id: string): { predecessors: LinkedRow[]; successors: LinkedRow[] } {
  const predecessors: LinkedRow[] = [];
  const successors: LinkedRow[] = [];
  project.relations.forEach((relation) => {
    if (relation.successorId === id) predecessors.push({ relation, row: findRow(project, relation.predecessorId)! });
    if (relation.predecessorId === id) successors.push({ relation, row: findRow(project, relation.successorId)! });
  });
  return { predecessors, successors };
}
