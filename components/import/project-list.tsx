import type { ReactElement } from 'react';

import { useWording } from '@/hooks/use-wording';
import { dataDateText } from '@/lib/wording/file-facts';
import { joinParts } from '@/lib/wording/plain-text';
import type { ProjectOnOffer } from '@/store/import/questions';

import { Label } from '../ui/label';
import { Line } from '../ui/line';
import { PanelButton } from '../ui/panel';
import { Tag } from '../ui/tag';

interface ProjectListProps {
  fileName: string;
  projects: ProjectOnOffer[];
  currentId: string | null;
  onChoose: (projectId: string) => void;
}

/** Projects of one file often share a name, so each shows its number and its data date. */
export function ProjectList({ fileName, projects, currentId, onChoose }: ProjectListProps): ReactElement {
  const wording = useWording();
  const { t, number } = wording;
  return (
    <>
      <Label weight="medium">{fileName}</Label>
      {projects.map(({ id, name, activityCount, dataDate }, index) => {
        const title = `${number(index + 1)}. ${name || t('project.unnamed')}`;
        const count = t('unit.activities', { count: activityCount });
        const facts = joinParts([count, dataDateText(wording, dataDate)], wording.isRightToLeft);
        const current = id === currentId && t('project.current');
        const isEmpty = activityCount === 0;
        return (
          <PanelButton
            key={id}
            label={[title, facts, current].filter(Boolean).join(', ')}
            isDimmed={isEmpty}
            onPress={() => onChoose(id)}
          >
            <Label weight="bold" size="lead" ink={isEmpty ? 'muted' : 'text'}>
              {title}
            </Label>
            <Line wraps>
              {current && <Tag ink="normal">{current}</Tag>}
              <Label size="small" ink="muted">
                {facts}
              </Label>
            </Line>
          </PanelButton>
        );
      })}
    </>
  );
}
