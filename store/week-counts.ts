import { bestEffort } from '@/device/storage/storage-error';
import { basisOfCounts } from '@/lib/library/home-line';
import { withJobChanged } from '@/lib/library/job';
import { weekCountsOf } from '@/lib/queries/week-counts';
import type { AppThunk } from '@/store';
import { backgroundPacer, updateLibrary } from '@/store/library';

/** Stores what Home's line needs of the open project, so that Home never has to read a file. */
export function countWeeks(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open, library, settings } = getState();
    const job = library.find(({ id }) => id === open?.jobId);
    if (!open || open.outcome === 'comparing' || job?.files[0].id !== open.file.id) return;
    const { project, rowFinder, choices } = open;
    const { language } = settings;
    const basis = basisOfCounts(open.file, choices.trades, language);
    if (job.weekCounts?.basis === basis) return;
    const counts = await weekCountsOf(project, { ...choices.trades, language, rowFinder }, backgroundPacer());
    // A later choice has a count of its own under way, which this one must not overwrite.
    const now = getState().open;
    if (now?.openingId === open.openingId && now.choices.trades !== choices.trades) return;
    await bestEffort(dispatch(updateLibrary((all) => withJobChanged(all, job.id, { weekCounts: { basis, counts } }))));
  };
}
