import type { Pause } from '../model/schedule';
import type { WallTime } from '../model/wall-time';

/** A format may have room for only one pause. The next matters more to a crew than those that are over. */
export function mainPauseOf<Kind extends Pause>(pauses: readonly Kind[], dataDate: WallTime | null): Kind {
  return pauses.find(({ to }) => to === null || dataDate === null || to > dataDate) ?? pauses[pauses.length - 1];
}
