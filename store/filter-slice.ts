import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { NO_FILTER, type ActivityFilter, type StatusFlag } from '@/lib/queries/filter';
import { ALL_EXPANDED, type Folds } from '@/lib/queries/outline';
import type { StartMode } from '@/lib/queries/reference-day';
import { NO_TRADES, withChoiceToggled, type TradeChoice } from '@/lib/queries/choices';

import { projectChosen, scheduleOpened } from './open-slice';

/** One filter serves the list, the Gantt and the look-ahead, so a foreman picks a trade once. */
export interface FilterState {
  activities: ActivityFilter;
  /** Null until the user chooses, while the default for this project applies. */
  startMode: StartMode | null;
  shiftWeeks: number;
  isOverdueOpen: boolean;
  folds: Folds;
  /** A search opens every branch, and leaves `folds` as they were for when it ends. */
  searchFolds: Folds;
}

const initialState: FilterState = {
  activities: NO_FILTER,
  startMode: null,
  shiftWeeks: 0,
  isOverdueOpen: false,
  folds: ALL_EXPANDED,
  searchFolds: ALL_EXPANDED,
};

function foldsKeyOf(state: FilterState): 'folds' | 'searchFolds' {
  return state.activities.query.trim() === '' ? 'folds' : 'searchFolds';
}

/** What decides the rows of a screen, and so of its exports. */
export interface Listing extends Pick<FilterState, 'shiftWeeks' | 'isOverdueOpen' | 'folds'> {
  filter: ActivityFilter;
}

export function listingOf(state: FilterState): Listing {
  const { activities: filter, shiftWeeks, isOverdueOpen } = state;
  return { filter, shiftWeeks, isOverdueOpen, folds: state[foldsKeyOf(state)] };
}

function narrowed(state: FilterState, change: Partial<ActivityFilter>): FilterState {
  const activities = { ...state.activities, ...change };
  const lateChanged = activities.lateOnly !== state.activities.lateOnly;
  return { ...state, activities, isOverdueOpen: lateChanged ? activities.lateOnly : state.isOverdueOpen };
}

const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {
    flagToggled: (state: FilterState, { payload: flag }: PayloadAction<StatusFlag>) =>
      narrowed(state, { [flag]: !state.activities[flag] }),
    tradeToggled: (state: FilterState, { payload: choice }: PayloadAction<TradeChoice>) =>
      narrowed(state, withChoiceToggled(state.activities, choice)),
    tradesCleared: (state: FilterState) => narrowed(state, NO_TRADES),
    filterCleared: (state: FilterState) => narrowed(state, NO_FILTER),
    queryTyped: (state: FilterState, { payload: query }: PayloadAction<string>) => ({
      ...narrowed(state, { query }),
      searchFolds: ALL_EXPANDED,
    }),
    /** The list must then show exactly the card's count, so every other filter and fold goes. */
    cardOpened: (state: FilterState, { payload: flag }: PayloadAction<StatusFlag | null>) => ({
      ...narrowed(state, flag ? { ...NO_FILTER, [flag]: true } : NO_FILTER),
      folds: ALL_EXPANDED,
    }),
    startModeChosen: (state: FilterState, { payload: startMode }: PayloadAction<StartMode>) => ({
      ...state,
      startMode,
      shiftWeeks: 0,
    }),
    weeksShifted: (state: FilterState, { payload: shiftWeeks }: PayloadAction<number>) => ({ ...state, shiftWeeks }),
    overdueToggled: (state: FilterState) => ({ ...state, isOverdueOpen: !state.isOverdueOpen }),
    branchToggled: (state, { payload: nodeId }: PayloadAction<string>) => {
      const { toggled } = state[foldsKeyOf(state)];
      toggled[nodeId] = toggled[nodeId] !== true;
    },
    allBranchesSet: (state, { payload: expanded }: PayloadAction<boolean>) => {
      state[foldsKeyOf(state)] = { expanded, toggled: {} };
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(scheduleOpened, projectChosen), () => initialState),
});

export const {
  flagToggled,
  tradeToggled,
  tradesCleared,
  filterCleared,
  queryTyped,
  cardOpened,
  startModeChosen,
  weeksShifted,
  overdueToggled,
  branchToggled,
  allBranchesSet,
} = filterSlice.actions;

export default filterSlice.reducer;
