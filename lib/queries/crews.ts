import { oncePer } from '../model/once-per';
import type { Project, Resource } from '../model/schedule';

/**
 * By resource id, the first resource of the same name and group. Files list one crew under several ids, and a foreman
 * who picks it must see the work of them all.
 */
export const crewsById = oncePer((project: Project) => {
  const byName = new Map<string, Resource>();
  const byId = new Map<string, Resource>();
  project.resources.forEach((resource) => {
    const key = `${resource.name}\0${resource.trade ?? ''}`;
    const crew = byName.get(key) ?? resource;
    byName.set(key, crew);
    byId.set(resource.id, crew);
  });
  return byId;
});

/** Each once, in the order of the ids. Ids that the project lacks are passed over. */
export function crewsOf(project: Project, resourceIds: readonly string[]): Set<Resource> {
  const crews = crewsById(project);
  return new Set(resourceIds.flatMap((id) => crews.get(id) ?? []));
}
