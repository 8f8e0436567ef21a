import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecentFile } from '@/device/recent-file';

export type { RecentFile };

const slice = createSlice({
  name: 'recents',
  initialState: [] as RecentFile[],
  reducers: { recentsChanged: (_, { payload }: PayloadAction<RecentFile[]>) => payload },
});

export const { recentsChanged } = slice.actions;
export const recentRemoved = createAction<string>('recents/recentRemoved');
export default slice.reducer;
