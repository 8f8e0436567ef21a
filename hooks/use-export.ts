import { useCallback, useEffect, useRef } from 'react';

import { PRINT_PALETTE } from '@/constants/palettes';
import type { ExportKind, ExportSource } from '@/lib/export/catalogue';
import { lookAheadOf } from '@/lib/queries/look-ahead';
import { outlineOf } from '@/lib/queries/outline';
import { runExport, type ExportSheet } from '@/store/export-job';
import { exportDismissed, type ExportJob } from '@/store/export-slice';

import { useView } from './use-listing';
import { useOpenProject } from './use-open-project';
import { useAppDispatch, useAppSelector } from './use-store';
import { useWording } from './use-wording';

interface ExportControls {
  job: ExportJob | null;
  start(kind: ExportKind): void;
  acceptWarnings(): void;
  cancel(): void;
}

/** Exports what the screen lists. Leaving the sheet cancels the job. */
export function useExport(drawPng: ExportSheet['drawPng']): ExportControls {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { project, fileName, today } = useOpenProject();
  const view = useView();
  const job = useAppSelector((state) => state.export);
  const controller = useRef<AbortController>(null);
  const giveConsent = useRef<() => void>(null);

  const cancel = useCallback(() => {
    controller.current?.abort();
    dispatch(exportDismissed());
  }, [dispatch]);
  useEffect(() => cancel, [cancel]);

  const start = (kind: ExportKind): void => {
    cancel();
    controller.current = new AbortController();
    const request = { ...view, project, fileName, today, now: Date.now(), wording, inks: PRINT_PALETTE };
    const awaitConsent = (): Promise<void> => new Promise((resolve) => (giveConsent.current = resolve));
    void dispatch(runExport(kind, request, { signal: controller.current.signal, wording, awaitConsent, drawPng }));
  };

  return { job, start, cancel, acceptWarnings: () => giveConsent.current?.() };
}

/** How many activities an export from that screen holds. */
export function useExportCount(source: ExportSource): number {
  const { project } = useOpenProject();
  const view = useView();
  if (source === 'schedule') return project.activities.length;
  if (source === 'lookAhead') return lookAheadOf(project, view).listed.length;
  return outlineOf(project, { ...view, datedOnly: source === 'gantt' }).activities.length;
}
