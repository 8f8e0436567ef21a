import { earlierNameOf, projectOf } from '../changes/comparison';
import type { ChangeGroup, Slippage } from '../changes/slippage';
import type { Activity, Project } from '../model/schedule';
import type { Day } from '../model/wall-time';
import type { ActivityFilter, FilterOptions } from '../queries/filter';
import { sortedByLabel } from '../queries/label-order';
import { placeOfActivity } from '../queries/place';
import { choiceName } from '../trades/choices';
import { doersOf, whoSourceOf } from '../trades/who';
import { OTHER_WORK, tradeName } from '../trades/word-lists';
import { changeText, headText } from './changes';
import { joinParts, oneLine } from './plain-text';
import { activityDatesText } from './spans';
import type { MessageKey, Wording } from './wording';

/** The first few heads hold most of the later starts, and the rest are among the other moves. */
const HEADS_SHOWN = 5;

/** The screen and the command both list these parts. */
export interface ChangePart {
  kind: ChangeGroup | 'heads' | 'due';
  title: string;
  count: number;
  /** A head's sentence stands over its followers, and a trade's name over its work. Other parts have one group, with no heading. */
  groups: { heading: string; activities: Activity[] }[];
}

export interface ChangeRowText {
  name: string;
  place: string;
  dates: string;
  change: string;
  was: string;
}

const TITLES: Record<ChangePart['kind'], MessageKey> = {
  milestones: 'flag.milestonesOnly',
  heads: 'changes.heads',
  due: 'changes.due',
  new: 'changes.kind.new',
  earlier: 'changes.kind.earlier',
  otherMoves: 'changes.kind.otherMoves',
  done: 'changes.kind.done',
  removed: 'changes.kind.removed',
};

export function changePartsOf(
  project: Project,
  { groups, heads, due }: Slippage,
  { comparison, filter, today }: Omit<FilterOptions, 'referenceDay'> & { today: Day },
  wording: Wording,
): { parts: ChangePart[]; rowOf(activity: Activity): ChangeRowText } {
  const parts = (Object.keys(TITLES) as ChangePart['kind'][]).map((kind): ChangePart => {
    const title = wording.t(TITLES[kind]);
    if (kind === 'due')
      return {
        kind,
        title,
        count: due?.unfinished.length ?? 0,
        groups: byDoer(project, due?.unfinished ?? [], filter, wording),
      };
    if (kind !== 'heads')
      return { kind, title, count: groups[kind].length, groups: [{ heading: '', activities: groups[kind] }] };
    const shown = heads
      .slice(0, HEADS_SHOWN)
      .map((head) => ({ heading: headText(wording, project, head), activities: head.followers }));
    return { kind, title, count: shown.length, groups: shown };
  });

  const line = (texts: string[]): string => joinParts(texts.map(oneLine), wording.isRightToLeft);
  const rowOf = (activity: Activity): ChangeRowText => {
    const change = comparison!.changeOf(activity);
    const before = change?.kind === 'moved' ? comparison!.earlierOf(activity) : null;
    const was = line([
      earlierNameOf(comparison!, activity) ?? '',
      before ? activityDatesText(wording, before, today) : '',
    ]);
    return {
      name: oneLine(activity.name || activity.code),
      place: line([activity.code, placeOfActivity(projectOf(activity, project, comparison), activity)]),
      dates: activityDatesText(wording, activity, today),
      change: change ? changeText(wording, change, activity) : '',
      was: was && wording.t('changes.was', { earlier: was }),
    };
  };
  return { parts: parts.filter(({ count }) => count > 0), rowOf };
}

/** Work that trades share stands under each of them. The user's own trade comes first. */
function byDoer(
  project: Project,
  activities: Activity[],
  filter: ActivityFilter,
  { dialect }: Wording,
): ChangePart['groups'] {
  const doersOfActivity = doersOf(project, whoSourceOf(project, filter), filter);
  const byName = new Map<string, Activity[]>();
  for (const activity of activities) {
    const names = doersOfActivity(activity).map(({ choice }) => oneLine(choiceName(choice, dialect)));
    for (const heading of names.length > 0 ? names : [tradeName(OTHER_WORK, dialect)]) {
      if (!byName.has(heading)) byName.set(heading, []);
      byName.get(heading)!.push(activity);
    }
  }
  const picked = filter.choices.map((choice) => oneLine(choiceName(choice, dialect)));
  return sortedByLabel(Array.from(byName), ([heading]) => heading)
    .map(([heading, own]) => ({ heading, activities: own }))
    .sort((a, b) => Number(picked.includes(b.heading)) - Number(picked.includes(a.heading)));
}
