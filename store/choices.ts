import { startChoiceOf, type JobChoices } from '@/device/job-choices';
import type { Day } from '@/lib/model/wall-time';
import type { StartMode } from '@/lib/queries/reference-day';
import type { AppThunk } from '@/store';
import { saveChoice } from '@/store/library';
import { withJobChanged } from '@/store/library-changes';
import { noticeRaised } from '@/store/notice-slice';
import { choicesChanged, startModeChosen } from '@/store/open-slice';
import { changeSettings } from '@/store/settings';

/** Takes effect at once, and is kept with the open job. */
export function changeChoices(change: Partial<JobChoices>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(choicesChanged(change));
    await dispatch(saveChoices());
  };
}

export function chooseStartMode(mode: StartMode, today: Day): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (!open) return;
    dispatch(startModeChosen(startChoiceOf(open.project, today, mode)));
    await Promise.all([dispatch(saveChoices()), dispatch(changeSettings({ lastStartMode: mode }))]);
  };
}

function saveChoices(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open, library } = getState();
    if (!open) return;
    const { jobId, choices } = open;
    // A full disk kept the job itself from being saved.
    if (!library.jobs.some(({ id }) => id === jobId)) dispatch(noticeRaised('choiceNotSaved'));
    else await dispatch(saveChoice((before) => withJobChanged(before, jobId, { choices })));
  };
}
