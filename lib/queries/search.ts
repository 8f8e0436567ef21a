import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';

const searchTexts = oncePer((project: Project) => new Array<string>(project.wbs.length + project.activities.length));

/** Matches the ID, the name, or both as a row shows them ("A1010 Pour"). Null for a blank query. */
export function queryMatcher(project: Project, query: string): ((activity: Activity) => boolean) | null {
  const wanted = searchForm(query).trim();
  if (wanted === '') return null;
  const texts = searchTexts(project);
  return (activity) => (texts[activity.sortOrder] ??= searchForm(`${activity.code} ${activity.name}`)).includes(wanted);
}
