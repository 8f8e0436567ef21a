import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportKind } from '@/lib/export/catalogue';

export interface ExportJob {
  kind: ExportKind;
  status: 'PENDING' | 'DONE' | 'FAILED';
  outputPath: string | null;
  error: string | null;
  /** The error as it was thrown, for whoever is asked to help. */
  cause: string | null;
  progress: number | null;
  /** What the user must accept before the file is written. */
  warnings: string[];
}

const exportSlice = createSlice({
  name: 'export',
  initialState: null as ExportJob | null,
  reducers: {
    exportStarted: (_, { payload: kind }: PayloadAction<ExportKind>): ExportJob => ({
      kind,
      status: 'PENDING',
      outputPath: null,
      error: null,
      cause: null,
      progress: null,
      warnings: [],
    }),
    exportChanged: (job, { payload }: PayloadAction<Partial<ExportJob>>) => job && { ...job, ...payload },
    exportDismissed: () => null,
  },
});

export const { exportStarted, exportChanged, exportDismissed } = exportSlice.actions;

export default exportSlice.reducer;
