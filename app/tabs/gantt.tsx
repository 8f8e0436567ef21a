import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { FilterBar } from '@/components/filter-bar';
import { GanttChart } from '@/components/gantt/chart';
import { FoldButtons } from '@/components/outline-controls';
import { ExportButton, ProjectBar } from '@/components/project-bar';
import { Screen } from '@/components/ui/screen';
import { useOutline } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { ganttRowsOf } from '@/lib/queries/gantt-view';

export function GanttScreen(): ReactElement {
  const { outline, folds } = useOutline('gantt');
  const { project } = useOpenProject();
  const gantt = useMemo(() => ganttRowsOf(project, outline, folds), [project, outline, folds]);
  const [size, setSize] = useState<LayoutRectangle | null>(null);

  return (
    <Screen isTab>
      <ProjectBar>
        <ExportButton source="gantt" disabled={outline.rows.length === 0} />
      </ProjectBar>
      <FilterBar>
        <FoldButtons />
      </FilterBar>
      {/* A hidden tab reports no width in a browser, and the chart must keep its place meanwhile. */}
      <View
        testID="gantt-area"
        style={styles.area}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      >
        {size && <GanttChart gantt={gantt} size={size} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
