import type { ReactElement } from 'react';

import { ProjectList } from '@/components/project-list';
import { Screen, ScrollColumn, Stacked } from '@/components/ui/screen';
import { TopBar } from '@/components/ui/top-bar';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { changeProject } from '@/store/open-recent';
import { factsOf } from '@/store/questions';

export function ProjectsScreen(): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const { schedule, project, fileName } = useOpenProject();
  return (
    <Screen>
      <TopBar title={t('project.choose')} onBack={routes.goBack} />
      <ScrollColumn>
        <Stacked>
          <ProjectList
            fileName={fileName}
            projects={schedule.projects.map(factsOf)}
            currentId={project.id}
            onChoose={(id) => (id === project.id ? routes.goBack() : void dispatch(changeProject(id)))}
          />
        </Stacked>
      </ScrollColumn>
    </Screen>
  );
}
