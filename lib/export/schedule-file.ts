import type { Writer } from '../formats/writer';
import type { LossKind } from '../writing/losses';
import type { Exporter } from './exporter';

/** The losses of XER and MPX that Project XML would spare the user. */
const KEPT_BY_PROJECT_XML: readonly LossKind[] = [
  'undatedProgress',
  'milestones',
  'baselines',
  'activityCalendars',
  'elapsedDurations',
  'elapsedLags',
  'assignments',
  'resourceGroups',
  'codeTypes',
  'characters',
  'rowOrder',
];

/** A writer knows its losses only once it has written, so the bytes wait in memory while the user decides. */
export function exporterOf(format: 'MSPDI' | 'XER' | 'MPX', write: Writer): Exporter {
  return async ({ project, today, wording }, pacer) => {
    const { chunks, losses } = await write(project, { pacer, today });
    const warnings = losses.map(({ kind, count, details }) => wording.t(`export.loss.${kind}`, { ...details, count }));
    if (format !== 'MSPDI' && losses.some(({ kind }) => KEPT_BY_PROJECT_XML.includes(kind))) {
      warnings.push(wording.t('export.useProjectXml'));
    }
    return { warnings, render: async () => ({ type: 'file', chunks }) };
  };
}
