import { bestEffort, StorageError } from '@/device/storage/storage-error';
import { uniqueName } from '@/device/storage/unique-name';
import { compareProjects, MAX_ACTIVITIES_COMPARED } from '@/lib/changes/comparison';
import { createRowFinder, movedOn } from '@/lib/changes/row-references';
import { slippageOf } from '@/lib/changes/slippage';
import { Pacer } from '@/lib/io/pacer';
import { shownProjectOf, type FileInJob } from '@/lib/library/job';
import { baselineOf, type Baseline } from '@/lib/library/order';
import { withTicksChanged } from '@/lib/trades/choices';
import type { AppThunk } from '@/store';
import { matchAttachedFiles, moveEventsOn, readProjectIn } from '@/store/attachments';
import { changeTrades } from '@/store/choices';
import type { FiledProject } from '@/store/import/pipeline';
import { backgroundPacer, contentHashOf } from '@/store/library';
import { projectCompared, projectOpened, type History, type OpenState } from '@/store/open-slice';
import { countWeeks } from '@/store/week-counts';

function baselineFor({ job, file }: FileInJob): Baseline {
  const { idInFile } = shownProjectOf({ job, file })!;
  // A file that could not be read may hold the project, and the user must hear that its changes are missing.
  const older = job.files.slice(job.files.indexOf(file) + 1).filter(({ id }) => idInFile[id] !== null);
  const replaced = file.replaced?.[file.facts.id];
  return baselineOf(file.facts, replaced ? [replaced, ...older] : older);
}

function historyAtFirst(filed: FiledProject): History {
  const { job, file, project } = filed;
  const { earlier, isLaterPartial } = baselineFor(filed);
  return {
    ...{ outcome: 'comparing', earlier, comparison: null, slippage: null, matches: new Map() },
    rowFinder: createRowFinder({ fileId: file.id, project }),
    isCurrent: job.files[0] === file && !isLaterPartial,
  };
}

export function showProject(filed: FiledProject, firstTab: OpenState['firstTab'] = 'Overview'): AppThunk {
  const { job, file, schedule, project } = filed;
  const followed = shownProjectOf(filed)!;
  // Home's line counts from today, so its look-ahead does too, for this once.
  const start = firstTab === 'LookAhead' ? 'TODAY' : job.choices.start;
  const choices = { ...job.choices, start, trades: followed.trades };
  const ids = { openingId: uniqueName(), jobId: job.id, followedId: followed.id };
  return (dispatch) =>
    void dispatch(projectOpened({ ...ids, ...historyAtFirst(filed), firstTab, file, schedule, project, choices }));
}

/** Does what the first screen does not wait for. The next opening stops it, and makes whatever it left unmade. */
export function followUp(filed: FiledProject, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A timer lets the screen be drawn first.
    await new Promise((resolve) => setTimeout(resolve, 0));
    const pacer = backgroundPacer(signal);
    const history = await dispatch(historyOf(filed, signal)).catch((error) => {
      if (!signal.aborted && !(error instanceof StorageError)) console.error(error);
      const { earlier, ...first } = historyAtFirst(filed);
      // Work that could not be followed must not be taken for removed.
      return { ...first, earlier, outcome: earlier ? 'unreadable' : 'none', isCurrent: false } as const;
    });
    if (signal.aborted) return;
    dispatch(projectCompared(history));

    if (filed.job.files[0] === filed.file) {
      const { rowFinder, isCurrent } = history;
      const { trades } = getState().open!.choices;
      const moved = withTicksChanged(trades, (tick) => movedOn(tick, rowFinder, isCurrent));
      if (JSON.stringify(moved) !== JSON.stringify(trades)) await dispatch(changeTrades(() => moved));
      await bestEffort(dispatch(moveEventsOn(shownProjectOf(filed)!.id, rowFinder, isCurrent, pacer)));
      await dispatch(countWeeks());
    }
    await bestEffort(dispatch(contentHashOf(filed.file, pacer)));
  };
}

function historyOf(filed: FiledProject, signal: AbortSignal): AppThunk<Promise<History>> {
  return async (dispatch) => {
    const { file, project } = filed;
    const followed = shownProjectOf(filed)!;
    // The user is waiting for the changes, so they get slices as long as a read's.
    const pacer = new Pacer({ signal });
    const { earlier, ...sides } = baselineFor(filed);
    const before = earlier && (await dispatch(readProjectIn(earlier, followed, project, signal)));
    const comparison = before && (await compareProjects(before, project, pacer, sides));
    const known = new Map(comparison ? [[earlier.id, comparison]] : []);
    const matches = await dispatch(matchAttachedFiles(followed, file.id, project, known, signal));
    const isTooLarge = [file, earlier].some((one) => one && one.facts.activityCount > MAX_ACTIVITIES_COMPARED);
    return {
      ...historyAtFirst(filed),
      outcome: comparison ? 'compared' : !earlier ? 'none' : isTooLarge ? 'tooLarge' : 'unreadable',
      comparison,
      slippage: comparison && (await slippageOf(project, comparison, pacer)),
      matches,
      rowFinder: createRowFinder({ fileId: file.id, project, matches, comparison }),
    };
  };
}
