import type { Pacer } from '../io/pacer';
import { prepareIndexes } from '../model/project-index';
import type { ExportDraft, Exporter, ExportRequest } from './exporter';
import { exportFileName, type ExportSource } from './file-name';
import { exporterOf } from './schedule-file';

export type { ExportOutput, ExportRequest } from './exporter';
export type { ExportSource };

export type ExportKind =
  | 'LA_PDF'
  | 'LA_CARD'
  | 'LA_IMAGE'
  | 'LA_XLSX'
  | 'LA_TEXT'
  | 'LA_ICS'
  | 'GANTT_PDF'
  | 'LIST_PDF'
  | 'XLSX'
  | 'CSV'
  | 'MSPDI'
  | 'XER'
  | 'MPX';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** They stand in the export sheet's order. XER and MPX have no registered type, and as text a mail app might paste them in. */
export const EXPORTS: Record<ExportKind, { source: ExportSource; extension: string; mimeType: string }> = {
  LA_PDF: { source: 'lookAhead', extension: 'pdf', mimeType: 'application/pdf' },
  LA_CARD: { source: 'lookAhead', extension: 'png', mimeType: 'image/png' },
  LA_IMAGE: { source: 'lookAhead', extension: 'png', mimeType: 'image/png' },
  LA_XLSX: { source: 'lookAhead', extension: 'xlsx', mimeType: XLSX_TYPE },
  LA_TEXT: { source: 'lookAhead', extension: 'txt', mimeType: 'text/plain' },
  LA_ICS: { source: 'lookAhead', extension: 'ics', mimeType: 'text/calendar' },
  GANTT_PDF: { source: 'gantt', extension: 'pdf', mimeType: 'application/pdf' },
  LIST_PDF: { source: 'list', extension: 'pdf', mimeType: 'application/pdf' },
  XLSX: { source: 'list', extension: 'xlsx', mimeType: XLSX_TYPE },
  CSV: { source: 'list', extension: 'csv', mimeType: 'text/csv' },
  MSPDI: { source: 'schedule', extension: 'xml', mimeType: 'application/xml' },
  XER: { source: 'schedule', extension: 'xer', mimeType: 'application/octet-stream' },
  MPX: { source: 'schedule', extension: 'mpx', mimeType: 'application/octet-stream' },
};

export function kindsOf(source: ExportSource): ExportKind[] {
  return (Object.keys(EXPORTS) as ExportKind[]).filter((kind) => EXPORTS[kind].source === source);
}

/** Exporters load on first use, so that an export pays only for its own. */
const LOADERS: Record<ExportKind, () => Promise<Exporter>> = {
  LA_PDF: async () => (await import('./page/look-ahead')).exportLookAheadPdf,
  LA_CARD: async () => (await import('./card')).exportCard,
  LA_IMAGE: async () => (await import('./page/look-ahead')).exportLookAheadImage,
  LA_XLSX: async () => (await import('./xlsx/look-ahead')).exportLookAheadXlsx,
  LA_TEXT: async () => (await import('./text')).exportText,
  LA_ICS: async () => (await import('./ics')).exportIcs,
  GANTT_PDF: async () => (await import('./page/gantt')).exportGanttPdf,
  LIST_PDF: async () => (await import('./page/list')).exportListPdf,
  XLSX: async () => (await import('./xlsx/list')).exportXlsx,
  CSV: async () => (await import('./csv')).exportCsv,
  MSPDI: async () => exporterOf('MSPDI', (await import('../formats/mspdi/write')).writeMspdi),
  XER: async () => exporterOf('XER', (await import('../formats/xer/write')).writeXer),
  MPX: async () => exporterOf('MPX', (await import('../formats/mpx/write')).writeMpx),
};

export interface PreparedExport extends ExportDraft {
  fileName: string;
}

/** Does what it takes to know the warnings, and leaves the rest to `render`. Either may refuse: see `refusalText`. */
export async function prepareExport(kind: ExportKind, request: ExportRequest, pacer: Pacer): Promise<PreparedExport> {
  const exporter = await LOADERS[kind]();
  await pacer.step();
  const { source, extension } = EXPORTS[kind];
  // Each index would build itself on first use, but in one stretch.
  if (source === 'lookAhead' && pacer.yields) {
    const { project, comparison, filter } = request;
    await prepareIndexes(comparison ? [project, comparison.earlier] : [project], filter.language, pacer);
  }
  const draft = await exporter(request, pacer);
  return { ...draft, fileName: exportFileName(request, source, extension, draft.subtitle) };
}
