import { use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPE_SIZE, WEIGHT } from '@/constants/metrics';
import type { Ink } from '@/constants/palettes';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

import { Announcement, InAlertContext } from './announcement';
import { alignedToStart } from './direction';

interface LabelProps extends TextProps {
  children: string;
  size?: keyof typeof TYPE_SIZE;
  weight?: keyof typeof WEIGHT;
  ink?: Ink;
  /** Only the app's own headings and buttons take capitals. Text from a schedule keeps its case. */
  capitals?: boolean;
  centred?: boolean;
}

/** Letter spacing tears apart scripts whose letters join. */
const JOINED_SCRIPTS = ['ar', 'hi'];
const LARGEST_TEXT_SCALE = 2;

export function Label(props: LabelProps): ReactElement {
  const { children, size = 'body', weight, ink = 'text', capitals, centred, style, ...rest } = props;
  const { palette, smallestText } = useLook();
  const wording = useWording();
  const own = {
    color: palette[ink],
    fontSize: Math.max(TYPE_SIZE[size], smallestText),
    fontWeight: WEIGHT[weight ?? (capitals ? 'heavy' : 'regular')],
  };
  const isSpaced = capitals && !JOINED_SCRIPTS.includes(wording.language);
  const isAlert = use(InAlertContext) || rest.role === 'alert';
  return (
    <>
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        {...rest}
        style={[styles.text, own, centred ? styles.centred : alignedToStart(wording), isSpaced && styles.spaced, style]}
      >
        {capitals ? wording.capitals(children) : children}
      </Text>
      {(isAlert || rest['aria-live']) && <Announcement text={rest['aria-label'] ?? children} isAlert={isAlert} />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  spaced: { letterSpacing: 0.5 },
});
