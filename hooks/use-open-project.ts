import { createContext, use, useMemo } from 'react';

import type { Project, Schedule } from '@/lib/model/schedule';
import type { Day } from '@/lib/model/wall-time';
import { defaultStartMode, referenceDayOf, type StartMode } from '@/lib/queries/reference-day';
import { selectSchedule } from '@/store/open-slice';

import { useAppSelector } from './use-store';
import { useToday } from './use-today';

export interface OpenProject {
  schedule: Schedule;
  project: Project;
  fileName: string;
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
  const schedule = useAppSelector(selectSchedule);
  const open = useAppSelector((state) => state.open);
  const chosenMode = useAppSelector((state) => state.filter.startMode);
  const lastMode = useAppSelector((state) => state.settings.lastStartMode);
  const today = useToday();
  return useMemo(() => {
    const project = schedule?.projects.find(({ id }) => id === open?.projectId);
    if (!schedule || !open || !project) return null;
    const startMode = chosenMode ?? defaultStartMode(project, today, lastMode);
    const referenceDay = referenceDayOf(project, startMode, today);
    return { schedule, project, fileName: open.fileName, today, startMode, referenceDay };
  }, [schedule, open, chosenMode, lastMode, today]);
}
