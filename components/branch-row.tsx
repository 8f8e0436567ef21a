import { memo, type ReactElement } from 'react';

import { SPACE } from '@/constants/metrics';
import { useWording } from '@/hooks/use-wording';
import type { WbsNode } from '@/lib/model/schedule';

import { Icon } from './ui/icon';
import { Label } from './ui/label';
import { Fill, Line } from './ui/line';
import { ListRow } from './ui/list-row';

interface BranchRowProps {
  node: WbsNode;
  count: number;
  isOpen: boolean;
  indent: number;
  onPress: (node: WbsNode) => void;
}

/** The whole row is the chevron's target. */
export const BranchRow = memo(function BranchRow(props: BranchRowProps): ReactElement {
  const { node, count, isOpen, indent, onPress } = props;
  const { t, number } = useWording();
  const name = node.name || node.code;
  return (
    <ListRow
      isBand
      label={`${name}, ${t('unit.activities', { count })}`}
      aria-expanded={isOpen}
      onPress={() => onPress(node)}
      style={{ paddingStart: SPACE.sm + indent }}
    >
      <Line>
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} />
        <Fill>
          <Label weight="heavy">{name}</Label>
        </Fill>
        <Label size="small" weight="medium" ink="muted">
          {number(count)}
        </Label>
      </Line>
    </ListRow>
  );
});
