import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '@/lib/library/job';

const slice = createSlice({
  name: 'library',
  initialState: [] as Library,
  reducers: { libraryChanged: (_, { payload }: PayloadAction<Library>) => payload },
});

export const { libraryChanged } = slice.actions;
export default slice.reducer;
