import type { JobChoices } from '@/device/job-choices';
import type { Day } from '@/lib/model/wall-time';
import { defaultStartMode, type StartMode } from '@/lib/queries/reference-day';
import type { AppThunk } from '@/store';
import { choicesChanged, startModeChosen } from '@/store/open-slice';
import { changeSettings } from '@/store/settings';

export function changeChoices(change: Partial<JobChoices>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(choicesChanged(change));
  };
}

export function chooseStartMode(mode: StartMode, today: Day): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { open } = getState();
    if (!open) return;
    dispatch(startModeChosen({ mode, wasStale: defaultStartMode(open.project, today, 'TODAY') === 'DATA_DATE' }));
    await dispatch(changeSettings({ lastStartMode: mode }));
  };
}
