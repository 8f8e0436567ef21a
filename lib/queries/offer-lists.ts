import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { ownNameOf, shortChoiceName, type TradeChoice } from './choices';
import { sortedByLabel } from './label-order';
import type { Field, Offer } from './offers';
import { PATH_SEPARATOR } from './place';

/** The offers under one heading of the picker. */
export interface OfferList {
  kind: Exclude<TradeChoice['kind'], 'leftOut'>;
  /** Set for codes, which have a list per type. */
  codeType: string;
  offers: Offer[];
}

/** Nobody scrolls through more. Such a list is searched, and is not worth the time to sort. */
export const LONG_LIST = 500;

export function labelOf({ choice }: Offer, language: string): string {
  return shortChoiceName(choice, language);
}

/** The group of a resource, or what lies above a branch or a code value. */
export function hintOf({ choice, parent }: Offer): string {
  if (parent === null) return '';
  return 'path' in choice ? choice.path.slice(0, -1).join(PATH_SEPARATOR) : ownNameOf(parent.choice);
}

/** Counts activities by the offers' index. One counts once, however many of an offer's children it has. */
class Tally {
  private readonly counts: Int32Array;
  private readonly lastCounted: Int32Array;
  private row = 0;

  constructor(
    private readonly field: Field,
    private readonly activities: readonly Activity[],
  ) {
    this.counts = new Int32Array(field.offers.length);
    this.lastCounted = new Int32Array(field.offers.length).fill(-1);
  }

  /** Goes on from where it stopped, so a long count can run in slices. */
  countUpTo(end: number): Int32Array {
    for (; this.row < end; this.row++) this.field.some(this.activities[this.row], this.add);
    return this.counts;
  }

  private readonly add = (own: Offer): boolean => {
    const { counts, lastCounted, row } = this;
    for (let offer: Offer | null = own; offer && lastCounted[offer.index] !== row; offer = offer.parent) {
      lastCounted[offer.index] = row;
      counts[offer.index]++;
    }
    return false;
  };
}

export const tallyOf = oncePer((field: Field) => oncePer((rows: readonly Activity[]) => new Tally(field, rows)));

export function countsOf(field: Field, rows: readonly Activity[]): Int32Array {
  return tallyOf(field)(rows).countUpTo(rows.length);
}

/** The offers that some activity has. Branches keep the outline's order, and the rest go by name. */
export const listsInUse = oncePer((project: Project) =>
  oncePer((field: Field): OfferList[] => {
    const uses = countsOf(field, project.activities);
    const lists = new Map<string, OfferList>();
    field.offers.forEach((offer) => {
      if (uses[offer.index] === 0) return;
      const { choice } = offer;
      const codeType = choice.kind === 'code' ? choice.type : '';
      const key = choice.kind === 'code' ? codeType : choice.kind;
      if (!lists.has(key)) lists.set(key, { kind: choice.kind as OfferList['kind'], codeType, offers: [] });
      lists.get(key)!.offers.push(offer);
    });
    return Array.from(lists.values(), (list) =>
      list.kind === 'branch' || list.offers.length > LONG_LIST
        ? list
        : { ...list, offers: sortedByLabel(list.offers, sortName) },
    );
  }),
);

/** A code value follows its parent. */
function sortName({ choice }: Offer): string {
  return 'path' in choice ? choice.path.join('\0') : ownNameOf(choice);
}
