import { oncePer } from '../model/once-per';
import { projectIndex, type IndexBuilder } from '../model/project-index';
import type { Activity } from '../model/schedule';
import { PATH_SEPARATOR } from '../model/wbs-path';
import { NO_FILTER } from '../queries/filter';
import { sortedByLabel } from '../queries/label-order';
import { choiceIndexOf, type ChoiceEntry, type ChoiceIndex } from '../trades/choice-index';
import { ownNameOf, type TradeChoice } from '../trades/choices';

/** Its entries stand under one heading of the picker. */
export interface ChoiceList {
  kind: Exclude<TradeChoice['kind'], 'leftOut'>;
  /** Codes have a list for each type, and for the other kinds this is empty. */
  codeType: string;
  entries: ChoiceEntry[];
}

/** Nobody scrolls through more. Such a list is searched, and is not worth the time to sort. */
export const LONG_LIST = 500;

/** Names a resource's group, or what lies above a branch or a code value. */
export function hintOf({ choice, parent }: ChoiceEntry): string {
  if (parent === null) return '';
  return 'path' in choice ? choice.path.slice(0, -1).join(PATH_SEPARATOR) : ownNameOf(parent.choice);
}

/** Counts activities by each entry's position. One counts once, however many of an entry's children it has. */
function counter(index: ChoiceIndex, items: readonly Activity[]): IndexBuilder<Activity, Int32Array> {
  const counts = new Int32Array(index.entries.length);
  const lastCounted = new Int32Array(index.entries.length).fill(-1);
  let row = 0;
  const count = (own: ChoiceEntry): boolean => {
    for (let entry: ChoiceEntry | null = own; entry && lastCounted[entry.position] !== row; entry = entry.parent) {
      lastCounted[entry.position] = row;
      counts[entry.position]++;
    }
    return false;
  };
  const add = (activity: Activity): void => {
    row = activity.sortOrder;
    index.some(activity, count);
  };
  return { items, add, finish: () => counts };
}

export const countsOf = oncePer((index: ChoiceIndex) =>
  oncePer((rows: readonly Activity[]) => {
    const { add, finish } = counter(index, rows);
    rows.forEach(add);
    return finish();
  }),
);

const usageOf = (kind: TradeChoice['kind']) =>
  projectIndex((project) => {
    const index = choiceIndexOf(project, kind, NO_FILTER);
    const counting = counter(index, project.activities);
    return { ...counting, finish: () => ({ counts: counting.finish(), lists: listsInUse(index, counting.finish()) }) };
  });

/** What the whole project uses of each kind, and how often. */
export const USAGE = { resource: usageOf('resource'), code: usageOf('code'), branch: usageOf('branch') };

/** Branches keep the outline's order, and the rest go by name. */
function listsInUse({ entries }: ChoiceIndex, uses: Int32Array): ChoiceList[] {
  const lists = new Map<string, ChoiceList>();
  entries.forEach((entry) => {
    if (uses[entry.position] === 0) return;
    const { choice } = entry;
    const codeType = choice.kind === 'code' ? choice.type : '';
    const key = choice.kind === 'code' ? codeType : choice.kind;
    if (!lists.has(key)) lists.set(key, { kind: choice.kind as ChoiceList['kind'], codeType, entries: [] });
    lists.get(key)!.entries.push(entry);
  });
  return Array.from(lists.values(), (list) =>
    list.kind === 'branch' || list.entries.length > LONG_LIST
      ? list
      : { ...list, entries: sortedByLabel(list.entries, sortName) },
  );
}

/** A code value follows its parent. */
function sortName({ choice }: ChoiceEntry): string {
  return 'path' in choice ? choice.path.join('\0') : ownNameOf(choice);
}
