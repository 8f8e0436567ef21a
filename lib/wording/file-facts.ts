import { MEGABYTE } from '../io/limits';
import { dayOf, type WallTime } from '../model/wall-time';
import type { Wording } from './wording';

export function sizeText({ t, number }: Wording, bytes: number): string {
  if (bytes < MEGABYTE) return t('unit.kilobytes', { value: number(Math.ceil(bytes / 1024)) });
  return t('unit.megabytes', { value: number(Math.round((bytes / MEGABYTE) * 10) / 10) });
}

/** Always with its year, since it tells versions apart. Empty where the file has none. */
export function dataDateText({ t, date }: Wording, dataDate: WallTime | null): string {
  return dataDate === null ? '' : t('page.dataDate', { date: date(dayOf(dataDate), 'full') });
}

/** Leaves out the facts that are empty. */
export function factsText(...facts: string[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function finishMovedText({ t }: Wording, days: number | null): string {
  if (days === null) return '';
  if (days === 0) return t('changes.finishHeld');
  return t(days > 0 ? 'changes.finishLater' : 'changes.finishEarlier', {
    days: t('unit.days', { count: Math.abs(days) }),
  });
}

/** Names the earlier version by its data date, or by its file where the date does not tell the two apart. */
export function sinceText(
  { t, date }: Wording,
  earlier: { fileName: string; dataDate: WallTime | null },
  dataDate: WallTime | null,
): string {
  const day = earlier.dataDate === null ? null : dayOf(earlier.dataDate);
  const isTelling = day !== null && (dataDate === null || dayOf(dataDate) !== day);
  return t('changes.since', { earlier: isTelling ? date(day, 'full') : earlier.fileName });
}
