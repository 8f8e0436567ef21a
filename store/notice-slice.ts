import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MessageKey } from '@/lib/wording/wording';

/** Something that the user must know, and that did not stop them. It shows over whichever screen is open. */
export interface Notice {
  key: MessageKey;
  job?: string;
}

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
