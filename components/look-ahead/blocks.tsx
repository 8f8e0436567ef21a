import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { mondayOnOrBefore, type Day } from '@/lib/model/wall-time';
import { isByName } from '@/lib/queries/choices';
import { newWorkWithoutTrade, type LookAhead, type LookAheadOptions } from '@/lib/queries/look-ahead';
import { tradeName } from '@/lib/trades/word-lists';
import { movedOutJumped, movedOutToggled, overdueToggled, weeksReturnedTo } from '@/store/filter-slice';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Stacked } from '../ui/screen';
import { Band, BlockButton, WeekHeading } from './headings';
import { NoWork } from './no-work';

/** A section of the look-ahead's list. */
export interface Block {
  key: string;
  heading: ReactElement | null;
  data: Activity[];
  footer?: ReactElement;
  /** Set for a week, whose rows draw their days. */
  monday?: Day;
}

export function useBlocks(lookAhead: LookAhead, options: LookAheadOptions): Block[] {
  const showsOnlyMovedOut = useAppSelector((state) => state.filter.showsOnlyMovedOut);
  const wayBack = useWayBackBlock(lookAhead);
  const above = [useOverdueBlock(lookAhead), useNewWorkBlock(options), ...useWeekBlocks(lookAhead, options)];
  const movedOut = useMovedOutBlock(lookAhead);
  if (movedOut && showsOnlyMovedOut) return [wayBack, movedOut];
  return [...above, movedOut].filter((block) => block !== null);
}

/** Stands for all that a jump to Moved out has passed. */
function useWayBackBlock({ listed }: LookAhead): Block {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const heading = (
    <Band>
      <BlockButton
        title={t('lookAhead.allDays')}
        count={listed.length}
        mark={{ icon: 'arrow-up' }}
        onPress={withTapGuard(() => dispatch(weeksReturnedTo()))}
      />
    </Band>
  );
  return { key: 'way back', heading, data: [] };
}

/** Its heading also holds the count of Moved out, which would otherwise go unseen after week 3. */
function useOverdueBlock({ overdue, isOverdueOpen, movedOut }: LookAhead): Block | null {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  if (overdue.length + movedOut.length === 0) return null;
  const heading = (
    <Band ink="late" wraps>
      {overdue.length > 0 && (
        <BlockButton
          title={t('lookAhead.overdue')}
          count={overdue.length}
          mark={{ isOpen: isOverdueOpen }}
          ink="late"
          onPress={() => dispatch(overdueToggled())}
        />
      )}
      {movedOut.length > 0 && (
        <BlockButton
          title={t('lookAhead.movedOut')}
          count={movedOut.length}
          mark={{ icon: 'arrow-down' }}
          ink="normal"
          onPress={withTapGuard(() => dispatch(movedOutJumped()))}
        />
      )}
    </Band>
  );
  return { key: 'overdue', heading, data: isOverdueOpen ? overdue : [] };
}

function useNewWorkBlock(options: LookAheadOptions): Block | null {
  const { t, language } = useWording();
  const routes = useRoutes();
  const { project } = useOpenProject();
  const [isOpen, setIsOpen] = useState(false);
  const work = useMemo(() => newWorkWithoutTrade(project, options), [project, options]);
  if (work.length === 0) return null;
  const heading = (
    <Band>
      <BlockButton
        title={t('lookAhead.newWithoutTrade')}
        count={work.length}
        detail={t('lookAhead.mayBeYours')}
        mark={{ isOpen }}
        onPress={() => setIsOpen(!isOpen)}
      />
    </Band>
  );
  const footer = (
    <Stacked>
      {options.filter.choices.filter(isByName).map(({ trade }) => (
        <Button
          key={trade}
          variant="plain"
          title={t('trades.addWork', { name: tradeName(trade, language) })}
          onPress={() => routes.navigate('Trade', { trade, showsOtherWork: true })}
        />
      ))}
    </Stacked>
  );
  return { key: 'new', heading, ...(isOpen ? { data: work, footer } : { data: [] }) };
}

function useWeekBlocks(lookAhead: LookAhead, options: LookAheadOptions): Block[] {
  const { t } = useWording();
  const foldedWeeks = useDeferredValue(useAppSelector((state) => state.filter.foldedWeeks));
  const { onlyDay } = options;
  if (lookAhead.weeks.every(({ activities }) => activities.length === 0)) {
    return [{ key: 'none', heading: null, data: [], footer: <NoWork lookAhead={lookAhead} options={options} /> }];
  }
  return lookAhead.weeks.flatMap(({ firstDay: monday, activities }, week): Block[] => {
    if (onlyDay !== null && mondayOnOrBefore(onlyDay) !== monday) return [];
    const isOpen = !foldedWeeks[week];
    const heading = <WeekHeading count={activities.length} {...{ week, monday, onlyDay, isOpen }} />;
    const footer = isOpen && activities.length === 0 ? <EmptyState message={t('lookAhead.emptyWeek')} /> : undefined;
    return [{ key: `week ${week}`, heading, data: isOpen ? activities : [], footer, monday }];
  });
}

function useMovedOutBlock({ movedOut, isMovedOutOpen }: LookAhead): Block | null {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  if (movedOut.length === 0) return null;
  const heading = (
    <Band>
      <BlockButton
        title={t('lookAhead.movedOut')}
        count={movedOut.length}
        detail={t('lookAhead.movedOutExplained')}
        mark={{ isOpen: isMovedOutOpen }}
        ink="normal"
        onPress={() => dispatch(movedOutToggled())}
      />
    </Band>
  );
  return { key: 'moved out', heading, data: isMovedOutOpen ? movedOut : [] };
}
