import { projectOf, type Change } from '../changes/comparison';
import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { choiceName } from '../trades/choices';
import { choiceTest } from '../trades/chosen-work';
import { doersOf, whoSourceOf } from '../trades/who';
import type { FilterOptions } from './filter';
import { createHandOffFinder, type HandOff } from './hand-off';
import { placeOfActivity } from './place';

/** A look-ahead row says this beyond the activity's own fields, on screen and in every export. */
export interface RowFacts {
  /** Removed work belongs to the earlier file, and all else to the open one. */
  project: Project;
  place: string;
  who: string[];
  after: HandOff | null;
  /** With no trade picked nearly every row waits on something, so only a late hand-off is worth its line. */
  showsAfter: boolean;
  change: Change | null;
}

/** Make it once for many rows. `dialect` names the trades, and may differ from the language of the filter's word list. */
export function rowFactsOf(
  project: Project,
  { filter, referenceDay, comparison }: FilterOptions,
  dialect: string,
): (activity: Activity) => RowFacts {
  const source = whoSourceOf(project, filter);
  const doersIn = oncePer((owner: Project) => doersOf(owner, source, filter));
  const hasChoices = filter.choices.length > 0;
  const handOffOf = createHandOffFinder(project, referenceDay, hasChoices ? choiceTest(project, filter) : () => false);
  return (activity) => {
    const owner = projectOf(activity, project, comparison);
    const after = owner === project ? handOffOf(activity) : null;
    return {
      project: owner,
      place: placeOfActivity(owner, activity),
      who: Array.from(new Set(doersIn(owner)(activity).map(({ choice }) => choiceName(choice, dialect)))),
      after,
      showsAfter: after !== null && (after.isLate || hasChoices),
      change: comparison?.changeOf(activity) ?? null,
    };
  };
}
