import { FILTER_FLAGS } from '../queries/filter';
import type { DaySpan } from '../queries/tree';
import { chosenTradeNames } from '../wording/look-ahead';
import { joinParts, oneLine } from '../wording/plain-text';
import type { Wording } from '../wording/wording';
import type { ExportRequest } from './exporter';

const MOST_FILES_NAMED = 5;

/** What an export is narrowed to, so that it is not taken for the whole job. Each part is empty where it does not apply. */
export interface Scope {
  /** Only the names. */
  trades: string;
  /** "Only: Late, Critical". */
  flags: string;
  query: string;
}

export function scopeOf({ filter, wording }: Pick<ExportRequest, 'filter' | 'wording'>): Scope {
  const list = (items: string[]): string => oneLine(joinParts(items, wording.isRightToLeft, ', '));
  const flags = list(FILTER_FLAGS.filter((flag) => filter[flag]).map((flag) => wording.t(`flag.${flag}`)));
  const query = oneLine(filter.query);
  return {
    trades: list(chosenTradeNames(wording, filter.choices)),
    flags: flags && wording.t('page.only', { names: flags }),
    query: query && wording.t('page.search', { query }),
  };
}

/** Keeps a master schedule's few rows from being taken for all the work. Empty for any other. */
export function otherFilesText({ project, wording }: Pick<ExportRequest, 'project' | 'wording'>): string {
  const files = project.subprojectFiles;
  return files.length === 0
    ? ''
    : `${wording.t('overview.subprojects')} ${firstNames(files, MOST_FILES_NAMED, wording)}`;
}

/** "Ann, Bo, +3". */
export function firstNames(names: readonly string[], most: number, { isRightToLeft }: Wording): string {
  if (names.length < 2) return oneLine(names[0] ?? '');
  const shown = names.length > most ? [...names.slice(0, most), `+${names.length - most}`] : names;
  return joinParts(shown.map(oneLine), isRightToLeft, ', ');
}

export function jobNameOf({ project, fileName }: Pick<ExportRequest, 'project' | 'fileName'>): string {
  return oneLine(project.name) || oneLine(fileName);
}

/** For the line under the job's name. Empty where that name is the file's already. */
export function fileNameUnderJob(request: Pick<ExportRequest, 'project' | 'fileName'>): string {
  const fileName = oneLine(request.fileName);
  return fileName === jobNameOf(request) ? '' : fileName;
}

export function periodText(span: DaySpan | null, wording: Wording): string {
  if (span === null) return '';
  return joinParts([wording.date(span.first, 'full'), wording.date(span.last, 'full')], wording.isRightToLeft, ' – ');
}
