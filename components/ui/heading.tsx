import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, SPACE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';

import { Label } from './label';

interface HeadingProps {
  children: string;
  /** Text from the schedule keeps its case. */
  keepsCase?: boolean;
}

export function Heading({ children, keepsCase }: HeadingProps): ReactElement {
  const { palette } = useLook();
  return (
    <Label role="heading" capitals={!keepsCase} weight="heavy" style={[styles.heading, { borderColor: palette.frame }]}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexShrink: 0,
    marginHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
    borderBottomWidth: BORDER.frame,
  },
});
