import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { ActivityRow } from '@/components/activity-row';
import { FilterBar } from '@/components/filter-bar';
import { NoWork, OverdueHeading, WeekHeading, WeekShifter } from '@/components/look-ahead-parts';
import { ProjectBar } from '@/components/project-bar';
import { StartSelector } from '@/components/start-selector';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Footer, Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import { useLookAhead } from '@/hooks/use-listing';
import { useRoutes } from '@/hooks/use-routes';
import { useRowPress } from '@/hooks/use-row-press';
import { useWording } from '@/hooks/use-wording';
import type { Activity } from '@/lib/model/schedule';
import type { Day } from '@/lib/model/wall-time';
import type { LookAhead } from '@/lib/queries/look-ahead';

interface Block {
  key: string;
  data: Activity[];
  /** Absent for the Overdue block. */
  week?: { number: number; monday: Day };
}

export function LookAheadScreen(): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const { lookAhead, options } = useLookAhead();
  const blocks = useMemo(() => blocksOf(lookAhead), [lookAhead]);
  const onPress = useRowPress();
  const list = useRef<SectionList<Activity, Block>>(null);
  useScrollToTop(list);
  const count = lookAhead.listed.length;

  // The controls scroll away with the list, which needs the room more on a small phone.
  const controls = (
    <>
      <View style={styles.dates}>
        <StartSelector />
        <WeekShifter firstDay={lookAhead.firstDay} shiftWeeks={options.shiftWeeks} />
      </View>
      <FilterBar countsLookAhead />
    </>
  );

  return (
    <Screen isTab>
      <ProjectBar />
      <SectionList
        ref={list}
        {...LIST_SETTINGS}
        testID="look-ahead-list"
        sections={blocks}
        stickySectionHeadersEnabled
        ListHeaderComponent={controls}
        ListFooterComponent={blocks.some(({ week }) => week) ? null : <NoWork options={options} />}
        renderSectionHeader={({ section: { week } }) =>
          week ? (
            <WeekHeading {...week} />
          ) : (
            <OverdueHeading count={lookAhead.overdue.length} isOpen={lookAhead.isOverdueOpen} />
          )
        }
        renderSectionFooter={({ section: { week, data } }) =>
          week && data.length === 0 ? <EmptyState message={t('lookAhead.emptyWeek')} /> : null
        }
        renderItem={({ item, section }) => (
          <ActivityRow activity={item} showsPlace monday={section.week?.monday} onPress={onPress} />
        )}
      />
      {count > 0 && (
        <Footer>
          <Button
            icon="share-variant"
            title={t('lookAhead.share', { count })}
            onPress={() => routes.navigate('Export', { source: 'lookAhead' })}
          />
        </Footer>
      )}
    </Screen>
  );
}

function blocksOf({ overdue, isOverdueOpen, weeks }: LookAhead): Block[] {
  const blocks: Block[] = overdue.length > 0 ? [{ key: 'overdue', data: isOverdueOpen ? overdue : [] }] : [];
  if (weeks.every(({ activities }) => activities.length === 0)) return blocks;
  return blocks.concat(
    weeks.map(({ firstDay, activities }, index) => ({
      key: `week ${index}`,
      data: activities,
      week: { number: index + 1, monday: firstDay },
    })),
  );
}

const styles = StyleSheet.create({
  dates: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});
