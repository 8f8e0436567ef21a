import { useMemo, useState } from 'react';

import { PRINT_PALETTE } from '@/constants/palettes';
import { messagesOf } from '@/data/locales';
import { deviceLocale } from '@/device/locale';
import type { ExportRequest } from '@/lib/export/catalogue';
import type { ExportChoices } from '@/lib/export/choices';
import { isTradePicked, withEveryTrade } from '@/lib/queries/choices';
import { whoSourceOf } from '@/lib/queries/who';
import { createWording } from '@/lib/wording/wording';
import { changeChoices } from '@/store/choices';
import { selectChoices } from '@/store/open-slice';

import { useView } from './use-listing';
import { useOpenProject } from './use-open-project';
import { useAppDispatch, useAppSelector } from './use-store';
import { useWording } from './use-wording';

/** What the screen lists. Null until the file is compared with the one before, or Moved out would be missing. */
export function useExportRequest(): ExportRequest | null {
  const wording = useWording();
  const { project, fileName, today, eventKeys } = useOpenProject();
  const view = useView();
  const [now] = useState(Date.now);
  return useMemo(
    () => eventKeys && { ...view, project, fileName, today, now, eventKeys, wording, inks: PRINT_PALETTE },
    [view, project, fileName, today, now, eventKeys, wording],
  );
}

export interface CrewRequest {
  request: ExportRequest;
  choices: ExportChoices;
  change(fields: Partial<ExportChoices>): void;
  /** Offered for a pack while a trade is picked. It holds for this one export, and leaves the job's trade as it is. */
  allTrades: { isOn: boolean; toggle(): void } | null;
}

/** The look-ahead on screen, with the choices that its job remembers. */
export function useCrewRequest(onScreen: ExportRequest): CrewRequest {
  const dispatch = useAppDispatch();
  const remembered = useAppSelector((state) => selectChoices(state).exportChoices);
  // Opening Overdue or folding Moved out on screen counts for this one export, and the job does not remember it.
  const [blocks, setBlocks] = useState<Partial<ExportChoices>>({
    withOverdue: remembered.withOverdue || onScreen.isOverdueOpen,
    withMovedOut: remembered.withMovedOut && onScreen.isMovedOutOpen,
  });
  const choices = { ...remembered, ...blocks };
  const { withOverdue, withMovedOut, hasTradeSections, hasWriteIn, language } = choices;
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
    void dispatch(changeChoices({ exportChoices: { ...remembered, ...fields } }));
  };
  const allTrades = offersAllTrades ? { isOn: hasAllTrades, toggle: () => setWantsAllTrades(!hasAllTrades) } : null;
  return { request, choices, change, allTrades };
}
