import { createContext, use, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Day } from '@/lib/model/wall-time';
import { referenceDayOf, startModeOf, type StartMode } from '@/lib/queries/reference-day';
import { selectChoices, type OpenState } from '@/store/open-slice';

import { useAppSelector } from './use-store';
import { useToday } from './use-today';

export interface OpenProject extends Omit<OpenState, 'choices'> {
  /** It is the user's name for the job, if there is one. */
  ownName: string | null;
  today: Day;
  startMode: StartMode;
  referenceDay: Day;
}

export const OpenProjectContext = createContext<OpenProject | null>(null);

/** The navigator shows the screens that call this only while a project is open. */
export function useOpenProject(): OpenProject {
  return use(OpenProjectContext)!;
}

export function useOpenProjectFromStore(): OpenProject | null {
  // The other choices are left out, so that a changed trade does not redraw every screen.
  const open = useAppSelector(({ open }) => open && { ...open, choices: undefined }, shallowEqual);
  const start = useAppSelector((state) => selectChoices(state).start);
  const ownName = useAppSelector((state) => selectChoices(state).name);
  const lastMode = useAppSelector((state) => state.settings.lastStartMode);
  const today = useToday();
  return useMemo(() => {
    if (!open) return null;
    const { project } = open;
    const startMode = startModeOf(project, today, start, lastMode);
    return { ...open, ownName, today, startMode, referenceDay: referenceDayOf(project, startMode, today) };
  }, [open, ownName, start, lastMode, today]);
}
