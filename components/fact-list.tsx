import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import type { Fact } from '@/lib/wording/activity-facts';

import { Label } from './ui/label';
import { Line } from './ui/line';

/** A field that the file lacks is hidden. */
export function FactList({ facts }: { facts: Fact[] }): ReactElement[] {
  const { palette } = useLook();
  return facts
    .filter(([, value]) => value)
    .map(([name, value], index) => (
      <Line key={index} accessible wraps spread style={[styles.fact, { borderColor: palette.band }]}>
        <Label ink="muted">{name}</Label>
        <Label weight="bold" selectable>
          {value!}
        </Label>
      </Line>
    ));
}

const styles = StyleSheet.create({
  fact: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: BORDER.rule,
  },
});
