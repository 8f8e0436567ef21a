import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ActivityRow } from '@/components/activity-row';
import { BranchRow } from '@/components/branch-row';
import { FilterBar } from '@/components/filter-bar';
import { FoldButtons, NoRows } from '@/components/outline-controls';
import { ExportButton, ProjectBar } from '@/components/project-bar';
import { Label } from '@/components/ui/label';
import { LIST_SETTINGS } from '@/components/ui/list-settings';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import { useListKey } from '@/hooks/use-list-key';
import { useOutline } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRowPress } from '@/hooks/use-row-press';
import { useWording } from '@/hooks/use-wording';
import { isExpanded } from '@/lib/queries/outline';
import { depthOf, isNode, type OutlineRow } from '@/lib/queries/tree';

const INDENT = SPACE.sm;
/** Deeper rows share the last indent, so that their names keep some room. */
const DEEPEST_INDENT = 8;

export function ActivitiesScreen(): ReactElement {
  const { t } = useWording();
  const { project } = useOpenProject();
  const { outline, folds, filter } = useOutline(false);
  const onPress = useRowPress();
  const list = useRef<FlatList<OutlineRow>>(null);
  const listKey = useListKey(outline.rows);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter, folds.expanded]);

  const renderRow = ({ item: row }: { item: OutlineRow }): ReactElement => {
    const indent = Math.min(depthOf(project, row), DEEPEST_INDENT) * INDENT;
    if (!isNode(row)) return <ActivityRow activity={row} indent={indent} onPress={onPress} />;
    const count = outline.matchesPerRow[row.sortOrder];
    return <BranchRow node={row} count={count} isOpen={isExpanded(folds, row.id)} indent={indent} onPress={onPress} />;
  };

  return (
    <Screen isTab>
      <ProjectBar>
        <ExportButton source="list" disabled={outline.rows.length === 0} />
      </ProjectBar>
      <FilterBar>
        <FoldButtons />
      </FilterBar>
      <Label size="small" weight="medium" ink="muted" aria-live="polite" style={styles.count}>
        {t('unit.activities', { count: outline.matches.length })}
      </Label>
      <FlatList
        key={listKey}
        ref={list}
        {...LIST_SETTINGS}
        testID="activity-list"
        data={outline.rows}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListEmptyComponent={NoRows}
      />
    </Screen>
  );
}

const idOf = (row: OutlineRow): string => row.id;

const styles = StyleSheet.create({
  count: { flexShrink: 0, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
