import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/tokens';
import { splitIntoBlocks } from '../../domain/ai/previewBlocks';
import type { TextSegment } from '../../domain/documents/maskPersonalData';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';

interface Props {
  segments: readonly TextSegment[];
}

/** The text to send, with its masked parts highlighted. */
export const PreviewText = memo(function PreviewText({ segments }: Props): ReactElement {
  const { colors } = useAppTheme();
  const maskStyle = [styles.mask, { backgroundColor: colors.primaryContainer }];

  function renderSegment({ text, maskKind }: TextSegment, index: number, block: TextSegment[]): ReactNode {
    // The end of a block is already a line break.
    if (maskKind === null) return index === block.length - 1 ? text.replace(/\n$/, '') : text;
    return (
      <AppText key={index} weight="bold" color="onPrimaryContainer" style={maskStyle}>
        {text}
      </AppText>
    );
  }

  return (
    <View testID="document-preview">
      {splitIntoBlocks(segments).map((block, index) => (
        <AppText key={index}>{block.map(renderSegment)}</AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  mask: { borderRadius: RADIUS.sm / 2 },
});
