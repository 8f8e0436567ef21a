import type { StartMode } from '../queries/reference-day';

/** The user sets these on the look-ahead's export sheet. */
export interface ExportChoices {
  /** Overdue work is then listed even while its block is folded on screen. */
  withOverdue: boolean;
  withMovedOut: boolean;
  hasTradeSections: boolean;
  hasWriteIn: boolean;
  /** The crew's language follows the app's while this is null. */
  language: string | null;
}

/** These hold for a whole job, whereas trades are kept for each of its projects. */
export interface JobChoices {
  name: string | null;
  start: StartMode | null;
  exportChoices: ExportChoices;
}

export const DEFAULT_JOB_CHOICES: JobChoices = {
  name: null,
  start: null,
  exportChoices: { withOverdue: false, withMovedOut: true, hasTradeSections: false, hasWriteIn: false, language: null },
};

/** Keeps whatever the user set in either job. Where both have a value, the first one's holds. */
export function joinedChoices(first: JobChoices, second: JobChoices): JobChoices {
  const defaults = DEFAULT_JOB_CHOICES.exportChoices;
  const set = Object.entries(first.exportChoices).filter(
    ([key, value]) => value !== defaults[key as keyof ExportChoices],
  );
  return {
    name: first.name ?? second.name,
    start: first.start ?? second.start,
    exportChoices: { ...second.exportChoices, ...Object.fromEntries(set) },
  };
}
