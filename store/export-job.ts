import { printExport, saveExport, shareExport, type SavedExport } from '@/device/export-files';
import { shareText } from '@/device/share-text';
import { EXPORTS, prepareExport, type ExportKind, type ExportOutput, type ExportRequest } from '@/lib/export/catalogue';
import type { Page } from '@/lib/export/page/page';
import { TooManyRowsError } from '@/lib/formats/writer';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import type { AppThunk } from '@/store';

import { exportChanged, exportStarted, type ExportJob } from './export-slice';

/** What only the export sheet can do. */
export interface ExportSheet {
  signal: AbortSignal;
  /** Resolves when the user accepts the warnings. */
  awaitConsent(): Promise<void>;
  drawPng(page: Page): Promise<Uint8Array>;
}

/** Android passes shared text in a parcel of at most 1 MB, so a longer look-ahead goes as a text file. */
const LONGEST_SHARED_TEXT = 100_000;

export function runExport(kind: ExportKind, request: ExportRequest, sheet: ExportSheet): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { signal } = sheet;
    // A cancelled job must not touch the one that follows it.
    const change = (fields: Partial<ExportJob>): void => {
      if (!signal.aborted) dispatch(exportChanged(fields));
    };
    const pacer = new Pacer({ signal, onProgress: (progress) => change({ progress }) });
    dispatch(exportStarted(kind));
    try {
      pacer.stage(0, 0.6);
      const { fileName, warnings, render } = await prepareExport(kind, request, pacer);
      if (warnings.length > 0) {
        change({ warnings });
        await sheet.awaitConsent();
        change({ warnings: [] });
      }
      const output = await render();
      pacer.stage(0.6, 1);
      await pacer.step();

      if (output.type === 'text' && output.text.length <= LONGEST_SHARED_TEXT) {
        await shareText(output.text, fileName.replace(/\.\w+$/, ''));
        return change({ status: 'DONE' });
      }
      // The printer and the snapshot tell nothing of their progress.
      if (output.type !== 'file') change({ progress: null });
      const saved = await save(output, fileName, pacer, sheet);
      await pacer.step(1);
      await shareExport(saved, EXPORTS[kind].mimeType);
      change({ status: 'DONE', outputPath: saved.path });
    } catch (error) {
      if (error instanceof CancelledError) return;
      const { t, number } = request.wording;
      const isTooLong = error instanceof TooManyRowsError;
      change({
        status: 'FAILED',
        error: isTooLong ? t('export.tooManyRows', { limit: number(error.limit) }) : t('export.failed'),
      });
    }
  };
}

async function save(output: ExportOutput, fileName: string, pacer: Pacer, sheet: ExportSheet): Promise<SavedExport> {
  switch (output.type) {
    case 'print':
      return printExport(fileName, output.html, output.page);
    case 'image':
      return saveExport(fileName, [await sheet.drawPng(output.page)], pacer);
    case 'text':
      return saveExport(fileName, [new TextEncoder().encode(output.text)], pacer);
    case 'file':
      return saveExport(fileName, output.chunks, pacer);
  }
}
