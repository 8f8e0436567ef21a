import { fieldsOf } from '@/device/saved-state';
import { DEFAULT_EXPORT_CHOICES, type ExportChoices } from '@/lib/export/choices';
import type { Project } from '@/lib/model/schedule';
import type { Day } from '@/lib/model/wall-time';
import { NO_TRADES, type TradeChoices } from '@/lib/queries/choices';
import { defaultStartMode, type StartMode } from '@/lib/queries/reference-day';

export interface StartChoice {
  mode: StartMode;
  /** The schedule was already old when the user chose, so a Today is meant to stay. */
  wasStale: boolean;
}

/** What the user set for a job. It is held by name and key, so that it fits every update. */
export interface JobChoices {
  trades: TradeChoices;
  start: StartChoice | null;
  exportChoices: ExportChoices;
}

export const DEFAULT_JOB_CHOICES: JobChoices = {
  trades: NO_TRADES,
  start: null,
  exportChoices: DEFAULT_EXPORT_CHOICES,
};

/** Stored choices over the defaults, so that a new field needs no migration. */
export function choicesOf(stored: unknown): JobChoices {
  const { trades, start, exportChoices } = fieldsOf(stored);
  const held = { ...NO_TRADES, ...fieldsOf(trades) };
  return {
    trades: [held.choices, held.edits].every(Array.isArray) ? held : NO_TRADES,
    start: (start ?? null) as StartChoice | null,
    exportChoices: { ...DEFAULT_EXPORT_CHOICES, ...fieldsOf(exportChoices) },
  };
}

export function startChoiceOf(project: Project, today: Day, mode: StartMode): StartChoice {
  return { mode, wasStale: defaultStartMode(project, today, 'TODAY') === 'DATA_DATE' };
}

/** A Today that was chosen while the schedule was fresh lapses once it is not. */
export function startModeOf(project: Project, today: Day, choice: StartChoice | null, lastMode: StartMode): StartMode {
  if (choice?.mode === 'TODAY' && choice.wasStale) return 'TODAY';
  return defaultStartMode(project, today, choice?.mode ?? lastMode);
}
