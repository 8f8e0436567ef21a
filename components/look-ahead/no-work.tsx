import { useMemo, type ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Day } from '@/lib/model/wall-time';
import type { LookAhead, LookAheadOptions } from '@/lib/queries/look-ahead';
import { causeOfNoWork, nearestWork, nextWorkingDay } from '@/lib/queries/nearest-work';
import { noWorkText } from '@/lib/wording/look-ahead';
import { dayChosen, weeksShifted } from '@/store/filter-slice';

import { ClearFilterButtons } from '../filter-bar';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

/** Says whether the filters or the weeks leave no rows, and where the nearest work is. */
export function NoWork({ lookAhead, options }: { lookAhead: LookAhead; options: LookAheadOptions }): ReactElement {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const cause = useMemo(() => causeOfNoWork(project, lookAhead, options), [project, lookAhead, options]);
  const nearest = useMemo(() => nearestWork(project, options), [project, options]);
  return (
    <EmptyState message={noWorkText(wording, cause)}>
      {nearest.map(({ kind, day, shiftWeeks }, index) => (
        <Button
          key={kind}
          variant={index === 0 ? 'main' : 'plain'}
          title={wording.t(`lookAhead.jump.${kind}`, { date: wording.date(day, 'full') })}
          onPress={() => dispatch(weeksShifted(shiftWeeks))}
        />
      ))}
      <ClearFilterButtons />
    </EmptyState>
  );
}

/** Says when the crew is next due, where these weeks hold such a day. */
export function NoWorkOnDay({ day, options }: { day: Day; options: LookAheadOptions }): ReactElement {
  const { t, date } = useWording();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const next = useMemo(() => nextWorkingDay(project, options, day), [project, options, day]);
  const later = useMemo(() => nearestWork(project, options).find(({ kind }) => kind === 'later'), [project, options]);
  const nextDay = next ?? later?.day;
  return (
    <EmptyState message={t('lookAhead.emptyDay')}>
      {nextDay !== undefined && (
        <Button
          variant="plain"
          title={t('lookAhead.jump.later', { date: date(nextDay, 'withWeekday') })}
          onPress={() => dispatch(next === null ? weeksShifted(later!.shiftWeeks) : dayChosen(next))}
        />
      )}
    </EmptyState>
  );
}
