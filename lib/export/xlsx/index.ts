import type { Exporter } from '../exporter';
import { tableOf } from '../table';
import { packageParts, SHEET_PATH, STRINGS_PATH } from './package';
import { SheetWriter } from './sheet';
import { zipParts } from './zip';

/** Compressing takes the rest of the time. */
const WRITING_SHARE = 0.3;

export const exportXlsx: Exporter = async (request, pacer) => {
  const { wording } = request;
  const { columns, activities } = await tableOf(request, pacer);
  const writer = new SheetWriter(columns);
  pacer.stage(0, WRITING_SHARE);
  await pacer.track(activities, (activity) => writer.add(activity));
  const { sheet, strings } = writer.close(wording.isRightToLeft);

  const parts: Record<string, Uint8Array[]> = {};
  for (const [path, xml] of Object.entries(packageParts(wording.t('tab.activities'), writer.range))) {
    parts[path] = [new TextEncoder().encode(xml)];
  }
  return {
    warnings: writer.cutCount > 0 ? [wording.t('page.cellsCut', { count: writer.cutCount })] : [],
    render: async () => {
      pacer.stage(WRITING_SHARE, 1);
      return {
        type: 'file',
        chunks: await zipParts(
          { ...parts, [SHEET_PATH]: sheet, [STRINGS_PATH]: strings },
          new Date(request.now),
          pacer,
        ),
      };
    },
  };
};
