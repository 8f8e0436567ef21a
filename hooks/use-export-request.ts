import { useEffect, useMemo, useState } from 'react';

import { PRINT_PALETTE } from '@/constants/palettes';
import { messagesOf } from '@/data/locales';
import { deviceLocale } from '@/device/locale';
import { bestEffort } from '@/device/storage/storage-error';
import { planCalendar } from '@/lib/export/calendar-events';
import type { ExportRequest } from '@/lib/export/catalogue';
import type { Handout } from '@/lib/export/handout';
import { NO_CALENDAR } from '@/lib/library/calendar';
import type { ExportChoices } from '@/lib/library/choices';
import { isTradePicked, withEveryTrade } from '@/lib/trades/choices';
import { whoSourceOf } from '@/lib/trades/who';
import { findLanguage } from '@/lib/wording/languages';
import { oneLine } from '@/lib/wording/plain-text';
import { createWording } from '@/lib/wording/wording';
import { openCalendar } from '@/store/calendar';
import { changeJobChoices } from '@/store/choices';
import { selectChoices } from '@/store/open-slice';

import { useView } from './use-listing';
import { useOpenProject } from './use-open-project';
import { useAppDispatch, useAppSelector } from './use-store';
import { useWording } from './use-wording';

/** Gives what the screen lists. It is null until the file is compared with the one before, or what moved would be missing. */
export function useExportRequest(): ExportRequest | null {
  const wording = useWording();
  const { project, file, ownName, outcome, rowFinder } = useOpenProject();
  const view = useView();
  const [now] = useState(Date.now);
  return useMemo(() => {
    const names = {
      jobName: ownName ?? (oneLine(project.name) || oneLine(file.displayName)),
      hasOwnName: ownName !== null,
    };
    const source = { project, fileId: file.id, fileName: file.displayName, filter: { ...view.filter, rowFinder } };
    return outcome === 'comparing'
      ? null
      : { ...view, ...names, ...source, now, wording, calendar: NO_CALENDAR, inks: PRINT_PALETTE };
  }, [view, project, file, ownName, outcome, rowFinder, now, wording]);
}

/** Counts the events of earlier exports that the calendar file would mend. */
export function useCalendarCorrections(request: ExportRequest, handout: Handout): number {
  const dispatch = useAppDispatch();
  const [calendar, setCalendar] = useState(NO_CALENDAR);
  // The export reads the record again, and says so where that fails.
  useEffect(() => void bestEffort(dispatch(openCalendar()).then(setCalendar)), [dispatch]);
  return useMemo(
    () => (calendar.events.length > 0 ? planCalendar(handout, { ...request, calendar }).corrections.length : 0),
    [request, handout, calendar],
  );
}

export interface CrewRequest {
  request: ExportRequest;
  choices: ExportChoices;
  change(fields: Partial<ExportChoices>): void;
  /** A pack offers this while a trade is picked. It holds for this one export, and leaves the job's trade as it is. */
  allTrades: { isOn: boolean; toggle(): void } | null;
}

/** Lays the choices that the job remembers over the look-ahead on screen. */
export function useCrewRequest(onScreen: ExportRequest): CrewRequest {
  const dispatch = useAppDispatch();
  const { jobId } = useOpenProject();
  const remembered = useAppSelector((state) => selectChoices(state).exportChoices);
  // Opening Overdue or folding Moved out on screen counts for this one export, and the job does not remember it.
  const [blocks, setBlocks] = useState<Partial<ExportChoices>>({
    withOverdue: remembered.withOverdue || onScreen.isOverdueOpen,
    withMovedOut: remembered.withMovedOut && onScreen.isMovedOutOpen,
  });
  const choices = { ...remembered, ...blocks };
  const { withOverdue, withMovedOut, hasTradeSections, hasWriteIn } = choices;
  const language = findLanguage(choices.language ?? '');
  const [wantsAllTrades, setWantsAllTrades] = useState(false);
  const offersAllTrades = hasTradeSections && isTradePicked(onScreen.filter);
  const hasAllTrades = offersAllTrades && wantsAllTrades;
  const crewWording = useMemo(
    () => language && createWording(language, messagesOf(language), deviceLocale()),
    [language],
  );
  const request = useMemo(
    () => ({
      ...onScreen,
      filter: hasAllTrades ? withEveryTrade(onScreen.filter) : onScreen.filter,
      isOverdueOpen: withOverdue,
      isMovedOutOpen: withMovedOut,
      sectionsBy: hasTradeSections ? whoSourceOf(onScreen.project, onScreen.filter) : undefined,
      hasWriteIn,
      wording: crewWording ?? onScreen.wording,
    }),
    [onScreen, hasAllTrades, withOverdue, withMovedOut, hasTradeSections, hasWriteIn, crewWording],
  );
  const change = (fields: Partial<ExportChoices>): void => {
    setBlocks({ ...blocks, ...fields });
    void dispatch(changeJobChoices(jobId, { exportChoices: { ...remembered, ...fields } }));
  };
  const allTrades = offersAllTrades ? { isOn: hasAllTrades, toggle: () => setWantsAllTrades(!hasAllTrades) } : null;
  return { request, choices, change, allTrades };
}
