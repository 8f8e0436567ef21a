import { useMemo, type ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { LookAhead, LookAheadOptions } from '@/lib/queries/look-ahead';
import { causeOfNoWork, nearestWork } from '@/lib/queries/nearest-work';
import { noWorkText } from '@/lib/wording/look-ahead';
import { weeksShifted } from '@/store/filter-slice';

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
      <ClearFilterButtons hasDay={options.onlyDay !== null} />
    </EmptyState>
  );
}
