import type { ReactElement } from 'react';

import { ProjectBar } from '@/components/project-bar';
import { CodePageNotice, LossNotice } from '@/components/read-notices';
import { StartSelector } from '@/components/start-selector';
import { StatusCards } from '@/components/status-cards';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/label';
import { Line } from '@/components/ui/line';
import { Meter } from '@/components/ui/meter';
import { PanelButton } from '@/components/ui/panel';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { JobAnswerButton, OlderVersionNotice, UpdateCard } from '@/components/update-cards';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { dayOf } from '@/lib/model/wall-time';
import type { StatusFlag } from '@/lib/queries/filter';
import { cardOpened } from '@/store/filter-slice';

export function OverviewScreen(): ReactElement {
  const { t, percent, date } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { schedule, project } = useOpenProject();
  const total = t('unit.activities', { count: project.activities.length });
  const finish =
    project.finishDate === null ? '' : t('overview.finish', { date: date(dayOf(project.finishDate), 'full') });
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
          <OlderVersionNotice />
          <StartSelector />
          <LossNotice />
          <UpdateCard />
          <PanelButton
            label={[`${t('overview.complete')}: ${done}`, total, finish].filter(Boolean).join(', ')}
            onPress={() => openList(null)}
          >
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
            {finish !== '' && <Label weight="bold">{finish}</Label>}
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
          <JobAnswerButton />
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}
