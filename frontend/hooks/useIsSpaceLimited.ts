import { useWindowDimensions } from 'react-native';

import { useAppTheme } from './useAppTheme';

const MIN_TALL_WINDOW_HEIGHT = 720;

/** True in a short window or with large text, where a full-size illustration would push the controls out of view. */
export function useIsSpaceLimited(): boolean {
  const { isLargeText } = useAppTheme();
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT || isLargeText;
}
