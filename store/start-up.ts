import { applyDirection } from '@/device/direction';
import { clearIncomingLeftovers, listenForFiles } from '@/device/incoming/incoming-files';
import { clearOldExports } from '@/device/outgoing/export-files';
import { takeKilledReading } from '@/device/storage/kill-watch';
import { tooLarge } from '@/lib/io/read-error';
import type { AppThunk } from '@/store';
import { importFile } from '@/store/import/open';
import { failureOf, importChanged } from '@/store/import-slice';
import { markFailsToRead } from '@/store/library';
import { libraryChanged } from '@/store/library-slice';
import { loadSettings } from '@/store/settings';
import { settingsLoaded } from '@/store/settings-slice';

/** A reload ends this run well within this time. If none comes, the app starts as it is. */
const RELOAD_WAIT_MS = 3000;

/** Resolves when the first screen may draw. A file that launched the app is by then being imported. */
export function startUp(): AppThunk<Promise<void>> {
  return async (dispatch, _, { recentStore }) => {
    const settings = await loadSettings();
    // This comes first, so that the file that launched the app is still waiting after the reload.
    if (await applyDirection(settings.language)) await new Promise((resolve) => setTimeout(resolve, RELOAD_WAIT_MS));

    const [killed] = await Promise.all([takeKilledReading(), clearIncomingLeftovers(), clearOldExports()]);
    if (killed) dispatch(importChanged(failureOf(killed.fileName, tooLarge())));
    try {
      dispatch(libraryChanged(await recentStore.load()));
      if (killed) await dispatch(markFailsToRead(killed.fileId));
    } catch (error) {
      dispatch(importChanged(failureOf('', error)));
    }
    dispatch(settingsLoaded(settings));

    const launchFile = listenForFiles((file) => void dispatch(importFile(file)));
    // The file that ended the last run would end this one too, before the user had seen why.
    const wouldKillAgain = launchFile?.uri != null && launchFile.uri === killed?.sourceUri;
    if (launchFile && !wouldKillAgain) void dispatch(importFile(launchFile));
  };
}

/** Android mounts the app afresh when the font size or the system language changes, and this store is then left behind. */
export function shutDown(): AppThunk {
  return (_, __, { running }) => running.importRun?.abort();
}
