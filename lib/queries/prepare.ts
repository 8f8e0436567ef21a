import type { Pacer } from '../io/pacer';
import type { Project } from '../model/schedule';
import { prepareTrades } from '../trades/by-name';
import { activitiesByName } from '../trades/row-names';
import { NO_FILTER } from './filter';
import { linksBySuccessor } from './hand-off';
import { daysOf } from './look-ahead';
import { listsInUse, tallyOf } from './offer-lists';
import { codeIndexOf, fieldOf } from './offers';
import { searchTextsOf } from './search';

/** Builds in slices the indexes behind the look-ahead's rows. */
export async function prepareRows(versions: Project[], language: string, pacer: Pacer): Promise<void> {
  for (const project of versions) {
    await prepareTrades(project, language, pacer);
    await pacer.each(project.activities, codeIndexOf(project).add);
    for (const buildIndex of [daysOf, activitiesByName, linksBySuccessor]) {
      buildIndex(project);
      await pacer.step();
    }
  }
}

/** Also those that the search and the picker would build during their first taps. */
export async function prepareQueries(versions: Project[], language: string, pacer: Pacer): Promise<void> {
  await prepareRows(versions, language, pacer);
  const [project] = versions;
  await pacer.each(project.activities, searchTextsOf(project));
  for (const kind of ['resource', 'code', 'branch'] as const) {
    await pacer.step();
    const field = fieldOf(project, kind, NO_FILTER);
    const tally = tallyOf(field)(project.activities);
    await pacer.each(project.activities, (_, row) => tally.countUpTo(row + 1));
    listsInUse(project)(field);
  }
}
