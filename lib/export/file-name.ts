import { isoDay } from '../model/wall-time';
import { firstMondayOf } from '../queries/look-ahead';
import { oneLine } from '../wording/plain-text';
import type { ExportRequest } from './exporter';
import { scopeOf } from './scope';
import { splitByBytes } from './split-bytes';

/** The screen that offers an export. */
export type ExportSource = 'lookAhead' | 'gantt' | 'list' | 'schedule';

const LABELS = { lookAhead: 'tab.lookAhead', gantt: 'tab.gantt', list: 'tab.activities' } as const;
/** Two such parts, two labels and a date stay within the 255 bytes that file systems allow. */
const PART_BYTES = 72;

/**
 * `depot - Look-ahead - Concrete - 2026-03-02.pdf`. Unless the user has named the job, it starts with the source file's
 * name, since a Project title is often "Project1" or an older job's. It always differs from that name.
 */
export function exportFileName(request: ExportRequest, source: ExportSource, extension: string, subtitle = ''): string {
  const { jobName, hasOwnName, fileName, referenceDay, shiftWeeks, onlyDay, today, wording } = request;
  const job = (!hasOwnName && safePart(fileName.replace(/\.\w{1,5}$/, ''))) || safePart(jobName);
  const view = source === 'schedule' ? [] : [wording.t(LABELS[source]), scopeOf(request).trades];
  const day = source === 'lookAhead' ? (onlyDay ?? firstMondayOf(referenceDay, shiftWeeks)) : today;
  return `${[job, ...view.map(safePart), isoDay(day), safePart(subtitle)].filter(Boolean).join(' - ')}.${extension}`;
}

/** Only letters, digits and a few signs pass every file system, URI parser and chat app. */
function safePart(text: string): string {
  const plain = oneLine(text.replace(/\p{Cf}/gu, '').replace(/[^\p{L}\p{M}\p{N}_,()+.-]|\.{2,}/gu, ' '));
  return splitByBytes(plain, PART_BYTES)[0].replace(/^[ .-]+|[ .,-]+$/g, '');
}
