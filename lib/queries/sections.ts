import { oncePer } from '../model/once-per';
import type { Activity, Project } from '../model/schedule';
import { OTHER_WORK, tradeName } from '../trades/word-lists';
import { takenBy } from './choice-tests';
import { choiceName, familyOf, keyOfChoice, type TradeChoice, type WhoSource } from './choices';
import { sortedByLabel } from './label-order';
import type { LookAhead, LookAheadOptions } from './look-ahead';
import { fieldOf } from './offers';
import { projectOf } from './row-facts';
import { doersOf } from './who';

export interface LookAheadSection {
  name: string;
  isOtherWork: boolean;
  lookAhead: LookAhead;
  /** As if this section's trade had been picked, so that After shows the hand-offs from other sections. */
  options: LookAheadOptions;
}

/** A look-ahead for each trade, resource, group or code value, by name and with Other work last. A row may be in several. */
export function splitLookAhead(
  project: Project,
  whole: LookAhead,
  options: LookAheadOptions,
  by: WhoSource,
  language: string,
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
      const weeks = whole.weeks.map(({ firstDay }) => ({ firstDay, activities: [] }));
      sections.set(key, {
        name: choice ? choiceName(choice, language) : tradeName(OTHER_WORK, language),
        isOtherWork: choice === null,
        lookAhead: { ...whole, weeks, overdue: [], movedOut: [], listed: [] },
        options: { ...options, filter: { ...filter, choices } },
      });
    }
    return sections.get(key)!;
  };

  // Picking the electricians must not bring a section for the plumbers who share a row with them.
  const choicesIn = oncePer((owner: Project) => {
    const doersOfActivity = doersOf(owner, by, filter);
    const taken = takenBy(fieldOf(owner, by.kind, filter), picked);
    return (activity: Activity): TradeChoice[] => {
      const doers = doersOfActivity(activity);
      const wanted = doers.filter(({ index }) => taken[index] === 1);
      return (wanted.length > 0 ? wanted : doers).map(({ choice }) => choice);
    };
  });
  const sectionsOf = oncePer((activity: Activity) => {
    const choices = choicesIn(projectOf(activity, project, comparison))(activity);
    return choices.length > 0 ? choices.map(sectionOf) : [sectionOf(null)];
  });
  const deal = (listOf: (lookAhead: LookAhead) => Activity[]): void =>
    listOf(whole).forEach((activity) =>
      sectionsOf(activity).forEach(({ lookAhead }) => listOf(lookAhead).push(activity)),
    );

  deal(({ listed }) => listed);
  deal(({ overdue }) => overdue);
  deal(({ movedOut }) => movedOut);
  whole.weeks.forEach((_, week) => deal(({ weeks }) => weeks[week].activities));
  const sorted = sortedByLabel(Array.from(sections.values()), ({ name }) => name);
  return [...sorted.filter(({ isOtherWork }) => !isOtherWork), ...sorted.filter(({ isOtherWork }) => isOtherWork)];
}
