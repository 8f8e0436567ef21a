import { MEGABYTE } from '../io/limits';
import type { ProjectFacts } from '../library/fingerprint';
import type { EarlierFile, RecentFile } from '../library/job';
import { fileDayOf } from '../library/order';
import { dayOf, type WallTime } from '../model/wall-time';
import { joinParts } from './plain-text';
import type { Wording } from './wording';

export function sizeText({ t, number }: Wording, bytes: number): string {
  if (bytes < MEGABYTE) return t('unit.kilobytes', { value: number(Math.ceil(bytes / 1024)) });
  return t('unit.megabytes', { value: number(Math.round((bytes / MEGABYTE) * 10) / 10) });
}

/** It always has its year, since it tells updates apart. */
export function dataDateText({ t, date }: Wording, dataDate: WallTime | null): string {
  return dataDate === null ? '' : t('page.dataDate', { date: date(dayOf(dataDate), 'full') });
}

/** Says which kind of day orders the file among its job's. */
export function fileDayText({ t, date }: Wording, facts: ProjectFacts): string {
  const day = fileDayOf(facts);
  if (day === null) return '';
  const key =
    facts.dataDate !== null ? 'page.dataDate' : facts.savedAt !== null ? 'files.saved' : 'reference.lastProgress';
  return t(key, { date: date(day, 'full') });
}

/** Gives "42% · Finish 12 Mar 2026". Neither is known of a file that has yet to be read again. */
export function progressText({ t, date, percent, isRightToLeft }: Wording, { facts, summaryPath }: RecentFile): string {
  const finish = facts.finishDate === null ? '' : t('outlook.finish', { date: date(dayOf(facts.finishDate), 'full') });
  return summaryPath === null ? '' : joinParts([percent(facts.percentComplete), finish], isRightToLeft);
}

/** Names the earlier file by its day, or by its name where the day does not tell the two apart. */
export function sinceText({ t, date }: Wording, earlier: EarlierFile, file: EarlierFile): string {
  const day = fileDayOf(earlier.facts);
  return t('changes.since', {
    earlier: day === null || day === fileDayOf(file.facts) ? earlier.displayName : date(day, 'full'),
  });
}
