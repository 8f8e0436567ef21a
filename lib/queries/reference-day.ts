import type { Project } from '../model/schedule';
import { dayOf, type Day } from '../model/wall-time';

export type StartMode = 'TODAY' | 'DATA_DATE';

/** Past this age, much of what looks late against today has really been done. */
const STALE_AFTER_DAYS = 14;

/** What the user chose for the job holds through its updates. Otherwise an old data date is the start. */
export function startModeOf(
  { dataDate }: Project,
  today: Day,
  chosen: StartMode | null,
  lastChoice: StartMode = 'TODAY',
): StartMode {
  if (dataDate === null) return 'TODAY';
  return chosen ?? (today - dayOf(dataDate) > STALE_AFTER_DAYS ? 'DATA_DATE' : lastChoice);
}

/** The day that late and due work are judged against, and that the look-ahead starts from. */
export function referenceDayOf({ dataDate }: Project, startMode: StartMode, today: Day): Day {
  return startMode === 'DATA_DATE' && dataDate !== null ? dayOf(dataDate) : today;
}
