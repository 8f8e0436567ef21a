import type { ReactElement } from 'react';

import { tapLightly } from '@/device/haptics';
import { useFilter } from '@/hooks/use-listing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { isFiltering } from '@/lib/queries/filter';
import { allBranchesSet } from '@/store/filter-slice';

import { ClearFilterButtons } from './filter-bar';
import { EmptyState } from './ui/empty-state';
import { IconButton } from './ui/icon-button';

export function FoldButtons(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const setAll = (expanded: boolean) => (): void => {
    tapLightly();
    dispatch(allBranchesSet(expanded));
  };
  return (
    <>
      <IconButton variant="framed" icon="unfold-more-horizontal" label={t('list.expandAll')} onPress={setAll(true)} />
      <IconButton
        variant="framed"
        icon="unfold-less-horizontal"
        label={t('list.collapseAll')}
        onPress={setAll(false)}
      />
    </>
  );
}

/** Says why the list or the Gantt has no rows. */
export function NoRows(): ReactElement {
  const { t } = useWording();
  const { project } = useOpenProject();
  const isFiltered = isFiltering(useFilter());
  const withActivities = isFiltered ? 'filter.noMatch' : 'gantt.noDates';
  return (
    <EmptyState message={t(project.activities.length === 0 ? 'project.empty' : withActivities)}>
      <ClearFilterButtons />
    </EmptyState>
  );
}
