import type { ReactElement, ReactNode } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import type { ExportSource } from '@/lib/export/catalogue';

import { IconButton } from './ui/icon-button';
import { Label } from './ui/label';
import { TopBar } from './ui/top-bar';

interface ProjectBarProps {
  /** Overview spells everything out. The other tabs keep to a line each, and leave the room to their rows. */
  isComplete?: boolean;
  children?: ReactNode;
}

/** Project titles are often stale, so the file's name always stands beside the title. */
export function ProjectBar({ isComplete, children }: ProjectBarProps): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const { schedule, project, fileName } = useOpenProject();
  const total = schedule.projects.length;
  const position = t('project.position', { number: schedule.projects.indexOf(project) + 1, total });
  const fit = { numberOfLines: isComplete ? 3 : 1, maxFontSizeMultiplier: 1.3 };
  const title = (
    <>
      <Label role="heading" weight="heavy" {...fit}>
        {project.name || t('project.unnamed')}
      </Label>
      <Label size="small" weight="medium" {...fit}>
        {total > 1 ? `${position} · ${fileName}` : fileName}
      </Label>
    </>
  );
  return (
    <TopBar title={title} onBack={() => routes.popTo('Home')}>
      {children}
    </TopBar>
  );
}

export function ExportButton({ source, disabled }: { source: ExportSource; disabled: boolean }): ReactElement {
  const { t } = useWording();
  const routes = useRoutes();
  const open = (): void => routes.navigate('Export', { source });
  return <IconButton icon="share-variant" label={t('export.title')} disabled={disabled} onPress={open} />;
}
