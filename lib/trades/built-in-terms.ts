import { oncePer } from '../model/once-per';
import { perActivityAndLanguage } from '../model/project-index';
import type { WbsNode } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { titleLevelsOf } from '../model/title-branches';
import { nodesById } from '../model/wbs-path';
import { searchNamesOf } from './row-names';
import { WordFinder, type Term } from './word-finder';
import { COMMON_TRADES, splitList, termsIn, wordListsFor, type CommonTrade, type WordList } from './word-lists';

export interface BuiltInTerm extends Term {
  /** A misleading term has no trade, and is there only to hide a shorter one. */
  trade: CommonTrade | null;
  /** A hint is a thing that many trades work on, such as a slab. It counts only where nothing names a trade. */
  isHint: boolean;
}

const termsOfList = oncePer((list: WordList): BuiltInTerm[] => {
  const terms = (texts: string, trade: CommonTrade | null, isHint: boolean): BuiltInTerm[] =>
    termsIn(list, texts).map((term) => ({ ...term, trade, isHint }));
  return terms(list.misleading, null, false).concat(
    ...COMMON_TRADES.map((trade) => terms(list.trades[trade].words, trade, false)),
    ...COMMON_TRADES.map((trade) => terms(list.trades[trade].hints, trade, true)),
  );
});

/** A language may disown an English word that is one of its own, such as the French "pour". */
function termsFor(language: string): BuiltInTerm[] {
  const [own, english] = wordListsFor(language);
  const disowned = splitList(own.misleading.toLowerCase());
  const borrowed = english ? termsOfList(english).filter(({ text }) => !disowned.includes(text.toLowerCase())) : [];
  return termsOfList(own).concat(borrowed);
}

const namesTrade = ({ trade, isHint }: BuiltInTerm): boolean => trade !== null && !isHint;

/** The terms that give an activity its trades are the words in its name, or else its branch's words and its own hints. */
export const builtInTermsOf = perActivityAndLanguage((project, language) => {
  const finder = new WordFinder(termsFor(language));
  const nameOf = searchNamesOf(project);
  const byName = new Map<string, BuiltInTerm[]>();

  const inName = (name: string): BuiltInTerm[] => {
    let terms = byName.get(name);
    if (!terms) {
      const found = finder.find(name);
      byName.set(name, (terms = found.filter(found.some(namesTrade) ? namesTrade : ({ isHint }) => isHint)));
    }
    return terms;
  };
  const under = (wbsId: string | null): readonly BuiltInTerm[] =>
    wbsId === null ? [] : inBranch(nodesById(project).get(wbsId)!);
  const inBranch = oncePer(({ name, depth, parentId }: WbsNode): readonly BuiltInTerm[] => {
    const terms = depth < titleLevelsOf(project) ? [] : inName(searchForm(name).trim());
    return terms.some(namesTrade) ? terms : under(parentId);
  });
  return (activity): readonly BuiltInTerm[] => {
    const own = inName(nameOf(activity));
    if (own.length > 0 && !own[0].isHint) return own;
    const inherited = under(activity.wbsId);
    if (inherited.length === 0) return own;
    // A branch says whose "rough-in" it is. It cannot say that a slab under "Substation" is not concrete.
    const agrees = own.length === 0 || own.some((hint) => inherited.some(({ trade }) => trade === hint.trade));
    return agrees ? inherited : inherited.concat(own);
  };
});
