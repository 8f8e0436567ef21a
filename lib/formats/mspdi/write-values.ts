import { isoWallTime, type WallTime } from '../../model/wall-time';

export function timeText(time: WallTime | null): string | undefined {
  return time === null ? undefined : `${isoWallTime(time)}:00`;
}

/** Writes whole minutes like `PT40H0M0S`. Project puts a minus sign before each part that is not zero. */
export function durationText(minutes: number | null): string | undefined {
  return minutes === null ? undefined : `PT${Math.trunc(minutes / 60)}H${minutes % 60}M0S`;
}
