import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_TARGET, TEXT_STYLES, useTheme } from '@/theme';

import { SheetContext } from './sheet-context';

export interface BaseInputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
}

/** An unframed, themed text input. */
export function BaseInput({
  label,
  style,
  autoFocus = false,
  ref,
  ...props
}: BaseInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const sheet = use(SheetContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // A sheet misplaces itself if the keyboard appears during its opening animation.
  const [focusesOnOpening] = useState(autoFocus);
  const hasSheetOpened = sheet?.hasOpened ?? false;
  useEffect(() => {
    if (!focusesOnOpening || !hasSheetOpened) return;
    const isTypingElsewhere = Boolean(TextInput.State.currentlyFocusedInput());
    if (!isTypingElsewhere) inputRef.current?.focus();
  }, [focusesOnOpening, hasSheetOpened]);

  // A sheet rises with the keyboard only for the sheet library's own input.
  const Input = sheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Input
      ref={inputRef}
      autoFocus={autoFocus && sheet === null}
      aria-label={label}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.profitFill}
      selectionHandleColor={colors.profitFill}
      // Android paints this colour behind the selection as it is; iOS lightens it first.
      selectionColor={Platform.OS === 'android' ? colors.textSelection : colors.profitFill}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    // No line height: on iOS it shifts the text of a single-line input off centre.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
