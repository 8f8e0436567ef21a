import { createContext, use, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { startModeOf } from '@/device/job-choices';
import type { Day } from '@/lib/model/wall-time';
import { referenceDayOf, type StartMode } from '@/lib/queries/reference-day';
import { selectChoices, type OpenState } from '@/store/open-slice';

import { useAppSelector } from './use-store';
import { useToday } from './use-today';

export interface OpenProject extends Omit<OpenState, 'choices'> {
  today: Day;
  startMode: StartMode;
  referenceDay: Day;
}

export const OpenProjectContext = createContext<OpenProject | null>(null);

/** For screens that the navigator shows only while a project is open. */
export function useOpenProject(): OpenProject {
  return use(OpenProjectContext)!;
}

export function useOpenProjectFromStore(): OpenProject | null {
  // Without the other choices, so that a changed trade does not redraw every screen.
  const open = useAppSelector(({ open }) => open && { ...open, choices: undefined }, shallowEqual);
  const start = useAppSelector((state) => selectChoices(state).start);
  const lastMode = useAppSelector((state) => state.settings.lastStartMode);
  const today = useToday();
  return useMemo(() => {
    if (!open) return null;
    const { project } = open;
    const startMode = startModeOf(project, today, start, lastMode);
    return { ...open, today, startMode, referenceDay: referenceDayOf(project, startMode, today) };
  }, [open, start, lastMode, today]);
}
