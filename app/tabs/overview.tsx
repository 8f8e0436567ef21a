import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ProjectBar } from '@/components/project-bar';
import { ReadNotices } from '@/components/read-notices';
import { StartSelector } from '@/components/start-selector';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { Meter } from '@/components/ui/meter';
import { PanelButton } from '@/components/ui/panel';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { COLUMN_WIDTH, SPACE } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { STATUS_FLAGS, type StatusFlag } from '@/lib/queries/filter';
import { countStatuses } from '@/lib/queries/overview';
import { cardOpened } from '@/store/filter-slice';

const CARD_INKS: Record<StatusFlag, Ink> = {
  lateOnly: 'late',
  dueThisWeekOnly: 'text',
  inProgressOnly: 'normal',
  criticalOnly: 'critical',
  milestonesOnly: 'milestone',
};

export function OverviewScreen(): ReactElement {
  const { t, percent, number } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { schedule, project, referenceDay } = useOpenProject();
  const counts = useMemo(() => countStatuses(project, referenceDay), [project, referenceDay]);
  const total = t('unit.activities', { count: project.activities.length });
  const done = percent(project.percentComplete);
  // Two cards to a row, and one where a long word or large text needs the width.
  const halfRow = Math.floor((Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 3 * SPACE.md) / 2);

  const openList = (flag: StatusFlag | null): void => {
    dispatch(cardOpened(flag));
    routes.navigate('Schedule', { screen: 'Activities' });
  };

  return (
    <Screen isTab>
      <ProjectBar isComplete>
        <IconButton icon="cog" label={t('settings.title')} onPress={() => routes.navigate('Settings')} />
      </ProjectBar>
      <ScrollColumn>
        <Stacked>
          <StartSelector />
          <ReadNotices />
          <PanelButton label={`${t('overview.complete')}: ${done}, ${total}`} onPress={() => openList(null)}>
            <Line wraps spread>
              <Line wraps>
                <Label size="figure" weight="heavy">
                  {done}
                </Label>
                <Label capitals size="small">
                  {t('overview.complete')}
                </Label>
              </Line>
              <Label size="small" ink="muted">
                {total}
              </Label>
            </Line>
            <Meter label={t('overview.complete')} fraction={project.percentComplete / 100} />
          </PanelButton>
          <View style={styles.cards}>
            {STATUS_FLAGS.map((flag) => (
              <PanelButton
                key={flag}
                label={`${t(`flag.${flag}`)}: ${number(counts[flag])}`}
                onPress={() => openList(flag)}
                style={[styles.card, { minWidth: halfRow }]}
              >
                <Label size="figure" weight="heavy" ink={CARD_INKS[flag]}>
                  {number(counts[flag])}
                </Label>
                <Label capitals size="small">
                  {t(`flag.${flag}`)}
                </Label>
              </PanelButton>
            ))}
          </View>
          <Button
            title={t('overview.seeLookAhead')}
            onPress={() => routes.navigate('Schedule', { screen: 'LookAhead' })}
          />
          <Button
            variant="plain"
            title={t('overview.exportSchedule')}
            onPress={() => routes.navigate('Export', { source: 'schedule' })}
          />
          {schedule.projects.length > 1 && (
            <Button variant="plain" title={t('project.change')} onPress={() => routes.navigate('Projects')} />
          )}
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  card: { flexGrow: 1, maxWidth: '100%', gap: 0, paddingVertical: SPACE.sm },
});
