import type { Pacer } from '../../io/pacer';
import { xmlText } from '../../io/xml/xml-text';
import type { Wording } from '../../wording/wording';
import type { ExportDraft } from '../exporter';
import { sheetFor } from './paper';
import { LAYOUT_SHARE, type PagedReport } from './report';
import { svgOf } from './svg';

/** From here on, a PDF is slow to make on a phone and unlikely to be wanted whole. */
const MANY_PAGES = 30;

/** Pages are broken in code and not by the printer, since the platforms' engines disagree on where to break. */
export function printDraftOf({ title, pageCount, draw }: PagedReport, wording: Wording, pacer: Pacer): ExportDraft {
  return {
    warnings: pageCount >= MANY_PAGES ? [wording.t('export.manyPages', { count: pageCount })] : [],
    render: async () => {
      const sheet = sheetFor(wording.region);
      const parts = [
        `<!DOCTYPE html>
<html lang="${wording.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${xmlText(title)}</title>
<style>
@page { size: ${sheet.width}pt ${sheet.height}pt; margin: 0; }
html, body { margin: 0; }
svg { display: block; width: 100%; height: auto; }
svg + svg { page-break-before: always; }
</style></head><body>\n`,
      ];
      pacer.stage(LAYOUT_SHARE, 1);
      for (let index = 0; index < pageCount; index++) {
        parts.push(svgOf(draw(index)));
        await pacer.step((index + 1) / pageCount);
      }
      parts.push('</body></html>\n');
      return { type: 'print', html: parts.join(''), page: sheet };
    },
  };
}
