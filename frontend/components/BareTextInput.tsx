import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { applyOpacity } from '../constants/themeColors';
import { getTypeProps, type FontWeight, type TextVariant } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { useAutoFocus } from './useAutoFocus';

interface Props extends TextInputProps {
  'aria-label': string;
  variant?: TextVariant;
  weight?: FontWeight;
  ref?: Ref<TextInput>;
}

/** A themed input without a frame, for a container that draws its own and shows the focus. */
export function BareTextInput({ variant = 'body', weight, style, autoFocus, ref, ...inputProps }: Props): ReactElement {
  const { colors, mode } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  const focusesOnMount = useAutoFocus(inputRef, autoFocus);
  const type = getTypeProps(variant, weight);
  // On iOS a line height shifts a single-line input's text off centre.
  const { lineHeight, ...fontStyle } = type.style;
  return (
    <TextInput
      keyboardAppearance={mode}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={applyOpacity(colors.primary, 0.5)}
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      {...inputProps}
      ref={inputRef}
      autoFocus={focusesOnMount}
      style={[
        styles.input,
        fontStyle,
        { color: colors.onSurface, minHeight: lineHeight },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
