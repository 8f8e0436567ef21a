/** Running out of heap aborts Hermes and no `catch` runs, so readers refuse by size and count beforehand. */

export const MEGABYTE = 1024 * 1024;

export const MAX_ACTIVITIES = 200_000;
/** One line of a text file, or one text or comment of XML, may be this long. */
export const MAX_RECORD_BYTES = 16 * MEGABYTE;
/** XML, a WBS, RTF and calendar data may nest this deep. */
export const MAX_NESTING = 100;
