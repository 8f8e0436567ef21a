import type { ReactElement } from 'react';

import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useWording } from '@/hooks/use-wording';
import { codePageName } from '@/lib/wording/code-page-names';

import { Chip } from './ui/chip';
import { Label } from './ui/label';
import { Panel } from './ui/panel';

/** What the user should know about how the file was read. Nothing, for most files. */
export function ReadNotices(): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const routes = useRoutes();
  const { mayBeIncomplete, unreadableValues, assumedEncoding } = useOpenProject().schedule.warnings;
  const hasLoss = mayBeIncomplete || unreadableValues > 0;
  if (!hasLoss && assumedEncoding === null) return null;
  return (
    <Panel ink={hasLoss ? 'late' : 'frame'}>
      {mayBeIncomplete && <Label weight="medium">{t('overview.mayBeIncomplete')}</Label>}
      {unreadableValues > 0 && (
        <Label weight="medium">{t('overview.unreadableValues', { count: unreadableValues })}</Label>
      )}
      {assumedEncoding !== null && (
        <>
          <Label size="small">{t('overview.codePage', { name: codePageName(wording, assumedEncoding) })}</Label>
          <Chip
            role="button"
            isOn={false}
            title={t('overview.pickCodePage')}
            onPress={() => routes.navigate('CodePage')}
          />
        </>
      )}
    </Panel>
  );
}
