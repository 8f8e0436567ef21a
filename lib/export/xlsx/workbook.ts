import type { Pacer } from '../../io/pacer';
import type { ExportDraft, ExportRequest } from '../exporter';
import { packageParts, SHEET_PATH, STRINGS_PATH, STYLES_PATH } from './package';
import type { SheetSetUp, SheetWriter } from './sheet';
import { zipParts } from './zip';

export function draftWorkbook(
  sheetName: string,
  writer: SheetWriter,
  setUp: SheetSetUp,
  { now, wording, warningWording = wording }: ExportRequest,
  pacer: Pacer,
): ExportDraft {
  return {
    warnings: writer.cutCount > 0 ? [warningWording.t('page.cellsCut', { count: writer.cutCount })] : [],
    render: async () => {
      const { sheet, strings, styles, filterRange, printedHeadingRows } = writer.close(setUp);
      const texts = { ...packageParts(sheetName, filterRange, printedHeadingRows), [STYLES_PATH]: styles };
      const parts = Object.fromEntries(
        Object.entries(texts).map(([path, xml]) => [path, [new TextEncoder().encode(xml)]]),
      );
      const chunks = await zipParts({ ...parts, [SHEET_PATH]: sheet, [STRINGS_PATH]: strings }, new Date(now), pacer);
      return { type: 'file', chunks };
    },
  };
}
