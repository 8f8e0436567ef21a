/** Running out of heap aborts Hermes and no `catch` runs, so readers refuse by size and count beforehand. */

export const MEGABYTE = 1024 * 1024;

export const MAX_ACTIVITIES = 200_000;
/** For one line of a text file, or one kept XML record. */
export const MAX_RECORD_BYTES = 16 * MEGABYTE;
/** For XML, WBS, RTF and calendar data. */
export const MAX_NESTING = 100;
