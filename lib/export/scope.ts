import type { DaySpan } from '../model/span';
import { statusDayOf } from '../model/status';
import { FILTER_FLAGS } from '../queries/filter';
import { chosenTradeNames, flagText, statusDayText } from '../wording/look-ahead';
import { firstNames, joinParts, oneLine } from '../wording/plain-text';
import type { Wording } from '../wording/wording';
import type { ExportRequest } from './exporter';

const MOST_FILES_NAMED = 5;

/** What an export is narrowed to, so that it is not taken for the whole job. Each part is empty where it does not apply. */
export interface Scope {
  trades: string;
  /** It reads "Only: Late, Critical". */
  flags: string;
  query: string;
}

export function scopeOf(request: Pick<ExportRequest, 'filter' | 'wording' | 'referenceDay' | 'today'>): Scope {
  const { filter, wording } = request;
  const list = (items: string[]): string => oneLine(joinParts(items, wording.isRightToLeft, ', '));
  const flags = list(FILTER_FLAGS.filter((flag) => filter[flag]).map((flag) => flagText(wording, flag, request)));
  const query = oneLine(filter.query);
  return {
    trades: list(chosenTradeNames(wording, filter.choices)),
    flags: flags && wording.t('page.only', { names: flags }),
    query: query && wording.t('page.search', { query }),
  };
}

/** Keeps a master schedule's few rows from being taken for all the work. */
export function otherFilesText({ project, wording }: Pick<ExportRequest, 'project' | 'wording'>): string {
  const files = project.subprojectFiles;
  return files.length === 0
    ? ''
    : `${wording.t('overview.subprojects')} ${firstNames(files, MOST_FILES_NAMED, wording.isRightToLeft)}`;
}

/** A job that goes by its file's name does not need that again on the next line. */
export function fileNameUnderJob({ jobName, fileName }: ExportRequest): string {
  return oneLine(fileName) === jobName ? '' : oneLine(fileName);
}

export function periodText(span: DaySpan | null, wording: Wording): string {
  if (span === null) return '';
  return joinParts([wording.date(span.first, 'full'), wording.date(span.last, 'full')], wording.isRightToLeft, ' – ');
}

export function statusText({ project, wording }: ExportRequest): string {
  return statusDayText(wording, { dataDate: project.dataDate, statusDay: statusDayOf(project) });
}
