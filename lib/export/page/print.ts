import type { Pacer } from '../../io/pacer';
import { xmlText } from '../../io/xml/xml-text';
import type { ExportDraft, ExportRequest } from '../exporter';
import { sheetFor } from './paper';
import { printLimitOf, TooManyPagesError } from './print-limit';
import type { PagedReport } from './report';
import { svgOf } from './svg';

/** From here on, a PDF is slow to make on a phone and unlikely to be wanted whole. */
const MANY_PAGES = 30;

/** Laying out takes this share of the progress bar, and drawing the rest. */
const LAYOUT_SHARE = 0.35;

/**
 * One PDF of these reports, each on new pages. Pages are broken in code and not by the printer, since the platforms'
 * engines disagree on where to break.
 */
export async function draftPdf(
  layOut: (request: ExportRequest, pacer: Pacer) => Promise<PagedReport[]>,
  request: ExportRequest,
  pacer: Pacer,
): Promise<ExportDraft> {
  const { wording, warningWording = wording } = request;
  const limit = printLimitOf(request);
  const reports = await layOut(request, pacer.part(0, LAYOUT_SHARE));
  const pageCount = reports.reduce((sum, report) => sum + report.pageCount, 0);
  if (pageCount > limit.pages) throw new TooManyPagesError(limit.pages);
  return {
    warnings: pageCount >= MANY_PAGES ? [warningWording.t('export.manyPages', { count: pageCount })] : [],
    render: async () => {
      const sheet = sheetFor(wording.region);
      const parts = [
        `<!DOCTYPE html>
<html lang="${wording.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${xmlText(reports[0].title)}</title>
<style>
@page { size: ${sheet.width}pt ${sheet.height}pt; margin: 0; }
html, body { margin: 0; }
svg { display: block; width: 100%; height: auto; }
svg + svg { page-break-before: always; }
</style></head><body>\n`,
      ];
      pacer.stage(LAYOUT_SHARE, 1);
      let bytes = 0;
      for (const report of reports) {
        for (let index = 0; index < report.pageCount; index++) {
          const svg = svgOf(report.draw(index));
          if (limit.bytes < Infinity) bytes += new TextEncoder().encode(svg).length;
          const drawn = parts.length - 1;
          if (bytes > limit.bytes) throw new TooManyPagesError(drawn);
          parts.push(svg);
          await pacer.step((drawn + 1) / pageCount);
        }
      }
      parts.push('</body></html>\n');
      return { type: 'print', html: parts.join(''), page: sheet, pageCount };
    },
  };
}
