import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** The shape of a `forwardRef` component, which both text components are in react-native-web. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      !!fontSize && { fontSize: fontSize * scale },
      !!lineHeight && { lineHeight: lineHeight * scale },
    ],
  };
}

/**
 * Applies the system text size as a phone does, honouring `allowFontScaling` and `maxFontSizeMultiplier`, which
 * react-native-web ignores. Text without a `fontSize` of its own or of an ancestor is not scaled.
 */
export function emulateFontScale(fontScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }

  function setFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
