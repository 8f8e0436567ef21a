import { oncePer } from '../model/once-per';
import type { Activity, ActivityCode, Project } from '../model/schedule';
import { tradesByName, type TradeRules } from '../trades/by-name';
import { tradesOf } from '../trades/edits';
import { OTHER_WORK } from '../trades/word-lists';
import { keyOfChoice, type TradeChoice } from './choices';

/** A choice that one project has. */
export interface Offer {
  choice: TradeChoice;
  /** A resource's group, or the value or branch above. Picking that takes this too. */
  parent: Offer | null;
  /** Its place among the field's offers, where parents come first. */
  index: number;
  /** Kept by the picker's search. */
  searchText?: string;
}

/** One way of picking work: by name, resource, code or branch. */
export interface Field {
  offers: Offer[];
  /** Tries the activity's own offers, without their parents. It makes no list, since it runs for every activity. */
  some(activity: Activity, test: (offer: Offer) => boolean): boolean;
}

export function fieldOf(project: Project, kind: TradeChoice['kind'], rules: TradeRules): Field {
  if (kind === 'trade') return tradeField(project, rules);
  if (kind === 'code') return codeField(project);
  return kind === 'resource' || kind === 'group' ? resourceField(project) : branchField(project);
}

/** Files list one resource under several ids, and a foreman who picks it must see the work of them all. */
class DistinctOffers {
  readonly offers: Offer[] = [];
  private readonly byKey = new Map<string, Offer>();

  add(choice: TradeChoice, parent: Offer | null): Offer {
    const key = keyOfChoice(choice);
    let offer = this.byKey.get(key);
    if (!offer) {
      this.byKey.set(key, (offer = { choice, parent, index: this.offers.length }));
      this.offers.push(offer);
    }
    return offer;
  }
}

function tradeField(project: Project, rules: TradeRules): Field {
  const list = new DistinctOffers();
  const byTrade = new Map(tradesOf(rules.edits).map((trade) => [trade, list.add({ kind: 'trade', trade }, null)]));
  const otherWork = list.add({ kind: 'trade', trade: OTHER_WORK }, null);
  const tradesOfActivity = tradesByName(project, rules);
  return {
    offers: list.offers,
    some: (activity, test) => {
      const trades = tradesOfActivity(activity);
      return trades.length === 0 ? test(otherWork) : someOf(trades, byTrade, test);
    },
  };
}

const resourceField = oncePer((project: Project): Field => {
  const list = new DistinctOffers();
  const byId = new Map<string, Offer>();
  project.resources.forEach(({ id, name, trade: group }) => {
    const parent = group ? list.add({ kind: 'group', name: group }, null) : null;
    byId.set(id, list.add({ kind: 'resource', name, group }, parent));
  });
  return { offers: list.offers, some: ({ resourceIds }, test) => someOf(resourceIds, byId, test) };
});

/** Filled an activity at a time. A text field may give each activity a value of its own, so it joins no keys. */
export const codeIndexOf = oncePer((_: Project) => {
  const offers: Offer[] = [];
  const byCode = new Map<ActivityCode, Offer>();
  const children = new Map<Offer | string, Map<string, Offer>>();
  const offerOf = (type: string, path: string[]): Offer => {
    const parent = path.length > 1 ? offerOf(type, path.slice(0, -1)) : null;
    const value = path[path.length - 1];
    let siblings = children.get(parent ?? type);
    if (!siblings) children.set(parent ?? type, (siblings = new Map()));
    let offer = siblings.get(value);
    if (!offer) {
      siblings.set(value, (offer = { choice: { kind: 'code', type, path }, parent, index: offers.length }));
      offers.push(offer);
    }
    return offer;
  };
  const add = ({ codes }: Activity): void => {
    for (let i = 0; i < codes.length; i++) {
      if (byCode.has(codes[i])) continue;
      const { type, value, parents } = codes[i];
      byCode.set(codes[i], offerOf(type, parents ? [...parents, value] : [value]));
    }
  };
  return { offers, byCode, add };
});

const codeField = oncePer((project: Project): Field => {
  const { offers, byCode, add } = codeIndexOf(project);
  project.activities.forEach(add);
  return { offers, some: ({ codes }, test) => someOf(codes, byCode, test) };
});

const branchField = oncePer((project: Project): Field => {
  const paths = new Map<string | null, string[]>([[null, []]]);
  const uses = new Map<string, number>();
  const keys = project.wbs.map(({ id, parentId, name, code }) => {
    const path = paths.get(parentId)!.concat(name || code);
    const key = path.join('\0');
    paths.set(id, path);
    uses.set(key, (uses.get(key) ?? 0) + 1);
    return key;
  });
  const offers: Offer[] = [];
  const byId = new Map<string | null, Offer>();
  project.wbs.forEach(({ id, parentId, code }, index) => {
    const choice: TradeChoice = { kind: 'branch', path: paths.get(id)!, ...(uses.get(keys[index])! > 1 && { code }) };
    offers.push({ choice, parent: byId.get(parentId) ?? null, index });
    byId.set(id, offers[index]);
  });
  return { offers, some: ({ wbsId }, test) => wbsId !== null && test(byId.get(wbsId)!) };
});

function someOf<Key>(keys: readonly Key[], offers: Map<Key, Offer>, test: (offer: Offer) => boolean): boolean {
  for (let i = 0; i < keys.length; i++) if (test(offers.get(keys[i])!)) return true;
  return false;
}
