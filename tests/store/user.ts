import ICAL from 'ical.js';

import { tradesByName } from '@/lib/trades/by-name';
import { runExport } from '@/store/export-job';
import { editTrade, toggleChoice } from '@/store/trades';
import { phone } from '../fakes/phone';
import { requestFor, wordingFor } from '../lib/export/request';
import { act } from './harness';

export const pick = (store, trade) => act(store, toggleChoice({ kind: 'trade', trade }));
export const pickedOf = (store) => store.getState().open.choices.trades.choices.map(({ trade }) => trade);

export function tick(store, trade, code, isIn) {
  const { project, rowFinder } = store.getState().open;
  const row = rowFinder.referenceTo(project.activities.find((activity) => activity.code === code));
  return act(
    store,
    editTrade(trade, (edit) => ({ ...edit, ticks: [...edit.ticks, { ...row, isIn }] })),
  );
}

/** The IDs of the open file's activities that a trade takes. */
export function codesIn(store, trade) {
  const { project, rowFinder, choices } = store.getState().open;
  const tradesOf = tradesByName(project, { ...choices.trades, language: 'en', rowFinder });
  return project.activities.filter((activity) => tradesOf(activity).includes(trade)).map(({ code }) => code);
}

/** Shares the open file's calendar, from its data date, and gives the file's events. */
export async function exportCalendar(store, fields) {
  const { project, file, comparison, rowFinder, choices } = store.getState().open;
  const today = file.facts.statusDay;
  const view = { comparison, fileId: file.id, today, referenceDay: today, filter: { ...choices.trades, rowFinder } };
  const sheet = { signal: new AbortController().signal, wording: wordingFor('en') };
  await store.dispatch(runExport('LA_ICS', requestFor(project, { ...view, ...fields }), sheet));
  const ics = new ICAL.Component(ICAL.parse(phone.sharedFiles.at(-1).bytes.toString()));
  return ics.getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));
}
