import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { DEFAULT_JOB_CHOICES, type JobChoices, type StartChoice } from '@/device/job-choices';
import type { Comparison } from '@/lib/jobs/comparison';
import type { JobEventKeys } from '@/lib/jobs/event-keys';
import type { Project, Schedule } from '@/lib/model/schedule';
import type { WallTime } from '@/lib/model/wall-time';
import { recentRemoved } from '@/store/library-slice';

export interface OpenState {
  /** New each time that a project is put on screen. */
  openingId: string;
  recentId: string;
  fileName: string;
  schedule: Schedule;
  project: Project;
  jobId: string;
  versionId: string;
  /** They hold for as long as the project is open, even where they could not be saved. */
  choices: JobChoices;
  /** The job's version before this one. */
  earlier: { fileName: string; dataDate: WallTime | null } | null;
  /** Against `earlier`. It follows a moment after the first screen. */
  comparison: Comparison | null;
  /** Null only until the comparison is made, or it is known that there is none. */
  eventKeys: JobEventKeys | null;
}

export const projectOpened = createAction<OpenState>('open/projectOpened');
export const projectCompared =
  createAction<Pick<OpenState, 'earlier' | 'comparison' | 'eventKeys'>>('open/projectCompared');
export const projectClosed = createAction('open/projectClosed');
export const choicesChanged = createAction<Partial<JobChoices>>('open/choicesChanged');
export const startModeChosen = createAction<StartChoice>('open/startModeChosen');

/** Not made by `createSlice`, whose Immer would walk and freeze every activity. */
export default function openReducer(state: OpenState | null = null, action: UnknownAction): OpenState | null {
  if (projectOpened.match(action)) return action.payload;
  if (state === null || projectClosed.match(action)) return null;
  if (projectCompared.match(action)) return { ...state, ...action.payload };
  if (choicesChanged.match(action)) return { ...state, choices: { ...state.choices, ...action.payload } };
  if (startModeChosen.match(action)) return { ...state, choices: { ...state.choices, start: action.payload } };
  return recentRemoved.match(action) && action.payload === state.recentId ? null : state;
}

export function selectChoices({ open }: { open: OpenState | null }): JobChoices {
  return open?.choices ?? DEFAULT_JOB_CHOICES;
}
