import type { RowReference } from '../changes/row-references';
import { PATH_SEPARATOR } from '../model/wbs-path';
import { joinedEdits, type TradeEdit } from './edits';
import { OTHER_WORK, tradeName, type TradeId } from './word-lists';

/** A choice holds names and no ids, so that it also fits the job's next update. */
export type TradeChoice =
  | { kind: 'trade'; trade: TradeId }
  | { kind: 'group'; name: string }
  | { kind: 'resource'; name: string; group: string | null }
  /** The path runs from the top value down. */
  | { kind: 'code'; type: string; path: string[] }
  /** `code` is set only where it takes that to tell two branches of one path apart. */
  | { kind: 'branch' | 'leftOut'; path: string[]; code?: string };

/** A schedule says who does the work in one of these. */
export type WhoSource = { kind: 'trade' | 'resource' | 'group' } | { kind: 'code'; type: string };

/** A job remembers this much of the trade picker, as plain JSON. */
export interface TradeChoices {
  choices: TradeChoice[];
  edits: TradeEdit[];
  /** The user last picked a trade from this. */
  whoSource: WhoSource | null;
}

export const NO_TRADES: TradeChoices = { choices: [], edits: [], whoSource: null };

export function joinedTrades(first: TradeChoices, second: TradeChoices): TradeChoices {
  const held = first.choices.map(keyOfChoice);
  return {
    choices: [...first.choices, ...second.choices.filter((choice) => !held.includes(keyOfChoice(choice)))],
    edits: joinedEdits(first.edits, second.edits),
    whoSource: first.whoSource ?? second.whoSource,
  };
}

export function withTicksChanged(trades: TradeChoices, change: (row: RowReference) => RowReference): TradeChoices {
  const edits = trades.edits.map((edit) => ({
    ...edit,
    ticks: edit.ticks.map((tick) => ({ ...tick, ...change(tick) })),
  }));
  return { ...trades, edits };
}

/** Choices of one family are OR, and families are AND. Resources and their groups are one; each code type is its own. */
export function familyOf(choice: TradeChoice | WhoSource): string {
  if (choice.kind === 'code') return `code ${choice.type}`;
  return choice.kind === 'group' ? 'resource' : choice.kind;
}

/** The names that identify a choice, the most telling last. */
export function namesIn(choice: TradeChoice): string[] {
  switch (choice.kind) {
    case 'trade':
      return [choice.trade];
    case 'group':
      return [choice.name];
    case 'resource':
      return [choice.group ?? '', choice.name];
    case 'code':
      return [choice.type, ...choice.path];
    default:
      return [choice.code ?? '', ...choice.path];
  }
}

export function ownNameOf(choice: TradeChoice): string {
  if ('path' in choice) return choice.path[choice.path.length - 1];
  return choice.kind === 'trade' ? choice.trade : choice.name;
}

export function keyOfChoice(choice: TradeChoice): string {
  return [choice.kind, ...namesIn(choice)].join('\0');
}

export function withChoiceToggled<Choices extends TradeChoices>(held: Choices, choice: TradeChoice): Choices {
  const key = keyOfChoice(choice);
  const others = held.choices.filter((other) => keyOfChoice(other) !== key);
  if (others.length < held.choices.length) return { ...held, choices: others };
  // A branch is picked or left out, never both.
  const opposite = 'path' in choice && choice.kind !== 'code' ? keyOfChoice(oppositeOf(choice)) : null;
  return {
    ...held,
    choices: [...others.filter((other) => keyOfChoice(other) !== opposite), choice],
    whoSource: whoSourceOf(choice) ?? held.whoSource,
  };
}

/** The places that were picked or left out still hold. */
export function withEveryTrade<Choices extends TradeChoices>(held: Choices): Choices {
  return { ...held, choices: held.choices.filter((choice) => whoSourceOf(choice) === null) };
}

export function isTradePicked({ choices }: TradeChoices): boolean {
  return choices.some((choice) => whoSourceOf(choice) !== null);
}

type BranchChoice = Extract<TradeChoice, { kind: 'branch' | 'leftOut' }>;

export function oppositeOf(choice: BranchChoice): BranchChoice {
  return { ...choice, kind: choice.kind === 'branch' ? 'leftOut' : 'branch' };
}

function whoSourceOf(choice: TradeChoice): WhoSource | null {
  if (choice.kind === 'code') return { kind: 'code', type: choice.type };
  return 'path' in choice ? null : { kind: choice.kind };
}

export function isByName(choice: TradeChoice): choice is Extract<TradeChoice, { kind: 'trade' }> {
  return choice.kind === 'trade' && choice.trade !== OTHER_WORK;
}

/** A chip has no room for the levels above a branch or a code. */
export function shortChoiceName(choice: TradeChoice, dialect: string): string {
  return choice.kind === 'trade' ? tradeName(choice.trade, dialect) : ownNameOf(choice);
}

/** A branch or a code comes with the level above it. */
export function choiceName(choice: TradeChoice, dialect: string): string {
  if (choice.kind === 'trade') return tradeName(choice.trade, dialect);
  return 'path' in choice ? choice.path.slice(-2).join(PATH_SEPARATOR) : choice.name;
}
