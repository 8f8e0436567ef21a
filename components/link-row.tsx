import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { withTapGuard } from '@/hooks/use-tap-guard';
import { useWording } from '@/hooks/use-wording';
import type { Activity, Project } from '@/lib/model/schedule';
import { isInProgress, tagsOf } from '@/lib/model/status';
import { isNode, spanOf, type OutlineRow } from '@/lib/model/tree';
import type { Day } from '@/lib/model/wall-time';
import type { LinkedRow } from '@/lib/queries/links';
import { joinParts } from '@/lib/wording/plain-text';
import { activityDatesText, daysText, spanText } from '@/lib/wording/spans';
import type { Wording } from '@/lib/wording/wording';

import { StatusTags } from './status-tags';
import { Icon } from './ui/icon';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { ListRow } from './ui/list-row';

/** Work in another project has no detail here, so its row takes no tap. */
export function LinkRow({ link, onOpen }: { link: LinkedRow; onOpen: (rowId: string) => void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { palette } = useLook();
  const { project, referenceDay, today } = useOpenProject();
  const { row, otherProject } = link;
  const name = row.name || row.code;
  const terms = termsText(wording, link);
  const state = stateText(wording, project, row, today);
  const tags = isNode(row) ? [] : tagsOf(row, referenceDay);
  const elsewhere =
    otherProject === null
      ? ''
      : otherProject
        ? t('detail.inProject', { name: otherProject })
        : t('detail.inOtherProject');
  const label = [name, elsewhere, terms, state, ...tags.map((tag) => t(`status.${tag}`))].filter(Boolean).join(', ');
  const content = (
    <Line>
      <Icon
        name={otherProject === null ? 'chevron-right' : 'link-variant'}
        ink={otherProject === null ? 'normal' : 'muted'}
      />
      <Fill>
        <Label weight="bold">{name}</Label>
        {elsewhere !== '' && (
          <Label size="small" weight="bold">
            {elsewhere}
          </Label>
        )}
        <Line wraps>
          <Label size="small">{state}</Label>
          <StatusTags tags={tags} />
        </Line>
        <Label size="small" ink="muted">
          {terms}
        </Label>
      </Fill>
    </Line>
  );
  return otherProject === null ? (
    <ListRow label={label} onPress={withTapGuard(() => onOpen(row.id))}>
      {content}
    </ListRow>
  ) : (
    <View accessible aria-label={label} style={[styles.external, { borderColor: palette.band }]}>
      {content}
    </View>
  );
}

function termsText(wording: Wording, { row, terms }: LinkedRow): string {
  const { t } = wording;
  const parts = [
    isNode(row) ? t('detail.summary') : row.code,
    t(`detail.relation.${terms.type}`),
    t('detail.lag', { days: daysText(wording, terms.lagDays, terms.isElapsed) }),
  ];
  return joinParts(parts, wording.isRightToLeft);
}

function stateText(wording: Wording, project: Project, row: OutlineRow, today: Day): string {
  if (!isNode(row)) {
    return joinParts([activityDatesText(wording, row, today), progressText(wording, row)], wording.isRightToLeft);
  }
  const span = spanOf(project, row);
  return span ? spanText(wording, span.first, span.last, today) : wording.t('list.noDates');
}

/** A tag says that work is done. A stub of another project's work has no dates, and its progress is not known. */
function progressText({ t, percent }: Wording, activity: Activity): string {
  if (activity.isComplete || (activity.start === null && activity.finish === null)) return '';
  if (!isInProgress(activity) && activity.percentComplete === 0) return t('detail.notStarted');
  return t('detail.inProgress', { percent: percent(activity.percentComplete) });
}

const styles = StyleSheet.create({
  external: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderBottomWidth: BORDER.rule },
});
