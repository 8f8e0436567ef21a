import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { deviceRecentStore, type RecentStore } from '@/device/storage/recent-store';
import { deviceParser } from '@/device/storage/schedule-parser';
import type { ScheduleParser } from '@/lib/formats/parse';
import exportReducer from '@/store/export-slice';
import filterReducer from '@/store/filter-slice';
import type { ImportRun } from '@/store/import/run';
import importReducer from '@/store/import-slice';
import libraryReducer from '@/store/library-slice';
import noticeReducer from '@/store/notice-slice';
import openReducer, { projectCompared, projectOpened } from '@/store/open-slice';
import settingsReducer from '@/store/settings-slice';

export interface Services {
  parser: ScheduleParser;
  recentStore: RecentStore;
}

interface ThunkContext extends Services {
  /** Work under way cannot be kept in the state. */
  running: { importRun: ImportRun | null; calendarTurn: Promise<unknown> };
}

const reducer = combineReducers({
  settings: settingsReducer,
  library: libraryReducer,
  notice: noticeReducer,
  import: importReducer,
  open: openReducer,
  filter: filterReducer,
  export: exportReducer,
});

/** The development checks would walk every activity of the open schedule at each action. */
const UNCHECKED = {
  warnAfter: Infinity,
  ignoredPaths: ['open'],
  ignoredActions: [projectOpened.type, projectCompared.type],
};

function configure(extraArgument: ThunkContext) {
  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefault) =>
      getDefault({ thunk: { extraArgument }, immutableCheck: UNCHECKED, serializableCheck: UNCHECKED }),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof configure>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export function createAppStore(services: Partial<Services> = {}): AppStore {
  return configure({
    parser: deviceParser,
    recentStore: deviceRecentStore,
    ...services,
    running: { importRun: null, calendarTurn: Promise.resolve() },
  });
}
