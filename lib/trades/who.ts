import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import type { TradeRules } from './by-name';
import { choiceIndexOf, type ChoiceEntry } from './choice-index';
import { familyOf, type TradeChoice, type TradeChoices, type WhoSource } from './choices';
import { OTHER_WORK } from './word-lists';

const usualSourceOf = oncePer(({ activities }: Project): WhoSource => {
  const staffed = activities.reduce((count, { resourceIds }) => count + Number(resourceIds.length > 0), 0);
  return { kind: staffed > 0 && 2 * staffed >= activities.length ? 'resource' : 'trade' };
});

/** What the user last picked a trade from, if the project has it; else resources, if half the work has one; else names. */
export function whoSourceOf(project: Project, filter: TradeChoices & TradeRules): WhoSource {
  const { whoSource } = filter;
  const isPresent = whoSource && choiceIndexOf(project, whoSource.kind, filter).entries.some(isFrom(whoSource));
  return isPresent ? whoSource : usualSourceOf(project);
}

function isFrom(source: WhoSource): (entry: ChoiceEntry) => boolean {
  const family = familyOf(source);
  return ({ choice }) => choice.kind === source.kind && familyOf(choice) === family;
}

/** Gives those who do an activity according to one source, each once. Other work has none. */
export function doersOf(project: Project, source: WhoSource, rules: TradeRules): (activity: Activity) => ChoiceEntry[] {
  const index = choiceIndexOf(project, source.kind, rules);
  const isDoer = isFrom(source);
  return (activity) => {
    const doers: ChoiceEntry[] = [];
    index.some(activity, (own) => {
      const entry = source.kind === 'group' ? own.parent : own;
      const isNobody = entry?.choice.kind === 'trade' && entry.choice.trade === OTHER_WORK;
      if (entry && !isNobody && isDoer(entry) && !doers.includes(entry)) doers.push(entry);
      return false;
    });
    return doers;
  };
}

/** Gives the choice, where just one of those that `whoSourceOf` names is picked. */
export function onlyDoerPicked(project: Project, filter: TradeChoices & TradeRules): TradeChoice | null {
  const family = familyOf(whoSourceOf(project, filter));
  const picked = filter.choices.filter((choice) => familyOf(choice) === family);
  return picked.length === 1 ? picked[0] : null;
}
