import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Something that failed without stopping the user. It shows over whichever screen is open. */
export type Notice = 'choiceNotSaved' | 'changesUnknown';

const slice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeRaised: (_, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
});

export const { noticeRaised, noticeDismissed } = slice.actions;
export default slice.reducer;
