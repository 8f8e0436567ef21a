import { isoDay } from '../model/wall-time';
import { firstMondayOf } from '../queries/look-ahead';
import { oneLine } from '../wording/plain-text';
import type { ExportRequest } from './exporter';
import { scopeOf } from './scope';
import { splitByBytes } from './split-bytes';

/** The screen that offers an export. */
export type ExportSource = 'lookAhead' | 'gantt' | 'list' | 'schedule';

const LABELS = { lookAhead: 'tab.lookAhead', gantt: 'tab.gantt', list: 'tab.activities' } as const;
/** Two such parts, a label and a date stay within the 255 bytes that file systems allow. */
const PART_BYTES = 80;

/**
 * `depot - Look-ahead - Concrete - 2026-03-02.pdf`. It starts with the source file's name, since a Project title is
 * often "Project1" or an older job's, and it always differs from that name.
 */
export function exportFileName(request: ExportRequest, source: ExportSource, extension: string): string {
  const { project, fileName, referenceDay, shiftWeeks, onlyDay, today, wording } = request;
  const job = safePart(fileName.replace(/\.\w{1,5}$/, '')) || safePart(project.name);
  const view = source === 'schedule' ? [] : [wording.t(LABELS[source]), scopeOf(request).trades];
  const day = source === 'lookAhead' ? (onlyDay ?? firstMondayOf(referenceDay, shiftWeeks)) : today;
  return `${[job, ...view.map(safePart), isoDay(day)].filter(Boolean).join(' - ')}.${extension}`;
}

/** Only letters, digits and a few signs pass every file system, URI parser and chat app. */
function safePart(text: string): string {
  const plain = oneLine(text.replace(/\p{Cf}/gu, '').replace(/[^\p{L}\p{M}\p{N}_,()+.-]|\.{2,}/gu, ' '));
  return splitByBytes(plain, PART_BYTES)[0].replace(/^[ .-]+|[ .,-]+$/g, '');
}
