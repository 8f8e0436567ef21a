import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { nodesById } from '../model/wbs-path';
import { searchNamesOf, trunkOf } from '../trades/row-names';

/** The ID and name as a row shows them ("a1010 pour"), and then the branches above it. */
export const searchTextsOf = oncePer((project: Project) => {
  const nameOf = searchNamesOf(project);
  const texts = new Array<string>(project.wbs.length + project.activities.length);
  const placeText = (wbsId: string | null): string => {
    if (wbsId === null || trunkOf(project).has(wbsId)) return '';
    const node = nodesById(project).get(wbsId)!;
    return (texts[node.sortOrder] ??= `\n${nameOf(node) || searchForm(node.code)}${placeText(node.parentId)}`);
  };
  return (activity: Activity): string =>
    (texts[activity.sortOrder] ??= `${searchForm(activity.code)} ${nameOf(activity)}${placeText(activity.wbsId)}`);
});

/** Matches words in any order in the ID, the name and the place. Null for a blank query. */
export function queryMatcher(project: Project, query: string): ((activity: Activity) => boolean) | null {
  const matches = textMatcher(query);
  const textOf = searchTextsOf(project);
  return matches && ((activity) => matches(textOf(activity)));
}

/** The same search in any text, which must be in its search form. */
export function textMatcher(query: string): ((text: string) => boolean) | null {
  const phrase = searchForm(query).trim();
  if (phrase === '') return null;
  const words = phrase.split(' ');
  if (words.length === 1) return (text) => text.includes(phrase);
  const labels = words.flatMap((word) => standAlonePattern(word) ?? []);
  return (text) => {
    for (let i = 0; i < words.length; i++) if (!text.includes(words[i])) return false;
    return labels.every((pattern) => pattern.test(text)) || text.includes(phrase);
  };
}

/** The 2 of "level 2" and the B of "block b" occur inside almost every row, so they count only on their own. */
function standAlonePattern(word: string): RegExp | null {
  if (/^\d\d?$/.test(word)) return new RegExp(`(^|\\D)0?${word}(?!\\d)`);
  return /^[a-z]$/.test(word) ? new RegExp(`(^|[^a-z])${word}(?![a-z])`) : null;
}
