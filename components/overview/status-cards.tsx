import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, SPACE, TYPE_SIZE } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { useLook } from '@/hooks/use-look';
import { useOpenProject } from '@/hooks/use-open-project';
import { useWording } from '@/hooks/use-wording';
import { STATUS_FLAGS, type StatusFlag } from '@/lib/queries/filter';
import { countStatuses } from '@/lib/queries/overview';
import { flagText } from '@/lib/wording/look-ahead';

import { Label } from '../ui/label';
import { PanelButton } from '../ui/panel';

const INKS: Record<StatusFlag, Ink> = {
  lateOnly: 'late',
  dueThisWeekOnly: 'text',
  inProgressOnly: 'normal',
  criticalOnly: 'critical',
  milestonesOnly: 'milestone',
};

/** A heavy, spaced capital is about this many font sizes wide. */
const LETTER_WIDTH = 0.75;

export function StatusCards({ onOpen }: { onOpen: (flag: StatusFlag) => void }): ReactElement {
  const wording = useWording();
  const { number } = wording;
  const { smallestText } = useLook();
  const { width, fontScale } = useWindowDimensions();
  const { project, referenceDay, today } = useOpenProject();
  const nameOf = (flag: StatusFlag): string => flagText(wording, flag, { referenceDay, today });
  const counts = useMemo(() => countStatuses(project, referenceDay), [project, referenceDay]);

  // Two cards share a row, unless a long word or large text would then have to break.
  const halfRow = Math.floor((Math.min(width, COLUMN_WIDTH) - 3 * SPACE.md) / 2);
  const words = STATUS_FLAGS.flatMap((flag) => nameOf(flag).split(' '));
  const letter = LETTER_WIDTH * Math.max(TYPE_SIZE.small, smallestText) * fontScale;
  const fitsTwo = words.every((word) => word.length * letter <= halfRow - SPACE.xl);

  return (
    <View style={styles.cards}>
      {STATUS_FLAGS.map((flag) => (
        <PanelButton
          key={flag}
          label={`${nameOf(flag)}: ${number(counts[flag])}`}
          onPress={() => onOpen(flag)}
          style={[styles.card, { width: fitsTwo ? '40%' : '100%' }]}
        >
          <Label size="figure" weight="heavy" ink={INKS[flag]}>
            {number(counts[flag])}
          </Label>
          <Label capitals size="small">
            {nameOf(flag)}
          </Label>
        </PanelButton>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  card: { flexGrow: 1, gap: 0, paddingVertical: SPACE.sm },
});
