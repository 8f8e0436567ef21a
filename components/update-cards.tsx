import type { ReactElement } from 'react';

import { useJobStanding } from '@/hooks/use-job-standing';
import { useOpenProject } from '@/hooks/use-open-project';
import { useRoutes } from '@/hooks/use-routes';
import { useAppDispatch } from '@/hooks/use-store';
import { useWording } from '@/hooks/use-wording';
import { CHANGE_KINDS } from '@/lib/queries/change-list';
import { dataDateText, finishMovedText, sinceText } from '@/lib/wording/file-facts';
import { openRecent } from '@/store/open-recent';

import { Button } from './ui/button';
import { Icon } from './ui/icon';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { Panel, PanelButton } from './ui/panel';

export function OlderVersionNotice(): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const { newer } = useJobStanding();
  if (!newer) return null;
  const { recent, projectId, dataDate } = newer;
  return (
    <Panel ink="late">
      <Label weight="bold">{t('changes.hasNewer')}</Label>
      <Label size="small">{recent.displayName}</Label>
      {dataDate !== null && <Label size="small">{dataDateText(wording, dataDate)}</Label>}
      <Button title={t('changes.openNewest')} onPress={() => dispatch(openRecent(recent.id, projectId))} />
    </Panel>
  );
}

/** What the update changed. It holds its place while the comparison is being made. */
export function UpdateCard(): ReactElement | null {
  const wording = useWording();
  const { t, number } = wording;
  const routes = useRoutes();
  const { earlier, comparison, project } = useOpenProject();
  if (!earlier) return null;
  const since = sinceText(wording, earlier, project.dataDate);
  const days = comparison?.finishDays ?? null;
  const finish = comparison ? finishMovedText(wording, days) : t('changes.comparing');
  const counts = CHANGE_KINDS.map((kind) =>
    t('page.labelled', { label: t(`changes.kind.${kind}`), value: comparison ? number(comparison.counts[kind]) : '…' }),
  );
  return (
    <PanelButton
      label={[since, finish, ...counts].filter(Boolean).join(', ')}
      onPress={() => routes.navigate('Changes')}
    >
      <Line>
        <Fill>
          <Label size="small" weight="heavy">
            {since}
          </Label>
          {finish !== '' && (
            <Label size="lead" weight="heavy" ink={days !== null && days > 0 ? 'late' : 'text'}>
              {finish}
            </Label>
          )}
        </Fill>
        <Icon name="chevron-right" />
      </Line>
      <Line wraps spread>
        {counts.map((count) => (
          <Label key={count} size="small" weight="medium">
            {count}
          </Label>
        ))}
      </Line>
    </PanelButton>
  );
}

/** A version with none before it has no card, and its user may still want to take an answer back. */
export function JobAnswerButton(): ReactElement | null {
  const { t } = useWording();
  const routes = useRoutes();
  const { earlier } = useOpenProject();
  const { hasOtherVersions, similarJob } = useJobStanding();
  if (earlier || !(hasOtherVersions || similarJob)) return null;
  return <Button variant="plain" title={t('changes.whichJob')} onPress={() => routes.navigate('Changes')} />;
}
