import { searchForm } from '../model/search-form';

/** Puts "Level 2" before "Level 10" without a collator, which is slow per row on a phone. */
export function sortedByLabel<Item>(items: readonly Item[], labelOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, key: searchForm(labelOf(item)).replace(/\d+/g, (digits) => digits.padStart(9, '0')) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
