import type { ReactElement } from 'react';

import { useWording } from '@/hooks/use-wording';
import type { ChangeRowText } from '@/lib/wording/change-parts';
import { joinParts } from '@/lib/wording/plain-text';

import { Label } from '../ui/label';
import { ListRow } from '../ui/list-row';

export function ChangeRow({ text, onPress }: { text: ChangeRowText; onPress: () => void }): ReactElement {
  const { isRightToLeft } = useWording();
  const { name, place, dates, change, was } = text;
  return (
    <ListRow testID="change-row" label={[name, change, place, dates, was].filter(Boolean).join(', ')} onPress={onPress}>
      <Label weight="bold">{name}</Label>
      <Label size="small" weight="medium">
        {joinParts([dates, change], isRightToLeft)}
      </Label>
      <Label size="small" ink="muted">
        {joinParts([place, was], isRightToLeft)}
      </Label>
    </ListRow>
  );
}
