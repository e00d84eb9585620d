import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/button';
import { FieldMessage } from '../ui/field-message';
import { InputBox } from '../ui/input-box';
import { Sheet } from '../ui/sheet';
import type { SheetController } from '../ui/use-sheet';

import type { TextFieldProps } from './use-form';

interface LongTextInputProps extends TextFieldProps {
  label: string;
  hint: string;
}

export function LongTextInput({
  label,
  hint,
  error,
  value,
  onChangeText,
}: LongTextInputProps): ReactElement {
  // Props reach a sheet one render late, which would move the caret, so the text is held here too.
  const [text, setText] = useState(value);
  return (
    <>
      <InputBox
        multiline
        autoFocus
        isInvalid={error !== undefined}
        style={styles.input}
        label={label}
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          onChangeText(nextText);
        }}
      />
      <FieldMessage hint={hint} error={error} />
    </>
  );
}

/** Edits a field of the enclosing form directly, so closing the sheet loses nothing. */
export function LongTextSheet({
  controller,
  ...inputProps
}: LongTextInputProps & { controller: SheetController }): ReactElement {
  return (
    <Sheet controller={controller} title={inputProps.label}>
      <LongTextInput {...inputProps} />
      <Button label="Done" onPress={() => controller.closeSheet()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 140 },
});
