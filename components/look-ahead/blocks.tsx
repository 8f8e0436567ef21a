import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { mondayOnOrBefore, type Day } from '@/lib/model/wall-time';
import { hasChips } from '@/lib/queries/filter';
import {
  countIn,
  newWorkWithoutTrade,
  rowsIn,
  type BlockKind,
  type LookAhead,
  type LookAheadOptions,
  type WorkList,
} from '@/lib/queries/look-ahead';
import { isByName, type TradeChoice } from '@/lib/trades/choices';
import { tradeName } from '@/lib/trades/word-lists';
import { carriedOverText, overdueTitle, weekTitle } from '@/lib/wording/look-ahead';
import { blockSet } from '@/store/filter-slice';

import { BlockHeading, type BlockHeadingProps } from '../block-heading';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Stacked } from '../ui/screen';
import { NoWork, NoWorkOnDay } from './no-work';
import { DayButton } from './week-strip';

export interface Block {
  key: string;
  kind: BlockKind;
  heading: ReactElement | null;
  data: Activity[];
  footer?: ReactElement;
  /** A week has this, and its rows draw their days. */
  monday?: Day;
}

type Heading = Omit<BlockHeadingProps, 'onPress' | 'count'>;

/** Week 1 comes first and what is carried over next, since that is the work of now. */
export function useBlocks(lookAhead: LookAhead, options: LookAheadOptions): Block[] {
  const wording = useWording();
  const { t, date } = wording;
  const dispatch = useAppDispatch();
  const { project, file, today } = useOpenProject();
  const openBlocks = useDeferredValue(useAppSelector((state) => state.filter.openBlocks));
  const newWork = useMemo(() => newWorkWithoutTrade(project, options), [project, options]);
  const { filter, onlyDay, isOverdueOpen, isMovedOutOpen } = options;
  const { statusDay } = file.facts;

  /** `heading.isOpen` holds until the user says otherwise. */
  const blockOf = (block: Omit<Block, 'heading'>, heading: Heading): Block & { isOpen: boolean } => {
    const { key, data, footer } = block;
    const isOpen = openBlocks[key] ?? heading.isOpen;
    const toggle = (): unknown => dispatch(blockSet({ key, isOpen: !isOpen }));
    const element = <BlockHeading {...heading} count={data.length} isOpen={isOpen} onPress={toggle} />;
    return { ...block, isOpen, heading: element, data: isOpen ? data : [], footer: isOpen ? footer : undefined };
  };
  const ifAny = (block: Omit<Block, 'heading'>, heading: Heading): Block[] =>
    block.data.length > 0 ? [blockOf(block, heading)] : [];
  const withPaperwork = (
    block: Omit<Block, 'heading' | 'data'>,
    { site, paperwork }: WorkList,
    heading: Heading,
  ): Block[] => {
    const own = blockOf({ ...block, data: site }, heading);
    const inner = { ...block, key: `${block.key} paperwork`, data: own.isOpen ? paperwork : [], footer: undefined };
    return [own, ...ifAny(inner, { title: t('lookAhead.paperwork'), isInner: true, isOpen: hasChips(filter) })];
  };

  const weeks = lookAhead.weeks
    .filter(({ firstDay }) => onlyDay === null || mondayOnOrBefore(onlyDay) === firstDay)
    .map((week) => {
      const monday = week.firstDay;
      const title = weekTitle(wording, monday, today);
      const noWork =
        onlyDay === null ? (
          <EmptyState message={t('lookAhead.emptyWeek')} />
        ) : (
          <NoWorkOnDay day={onlyDay} options={options} />
        );
      return withPaperwork(
        { key: `week ${monday}`, kind: 'inWeeks', monday, footer: week.site.length === 0 ? noWork : undefined },
        week,
        {
          title,
          detail: onlyDay === null ? undefined : date(onlyDay, 'withWeekday'),
          isOpen: true,
          children: <DayButton monday={monday} marked={onlyDay ?? today} week={title} />,
        },
      );
    });
  const noWeeks: Block = {
    key: 'none',
    kind: 'inWeeks',
    heading: null,
    data: [],
    footer: <NoWork lookAhead={lookAhead} options={options} />,
  };
  const [firstWeek, ...laterWeeks] = onlyDay === null && countIn(lookAhead.inWeeks) === 0 ? [[noWeeks]] : weeks;
  const { carriedOver, movedOut, overdue } = lookAhead;
  const carriedHeading = {
    title: t('lookAhead.carriedOver'),
    detail: carriedOverText(wording, statusDay, onlyDay, today),
    isOpen: true,
  };

  return [
    ...firstWeek,
    ...(countIn(carriedOver) > 0
      ? withPaperwork({ key: 'carriedOver', kind: 'carriedOver' }, carriedOver, carriedHeading)
      : []),
    ...laterWeeks.flat(),
    ...ifAny(
      { key: 'movedOut', kind: 'movedOut', data: rowsIn(movedOut) },
      {
        title: t('lookAhead.movedOut'),
        detail: t('lookAhead.movedOutExplained'),
        ink: 'normal',
        isOpen: isMovedOutOpen,
      },
    ),
    ...ifAny(
      { key: 'overdue', kind: 'overdue', data: rowsIn(overdue) },
      { title: overdueTitle(wording, overdue, statusDay, today), ink: 'late', isOpen: isOverdueOpen },
    ),
    ...ifAny(
      { key: 'new', kind: 'inWeeks', data: newWork, footer: <AddToTrade choices={filter.choices} /> },
      { title: t('lookAhead.newWithoutTrade'), detail: t('lookAhead.mayBeYours'), isOpen: false },
    ),
  ];
}

function AddToTrade({ choices }: { choices: TradeChoice[] }): ReactElement {
  const { t, dialect } = useWording();
  const routes = useRoutes();
  return (
    <Stacked>
      {choices.filter(isByName).map(({ trade }) => (
        <Button
          key={trade}
          variant="plain"
          title={t('trades.addWork', { name: tradeName(trade, dialect) })}
          onPress={() => routes.navigate('Trade', { trade, showsOtherWork: true })}
        />
      ))}
    </Stacked>
  );
}
