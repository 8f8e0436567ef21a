import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { FilterBar } from '@/components/filter-bar';
import { useBlocks, type Block } from '@/components/look-ahead/blocks';
import { DatesBar } from '@/components/look-ahead/dates-bar';
import { WorkRow } from '@/components/look-ahead/work-row';
import { ProjectBar } from '@/components/project-bar';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Screen } from '@/components/ui/screen';
import { useListKey } from '@/hooks/use-list-key';
import { useLookAhead } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useRowPress } from '@/hooks/use-row-press';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import { rowFactsOf } from '@/lib/queries/row-facts';
import { isOneDoerPicked } from '@/lib/queries/who';
import { dayChosen } from '@/store/filter-slice';

/** The first screen holds about ten rows, and each heading counts as two. */
const FIRST_ITEMS = 16;

export function LookAheadScreen(): ReactElement {
  const { t, date, language } = useWording();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { project } = useOpenProject();
  const { lookAhead, options } = useLookAhead();
  const { filter, referenceDay, comparison, onlyDay } = options;
  const { firstDay, listed, movedOut, isMovedOutOpen } = lookAhead;
  const showsOnlyMovedOut = useAppSelector((state) => state.filter.showsOnlyMovedOut);
  const blocks = useBlocks(lookAhead, options);
  const factsOf = useMemo(
    () => rowFactsOf(project, { filter, referenceDay, comparison }, language),
    [project, filter, referenceDay, comparison, language],
  );
  const showsWho = useMemo(() => !isOneDoerPicked(project, filter), [project, filter]);
  const onPress = useRowPress();
  const list = useRef<SectionList<Activity, Block>>(null);
  const listKey = useListKey(lookAhead);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter.query, filter.choices, onlyDay, showsOnlyMovedOut]);
  const count = listed.length + (isMovedOutOpen ? movedOut.length : 0);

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
    </>
  );

  return (
    <Screen isTab>
      <ProjectBar period={date(onlyDay ?? firstDay, 'monthAndYear')}>
        <IconButton
          variant="main"
          icon="share-variant"
          label={t('lookAhead.share', { count })}
          disabled={listed.length + movedOut.length + lookAhead.overdue.length === 0}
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
          <WorkRow activity={item} monday={section.monday} {...{ factsOf, firstDay, showsWho, onPress }} />
        )}
      />
    </Screen>
  );
}

/** A list would go by `key`, which a removed activity may share with one that took its place. */
const idOf = ({ id, sortOrder }: Activity): string => `${id} ${sortOrder}`;
