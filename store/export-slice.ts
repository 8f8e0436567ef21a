import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ExportKind } from '@/lib/export/catalogue';

export interface ExportJob {
  kind: ExportKind;
  status: 'PENDING' | 'DONE' | 'FAILED';
  outputPath: string | null;
  error: string | null;
  /** Whoever is asked to help needs the error as it was thrown. */
  cause: string | null;
  progress: number | null;
  /** The user must accept these before the file is written. */
  warnings: string[];
  /** Once a crew card is shared, these say whether another follows. */
  cardNumber: number;
  cardCount: number;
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
      cardNumber: 0,
      cardCount: 0,
    }),
    exportChanged: (job, { payload }: PayloadAction<Partial<ExportJob>>) => job && { ...job, ...payload },
    exportDismissed: () => null,
  },
});

export const { exportStarted, exportChanged, exportDismissed } = exportSlice.actions;

export default exportSlice.reducer;
