import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar } from '@/components/filter-bar';
import { GanttChart } from '@/components/gantt/chart';
import { FoldButtons, NoRows } from '@/components/outline-controls';
import { ExportButton, ProjectBar } from '@/components/project-bar';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { useOutline } from '@/hooks/use-listing';
import { useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { isFiltering } from '@/lib/queries/filter';

export function GanttScreen(): ReactElement {
  const { t } = useWording();
  const { outline, folds, filter } = useOutline(true);
  const isFiltered = useAppSelector((state) => isFiltering(state.filter.activities));
  // The chart needs the height, so the bar shows unasked only while a filter hides some of the work.
  const [wantsBar, setWantsBar] = useState<boolean | null>(null);
  const showsBar = wantsBar ?? isFiltered;
  const [width, setWidth] = useState(0);
  const isEmpty = outline.rows.length === 0;

  return (
    <Screen isTab>
      <ProjectBar>
        <IconButton
          icon={isFiltered ? 'filter-check' : 'filter-outline'}
          label={t(showsBar ? 'filter.hide' : 'filter.show')}
          onPress={() => setWantsBar(!showsBar)}
        />
        <ExportButton source="gantt" disabled={isEmpty} />
      </ProjectBar>
      {showsBar && (
        <FilterBar>
          <FoldButtons />
        </FilterBar>
      )}
      {/* A hidden tab reports no width in a browser, and the chart must keep its place meanwhile. */}
      <View
        testID="gantt-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        {isEmpty ? <NoRows /> : width > 0 && <GanttChart rows={outline.rows} {...{ folds, filter, width }} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
