import type { ReactElement } from 'react';

import type { Ink } from '@/constants/palettes';
import { useWording } from '@/hooks/use-wording';
import type { StatusTag } from '@/lib/model/status';

import { Tag } from './ui/tag';

/** Each word has a sign beside it, so that colour is never the only difference. */
const MARKS: Record<StatusTag, { sign: string; ink: Ink }> = {
  complete: { sign: '✓', ink: 'complete' },
  late: { sign: '!', ink: 'late' },
  critical: { sign: '▲', ink: 'critical' },
  milestone: { sign: '◆', ink: 'milestone' },
  levelOfEffort: { sign: '≈', ink: 'muted' },
  wbsSummary: { sign: '≡', ink: 'muted' },
};

export function StatusTags({ tags }: { tags: StatusTag[] }): ReactElement[] {
  const { t } = useWording();
  return tags.map((tag) => <Tag key={tag} ink={MARKS[tag].ink}>{`${MARKS[tag].sign} ${t(`status.${tag}`)}`}</Tag>);
}
