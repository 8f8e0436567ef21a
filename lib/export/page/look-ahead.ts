import type { Pacer } from '../../io/pacer';
import { lookAheadOf } from '../../queries/look-ahead';
import { splitLookAhead } from '../../queries/sections';
import { joinParts, oneLine } from '../../wording/plain-text';
import type { Wording } from '../../wording/wording';
import type { Exporter, ExportRequest } from '../exporter';
import { handoutOf, onlyDayText, type Handout } from '../handout';
import { periodText } from '../scope';
import { WRITE_IN_COLUMNS } from '../write-in';
import { dayGridOf, referenceDayLegend } from './day-grid';
import type { BlankColumn } from './draw-table';
import { dayLegend } from './legend';
import { lookAheadTable } from './look-ahead-rows';
import { draftPdf } from './print';
import { checkRowCount, printLimitOf, TooManyPagesError } from './print-limit';
import { layOutReport, type PagedReport, type Report } from './report';
import { column } from './rows';
import { bandRow, type Row } from './table-layout';

/** The grid gives way to the columns to write in. */
const DAY_WIDTH = { usual: 13, withWriteIn: 12 };
const CONTENTS_WIDTH = 360;

interface Section {
  /** A PDF without sections has none. */
  name: string;
  handout: Handout;
  request: ExportRequest;
}

export const exportLookAheadPdf: Exporter = async (request, pacer) => ({
  ...(await draftPdf(layOutSections, request, pacer)),
  subtitle: request.sectionsBy && request.wording.t('page.pack'),
});

/** It is always the first page of the plain PDF, since a pack's would hold only its contents. */
export const exportLookAheadImage: Exporter = async (request, pacer) => ({
  warnings: [],
  render: async () => {
    const handout = handoutOf(request);
    const pages = await layOutSection({ name: '', handout, request: withoutLimit(request) }, pacer);
    const count = handout.count - pages.countOnFirstPage;
    return { type: 'image', page: pages.draw(0, count > 0 ? request.wording.t('page.moreInPdf', { count }) : '') };
  },
});

/** The image is one page, however many the printer would take. */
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
  return sections[0].name === '' ? reports : [await layOutContents(request, sections, reports, pacer), ...reports];
}

/** Says which pages of a pack to print for each trade. */
async function layOutContents(
  request: ExportRequest,
  sections: Section[],
  reports: PagedReport[],
  pacer: Pacer,
): Promise<PagedReport> {
  const { wording } = request;
  const layOut = (ownPages: number): Promise<PagedReport> => {
    let last = ownPages;
    const rows = sections.map(({ name, handout }, index): Row => {
      const pages = Array.from(new Set([last + 1, (last += reports[index].pageCount)]), wording.number).join('–');
      const texts = [oneLine(name), joinParts(handout.counts, wording.isRightToLeft), pages];
      return { ...bandRow('place', ''), look: 'activity', texts };
    });
    const columns = [
      column(wording, 'filter.trade', 'start', Infinity),
      column(wording, 'tab.activities', 'start', CONTENTS_WIDTH),
      column(wording, 'page.pages', 'end', CONTENTS_WIDTH),
    ];
    const heading = {
      title: wording.t('tab.lookAhead'),
      subtitle: wording.t('page.contents'),
      period: periodText(sections[0].handout.span, wording),
    };
    return layOutReport(
      { ...heading, counts: [onlyDayText(request)], legend: [], columns, rows, chart: null, emptyText: '' },
      request,
      pacer,
    );
  };
  const contents = await layOut(1);
  return contents.pageCount === 1 ? contents : layOut(contents.pageCount);
}

/** There is always at least one. */
async function sectionsOf(request: ExportRequest, pacer: Pacer): Promise<Section[]> {
  const { project, sectionsBy, wording } = request;
  const whole = lookAheadOf(project, request);
  await pacer.step();
  const sections = (sectionsBy ? splitLookAhead(project, whole, request, sectionsBy, wording.dialect) : [])
    .map(({ name, lookAhead, options }) => ({
      name,
      handout: handoutOf(request, lookAhead),
      request: { ...request, ...options },
    }))
    .filter(({ handout }) => handout.count > 0);
  return sections.length > 0 ? sections : [{ name: '', handout: handoutOf(request, whole), request }];
}

async function layOutSection({ name, handout, request }: Section, pacer: Pacer): Promise<PagedReport> {
  const { hasWriteIn, wording } = request;
  checkRowCount(handout.count, printLimitOf(request));
  const table = await lookAheadTable(request, handout, pacer.part(0, 0.4));
  const report: Report = {
    ...table,
    title: wording.t('tab.lookAhead'),
    subtitle: name,
    period: periodText(handout.span, wording),
    counts: [onlyDayText(request), ...handout.counts, ...handout.leftOut],
    legend: [...dayLegend(wording), ...referenceDayLegend(request, handout.span)],
    chart: dayGridOf(request, handout.span.first, hasWriteIn ? DAY_WIDTH.withWriteIn : DAY_WIDTH.usual),
    blanks: hasWriteIn ? blankColumns(wording) : [],
    emptyText: wording.t('lookAhead.empty'),
  };
  return layOutReport(report, request, pacer.part(0.4, 1));
}

function blankColumns(wording: Wording): BlankColumn[] {
  return WRITE_IN_COLUMNS.map(({ key, points }) => ({ heading: wording.capitals(wording.t(key)), width: points }));
}
