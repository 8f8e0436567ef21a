import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { nodesById } from '../model/wbs-path';
import { searchNamesOf, trunkOf } from './row-names';
import { WordFinder, type Term } from './word-finder';
import { COMMON_TRADES, splitList, wordListsFor, type CommonTrade, type WordList } from './word-lists';

export interface ListedTerm extends Term {
  /** Null for a misleading term, which is listed only to hide a shorter one. */
  trade: CommonTrade | null;
  /** A thing that many trades work on, such as a slab. It counts only where nothing names a trade. */
  isHint: boolean;
}

const termsOfList = oncePer((list: WordList): ListedTerm[] => {
  const terms = (texts: string, trade: CommonTrade | null, isHint: boolean): ListedTerm[] =>
    splitList(texts).map((text) => {
      const isWholeWord = text === text.toUpperCase() && text !== text.toLowerCase();
      return { text, trade, isHint, isWholeWord, matchesInside: list.joinsWords };
    });
  return terms(list.misleading, null, false).concat(
    ...COMMON_TRADES.map((trade) => terms(list.trades[trade].words, trade, false)),
    ...COMMON_TRADES.map((trade) => terms(list.trades[trade].hints, trade, true)),
  );
});

/** A language may disown an English word that is one of its own, such as the French "pour". */
function termsFor(language: string): ListedTerm[] {
  const [own, english] = wordListsFor(language);
  const disowned = splitList(own.misleading.toLowerCase());
  const borrowed = english ? termsOfList(english).filter(({ text }) => !disowned.includes(text.toLowerCase())) : [];
  return termsOfList(own).concat(borrowed);
}

type TermsOf = (activity: Activity) => readonly ListedTerm[];

const byProject = oncePer((_: Project) => new Map<string, TermsOf>());

/** The listed terms that give an activity its trades: the words in its name, else its branch's and its hints. */
export function listedTermsOf(project: Project, language: string): TermsOf {
  const known = byProject(project);
  if (!known.has(language)) known.set(language, makeTermsOf(project, language));
  return known.get(language)!;
}

const namesTrade = ({ trade, isHint }: ListedTerm): boolean => trade !== null && !isHint;

function makeTermsOf(project: Project, language: string): TermsOf {
  const finder = new WordFinder(termsFor(language));
  const nameOf = searchNamesOf(project);
  const byName = new Map<string, ListedTerm[]>();
  const byRow = new Array<readonly ListedTerm[]>(project.wbs.length + project.activities.length);

  const inName = (name: string): ListedTerm[] => {
    let terms = byName.get(name);
    if (!terms) {
      const found = finder.find(name);
      byName.set(name, (terms = found.filter(found.some(namesTrade) ? namesTrade : ({ isHint }) => isHint)));
    }
    return terms;
  };
  const inBranch = (wbsId: string | null): readonly ListedTerm[] => {
    if (wbsId === null || trunkOf(project).has(wbsId)) return [];
    const node = nodesById(project).get(wbsId)!;
    if (!byRow[node.sortOrder]) {
      const terms = inName(nameOf(node));
      byRow[node.sortOrder] = terms.some(namesTrade) ? terms : inBranch(node.parentId);
    }
    return byRow[node.sortOrder];
  };
  const decide = (activity: Activity): readonly ListedTerm[] => {
    const own = inName(nameOf(activity));
    if (own.length > 0 && !own[0].isHint) return own;
    const inherited = inBranch(activity.wbsId);
    if (inherited.length === 0) return own;
    // A branch says whose "rough-in" it is. It cannot say that a slab under "Substation" is not concrete.
    const agrees = own.length === 0 || own.some((hint) => inherited.some(({ trade }) => trade === hint.trade));
    return agrees ? inherited : inherited.concat(own);
  };
  return (activity) => (byRow[activity.sortOrder] ??= decide(activity));
}
