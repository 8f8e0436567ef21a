import type { Activity, Project } from '../model/schedule';
import { searchForm } from '../model/search-form';
import { choiceTest, offersFor, type Picks } from './choice-tests';
import { familyOf, isByName, keyOfChoice, type TradeChoice } from './choices';
import { filterActivities } from './filter';
import { sortedByLabel } from './label-order';
import { lookAheadOf, type LookAheadOptions } from './look-ahead';
import { countsOf, hintOf, labelOf, listsInUse, LONG_LIST, type OfferList } from './offer-lists';
import { fieldOf, type Field, type Offer } from './offers';
import { textMatcher } from './search';

export interface TradeOption {
  /** Toggle this to tick or untick the option. */
  choice: TradeChoice;
  isOn: boolean;
  /** The choice that leaves this branch out, while it does. */
  leftOutBy: TradeChoice | null;
  label: string;
  hint: string;
  /** How many rows it gives, under the choices of the other families. */
  count: number;
}

export interface TradeSection extends OfferList {
  /** For the rows in view. A large job has tens of thousands of offers. */
  optionOf(offer: Offer): TradeOption;
}

/** What the look-ahead, with its overdue work, or else the activity list would show with no trade picked. */
export function pickableRows(project: Project, options: LookAheadOptions, isLookAhead: boolean): readonly Activity[] {
  const filter = { ...options.filter, choices: [] };
  if (isLookAhead) return lookAheadOf(project, { ...options, filter, isOverdueOpen: true }).listed;
  return filterActivities(project, filter, options.referenceDay, options.comparison);
}

/** Everything that the project's work can be picked by. `rows` are those that would be listed with nothing picked. */
export function tradeSectionsOf(project: Project, rows: readonly Activity[], picks: Picks): TradeSection[] {
  const rowsUnder = rowCache(project, rows, picks);
  const sectionsOf = (kind: TradeChoice['kind']): TradeSection[] => {
    const field = fieldOf(project, kind, picks);
    // A choice from an earlier update may be spelled otherwise than the offer that it stands for.
    const held = new Map(
      picks.choices.flatMap((choice) => offersFor(field)(choice).map((offer) => [offer, choice] as const)),
    );
    const countsBeside = (offer: Offer, own?: TradeChoice): Int32Array =>
      countsOf(field, rowsUnder(familyOf(offer.choice), own));
    const optionOf = (offer: Offer): TradeOption => {
      const own = held.get(offer);
      const leftOutBy = own?.kind === 'leftOut' ? own : undefined;
      return {
        choice: own && !leftOutBy ? own : offer.choice,
        isOn: own !== leftOutBy,
        leftOutBy: leftOutBy ?? null,
        label: labelOf(offer, picks.language),
        hint: hintOf(offer),
        count: countsBeside(offer, leftOutBy)[offer.index],
      };
    };
    const lists = kind === 'trade' ? [tradeList(field, picks.language)] : listsInUse(project)(field);
    return lists.map((list) => {
      const offers = kind === 'branch' ? list.offers : emptyLast(list.offers, countsBeside(list.offers[0]));
      return { ...list, offers, optionOf };
    });
  };

  const staff = sectionsOf('resource').sort((a, b) => Number(b.kind === 'group') - Number(a.kind === 'group'));
  const codes = sectionsOf('code');
  const isLong = ({ offers }: TradeSection): boolean => offers.length > LONG_LIST;
  return [
    ...sectionsOf('trade'),
    ...staff,
    ...codes.filter((one) => !isLong(one)),
    ...sectionsOf('branch'),
    ...codes.filter(isLong),
  ];
}

/** The rows under the choices that still narrow them once one of this family is ticked. That ends its own leaving out. */
function rowCache(
  project: Project,
  rows: readonly Activity[],
  picks: Picks,
): (family: string, leftOutBy?: TradeChoice) => readonly Activity[] {
  const known = new Map<string, readonly Activity[]>([['', rows]]);
  return (family, leftOutBy) => {
    const choices = picks.choices.filter((choice) => choice !== leftOutBy && familyOf(choice) !== family);
    const key = choices.map(keyOfChoice).join('\n');
    if (!known.has(key)) known.set(key, rows.filter(choiceTest(project, { ...picks, choices })));
    return known.get(key)!;
  };
}

/** Every trade is offered, also one without work, since the user may give it words. Other work comes last. */
function tradeList({ offers }: Field, language: string): OfferList {
  const named = offers.filter(({ choice }) => isByName(choice));
  const sorted = sortedByLabel(named, (offer) => labelOf(offer, language));
  return { kind: 'trade', codeType: '', offers: sorted.concat(offers.filter((offer) => !named.includes(offer))) };
}

function emptyLast(offers: Offer[], counts: Int32Array): Offer[] {
  return offers.filter(({ index }) => counts[index] > 0).concat(offers.filter(({ index }) => counts[index] === 0));
}

/** By their label and their hint, in any word order. */
export function searchedOffers(offers: Offer[], query: string, language: string): Offer[] {
  const matches = textMatcher(query);
  if (!matches) return offers;
  return offers.filter((offer) =>
    matches((offer.searchText ??= searchForm(`${labelOf(offer, language)}\n${hintOf(offer)}`))),
  );
}
