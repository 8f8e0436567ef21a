import { keyOfChoice, withChoiceToggled, withEveryTrade, type TradeChoice } from '@/lib/trades/choices';
import { editOf, withEdit, withWordAdded, type TradeEdit } from '@/lib/trades/edits';
import { ownTrade, type TradeId } from '@/lib/trades/word-lists';
import type { AppThunk } from '@/store';
import { changeTrades } from '@/store/choices';

export function toggleChoice(choice: TradeChoice): AppThunk {
  return changeTrades((held) => withChoiceToggled(held, choice));
}

/** Drops these choices, or else all of them. The corrections to the trades stay. */
export function clearChoices(dropped?: TradeChoice[]): AppThunk {
  return changeTrades(({ choices }) => ({
    choices: choices.filter((choice) => !(dropped ?? choices).includes(choice)),
  }));
}

export function showEveryTrade(): AppThunk {
  return changeTrades(withEveryTrade);
}

export function editTrade(trade: TradeId, change: (edit: TradeEdit) => TradeEdit): AppThunk {
  return changeTrades(({ edits }) => ({ edits: withEdit(edits, change(editOf(edits, trade))) }));
}

/** It starts with its name as its one word, and is picked. */
export function addOwnTrade(name: string): AppThunk {
  const trade = ownTrade(name);
  return changeTrades((held) => ({
    ...withChoiceToggled(held, { kind: 'trade', trade }),
    edits: withEdit(held.edits, withWordAdded(editOf(held.edits, trade), name)),
  }));
}

export function removeOwnTrade(trade: TradeId): AppThunk {
  const key = keyOfChoice({ kind: 'trade', trade });
  return changeTrades(({ choices, edits }) => ({
    choices: choices.filter((choice) => keyOfChoice(choice) !== key),
    edits: edits.filter((edit) => edit.trade !== trade),
  }));
}
