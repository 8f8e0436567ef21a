import { oncePer } from '../model/once-per';
import { perActivity } from '../model/project-index';
import type { Activity, Project, WbsNode } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { titleLevelsOf } from '../model/title-branches';
import { nodesById } from '../model/wbs-path';
import { searchNamesOf } from '../trades/row-names';

/** The ID and name stand as a row shows them ("a1010 pour"), and each branch above it on a line of its own. */
const searchTextsOf = perActivity((project) => {
  const nameOf = searchNamesOf(project);
  const placeText = (wbsId: string | null): string =>
    wbsId === null ? '' : branchText(nodesById(project).get(wbsId)!);
  const branchText = oncePer(({ name, code, depth, parentId }: WbsNode): string =>
    depth < titleLevelsOf(project) ? '' : `\n${searchForm(name).trim() || searchForm(code)}${placeText(parentId)}`,
  );
  return (activity) => `${searchForm(activity.code)} ${nameOf(activity)}${placeText(activity.wbsId)}`;
});

/** Matches words in any order in the ID, the name and the place. Null for a blank query. */
export function queryMatcher(project: Project, query: string): ((activity: Activity) => boolean) | null {
  const matches = textMatcher(query);
  const textOf = searchTextsOf(project);
  return matches && ((activity) => matches(textOf(activity)));
}

/** Searches any text in the same way. The text must be in its search form. */
export function textMatcher(query: string): ((text: string) => boolean) | null {
  const phrase = searchForm(query).trim();
  if (phrase === '') return null;
  const words = phrase.split(' ');
  if (words.length === 1) return (text) => text.includes(phrase);
  const numbers = words.flatMap((word, index) => (/^\d{1,3}$/.test(word) ? numberPattern(word, words[index - 1]) : []));
  // The B of "block b" occurs inside almost every row, so it counts only on its own, or as a word that is being typed.
  const letters = words.flatMap((word) => (/^[a-z]$/.test(word) ? new RegExp(`(?<![a-z])${word}(?![a-z])`) : []));
  return (text) => {
    for (let i = 0; i < words.length; i++) if (!text.includes(words[i])) return false;
    const holds = (pattern: RegExp): boolean => pattern.test(text);
    return numbers.every(holds) && (letters.every(holds) || text.includes(phrase));
  };
}

/** A number goes with the word before it, which may be cut short or joined to it: "lev 3" finds "Level-03". */
function numberPattern(number: string, before = ''): RegExp {
  const lead = before && `${before.replace(/[!-/:-@[-`{-~]/g, '\\$&')}[^\\s\\d]*[ .:#-]*`;
  return new RegExp(`${lead}(?<!\\d)0*${number}(?!\\d)`);
}
