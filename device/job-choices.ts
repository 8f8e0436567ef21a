import { DEFAULT_EXPORT_CHOICES, type ExportChoices } from '@/lib/export/choices';
import type { StartMode } from '@/lib/queries/reference-day';

export interface StartChoice {
  mode: StartMode;
  /** The schedule was already old when the user chose, so a Today is meant to stay. */
  wasStale: boolean;
}

/** What the user set for a job. It is held by name and key, so that it fits every update. */
export interface JobChoices {
  start: StartChoice | null;
  exportChoices: ExportChoices;
}

export const DEFAULT_JOB_CHOICES: JobChoices = { start: null, exportChoices: DEFAULT_EXPORT_CHOICES };
