import { useCallback, useEffect, useRef } from 'react';

import type { ExportKind, ExportRequest } from '@/lib/export/catalogue';
import { runExport, type ExportSheet } from '@/store/export-job';
import { exportDismissed, type ExportJob } from '@/store/export-slice';

import { useAppDispatch, useAppSelector } from './use-store';
import { useWording } from './use-wording';

interface ExportControls {
  job: ExportJob | null;
  start(kind: ExportKind, request: ExportRequest): void;
  acceptWarnings(): void;
  cancel(): void;
}

/** Runs one export at a time. Leaving the sheet cancels it. */
export function useExport(drawPng: ExportSheet['drawPng']): ExportControls {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const job = useAppSelector((state) => state.export);
  const controller = useRef<AbortController>(null);
  const giveConsent = useRef<() => void>(null);

  const cancel = useCallback(() => {
    controller.current?.abort();
    dispatch(exportDismissed());
  }, [dispatch]);
  useEffect(() => cancel, [cancel]);

  const start = (kind: ExportKind, request: ExportRequest): void => {
    cancel();
    controller.current = new AbortController();
    const awaitConsent = (): Promise<void> => new Promise((resolve) => (giveConsent.current = resolve));
    const sheet = { signal: controller.current.signal, wording, awaitConsent, drawPng };
    void dispatch(runExport(kind, { ...request, now: Date.now() }, sheet));
  };

  return { job, start, cancel, acceptWarnings: () => giveConsent.current?.() };
}
