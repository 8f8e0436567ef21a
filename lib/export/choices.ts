import type { Language } from '../wording/languages';

/** What the user set on the look-ahead's export sheet. A job remembers it. */
export interface ExportChoices {
  /** List overdue work, even while its block is folded on screen. */
  withOverdue: boolean;
  withMovedOut: boolean;
  hasTradeSections: boolean;
  hasWriteIn: boolean;
  /** The crew's. Null follows the app's. */
  language: Language | null;
}

export const DEFAULT_EXPORT_CHOICES: ExportChoices = {
  withOverdue: false,
  withMovedOut: true,
  hasTradeSections: false,
  hasWriteIn: false,
  language: null,
};
