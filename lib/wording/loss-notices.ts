import type { Project, ReadWarnings } from '../model/schedule';
import { oneLine } from './plain-text';
import type { Wording } from './wording';

const MOST_FILES_NAMED = 30;

/** What the user must be told is missing from a project, the gravest first. */
export function lossNotices({ t }: Wording, warnings: ReadWarnings, { subprojectFiles }: Project): string[] {
  const { mayBeIncomplete, unreadableRows, unreadableValues } = warnings;
  const files = subprojectFiles.slice(0, MOST_FILES_NAMED).map((name) => `• ${oneLine(name)}`);
  if (subprojectFiles.length > MOST_FILES_NAMED) files.push('• …');
  return [
    files.length > 0 && [t('overview.subprojects'), ...files].join('\n'),
    mayBeIncomplete && t('overview.mayBeIncomplete'),
    unreadableRows > 0 && t('overview.unreadableRows', { count: unreadableRows }),
    unreadableValues > 0 && t('overview.unreadableValues', { count: unreadableValues }),
  ].filter((notice) => notice !== false);
}
