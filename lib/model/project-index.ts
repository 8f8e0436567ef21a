import type { Pacer } from '../io/pacer';
import { oncePer } from './once-per';
import type { Activity, Project } from './schedule';

// What takes a pass over a whole project is declared here. Declaring it is all that it takes to have it prepared in
// slices, and nobody can see it half built.

type Preparation = (project: Project, language: string, pacer: Pacer) => Promise<void>;

/** An index comes after those that it imports, and so after those that it needs. */
const preparations: Preparation[] = [];

export interface IndexBuilder<Item, Index> {
  items: readonly Item[];
  add(item: Item): void;
  finish(): Index;
}

/** Declares an index that is built an item at a time. Whatever is not prepared by its first use is built then. */
export function projectIndex<Item, Index>(
  begin: (project: Project) => IndexBuilder<Item, Index>,
): (project: Project) => Index {
  const buildOf = oncePer((project: Project) => {
    const { items, add, finish } = begin(project);
    let added = 0;
    const addUpTo = (end: number): void => {
      while (added < end) add(items[added++]);
    };
    return { items, addUpTo, finish };
  });
  const indexOf = oncePer((project: Project): Index => {
    const { items, addUpTo, finish } = buildOf(project);
    addUpTo(items.length);
    return finish();
  });
  preparations.push(async (project, _, pacer) => {
    const { items, addUpTo } = buildOf(project);
    await pacer.each(items, (__, place) => addUpTo(place + 1));
    indexOf(project);
  });
  return indexOf;
}

type ValueOf<Value> = (activity: Activity) => Value;

/** Declares a value of each activity. One that is not prepared is worked out alone, when it is asked for. */
export function perActivity<Value>(begin: (project: Project) => ValueOf<Value>): (project: Project) => ValueOf<Value> {
  const valuesOf = oncePer((project: Project) => remembered(project, begin(project)));
  preparations.push((project, _, pacer) => pacer.each(project.activities, valuesOf(project)));
  return valuesOf;
}

/** Does the same for a value that depends on the language of the word lists. */
export function perActivityAndLanguage<Value>(
  begin: (project: Project, language: string) => ValueOf<Value>,
): (project: Project, language: string) => ValueOf<Value> {
  const byLanguage = oncePer((_: Project) => new Map<string, ValueOf<Value>>());
  const valuesOf = (project: Project, language: string): ValueOf<Value> => {
    const known = byLanguage(project);
    if (!known.has(language)) known.set(language, remembered(project, begin(project, language)));
    return known.get(language)!;
  };
  preparations.push((project, language, pacer) => pacer.each(project.activities, valuesOf(project, language)));
  return valuesOf;
}

function remembered<Value>({ wbs, activities }: Project, valueOf: ValueOf<Value>): ValueOf<Value> {
  const values = new Array<Value>(wbs.length + activities.length);
  return (activity) => (values[activity.sortOrder] ??= valueOf(activity));
}

/** Builds every declared index in slices, so that no later tap has to. */
export async function prepareIndexes(projects: Project[], language: string, pacer: Pacer): Promise<void> {
  for (const project of projects) for (const prepare of preparations) await prepare(project, language, pacer);
}

/** Declares an index of the items that share each key. */
export function groupedBy<Item>(
  itemsOf: (project: Project) => readonly Item[],
  keyIn: (project: Project) => (item: Item) => string | null,
): (project: Project) => ReadonlyMap<string | null, readonly Item[]> {
  return projectIndex((project) => {
    const groups = new Map<string | null, Item[]>();
    const keyOf = keyIn(project);
    const add = (item: Item): void => {
      const key = keyOf(item);
      const group = groups.get(key);
      if (group) group.push(item);
      else groups.set(key, [item]);
    };
    return { items: itemsOf(project), add, finish: () => groups };
  });
}
