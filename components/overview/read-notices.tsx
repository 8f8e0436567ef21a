import type { ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { codePageName } from '@/lib/wording/code-page-names';
import { lossNotices } from '@/lib/wording/loss-notices';

import { Chip } from '../ui/chip';
import { Label } from '../ui/label';
import { Panel } from '../ui/panel';

/** Warns when some of the job is not shown. */
export function LossNotice(): ReactElement | null {
  const wording = useWording();
  const { schedule, project } = useOpenProject();
  const notices = lossNotices(wording, schedule.warnings, project);
  if (notices.length === 0) return null;
  return (
    <Panel ink="late">
      {notices.map((notice) => (
        <Label key={notice} weight="medium">
          {notice}
        </Label>
      ))}
    </Panel>
  );
}

/** Names the code page that was assumed, and offers the others. */
export function CodePageNotice(): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const routes = useRoutes();
  const { assumedEncoding } = useOpenProject().schedule.warnings;
  if (assumedEncoding === null) return null;
  return (
    <Panel>
      <Label size="small">{t('overview.codePage', { name: codePageName(wording, assumedEncoding) })}</Label>
      <Chip role="button" isOn={false} title={t('overview.pickCodePage')} onPress={() => routes.navigate('CodePage')} />
    </Panel>
  );
}
