import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import type { TradeRules } from '../trades/by-name';
import { OTHER_WORK } from '../trades/word-lists';
import { familyOf, type TradeChoices, type WhoSource } from './choices';
import { fieldOf, type Offer } from './offers';

const usualSourceOf = oncePer(({ activities }: Project): WhoSource => {
  const staffed = activities.reduce((count, { resourceIds }) => count + Number(resourceIds.length > 0), 0);
  return { kind: staffed > 0 && 2 * staffed >= activities.length ? 'resource' : 'trade' };
});

/** What the user last picked a trade from, if the project has it; else resources, if half the work has one; else names. */
export function whoSourceOf(project: Project, filter: TradeChoices & TradeRules): WhoSource {
  const { whoSource } = filter;
  const isOffered = whoSource && fieldOf(project, whoSource.kind, filter).offers.some(isFrom(whoSource));
  return isOffered ? whoSource : usualSourceOf(project);
}

function isFrom(source: WhoSource): (offer: Offer) => boolean {
  const family = familyOf(source);
  return ({ choice }) => choice.kind === source.kind && familyOf(choice) === family;
}

/** Those who do an activity according to one source, each once. None for Other work. */
export function doersOf(project: Project, source: WhoSource, rules: TradeRules): (activity: Activity) => Offer[] {
  const field = fieldOf(project, source.kind, rules);
  const isDoer = isFrom(source);
  return (activity) => {
    const doers: Offer[] = [];
    field.some(activity, (own) => {
      const offer = source.kind === 'group' ? own.parent : own;
      const isNobody = offer?.choice.kind === 'trade' && offer.choice.trade === OTHER_WORK;
      if (offer && !isNobody && isDoer(offer) && !doers.includes(offer)) doers.push(offer);
      return false;
    });
    return doers;
  };
}

/** Whether the filter leaves the work of just one of those that `whoSourceOf` names. */
export function isOneDoerPicked(project: Project, filter: TradeChoices & TradeRules): boolean {
  const family = familyOf(whoSourceOf(project, filter));
  return filter.choices.filter((choice) => familyOf(choice) === family).length === 1;
}
