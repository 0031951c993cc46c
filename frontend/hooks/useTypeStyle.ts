import type { TextStyle } from 'react-native';

import { FONTS, TYPE_SCALE, type FontWeight, type TextVariant, type TypeStyle } from '../constants/tokens';
import { useAppTheme } from './useAppTheme';

interface TypeProps {
  style: TextStyle;
  maxFontSizeMultiplier: number | undefined;
}

/** Returns the props that set a `Text` or `TextInput` in `variant`. */
export function useTypeStyle(variant: TextVariant, weight?: FontWeight, maxScale?: number): TypeProps {
  const { textScale } = useAppTheme();
  const typeStyle: TypeStyle = TYPE_SCALE[variant];
  const maxFontSizeMultiplier = maxScale ?? typeStyle.maxScale;
  const scale = Math.min(textScale, maxFontSizeMultiplier ?? textScale);
  return {
    maxFontSizeMultiplier,
    style: {
      fontFamily: FONTS[weight ?? typeStyle.weight],
      fontSize: typeStyle.size * scale,
      lineHeight: typeStyle.lineHeight * scale,
      letterSpacing: typeStyle.letterSpacing ?? 0,
      textTransform: typeStyle.isUppercase ? 'uppercase' : 'none',
      fontVariant: ['tabular-nums'],
    },
  };
}
