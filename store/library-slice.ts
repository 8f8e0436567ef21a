import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/device/recent-file';

const slice = createSlice({
  name: 'library',
  initialState: { recents: [], jobs: [] } as Library,
  reducers: { libraryChanged: (_, { payload }: PayloadAction<Library>) => payload },
});

export const { libraryChanged } = slice.actions;
export const recentRemoved = createAction<string>('library/recentRemoved');
export default slice.reducer;
