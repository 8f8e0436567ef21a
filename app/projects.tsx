import type { ReactElement } from 'react';

import { Label } from '@/components/ui/label';
import { PanelButton } from '@/components/ui/panel';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { dayOf } from '@/lib/model/wall-time';
import { chooseProject, selectSchedule } from '@/store/open-slice';

export function ProjectsScreen(): ReactElement {
  const { t, date } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const projects = useAppSelector(selectSchedule)?.projects ?? [];
  const open = useAppSelector((state) => state.open);

  const choose = (projectId: string): void => {
    void dispatch(chooseProject(projectId));
    // Back to the tabs where they are open, and otherwise in this screen's place.
    routes.popTo('Schedule');
  };

  return (
    <Screen>
      <TopBar title={t('project.choose')} onBack={routes.goBack} />
      <ScrollColumn>
        <Stacked>
          <Label weight="medium">{open?.fileName ?? ''}</Label>
          {projects.map(({ id, name, activities, dataDate }) => {
            const title = name || t('project.unnamed');
            const count = t('unit.activities', { count: activities.length });
            // Updates of one job often share a name, and then only the data date tells them apart.
            const facts =
              dataDate === null ? count : `${count} · ${t('field.dataDate')} ${date(dayOf(dataDate), 'full')}`;
            const isEmpty = activities.length === 0;
            return (
              <PanelButton key={id} label={`${title}, ${facts}`} isDimmed={isEmpty} onPress={() => choose(id)}>
                <Label weight="bold" size="lead" ink={isEmpty ? 'muted' : 'text'}>
                  {title}
                </Label>
                <Label size="small" ink="muted">
                  {facts}
                </Label>
              </PanelButton>
            );
          })}
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}
