import { oncePer } from '../model/once-per';
import { perActivityAndLanguage } from '../model/project-index';
import type { WbsNode } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { titleLevelsOf } from '../model/title-branches';
import { nodesById } from '../model/wbs-path';
import { WordFinder } from './word-finder';
import { termsIn, wordListsFor } from './word-lists';

/** Whether an activity lies under a branch that is named for procurement, submittals or long-lead items. */
export const paperworkTest = perActivityAndLanguage((project, language) => {
  const [paperwork, siteWork] = (['paperwork', 'notPaperwork'] as const).map(
    (field) => new WordFinder(wordListsFor(language).flatMap((list) => termsIn(list, list[field]))),
  );
  const isUnder = (id: string | null): boolean => id !== null && isPaperwork(nodesById(project).get(id)!);
  const isPaperwork = oncePer(({ name, depth, parentId }: WbsNode): boolean => {
    const text = searchForm(name);
    if (depth < titleLevelsOf(project) || siteWork.find(text).length > 0) return false;
    return paperwork.find(text).length > 0 || isUnder(parentId);
  });
  return ({ wbsId }) => isUnder(wbsId);
});
