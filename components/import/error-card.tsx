import type { ReactElement } from 'react';

import { useWording } from '@/hooks/use-wording';
import type { ImportState } from '@/store/import-slice';

import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Label } from '../ui/label';
import { Fill, Line } from '../ui/line';
import { Panel } from '../ui/panel';

interface ErrorCardProps {
  failure: Extract<ImportState, { phase: 'failed' }>;
  onClose: () => void;
}

export function ErrorCard({ failure, onClose }: ErrorCardProps): ReactElement {
  const { t } = useWording();
  const { fileName, code, reason, detail } = failure;
  return (
    <Panel role="alert" ink="critical">
      <Line>
        <Icon name="alert" ink="critical" />
        <Fill>
          <Label weight="bold">{t(`error.${code}`)}</Label>
        </Fill>
        <IconButton icon="close" label={t('action.close')} onPress={onClose} />
      </Line>
      {reason && <Label>{t(`cause.${reason}`, { detail })}</Label>}
      {!reason && detail !== '' && (
        <Label size="small" selectable>
          {detail}
        </Label>
      )}
      {code === 'NOT_DOWNLOADED' && <Label>{t('error.useOpenFile')}</Label>}
      {fileName !== '' && (
        <Label size="small" ink="muted">
          {fileName}
        </Label>
      )}
    </Panel>
  );
}
