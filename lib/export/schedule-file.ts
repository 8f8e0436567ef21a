import type { Writer } from '../formats/writer';
import type { Exporter } from './exporter';

/** A writer knows its losses only once it has written, so the bytes wait in memory while the user decides. */
export function exporterOf(format: 'MSPDI' | 'XER' | 'MPX', write: Writer): Exporter {
  return async ({ project, today, wording }, pacer) => {
    const { chunks, losses } = await write(project, { pacer, today });
    const warnings = losses.map(({ kind, ...values }) => wording.t(`export.loss.${kind}`, values));
    if (warnings.length > 0 && format !== 'MSPDI') warnings.push(wording.t('export.useProjectXml'));
    return { warnings, render: async () => ({ type: 'file', chunks }) };
  };
}
