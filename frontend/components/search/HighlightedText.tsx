import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native';

import { FONTS } from '../../constants/tokens';
import type { TextSegment } from '../../domain/search/highlightMatches';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../AppText';

interface Props extends Omit<ComponentProps<typeof AppText>, 'children'> {
  segments: readonly TextSegment[];
}

export function HighlightedText({ segments, ...textProps }: Props): ReactElement {
  const { colors } = useAppTheme();
  const matchStyle = { backgroundColor: colors.accent, color: colors.onAccent, fontFamily: FONTS.heavy };
  return (
    <AppText {...textProps}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
