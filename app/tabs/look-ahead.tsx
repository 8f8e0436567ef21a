import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { FilterBar } from '@/components/filter-bar';
import { useBlocks, type Block } from '@/components/look-ahead/blocks';
import { DatesBar } from '@/components/look-ahead/dates-bar';
import { WorkRow } from '@/components/look-ahead/work-row';
import { ProjectBar } from '@/components/project-bar';
import { WeeksOverBar } from '@/components/stale-bars';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Screen } from '@/components/ui/screen';
import { useListKey } from '@/hooks/use-list-key';
import { useLookAhead } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useRowPress } from '@/hooks/use-row-press';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { countIn, lookAheadSpan } from '@/lib/queries/look-ahead';
import { createRowWriter } from '@/lib/wording/row';
import { dayChosen } from '@/store/filter-slice';

/** The first screen holds about ten rows, and each heading counts as two. */
const FIRST_ITEMS = 16;

export function LookAheadScreen(): ReactElement {
  const wording = useWording();
  const { t, date } = wording;
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const { lookAhead, options } = useLookAhead();
  const { filter, referenceDay, comparison, onlyDay, isOverdueOpen, isMovedOutOpen } = options;
  const { firstDay, inWeeks, carriedOver, overdue, movedOut } = lookAhead;
  const blocks = useBlocks(lookAhead, options);
  const textOf = useMemo(
    () => createRowWriter(project, { filter, referenceDay, comparison }, wording, lookAheadSpan(firstDay)),
    [project, filter, referenceDay, comparison, wording, firstDay],
  );
  const onPress = useRowPress();
  const list = useRef<SectionList<Activity, Block>>(null);
  const listKey = useListKey(lookAhead);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter.query, filter.choices, onlyDay]);
  const [work, late, left] = [countIn(inWeeks) + countIn(carriedOver), countIn(overdue), countIn(movedOut)];
  const count = work + (isOverdueOpen ? late : 0) + (isMovedOutOpen ? left : 0);

  // The controls scroll away with the list, which needs the room more on a small phone.
  const controls = (
    <>
      <DatesBar />
      <FilterBar countsLookAhead>
        {onlyDay !== null && (
          <Chip
            role="checkbox"
            isOn
            icon="close"
            title={date(onlyDay, 'short')}
            onPress={() => dispatch(dayChosen(null))}
          />
        )}
      </FilterBar>
      <WeeksOverBar />
    </>
  );

  return (
    <Screen isTab>
      <ProjectBar period={date(onlyDay ?? firstDay, 'monthAndYear')}>
        <IconButton
          variant="main"
          icon="share-variant"
          label={t('lookAhead.share', { count })}
          disabled={work + late + left === 0}
          onPress={() => routes.navigate('Export', { source: 'lookAhead' })}
        />
      </ProjectBar>
      <SectionList
        key={listKey}
        ref={list}
        {...LIST_SETTINGS}
        initialNumToRender={FIRST_ITEMS}
        testID="look-ahead-list"
        sections={blocks}
        keyExtractor={idOf}
        stickySectionHeadersEnabled
        ListHeaderComponent={controls}
        renderSectionHeader={({ section }) => section.heading}
        renderSectionFooter={({ section }) => section.footer ?? null}
        renderItem={({ item, section }) => (
          <WorkRow activity={item} block={section.kind} monday={section.monday} textOf={textOf} onPress={onPress} />
        )}
      />
    </Screen>
  );
}

/** A list would go by `key`, which a removed activity may share with one that took its place. */
const idOf = ({ id, sortOrder }: Activity): string => `${id} ${sortOrder}`;
