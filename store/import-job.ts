import { watchForKill } from '@/device/kill-watch';
import type { RecentFile, StagedCopy } from '@/device/recent-file';
import { CancelledError } from '@/lib/io/pacer';
import type { Schedule } from '@/lib/model/schedule';
import type { AppThunk } from '@/store';
import { failureOf, IDLE, importChanged, type ImportState } from '@/store/import-state';
import { showSchedule } from '@/store/open-slice';
import { fillContentHash } from '@/store/recents-slice';

export type ConflictAnswer = 'replace' | 'keepBoth';

export interface ImportResult {
  recent: RecentFile;
  schedule: Schedule;
  projectId: string | null;
}

/** One file on its way to the screen. A job that was cancelled or overtaken may still tidy up, but says nothing more. */
export class ImportJob {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  /** The URI that is being copied at this moment. */
  copyingUri: string | null = null;
  /** The index is being written, so it is too late for Cancel. */
  isCommitting = false;
  /** Set while the user is being asked. */
  answer: ((answer: ConflictAnswer | null) => void) | null = null;

  constructor(
    public fileName: string,
    private readonly publish: (state: ImportState) => void,
  ) {}

  report(state: ImportState): void {
    if (!this.signal.aborted) this.publish(state);
  }

  reportProgress(progress: number | null): void {
    this.report({ phase: 'reading', fileName: this.fileName, progress });
  }

  async ask(question: ImportState): Promise<ConflictAnswer | null> {
    this.throwIfAborted();
    const answer = await new Promise<ConflictAnswer | null>((resolve) => {
      this.answer = resolve;
      this.report(question);
    });
    this.answer = null;
    return answer;
  }

  abort(): void {
    this.controller.abort();
    this.answer?.(null);
  }

  throwIfAborted(): void {
    if (this.signal.aborted) throw new CancelledError();
  }
}

/** Runs `work` in place of any earlier job, since the file that the user asked for last is the one that they want. */
export function runImport(fileName: string, work: (job: ImportJob) => Promise<ImportResult>): AppThunk<Promise<void>> {
  return async (dispatch, _, { running }) => {
    running.importJob?.abort();
    const job = new ImportJob(fileName, (state) => dispatch(importChanged(state)));
    running.importJob = job;
    try {
      job.reportProgress(null);
      const { recent, schedule, projectId } = await work(job);
      job.throwIfAborted();
      dispatch(showSchedule(recent, schedule, projectId));
      job.report(IDLE);
      void dispatch(fillContentHash(recent));
    } catch (error) {
      job.report(failureOf(job.fileName, error));
    }
  };
}

export function parseCopy(job: ImportJob, copy: StagedCopy, encoding: string | null): AppThunk<Promise<Schedule>> {
  return (_, __, { parser }) => {
    job.throwIfAborted();
    job.reportProgress(0);
    return watchForKill({ fileName: copy.displayName, sourceUri: copy.sourceUri }, () =>
      parser.parse(copy.localPath, job.signal, { encoding, onProgress: (fraction) => job.reportProgress(fraction) }),
    );
  };
}

/** The project to show without asking: the only one, or the one that was chosen in this same copy. */
export function projectToShow({ projects }: Schedule, rememberedId: string | null): string | null {
  return projects.length === 1 ? projects[0].id : (projects.find(({ id }) => id === rememberedId)?.id ?? null);
}
