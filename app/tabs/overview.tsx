import type { ReactElement } from 'react';

import { OutlookCard } from '@/components/overview/outlook-card';
import { CodePageNotice, LossNotice } from '@/components/overview/read-notices';
import { StatusCards } from '@/components/overview/status-cards';
import { ProjectBar } from '@/components/project-bar';
import { StartSelector } from '@/components/start-selector';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { Meter } from '@/components/ui/meter';
import { PanelButton } from '@/components/ui/panel';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import type { StatusFlag } from '@/lib/queries/filter';
import { cardOpened } from '@/store/filter-slice';

export function OverviewScreen(): ReactElement {
  const { t, percent } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { schedule, project } = useOpenProject();
  const total = t('unit.activities', { count: project.activities.length });
  const done = percent(project.percentComplete);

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
          <LossNotice />
          <OutlookCard />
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
          <StatusCards onOpen={openList} />
          <CodePageNotice />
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
