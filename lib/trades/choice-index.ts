import { oncePer } from '../model/once-per';
import { projectIndex } from '../model/project-index';
import type { Activity, ActivityCode, Project } from '../model/schedule';
import { tradesByName, type TradeRules } from './by-name';
import { keyOfChoice, type TradeChoice } from './choices';
import { tradesOf } from './edits';
import { OTHER_WORK } from './word-lists';

/** A trade, resource, code value or branch that one project has. */
export interface ChoiceEntry {
  choice: TradeChoice;
  /** Picking a resource's group, or the value or branch above, takes this too. */
  parent: ChoiceEntry | null;
  /** Parents come before their children among the entries. */
  position: number;
}

/** Holds a project's choices of one kind, and which activities have each. */
export interface ChoiceIndex {
  entries: ChoiceEntry[];
  /** Tries the activity's own entries, without their parents. It makes no list, since it runs for every activity. */
  some(activity: Activity, test: (entry: ChoiceEntry) => boolean): boolean;
}

export function choiceIndexOf(project: Project, kind: TradeChoice['kind'], rules: TradeRules): ChoiceIndex {
  if (kind === 'trade') return tradeIndex(project, rules);
  if (kind === 'code') return codeIndex(project);
  return kind === 'resource' || kind === 'group' ? resourceIndex(project) : branchIndex(project);
}

/** Files list one resource under several ids, and a foreman who picks it must see the work of them all. */
class DistinctEntries {
  readonly entries: ChoiceEntry[] = [];
  private readonly byKey = new Map<string, ChoiceEntry>();

  add(choice: TradeChoice, parent: ChoiceEntry | null): ChoiceEntry {
    const key = keyOfChoice(choice);
    let entry = this.byKey.get(key);
    if (!entry) {
      this.byKey.set(key, (entry = { choice, parent, position: this.entries.length }));
      this.entries.push(entry);
    }
    return entry;
  }
}

function tradeIndex(project: Project, rules: TradeRules): ChoiceIndex {
  const list = new DistinctEntries();
  const byTrade = new Map(tradesOf(rules.edits).map((trade) => [trade, list.add({ kind: 'trade', trade }, null)]));
  const otherWork = list.add({ kind: 'trade', trade: OTHER_WORK }, null);
  const tradesOfActivity = tradesByName(project, rules);
  return {
    entries: list.entries,
    some: (activity, test) => {
      const trades = tradesOfActivity(activity);
      return trades.length === 0 ? test(otherWork) : someOf(trades, byTrade, test);
    },
  };
}

const resourceIndex = oncePer((project: Project): ChoiceIndex => {
  const list = new DistinctEntries();
  const byId = new Map<string, ChoiceEntry>();
  project.resources.forEach(({ id, name, trade: group }) => {
    const parent = group ? list.add({ kind: 'group', name: group }, null) : null;
    byId.set(id, list.add({ kind: 'resource', name, group }, parent));
  });
  return { entries: list.entries, some: ({ resourceIds }, test) => someOf(resourceIds, byId, test) };
});

/** A text field may give each activity a value of its own, so this joins no keys. */
const codeIndex = projectIndex(({ activities }) => {
  const entries: ChoiceEntry[] = [];
  const byCode = new Map<ActivityCode, ChoiceEntry>();
  const children = new Map<ChoiceEntry | string, Map<string, ChoiceEntry>>();
  const entryAt = (type: string, path: string[]): ChoiceEntry => {
    const parent = path.length > 1 ? entryAt(type, path.slice(0, -1)) : null;
    const value = path[path.length - 1];
    let siblings = children.get(parent ?? type);
    if (!siblings) children.set(parent ?? type, (siblings = new Map()));
    let entry = siblings.get(value);
    if (!entry) {
      siblings.set(value, (entry = { choice: { kind: 'code', type, path }, parent, position: entries.length }));
      entries.push(entry);
    }
    return entry;
  };
  const add = ({ codes }: Activity): void => {
    for (let i = 0; i < codes.length; i++) {
      if (byCode.has(codes[i])) continue;
      const { type, value, parents } = codes[i];
      byCode.set(codes[i], entryAt(type, parents ? [...parents, value] : [value]));
    }
  };
  const finish = (): ChoiceIndex => ({ entries, some: ({ codes }, test) => someOf(codes, byCode, test) });
  return { items: activities, add, finish };
});

const branchIndex = oncePer((project: Project): ChoiceIndex => {
  const paths = new Map<string | null, string[]>([[null, []]]);
  const uses = new Map<string, number>();
  const keys = project.wbs.map(({ id, parentId, name, code }) => {
    const path = paths.get(parentId)!.concat(name || code);
    const key = path.join('\0');
    paths.set(id, path);
    uses.set(key, (uses.get(key) ?? 0) + 1);
    return key;
  });
  const entries: ChoiceEntry[] = [];
  const byId = new Map<string | null, ChoiceEntry>();
  project.wbs.forEach(({ id, parentId, code }, position) => {
    const choice: TradeChoice = {
      kind: 'branch',
      path: paths.get(id)!,
      ...(uses.get(keys[position])! > 1 && { code }),
    };
    entries.push({ choice, parent: byId.get(parentId) ?? null, position });
    byId.set(id, entries[position]);
  });
  return { entries, some: ({ wbsId }, test) => wbsId !== null && test(byId.get(wbsId)!) };
});

function someOf<Key>(
  keys: readonly Key[],
  entries: Map<Key, ChoiceEntry>,
  test: (entry: ChoiceEntry) => boolean,
): boolean {
  for (let i = 0; i < keys.length; i++) if (test(entries.get(keys[i])!)) return true;
  return false;
}
