import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** How react-native-web builds `Text` and `TextInput`. */
interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Scales text as a phone does. react-native-web has no font scale of its own. */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) return;
  Dimensions.get('window').fontScale = fontScale;
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
