import type { Change, Comparison } from '../jobs/comparison';
import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { choiceTest } from './choice-tests';
import { choiceName } from './choices';
import type { FilterOptions } from './filter';
import { handOffOf, type HandOff } from './hand-off';
import { placeOfActivity } from './place';
import { doersOf, whoSourceOf } from './who';

/** What a look-ahead row says beyond the activity's own fields. Screens and exports share it. */
export interface RowFacts {
  /** The earlier version for removed work, and otherwise the open project. */
  project: Project;
  place: string;
  /** Empty when nobody is named. */
  who: string[];
  after: HandOff | null;
  /** The hand-off is late, or comes from outside the chosen trade. */
  showsAfter: boolean;
  change: Change | null;
}

export function projectOf(activity: Activity, project: Project, comparison: Comparison | null): Project {
  return comparison?.changeOf(activity)?.kind === 'removed' ? comparison.earlier : project;
}

/** Make it once for many rows. `language` names the trades, and may differ from that of the filter's word list. */
export function rowFactsOf(
  project: Project,
  { filter, referenceDay, comparison }: FilterOptions,
  language: string,
): (activity: Activity) => RowFacts {
  const source = whoSourceOf(project, filter);
  const doersIn = oncePer((owner: Project) => doersOf(owner, source, filter));
  const isChosen = choiceTest(project, filter);
  return (activity) => {
    const owner = projectOf(activity, project, comparison);
    const after = owner === project ? handOffOf(project, activity, referenceDay) : null;
    return {
      project: owner,
      place: placeOfActivity(owner, activity),
      who: Array.from(new Set(doersIn(owner)(activity).map(({ choice }) => choiceName(choice, language)))),
      after,
      showsAfter: after !== null && (after.isLate || !isChosen(after.activity)),
      change: comparison?.changeOf(activity) ?? null,
    };
  };
}
