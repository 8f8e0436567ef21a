import { Utf8Writer } from '../io/text/utf8-writer';
import type { Activity } from '../model/schedule';
import { firstDayOf, lastDayOf } from '../model/span';
import { isoDay, type Day } from '../model/wall-time';
import { pauseOf } from '../queries/day-marks';
import { resourcesOf } from '../queries/links';
import { lookAheadOf } from '../queries/look-ahead';
import { pathText } from '../queries/place';
import { tagsOf } from '../queries/status';
import { createTitleWriter } from './activity-title';
import { createEventIds } from './event-ids';
import type { Exporter, ExportRequest } from './exporter';
import { oneLine } from '../wording/plain-text';
import { splitByBytes } from './split-bytes';

/** RFC 5545 allows 75 bytes a line, and a continued line spends one on its leading space. */
const LINE_BYTES = 74;

export const exportIcs: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { project, now } = request;
    const { listed } = lookAheadOf(project, request);
    const titleOf = await createTitleWriter(project, pacer);
    const uidOf = await createEventIds(request, pacer);
    const stamp = new Date(now).toISOString().replace(/[-:]|\.\d+/g, '');
    const file = new Utf8Writer();
    const write = (lines: string[]): void =>
      lines.forEach((line) => file.write(`${splitByBytes(line, LINE_BYTES).join('\r\n ')}\r\n`));

    write(['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Schedule Viewer//Look-ahead//EN', 'CALSCALE:GREGORIAN']);
    await pacer.track(listed, (activity) =>
      write([
        'BEGIN:VEVENT',
        `UID:${uidOf(activity)}`,
        `DTSTAMP:${stamp}`,
        // Calendars keep the copy with the higher number, so it is the minute of the export.
        `SEQUENCE:${Math.floor(now / 60_000)}`,
        `DTSTART;VALUE=DATE:${dateValue(firstDayOf(activity)!)}`,
        `DTEND;VALUE=DATE:${dateValue(lastDayOf(activity)! + 1)}`,
        `SUMMARY:${textValue(titleOf(activity))}`,
        `DESCRIPTION:${describe(activity, request).map(textValue).join('\\n')}`,
        // Weeks of site work must not mark the reader as busy.
        'TRANSP:TRANSPARENT',
        'END:VEVENT',
      ]),
    );
    write(['END:VCALENDAR']);
    return { type: 'file', chunks: file.close() };
  },
});

function describe(activity: Activity, { project, fileName, referenceDay, wording }: ExportRequest): string[] {
  const pause = pauseOf(activity, project.dataDate);
  const labelled = (label: string, value: string): string => value && wording.t('page.labelled', { label, value });
  const resources = resourcesOf(project, activity).map(({ name }) => name);
  const tags = tagsOf(activity, referenceDay).map((tag) => wording.t(`status.${tag}`));
  return [
    project.name || fileName,
    pathText(project, activity.wbsId),
    tags.join(', '),
    pause ? wording.t('lookAhead.resumes', { date: wording.date(pause.resumes, 'full') }) : '',
    labelled(wording.t('field.percentComplete'), wording.percent(activity.percentComplete)),
    labelled(wording.t('field.resources'), resources.join(', ')),
  ].filter(Boolean);
}

function dateValue(day: Day): string {
  return isoDay(day).replace(/-/g, '');
}

function textValue(text: string): string {
  return oneLine(text).replace(/[\\;,]/g, '\\$&');
}
