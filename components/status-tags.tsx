import type { ReactElement } from 'react';

import { useWording } from '@/hooks/use-wording';
import type { StatusTag } from '@/lib/queries/status';

import { Tag } from './ui/tag';

/** A sign beside each word, so that colour is never the only difference. */
const SIGNS: Record<StatusTag, string> = { complete: '✓', late: '!', critical: '▲', milestone: '◆' };

export function StatusTags({ tags }: { tags: StatusTag[] }): ReactElement[] {
  const { t } = useWording();
  return tags.map((tag) => <Tag key={tag} ink={tag}>{`${SIGNS[tag]} ${t(`status.${tag}`)}`}</Tag>);
}
