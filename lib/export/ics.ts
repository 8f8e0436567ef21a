import { Utf8Writer } from '../io/text/utf8-writer';
import { isOpenEnded } from '../model/span';
import { isoDay, type Day } from '../model/wall-time';
import { resourcesOf } from '../queries/links';
import { lookAheadOf, lookAheadSpan } from '../queries/look-ahead';
import { pathText } from '../queries/place';
import { rowFactsOf, type RowFacts } from '../queries/row-facts';
import { tagsOf } from '../queries/status';
import { afterText, changeTagText } from '../wording/look-ahead';
import { pauseText } from '../wording/pause-text';
import { oneLine } from '../wording/plain-text';
import { titleOf } from './activity-title';
import { calendarEventsOf, type CalendarEvent } from './calendar-events';
import type { Exporter, ExportRequest } from './exporter';
import { handoutOf } from './handout';
import { jobNameOf, otherFilesText } from './scope';
import { splitByBytes } from './split-bytes';

/** RFC 5545 allows 75 bytes a line, and a continued line spends one on its leading space. */
const LINE_BYTES = 74;

export const exportIcs: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const { project, now, wording } = request;
    const lookAhead = lookAheadOf(project, request);
    const factsOf = rowFactsOf(project, request, wording.language);
    const events = await calendarEventsOf(lookAhead, request, pacer.part(0, 0.5));
    const stamp = new Date(now).toISOString().replace(/[-:]|\.\d+/g, '');
    const file = new Utf8Writer();
    const write = (lines: string[]): void =>
      lines.forEach((line) => file.write(`${splitByBytes(line, LINE_BYTES).join('\r\n ')}\r\n`));

    write(['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Schedule Viewer//Look-ahead//EN', 'CALSCALE:GREGORIAN']);
    const notices = [...handoutOf(lookAhead, wording).leftOut, otherFilesText(request)].filter(Boolean);
    if (notices.length > 0) write([`X-WR-CALDESC:${notices.map(textValue).join('\\n')}`]);
    await pacer.part(0.5, 1).track(events, (event) => {
      const facts = factsOf(event.activity);
      const title = titleOf(facts.project, event.activity);
      write([
        'BEGIN:VEVENT',
        `UID:${event.uid}`,
        `DTSTAMP:${stamp}`,
        // Calendars keep the copy with the higher number, so it is the minute of the export.
        `SEQUENCE:${Math.floor(now / 60_000)}`,
        `DTSTART;VALUE=DATE:${dateValue(event.first)}`,
        `DTEND;VALUE=DATE:${dateValue(event.last + 1)}`,
        // Some calendars go on showing a cancelled event, so its title says so too.
        `SUMMARY:${textValue(event.isCancelled ? wording.t('event.cancelled', { title }) : title)}`,
        `STATUS:${event.isCancelled ? 'CANCELLED' : 'CONFIRMED'}`,
        // Calendars show this under the title, which tells two jobs apart.
        `LOCATION:${textValue(jobNameOf(request))}`,
        `DESCRIPTION:${describe(event, facts, lookAhead.firstDay, request).map(textValue).join('\\n')}`,
        // Weeks of site work must not mark the reader as busy.
        'TRANSP:TRANSPARENT',
        'END:VEVENT',
      ]);
    });
    write(['END:VCALENDAR']);
    return { type: 'file', chunks: file.close() };
  },
});

function describe(event: CalendarEvent, facts: RowFacts, firstDay: Day, request: ExportRequest): string[] {
  const { activity, first, last } = event;
  const { project, fileName, referenceDay, wording } = request;
  const source = [project.name, fileName, pathText(facts.project, activity.wbsId)];
  if (event.isCancelled) return source.filter(Boolean);

  const labelled = (label: string, value: string): string => value && wording.t('page.labelled', { label, value });
  const resources = resourcesOf(project, activity).map(({ name }) => name);
  const tags = tagsOf(activity, referenceDay).map((tag) => wording.t(`status.${tag}`));
  return [
    ...source,
    [...tags, changeTagText(wording, facts.change)].filter(Boolean).join(', '),
    pauseText(wording, activity, firstDay, Math.max(last, lookAheadSpan(firstDay).last)),
    isOpenEnded(activity) ? wording.t('event.noEnd') : '',
    facts.after && facts.showsAfter ? afterText(wording, facts.after, first) : '',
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
