import { moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { printToFileAsync } from 'expo-print';

import { pathOfUri } from '@/device/file-uri';
import { createExport, PRINTER_OUTPUT, type SavedExport } from '@/device/outgoing/export-files';
import { bestEffort } from '@/device/storage/storage-error';
import type { PrintJob } from '@/lib/export/exporter';
import type { PrintLimit } from '@/lib/export/page/print-limit';
import { MEGABYTE } from '@/lib/io/limits';
import type { Pacer } from '@/lib/io/pacer';

/**
 * iOS draws all the pages in one loop on its main thread, where nothing else can answer. Android hands the HTML over
 * as a data URL, and past 15 MB prints a blank page as a success.
 */
export const PRINT_LIMIT: PrintLimit | undefined = { pages: 500, bytes: 14 * MEGABYTE };

const TIME_LIMIT_MS = { least: 20_000, perPage: 400 };

/** Gives the PDF to share. */
export function printExport(fileName: string, job: PrintJob, pacer: Pacer): Promise<SavedExport | null> {
  return createExport(fileName, async (path) => {
    try {
      // On Android nothing holds the printer's WebView, so a job can fail or never end when that is collected.
      const uri = await printInTime(job).catch(async () => {
        await pacer.step();
        return printInTime(job);
      });
      await moveFile(pathOfUri(uri), path);
    } catch (error) {
      await bestEffort(unlink(PRINTER_OUTPUT));
      throw error;
    }
  });
}

function printInTime({ html, page, pageCount }: PrintJob): Promise<string> {
  return new Promise((resolve, reject) => {
    const limit = TIME_LIMIT_MS.least + pageCount * TIME_LIMIT_MS.perPage;
    const timer = setTimeout(() => reject(new Error('The printer did not answer')), limit);
    // Android ignores `orientation`, and scales text by the system's font size unless it is given a zoom.
    printToFileAsync({ html, width: page.width, height: page.height, textZoom: 100 })
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timer));
  });
}
