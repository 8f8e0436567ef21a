import sha256 from 'crypto-js/sha256';

import { Utf8Writer } from '../io/text/utf8-writer';
import { isOpenEnded, type DaySpan } from '../model/span';
import { isoDay, type Day } from '../model/wall-time';
import { resourcesOf } from '../queries/links';
import { rowsIn } from '../queries/look-ahead';
import { pathText } from '../queries/place';
import { pauseText } from '../wording/pause-text';
import { oneLine } from '../wording/plain-text';
import type { RowText } from '../wording/row';
import { calendarEventsOf } from './calendar-events';
import type { Exporter, ExportRequest } from './exporter';
import { handoutOf, rowWriterFor } from './handout';
import { otherFilesText } from './scope';
import { splitByBytes } from './split-bytes';

/** RFC 5545 allows 75 bytes a line, and a continued line spends one on its leading space. */
const LINE_BYTES = 74;

export const exportIcs: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { jobName, fileName, calendar, now, wording } = request;
    const handout = handoutOf(request);
    const rowOf = rowWriterFor(request, handout);
    const carriedOver = new Set(rowsIn(handout.carriedOver));
    const events = await calendarEventsOf(handout, request, pacer.part(0, 0.5));
    const stamp = new Date(now).toISOString().replace(/[-:]|\.\d+/g, '');
    const file = new Utf8Writer();
    const write = (lines: string[]): void =>
      lines.forEach((line) => file.write(`${splitByBytes(line, LINE_BYTES).join('\r\n ')}\r\n`));

    write(['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Schedule Viewer//Look-ahead//EN', 'CALSCALE:GREGORIAN']);
    const notices = [...handout.leftOut, otherFilesText(request)].filter(Boolean);
    if (notices.length > 0) write([`X-WR-CALDESC:${notices.map(textValue).join('\\n')}`]);
    await pacer.part(0.5, 1).track(events, ({ activity, days, isCancelled, record: { key, title } }) => {
      const row = activity && !isCancelled && rowOf(activity, carriedOver.has(activity) ? 'carriedOver' : 'inWeeks');
      const description = [jobName, fileName, ...(row ? describe(row, handout.span, request) : [])];
      write([
        'BEGIN:VEVENT',
        `UID:${sha256(key).toString().slice(0, 32)}@schedule-viewer`,
        `DTSTAMP:${stamp}`,
        `SEQUENCE:${calendar.sequence}`,
        `DTSTART;VALUE=DATE:${dateValue(days.first)}`,
        `DTEND;VALUE=DATE:${dateValue(days.last + 1)}`,
        // Some calendars go on showing a cancelled event, so its title says so too.
        `SUMMARY:${textValue(isCancelled ? wording.t('event.cancelled', { title }) : title)}`,
        `STATUS:${isCancelled ? 'CANCELLED' : 'CONFIRMED'}`,
        // Calendars show this under the title, which tells two jobs apart.
        `LOCATION:${textValue(jobName)}`,
        `DESCRIPTION:${description.filter(Boolean).map(textValue).join('\\n')}`,
        // Weeks of site work must not mark the reader as busy.
        'TRANSP:TRANSPARENT',
        'END:VEVENT',
      ]);
    });
    write(['END:VCALENDAR']);
    return { type: 'file', chunks: file.close(), events: events.map(({ record }) => record) };
  },
});

function describe(row: RowText, span: DaySpan, { project, wording }: ExportRequest): string[] {
  const { activity, statuses, tag, moved, standing, after } = row;
  const labelled = (label: string, value: string): string => value && wording.t('page.labelled', { label, value });
  const resources = resourcesOf(project, activity).map(({ name }) => name);
  return [
    pathText(project, activity.wbsId),
    [standing, ...statuses.map((status) => wording.t(`status.${status}`)), tag, moved].filter(Boolean).join(', '),
    // An event runs on past the three weeks, and so must what it says of pauses.
    pauseText(wording, activity, span.first),
    isOpenEnded(activity) ? wording.t('event.noEnd') : '',
    after,
    labelled(wording.t('field.percentComplete'), wording.percent(activity.percentComplete)),
    labelled(wording.t('field.resources'), resources.join(', ')),
  ];
}

function dateValue(day: Day): string {
  return isoDay(day).replace(/-/g, '');
}

function textValue(text: string): string {
  return oneLine(text).replace(/[\\;,]/g, '\\$&');
}
