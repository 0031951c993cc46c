import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/tokens';
import { CODE_LENGTH, extractCode } from '../../domain/ai/signIn';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';
import { BareTextInput } from '../BareTextInput';
import { FieldError } from '../FieldError';

interface Props {
  value: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One invisible input covers the cells, so that paste, autofill and screen readers see a single field. */
export function CodeField({ value, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;
  const borderColor = error ? colors.error : colors.outline;
  const activeStyle = { borderWidth: 2, borderColor: error ? colors.error : colors.primary };

  return (
    <View style={styles.container}>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: colors.surface, borderColor },
                index === activeIndex && activeStyle,
              ]}
            >
              <AppText variant="figure">{value.charAt(index)}</AppText>
            </View>
          ))}
        </View>
        {/* No `maxLength`: it would cut a pasted "123 456" before `extractCode` reads it. */}
        <BareTextInput
          autoFocus
          caretHidden
          aria-label={t('ai.signIn.code.label')}
          accessibilityHint={error}
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  cells: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
