import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { BORDER, RADIUS, SPACE, TYPE_SIZE } from '@/constants/metrics';
import { useLook } from '@/hooks/use-look';
import { useWording } from '@/hooks/use-wording';

import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchBoxProps {
  label: string;
  /** Shorter than the label, where the box shares its line. */
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, placeholder = label, value, onChange }: SearchBoxProps): ReactElement {
  const { palette, target } = useLook();
  const { t, isRightToLeft } = useWording();
  return (
    <View style={[styles.box, { minHeight: target, borderColor: palette.frame }]}>
      <Icon name="magnify" ink="muted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: palette.text }, isRightToLeft && styles.rightToLeft]}
      />
      {value !== '' && (
        <View style={styles.overBorder}>
          <IconButton icon="close" label={t('action.clear')} onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.sm,
    borderWidth: BORDER.rule,
    borderRadius: RADIUS.button,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingHorizontal: SPACE.xs, fontSize: TYPE_SIZE.body },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  overBorder: { marginVertical: -BORDER.rule },
});
