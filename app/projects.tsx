import type { ReactElement } from 'react';

import { ProjectList } from '@/components/import/project-list';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { changeProject } from '@/store/import/open';
import { offerOf } from '@/store/import/questions';

export function ProjectsScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { schedule, project, file } = useOpenProject();
  return (
    <Screen>
      <TopBar title={t('project.choose')} onBack={routes.goBack} />
      <ScrollColumn>
        <Stacked>
          <ProjectList
            fileName={file.displayName}
            projects={schedule.projects.map(offerOf)}
            currentId={project.id}
            onChoose={(id) => (id === project.id ? routes.goBack() : void dispatch(changeProject(id)))}
          />
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}
