import { PRINT_PALETTE } from '@/constants/palettes';
import { messagesOf } from '@/data/locales';
import { prepareExport } from '@/lib/export/catalogue';
import { Pacer } from '@/lib/io/pacer';
import { NO_CALENDAR } from '@/lib/library/calendar';
import { NO_FILTER } from '@/lib/queries/filter';
import { DEFAULT_VIEW } from '@/lib/queries/look-ahead';
import { ALL_EXPANDED } from '@/lib/queries/outline';
import { oneLine } from '@/lib/wording/plain-text';
import { createWording } from '@/lib/wording/wording';
import { day } from '@/tests/builders/model';

export const wordingFor = (language, locale = language) => createWording(language, messagesOf(language), locale);

/** A filter for these resources. */
export const resources = (...names) => ({ choices: names.map((name) => ({ kind: 'resource', name, group: null })) });

/** A Wednesday, so the three weeks run from 2 to 22 March 2026. */
const TODAY = day('2026-03-04');

export function requestFor(project, { filter, ...fields } = {}) {
  return {
    ...DEFAULT_VIEW,
    project,
    fileName: 'depot.xer',
    filter: { ...NO_FILTER, ...filter },
    referenceDay: TODAY,
    jobName: oneLine(project.name) || oneLine(fields.fileName ?? 'depot.xer'),
    calendar: { ...NO_CALENDAR, name: project.name },
    folds: ALL_EXPANDED,
    today: TODAY,
    now: Date.UTC(2026, 2, 4, 9, 30),
    wording: wordingFor('en', 'en-GB'),
    inks: PRINT_PALETTE,
    ...fields,
  };
}

export const prepared = (kind, project, fields, pacer = new Pacer()) =>
  prepareExport(kind, requestFor(project, fields), pacer);

export const exported = async (kind, project, fields) => (await prepared(kind, project, fields)).render();

/** The texts of a drawn page, in the order that they are painted. */
export const textsOf = ({ shapes }) => shapes.filter(({ type }) => type === 'text').map(({ text }) => text);

/** The same for each page of a PDF, joined by bars. */
export const pagesOf = ({ html }) =>
  html
    .split('<svg')
    .slice(1)
    .map((svg) => Array.from(svg.matchAll(/>([^<]*)<\/text>/g), ([, text]) => text).join('|'));

export const exportedBytes = async (kind, project, fields) =>
  Buffer.concat((await exported(kind, project, fields)).chunks);
