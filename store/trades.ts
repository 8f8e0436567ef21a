import { keyOfChoice, withChoiceToggled, type TradeChoice, type TradeChoices } from '@/lib/queries/choices';
import type { Missing } from '@/lib/queries/choice-tests';
import { editOf, withEdit, withWordAdded, type TradeEdit } from '@/lib/trades/edits';
import { ownTrade, type TradeId } from '@/lib/trades/word-lists';
import type { AppThunk } from '@/store';
import { changeChoices } from '@/store/choices';
import { selectChoices } from '@/store/open-slice';

function changeTrades(change: (held: TradeChoices) => Partial<TradeChoices>): AppThunk {
  return (dispatch, getState) => {
    const { trades } = selectChoices(getState());
    void dispatch(changeChoices({ trades: { ...trades, ...change(trades) } }));
  };
}

export function toggleChoice(choice: TradeChoice): AppThunk {
  return changeTrades((held) => withChoiceToggled(held, choice));
}

/** The corrections to the trades stay. */
export function clearChoices(): AppThunk {
  return changeTrades(() => ({ choices: [] }));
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

export function forgetMissing(missing: Missing): AppThunk {
  return changeTrades(({ choices, edits }) => ({
    choices: choices.filter((choice) => !missing.choices.includes(choice)),
    edits: edits.map((edit) => ({ ...edit, ticks: edit.ticks.filter((tick) => !missing.ticks.includes(tick)) })),
  }));
}
