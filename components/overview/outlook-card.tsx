import type { ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { outlookLines } from '@/lib/wording/changes';
import { sinceText } from '@/lib/wording/file-facts';

import { Icon } from '../ui/icon';
import { Label } from '../ui/label';
import { Fill, Line } from '../ui/line';
import { Panel, PanelButton } from '../ui/panel';

/** Says whether the job is slipping. After an update it opens What changed. */
export function OutlookCard(): ReactElement | null {
  const wording = useWording();
  const routes = useRoutes();
  const { project, file, earlier, outcome, slippage } = useOpenProject();
  const lines = outlookLines(wording, project, slippage);
  const labels = lines.map(({ text, isBad }, index) => (
    <Label key={text} weight={index === 0 ? 'heavy' : 'medium'} ink={isBad ? 'late' : 'text'}>
      {text}
    </Label>
  ));
  if (!earlier) return lines.length > 0 ? <Panel>{labels}</Panel> : null;
  const since = outcome === 'compared' ? sinceText(wording, earlier, file) : wording.t(`changes.outcome.${outcome}`);
  return (
    <PanelButton
      label={[since, ...lines.map(({ text }) => text)].join(', ')}
      onPress={() => routes.navigate('Changes')}
    >
      {labels}
      <Line>
        <Fill>
          <Label size="small" weight="heavy" ink="normal">
            {since}
          </Label>
        </Fill>
        <Icon name="chevron-right" ink="normal" />
      </Line>
    </PanelButton>
  );
}
