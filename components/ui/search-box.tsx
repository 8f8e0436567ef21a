import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { BORDER, RADIUS, SPACE, TYPE_SIZE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

import { IconButton } from './icon-button';

interface SearchBoxProps {
  label: string;
  /** A box that shares its line has no room for the whole label. */
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ label, placeholder = label, value, onChange, autoFocus }: SearchBoxProps): ReactElement {
  const { palette, target } = useLook();
  const { t, isRightToLeft } = useWording();
  const input = useRef<TextInput>(null);
  // Paper's own button is too small for a glove.
  const clearButton = (): ReactElement | false =>
    value !== '' && (
      <View style={styles.overBorder}>
        <IconButton icon="close" label={t('action.clear')} onPress={() => onChange('')} />
      </View>
    );
  return (
    <Searchbar
      ref={input}
      role="searchbox"
      aria-label={label}
      searchAccessibilityLabel={placeholder}
      onIconPress={() => input.current?.focus()}
      placeholder={placeholder}
      placeholderTextColor={palette.muted}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.5}
      right={clearButton}
      style={[styles.box, { height: target, borderColor: palette.frame }]}
      inputStyle={[styles.input, { color: palette.text }, isRightToLeft && styles.rightToLeft]}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, borderWidth: BORDER.rule, borderRadius: RADIUS.button },
  // The margin takes back some of the room around Paper's magnifier.
  input: { minHeight: 0, marginStart: -SPACE.sm, paddingVertical: 0, fontSize: TYPE_SIZE.body },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  overBorder: { marginVertical: -BORDER.rule },
});
