import { createSlice, type Draft, type PayloadAction } from '@reduxjs/toolkit';

import type { Day } from '@/lib/model/wall-time';
import { NO_CHIPS, type Chips, type FilterFlag, type StatusFlag } from '@/lib/queries/filter';
import { DEFAULT_VIEW, type LookAheadOptions } from '@/lib/queries/look-ahead';
import { ALL_EXPANDED, type Folds } from '@/lib/queries/outline';

import { projectOpened, startModeChosen } from './open-slice';

interface Listing {
  chips: Chips;
  folds: Folds;
  /** A search opens every branch, and leaves `folds` as they were for when it ends. */
  searchFolds: Folds;
}

/** Decides what the list, the Gantt and the look-ahead show, apart from the trade, which belongs to the job. */
export interface FilterState
  extends Listing, Pick<LookAheadOptions, 'shiftWeeks' | 'onlyDay' | 'isOverdueOpen' | 'isMovedOutOpen'> {
  /** While the list is open from a card of Overview, it has chips and folds of its own, and at first no trade. */
  card: (Listing & { showsAllTrades: boolean }) | null;
  /** By its key, whether the user has opened or folded any other block of the look-ahead. */
  openBlocks: Record<string, boolean>;
}

const WHOLE_LISTING: Listing = { chips: NO_CHIPS, folds: ALL_EXPANDED, searchFolds: ALL_EXPANDED };

const initialState: FilterState = {
  ...WHOLE_LISTING,
  card: null,
  shiftWeeks: DEFAULT_VIEW.shiftWeeks,
  onlyDay: DEFAULT_VIEW.onlyDay,
  isOverdueOpen: DEFAULT_VIEW.isOverdueOpen,
  isMovedOutOpen: DEFAULT_VIEW.isMovedOutOpen,
  openBlocks: {},
};

function foldsKeyOf({ chips }: Listing): 'folds' | 'searchFolds' {
  return chips.query.trim() === '' ? 'folds' : 'searchFolds';
}

export const foldsOf = (listing: Listing): Folds => listing[foldsKeyOf(listing)];

const inFront = (state: FilterState): Draft<Listing> => state.card ?? state;

/** Whoever asks for late work, or searches, must see what is found, so the blocks that could hide it open. */
function changeChips(state: FilterState, change: Partial<Chips>): void {
  const before = { ...inFront(state).chips };
  // Chips that are set to what they were stay the same object, and so no list moves.
  const chips = Object.assign(inFront(state).chips, change);
  if (state.card) return;
  state.openBlocks = {};
  const wantsOverdue = ({ lateOnly, query }: Chips): boolean => lateOnly || query.trim() !== '';
  if (wantsOverdue(chips) === wantsOverdue(before) && chips.lateOnly === before.lateOnly) return;
  state.isOverdueOpen = wantsOverdue(chips);
}

function shiftTo(state: FilterState, shiftWeeks: number): void {
  Object.assign(state, { shiftWeeks, onlyDay: null, openBlocks: {} });
}

const filterSlice = createSlice({
  name: 'filter',
  initialState,
  reducers: {
    flagToggled: (state, { payload: flag }: PayloadAction<FilterFlag>) =>
      changeChips(state, { [flag]: !inFront(state).chips[flag] }),
    queryTyped: (state, { payload: query }: PayloadAction<string>) => {
      changeChips(state, { query });
      inFront(state).searchFolds = ALL_EXPANDED;
    },
    filterCleared: (state) => changeChips(state, NO_CHIPS),
    /** The list must then show exactly the card's count, so no other filter or fold applies. */
    cardOpened: (state, { payload: flag }: PayloadAction<StatusFlag | null>) => {
      state.card = { ...WHOLE_LISTING, chips: flag ? { ...NO_CHIPS, [flag]: true } : NO_CHIPS, showsAllTrades: true };
    },
    cardClosed: (state) => {
      state.card = null;
    },
    tradesChosen: (state) => {
      if (state.card) state.card.showsAllTrades = false;
    },
    weeksShifted: (state, { payload: shiftWeeks }: PayloadAction<number>) => shiftTo(state, shiftWeeks),
    dayChosen: (state, { payload: day }: PayloadAction<Day | null>) => {
      Object.assign(state, { onlyDay: day, openBlocks: {} });
    },
    blockSet: (state, { payload: { key, isOpen } }: PayloadAction<{ key: string; isOpen: boolean }>) => {
      if (key === 'overdue') state.isOverdueOpen = isOpen;
      else if (key === 'movedOut') state.isMovedOutOpen = isOpen;
      else state.openBlocks[key] = isOpen;
    },
    branchToggled: (state, { payload: nodeId }: PayloadAction<string>) => {
      const { toggled } = inFront(state)[foldsKeyOf(inFront(state))];
      toggled[nodeId] = toggled[nodeId] !== true;
    },
    allBranchesSet: (state, { payload: expanded }: PayloadAction<boolean>) => {
      inFront(state)[foldsKeyOf(inFront(state))] = { expanded, toggled: {} };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(projectOpened, () => initialState).addCase(startModeChosen, (state) => shiftTo(state, 0)),
});

export const {
  flagToggled,
  queryTyped,
  filterCleared,
  cardOpened,
  cardClosed,
  tradesChosen,
  weeksShifted,
  dayChosen,
  blockSet,
  branchToggled,
  allBranchesSet,
} = filterSlice.actions;

export default filterSlice.reducer;
