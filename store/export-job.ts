import { saveExport, shareExport, type SavedExport } from '@/device/outgoing/export-files';
import { PRINT_LIMIT, printExport } from '@/device/outgoing/print';
import { shareText } from '@/device/outgoing/share-text';
import { StorageError } from '@/device/storage/storage-error';
import { EXPORTS, prepareExport, type ExportKind, type ExportOutput, type ExportRequest } from '@/lib/export/catalogue';
import type { Page } from '@/lib/export/page/page';
import { refusalText } from '@/lib/export/refusal';
import { CancelledError, Pacer } from '@/lib/io/pacer';
import type { MessageKey, Wording } from '@/lib/wording/wording';
import type { AppThunk } from '@/store';

import { openCalendar, recordExport } from './calendar';
import { exportChanged, exportStarted, type ExportJob } from './export-slice';

/** Only the export sheet can do these. */
export interface ExportSheet {
  signal: AbortSignal;
  /** Warnings and errors are in the user's language, while the request's may be the crew's. */
  wording: Wording;
  /** Resolves when the user accepts the warnings. */
  awaitConsent(): Promise<void>;
  drawPng(page: Page): Promise<Uint8Array>;
}

/** Android passes shared text in a parcel of at most 1 MB, so a longer look-ahead goes as a text file. */
const LONGEST_SHARED_TEXT = 100_000;

/** The progress bar gets this far with making the export, and writing the file takes the rest. */
const MAKING_SHARE = 0.8;

export function runExport(kind: ExportKind, request: ExportRequest, sheet: ExportSheet): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const open = getState().open!;
    const { signal, wording } = sheet;
    // A cancelled job must not touch the one that follows it.
    const change = (fields: Partial<ExportJob>): void => {
      if (!signal.aborted) dispatch(exportChanged(fields));
    };
    const pacer = new Pacer({ signal, onProgress: (progress) => change({ progress }) });
    // Making an export touches nothing outside the app, so what fails there is a fault of the app's own.
    let failure: MessageKey = 'export.fault';
    dispatch(exportStarted(kind));
    try {
      const calendar = kind === 'LA_ICS' ? await dispatch(openCalendar()) : request.calendar;
      const limited = { ...request, calendar, printLimit: PRINT_LIMIT, warningWording: wording };
      const {
        fileName,
        warnings,
        render,
        cardCount = 0,
      } = await prepareExport(kind, limited, pacer.part(0, MAKING_SHARE));
      if (warnings.length > 0) {
        change({ warnings });
        await sheet.awaitConsent();
        change({ warnings: [] });
      }
      const output = await render();
      await pacer.step();

      if (output.type === 'text' && output.text.length <= LONGEST_SHARED_TEXT) {
        failure = 'export.notShared';
        await shareText(output.text, fileName.replace(/\.\w+$/, ''));
        return change({ status: 'DONE' });
      }
      // The printer and the snapshot tell nothing of their progress.
      if (output.type === 'print' || output.type === 'image') change({ progress: null });
      failure = 'export.failed';
      const saved = await save(output, fileName, pacer.part(MAKING_SHARE, 1), sheet);
      await pacer.step(1);
      // The share may never return, so the events are recorded first. One that was recorded and not sent does no harm.
      if (output.type === 'file' && output.events)
        await dispatch(recordExport(open, output.events, calendar.sequence, pacer));
      failure = 'export.notShared';
      if (saved) await shareExport(saved, EXPORTS[kind].mimeType);
      change({ status: 'DONE', outputPath: saved?.path ?? null, cardNumber: request.cardNumber ?? 1, cardCount });
    } catch (error) {
      if (error instanceof CancelledError) return;
      const refusal = refusalText(error, wording);
      if (error instanceof StorageError) failure = 'export.failed';
      change({ status: 'FAILED', error: refusal ?? wording.t(failure), cause: refusal ? null : String(error) });
    }
  };
}

/** Gives null where the platform has itself taken the export to the user. */
async function save(
  output: ExportOutput,
  fileName: string,
  pacer: Pacer,
  sheet: ExportSheet,
): Promise<SavedExport | null> {
  switch (output.type) {
    case 'print':
      return printExport(fileName, output, pacer);
    case 'image':
      return saveExport(fileName, [await sheet.drawPng(output.page)], pacer);
    case 'text':
      return saveExport(fileName, [new TextEncoder().encode(output.text)], pacer);
    case 'file':
      return saveExport(fileName, output.chunks, pacer);
  }
}
