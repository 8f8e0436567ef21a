import type { Pacer } from '../../io/pacer';
import { lookAheadOf, type LookAhead } from '../../queries/look-ahead';
import { splitLookAhead } from '../../queries/sections';
import type { Wording } from '../../wording/wording';
import type { Exporter, ExportRequest } from '../exporter';
import { handoutOf, onlyDayText } from '../handout';
import { periodText } from '../scope';
import { WRITE_IN_COLUMNS } from '../write-in';
import { dayGridOf, referenceDayLegend } from './day-grid';
import type { BlankColumn } from './draw-table';
import { dayLegend, tagSample } from './legend';
import { lookAheadTable } from './look-ahead-rows';
import { draftPdf } from './print';
import { checkRowCount, printLimitOf, TooManyPagesError } from './print-limit';
import { layOutReport, type PagedReport, type Report } from './report';

/** The grid gives way to the columns to write in. */
const DAY_WIDTH = { usual: 13, withWriteIn: 12 };

interface Section {
  /** Empty for a PDF without sections. */
  name: string;
  lookAhead: LookAhead;
  request: ExportRequest;
}

export const exportLookAheadPdf: Exporter = (request, pacer) => draftPdf(layOutSections, request, pacer);

export const exportLookAheadImage: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const sections = await sectionsOf(request, pacer);
    // The image is one page, however many the printer would take.
    const pages = await layOutSection({ ...sections[0], request: withoutLimit(sections[0].request) }, pacer);
    const count = handoutOf(lookAheadOf(request.project, request), request.wording).count - pages.countOnFirstPage;
    return { type: 'image', page: pages.draw(0, count > 0 ? request.wording.t('page.moreInPdf', { count }) : '') };
  },
});

const withoutLimit = (request: ExportRequest): ExportRequest => ({
  ...request,
  printLimit: { pages: Infinity, bytes: Infinity },
});

async function layOutSections(request: ExportRequest, pacer: Pacer): Promise<PagedReport[]> {
  const sections = await sectionsOf(request, pacer);
  const limit = printLimitOf(request).pages;
  const reports: PagedReport[] = [];
  let pageCount = 0;
  for (const [index, section] of sections.entries()) {
    if (pageCount + sections.length - index > limit) throw new TooManyPagesError(limit);
    reports.push(await layOutSection(section, pacer.part(index / sections.length, (index + 1) / sections.length)));
    pageCount += reports[index].pageCount;
  }
  return reports;
}

/** At least one. */
async function sectionsOf(request: ExportRequest, pacer: Pacer): Promise<Section[]> {
  const { project, sectionsBy, wording } = request;
  const lookAhead = lookAheadOf(project, request);
  await pacer.step();
  const sections = sectionsBy ? splitLookAhead(project, lookAhead, request, sectionsBy, wording.language) : [];
  if (sections.length === 0) return [{ name: '', lookAhead, request }];
  return sections.map(({ options, ...section }) => ({ ...section, request: { ...request, ...options } }));
}

async function layOutSection({ name, lookAhead, request }: Section, pacer: Pacer): Promise<PagedReport> {
  const { hasWriteIn, wording } = request;
  const handout = handoutOf(lookAhead, wording);
  checkRowCount(handout.count, printLimitOf(request));
  const { hasChanges, ...table } = await lookAheadTable(request, handout, name, pacer.part(0, 0.4));
  const report: Report = {
    ...table,
    title: wording.t('tab.lookAhead'),
    subtitle: name,
    period: periodText(handout.span, wording),
    counts: [onlyDayText(request), ...handout.counts, ...handout.leftOut],
    legend: [
      ...dayLegend(wording),
      ...referenceDayLegend(request, handout.span),
      ...(hasChanges ? [{ label: wording.t('page.changeLegend'), sample: tagSample('±') }] : []),
    ],
    chart: dayGridOf(request, handout.span.first, hasWriteIn ? DAY_WIDTH.withWriteIn : DAY_WIDTH.usual),
    blanks: hasWriteIn ? blankColumns(wording) : [],
    emptyText: wording.t('lookAhead.empty'),
  };
  return layOutReport(report, request, pacer.part(0.4, 1));
}

function blankColumns(wording: Wording): BlankColumn[] {
  return WRITE_IN_COLUMNS.map(({ key, points }) => ({ heading: wording.capitals(wording.t(key)), width: points }));
}
