import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { RADIUS, SPACING } from '../constants/tokens';
import { useAppTheme } from '../hooks/useAppTheme';
import { AppText } from './AppText';
import { BareTextInput } from './BareTextInput';
import { FieldError } from './FieldError';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  /** Shown under the field while there is no `error`. */
  hint?: string;
  /** Large bold text, for the field that names the record. */
  prominent?: boolean;
  /** Content at the end of the field, such as a unit or an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** With react-hook-form, pass `field.ref`, `field.value`, `field.onBlur` and `onChangeText={field.onChange}`. */
export function TextField({
  label,
  error,
  hint,
  prominent,
  trailing,
  style,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  const activeColor = error ? 'error' : 'primary';
  const isActive = isFocused || Boolean(error);
  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.frame,
          isActive && styles.activeFrame,
          { backgroundColor: colors.surface, borderColor: colors[isActive ? activeColor : 'outline'] },
        ]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current?.focus()} style={styles.content}>
          <AppText variant="caption" color={isActive ? activeColor : 'onSurfaceVariant'}>
            {label}
          </AppText>
          <BareTextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            {...inputProps}
            ref={inputRef}
            variant={prominent ? 'barTitle' : 'body'}
            weight={prominent && inputProps.value ? 'bold' : 'regular'}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={inputProps.multiline && styles.multiline}
          />
        </Pressable>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldError message={error} style={styles.message} />
      {hint && !error ? (
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.message}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  // Border and padding sum to 2 in both states, so that focusing moves nothing.
  frame: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card, borderWidth: 1, padding: 1 },
  activeFrame: { borderWidth: 2, padding: 0 },
  content: { flex: 1, gap: 2, paddingHorizontal: 14, paddingVertical: 9 },
  multiline: { minHeight: 72, maxHeight: 220 },
  trailing: { paddingRight: SPACING.md },
  message: { paddingHorizontal: SPACING.xs },
});
