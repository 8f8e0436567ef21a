import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Comparison } from '@/lib/changes/comparison';
import type { Match } from '@/lib/changes/matching';
import type { RowFinder } from '@/lib/changes/row-references';
import type { Slippage } from '@/lib/changes/slippage';
import { DEFAULT_JOB_CHOICES, type JobChoices } from '@/lib/library/choices';
import type { EarlierFile, RecentFile } from '@/lib/library/job';
import type { Project, Schedule } from '@/lib/model/schedule';
import type { StartMode } from '@/lib/queries/reference-day';
import { NO_TRADES, type TradeChoices } from '@/lib/trades/choices';

export interface OpenChoices extends JobChoices {
  trades: TradeChoices;
}

/** This is worked out a moment after the first screen. */
export interface History {
  /** `none` says that no older file differs. */
  outcome: 'comparing' | 'compared' | 'none' | 'tooLarge' | 'unreadable';
  earlier: EarlierFile | null;
  comparison: Comparison | null;
  slippage: Slippage | null;
  rowFinder: RowFinder;
  /** The open file is the job's newest, and no mere part of the job. */
  isCurrent: boolean;
  /** Holds, by file id, the other files that ticks and calendar events point into. */
  matches: ReadonlyMap<string, Match>;
}

export interface OpenState extends History {
  /** It is new each time that a project is put on screen. */
  openingId: string;
  /** Home's line goes straight to the look-ahead. */
  firstTab: 'Overview' | 'LookAhead';
  jobId: string;
  file: RecentFile;
  followedId: string;
  schedule: Schedule;
  project: Project;
  /** They hold for as long as the project is open, even where they could not be saved. */
  choices: OpenChoices;
}

export const projectOpened = createAction<OpenState>('open/projectOpened');
export const projectCompared = createAction<History>('open/projectCompared');
export const projectClosed = createAction('open/projectClosed');
export const choicesChanged = createAction<Partial<OpenChoices>>('open/choicesChanged');
export const startModeChosen = createAction<StartMode>('open/startModeChosen');

/** It is not made by `createSlice`, whose Immer would walk and freeze every activity. */
export default function openReducer(state: OpenState | null = null, action: UnknownAction): OpenState | null {
  if (projectOpened.match(action)) return action.payload;
  if (state === null || projectClosed.match(action)) return null;
  if (projectCompared.match(action)) return { ...state, ...action.payload };
  if (choicesChanged.match(action)) return { ...state, choices: { ...state.choices, ...action.payload } };
  return startModeChosen.match(action) ? { ...state, choices: { ...state.choices, start: action.payload } } : state;
}

const NOTHING_CHOSEN: OpenChoices = { ...DEFAULT_JOB_CHOICES, trades: NO_TRADES };

export function selectChoices({ open }: { open: OpenState | null }): OpenChoices {
  return open?.choices ?? NOTHING_CHOSEN;
}
