import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecentFile } from '@/device/recent-file';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk, RootState } from '@/store';
import { summaryOf } from '@/store/recent-rules';
import { amendRecent, recentRemoved } from '@/store/recents-slice';

export interface OpenFile {
  recentId: string;
  fileName: string;
  /** Null while a file of several projects awaits the chooser. */
  projectId: string | null;
  /** Rises with every successful read. */
  revision: number;
}

/** Beside the store, because Immer would freeze every activity and the development checks would walk them all. */
let held: { revision: number; schedule: Schedule } | null = null;

const slice = createSlice({
  name: 'open',
  initialState: null as OpenFile | null,
  reducers: {
    scheduleOpened: (_, { payload }: PayloadAction<OpenFile>) => payload,
    projectChosen: (state, { payload }: PayloadAction<string>) => state && { ...state, projectId: payload },
  },
  extraReducers: (builder) =>
    builder.addCase(recentRemoved, (state, { payload }) => (state?.recentId === payload ? null : state)),
});

export const { scheduleOpened, projectChosen } = slice.actions;
export default slice.reducer;

export function selectSchedule(state: RootState): Schedule | null {
  return held !== null && held.revision === state.open?.revision ? held.schedule : null;
}

export function showSchedule(recent: RecentFile, schedule: Schedule, projectId: string | null): AppThunk {
  return (dispatch) => {
    held = { revision: (held?.revision ?? 0) + 1, schedule: { ...schedule, fileId: recent.id } };
    dispatch(scheduleOpened({ recentId: recent.id, fileName: recent.displayName, projectId, revision: held.revision }));
  };
}

export function chooseProject(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    const project = selectSchedule(getState())?.projects.find(({ id }) => id === projectId);
    if (!open || !project) return;
    dispatch(projectChosen(projectId));
    await dispatch(amendRecent(open.recentId, { lastProjectId: projectId, ...summaryOf(project) }));
  };
}
