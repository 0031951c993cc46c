import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { getTypeProps, RADIUS, SPACING } from '../../constants/tokens';
import type { TextRange } from '../../domain/quickAdd/buildTitle';
import { useAppTheme } from '../../hooks/useAppTheme';
import { BareTextInput } from '../BareTextInput';
import { FieldError } from '../FieldError';

const TYPE = getTypeProps('section', 'regular');

interface Props {
  text: string;
  /** Sorted and disjoint. */
  highlightedRanges: readonly TextRange[];
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/**
 * A copy of `text`, in the colour of its background, lies under the input, draws the highlights and sets the height.
 * The input holds plain text, because restyling it on each keystroke interrupts the composition of Android keyboards.
 */
export function PhraseField({ text, highlightedRanges, error, onChangeText, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const highlightColors = { color: colors.primaryContainer, backgroundColor: colors.primaryContainer };
  const placeholder = t('quickAdd.placeholder');
  return (
    <View style={styles.container}>
      <View style={[styles.frame, { borderColor: error ? colors.error : colors.primary }]}>
        <Text
          aria-hidden
          textBreakStrategy="simple"
          maxFontSizeMultiplier={TYPE.maxFontSizeMultiplier}
          style={[TYPE.style, styles.text, styles.mirror, { color: colors.surface }]}
        >
          {highlightedRanges.map(({ start, end }, index) => (
            <Fragment key={start}>
              {text.slice(highlightedRanges[index - 1]?.end ?? 0, start)}
              <Text testID="phrase-highlight" style={[styles.highlight, highlightColors]}>
                {text.slice(start, end)}
              </Text>
            </Fragment>
          ))}
          {text ? text.slice(highlightedRanges.at(-1)?.end ?? 0) : placeholder}
        </Text>
        <BareTextInput
          autoFocus
          multiline
          aria-label={t('quickAdd.field')}
          accessibilityHint={error}
          placeholder={placeholder}
          variant="section"
          weight="regular"
          value={text}
          scrollEnabled={false}
          textBreakStrategy="simple"
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(nextText) => onChangeText(nextText.replace(/[\r\n]/g, ' '))}
          onSubmitEditing={onSubmit}
          style={[StyleSheet.absoluteFill, styles.text]}
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  frame: { borderWidth: 2, borderRadius: RADIUS.card },
  text: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.md },
  mirror: { minHeight: 80 },
  highlight: { borderRadius: 6 },
});
