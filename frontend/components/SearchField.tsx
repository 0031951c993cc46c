import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: isFocused ? colors.primary : colors.outline },
        style,
      ]}
    >
      <Icon name="magnify" size={22} color={isFocused ? 'primary' : 'onSurfaceVariant'} />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        inputMode="search"
        returnKeyType="search"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="onSurfaceVariant"
          label={t('common.controls.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: SIZES.border,
  },
  input: { flex: 1, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
});
