import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActivityList } from '@/components/activity-list';
import { FilterBar } from '@/components/filter-bar';
import { FoldButtons } from '@/components/outline-controls';
import { ExportButton, ProjectBar } from '@/components/project-bar';
import { Label } from '@/components/ui/label';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/metrics';
import { useOutline } from '@/hooks/use-listing';
import { useWording } from '@/hooks/use-wording';

export function ActivitiesScreen(): ReactElement {
  const { t } = useWording();
  const { outline, folds, isFromCard } = useOutline('list');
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
      {/* A card's list is another list, and starts at its top. */}
      <ActivityList key={String(isFromCard)} outline={outline} folds={folds} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0, paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
