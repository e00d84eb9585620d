import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Field, type FieldProps } from './field';
import { InputBox, type InputBoxProps } from './input-box';

/** Makes the return key move to the next field without closing the keyboard. */
export const NEXT_FIELD_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

export function TextField({
  label,
  error,
  hint,
  hidesMessage,
  ...inputProps
}: FieldProps & InputBoxProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint} hidesMessage={hidesMessage}>
      <InputBox label={label} isInvalid={error !== undefined} {...inputProps} />
    </Field>
  );
}
