import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SIZES, SPACING } from '../../constants/tokens';
import { useAppTheme } from '../../hooks/useAppTheme';
import { BareTextInput } from '../BareTextInput';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import type { ItemComposerState } from './useItemComposer';

const MAX_INPUT_HEIGHT = 120;

interface Props {
  composer: ItemComposerState;
  label: string;
  autoFocus?: boolean;
}

/** The field that adds items, for the footer of a screen or sheet. It keeps the focus after each one. */
export function ItemComposer({ composer, label, autoFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { text, error, changeText, submitText } = composer;
  const idleBorderColor = isFocused ? colors.primary : colors.outline;

  function submitAndFocus(): void {
    submitText();
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <FieldError message={error} />
      <View style={styles.bar}>
        <View
          style={[
            styles.frame,
            { backgroundColor: colors.surface, borderColor: error ? colors.error : idleBorderColor },
          ]}
        >
          <BareTextInput
            // A single-line input would join pasted lines.
            multiline
            numberOfLines={text === '' ? 1 : undefined}
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? t('checklist.pasteHint')}
            placeholder={label}
            autoFocus={autoFocus}
            maxFontSizeMultiplier={1.5}
            submitBehavior="submit"
            returnKeyType="next"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton variant="floating" icon="plus" label={t('common.actions.add')} onPress={submitAndFocus} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  frame: { flex: 1, borderRadius: SIZES.mainAction / 2, borderWidth: SIZES.border, overflow: 'hidden' },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingHorizontal: 20, paddingVertical: 15.5 },
});
