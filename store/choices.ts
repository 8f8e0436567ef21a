import type { JobChoices } from '@/lib/library/choices';
import { findProject, withJobChanged, withProjectChanged } from '@/lib/library/job';
import type { StartMode } from '@/lib/queries/reference-day';
import type { TradeChoices } from '@/lib/trades/choices';
import type { AppThunk } from '@/store';
import { saveChoice } from '@/store/library';
import { noticeRaised } from '@/store/notice-slice';
import { choicesChanged, startModeChosen } from '@/store/open-slice';
import { changeSettings } from '@/store/settings';
import { countWeeks } from '@/store/week-counts';

/** Takes effect at once, and is kept with the job, which need not be the open one. */
export function changeJobChoices(jobId: string, change: Partial<JobChoices>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().open?.jobId === jobId) dispatch(choicesChanged(change));
    await dispatch(
      saveChoice((library) =>
        withJobChanged(library, jobId, ({ choices }) => ({ choices: { ...choices, ...change } })),
      ),
    );
  };
}

export function chooseStartMode(start: StartMode): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (!open) return;
    dispatch(startModeChosen(start));
    await Promise.all([
      dispatch(changeJobChoices(open.jobId, { start })),
      dispatch(changeSettings({ lastStartMode: start })),
    ]);
  };
}

/** Takes effect at once, and is kept with the open project. */
export function changeTrades(change: (held: TradeChoices) => Partial<TradeChoices>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open, library } = getState();
    if (!open) return;
    const trades = { ...open.choices.trades, ...change(open.choices.trades) };
    dispatch(choicesChanged({ trades }));
    // A full disk may have kept the project itself from being saved.
    if (!findProject(library, open.followedId)) {
      return void dispatch(noticeRaised({ key: 'settings.notSaved' }));
    }
    await dispatch(saveChoice((before) => withProjectChanged(before, open.followedId, { trades })));
    await dispatch(countWeeks());
  };
}
