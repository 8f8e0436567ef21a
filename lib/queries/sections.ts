import { projectOf } from '../changes/comparison';
import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { choiceIndexOf } from '../trades/choice-index';
import { choiceName, familyOf, keyOfChoice, type TradeChoice, type WhoSource } from '../trades/choices';
import { takenBy } from '../trades/chosen-work';
import { doersOf } from '../trades/who';
import { OTHER_WORK, tradeName } from '../trades/word-lists';
import { sortedByLabel } from './label-order';
import type { BlockKind, LookAhead, LookAheadOptions, WorkList } from './look-ahead';

export interface LookAheadSection {
  name: string;
  isOtherWork: boolean;
  lookAhead: LookAhead;
  /** They have this section's trade picked, so that After shows the hand-offs from other sections. */
  options: LookAheadOptions;
}

const BLOCKS: BlockKind[] = ['inWeeks', 'carriedOver', 'overdue', 'movedOut'];
const none = (): WorkList => ({ site: [], paperwork: [] });

/** A look-ahead for each trade, resource, group or code value, by name and with Other work last. A row may be in several. */
export function splitLookAhead(
  project: Project,
  whole: LookAhead,
  options: LookAheadOptions,
  by: WhoSource,
  dialect: string,
): LookAheadSection[] {
  const { filter, comparison } = options;
  const family = familyOf(by);
  const picked = filter.choices.filter((choice) => familyOf(choice) === family);
  const otherChoices = filter.choices.filter((choice) => !picked.includes(choice));

  const sections = new Map<string, LookAheadSection>();
  const sectionOf = (choice: TradeChoice | null): LookAheadSection => {
    const key = choice ? keyOfChoice(choice) : '';
    if (!sections.has(key)) {
      const choices = choice ? [...otherChoices, choice] : filter.choices;
      const weeks = whole.weeks.map(({ firstDay }) => ({ firstDay, ...none() }));
      sections.set(key, {
        name: choice ? choiceName(choice, dialect) : tradeName(OTHER_WORK, dialect),
        isOtherWork: choice === null,
        lookAhead: { ...whole, weeks, inWeeks: none(), carriedOver: none(), overdue: none(), movedOut: none() },
        options: { ...options, filter: { ...filter, choices } },
      });
    }
    return sections.get(key)!;
  };

  // Picking the electricians must not bring a section for the plumbers who share a row with them.
  const choicesIn = oncePer((owner: Project) => {
    const doersOfActivity = doersOf(owner, by, filter);
    const taken = takenBy(owner, choiceIndexOf(owner, by.kind, filter), picked);
    return (activity: Activity): TradeChoice[] => {
      const doers = doersOfActivity(activity);
      const wanted = doers.filter(({ position }) => taken[position] === 1);
      return (wanted.length > 0 ? wanted : doers).map(({ choice }) => choice);
    };
  });
  const sectionsOf = oncePer((activity: Activity) => {
    const choices = choicesIn(projectOf(activity, project, comparison))(activity);
    return choices.length > 0 ? choices.map(sectionOf) : [sectionOf(null)];
  });
  const deal = (listOf: (lookAhead: LookAhead) => WorkList): void => {
    for (const part of ['site', 'paperwork'] as const) {
      listOf(whole)[part].forEach((one) =>
        sectionsOf(one).forEach(({ lookAhead }) => listOf(lookAhead)[part].push(one)),
      );
    }
  };

  BLOCKS.forEach((kind) => deal((lookAhead) => lookAhead[kind]));
  whole.weeks.forEach((_, week) => deal(({ weeks }) => weeks[week]));
  const sorted = sortedByLabel(Array.from(sections.values()), ({ name }) => name);
  return [...sorted.filter(({ isOtherWork }) => !isOtherWork), ...sorted.filter(({ isOtherWork }) => isOtherWork)];
}
