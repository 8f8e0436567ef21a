import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useFilter } from '@/hooks/use-listing';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { ExportSource } from '@/lib/export/catalogue';
import { FILTER_FLAGS } from '@/lib/queries/filter';
import { chosenTradeNames, flagText } from '@/lib/wording/look-ahead';
import { joinParts } from '@/lib/wording/plain-text';
import { queryTyped } from '@/store/filter-slice';

import { OlderUpdateBar } from './stale-bars';
import { DIMMED } from './ui/frame';
import { Icon } from './ui/icon';
import { IconButton } from './ui/icon-button';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { SearchBox } from './ui/search-box';
import { TopBar } from './ui/top-bar';

interface ProjectBarProps {
  /** Overview spells everything out. The other tabs keep to a line each, name the trade and have the search. */
  isComplete?: boolean;
  /** The month and year stay in view, so that an old schedule never looks current. */
  period?: string;
  children?: ReactNode;
}

export function ProjectBar({ isComplete = false, period = '', children }: ProjectBarProps): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { query } = useFilter();
  const isFromCard = useAppSelector((state) => state.filter.card !== null);
  const [wantsSearch, setWantsSearch] = useState(false);
  const showsSearch = !isComplete && (wantsSearch || query !== '');
  const search = (text: string, staysOpen: boolean): void => {
    setWantsSearch(staysOpen);
    dispatch(queryTyped(text));
  };
  const goBack = (): void => (isFromCard ? routes.navigate('Schedule', { screen: 'Overview' }) : routes.popTo('Home'));

  return (
    <>
      <TopBar title={<ProjectTitle isComplete={isComplete} period={period} />} onBack={goBack}>
        {!isComplete && (
          <IconButton
            icon={showsSearch ? 'magnify-close' : 'magnify'}
            label={t(showsSearch ? 'filter.closeSearch' : 'filter.openSearch')}
            onPress={() => search('', !showsSearch)}
          />
        )}
        {children}
      </TopBar>
      <OlderUpdateBar />
      {showsSearch && (
        <Line style={styles.search}>
          <SearchBox
            label={t('filter.search')}
            value={query}
            autoFocus={wantsSearch}
            onChange={(text) => search(text, true)}
          />
        </Line>
      )}
    </>
  );
}

/** Project titles are often stale, so the file's name always stands under the title. */
function ProjectTitle({ isComplete, period }: { isComplete: boolean; period: string }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { target } = useLook();
  const routes = useRoutes();
  const { schedule, project, file, ownName, referenceDay, today } = useOpenProject();
  const filter = useFilter();
  const total = schedule.projects.length;
  const position = total > 1 ? t('project.position', { number: schedule.projects.indexOf(project) + 1, total }) : '';
  // Chips can lie outside the screen, so the header names those that are on.
  const flags = FILTER_FLAGS.filter((flag) => filter[flag]).map((flag) =>
    flagText(wording, flag, { referenceDay, today }),
  );
  const scope = isComplete ? '' : [...flags, ...chosenTradeNames(wording, filter.choices)].join(', ');
  const names = ownName === null || total > 1 ? [ownName ?? '', project.name || t('project.unnamed')] : [ownName];
  const name = joinParts(names, wording.isRightToLeft);
  const fit = { numberOfLines: isComplete ? 3 : 1, maxFontSizeMultiplier: 1.3 };
  const lines = (
    <>
      <Label role="heading" weight="heavy" {...fit}>
        {name}
      </Label>
      <Label size="small" weight={scope ? 'heavy' : 'medium'} ink={scope ? 'normal' : 'text'} {...fit}>
        {joinParts([period, scope, position, file.displayName], wording.isRightToLeft)}
      </Label>
    </>
  );
  if (total === 1) return lines;
  return (
    <Pressable
      role="button"
      aria-label={`${name}, ${position}. ${t('project.change')}`}
      onPress={() => routes.navigate('Projects')}
      style={({ pressed }) => [styles.switcher, { minHeight: target }, pressed && DIMMED]}
    >
      <Fill>{lines}</Fill>
      <Icon name="menu-down" size={20} />
    </Pressable>
  );
}

export function ExportButton({ source, disabled }: { source: ExportSource; disabled: boolean }): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const open = (): void => routes.navigate('Export', { source });
  return <IconButton icon="share-variant" label={t('export.title')} disabled={disabled} onPress={open} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
  switcher: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.xs },
});
