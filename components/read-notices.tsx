import type { ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { codePageName } from '@/lib/wording/code-page-names';

import { Chip } from './ui/chip';
import { Label } from './ui/label';
import { Panel } from './ui/panel';

/** Warns when some of the file could not be read. */
export function LossNotice(): ReactElement | null {
  const { t } = useWording();
  const { mayBeIncomplete, unreadableValues: count } = useOpenProject().schedule.warnings;
  if (!mayBeIncomplete && count === 0) return null;
  return (
    <Panel ink="late">
      {mayBeIncomplete && <Label weight="medium">{t('overview.mayBeIncomplete')}</Label>}
      {count > 0 && <Label weight="medium">{t('overview.unreadableValues', { count })}</Label>}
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
