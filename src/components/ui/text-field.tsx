import type { ReactElement } from 'react';

import { Field, type FieldProps } from './field';
import { InputBox, type InputBoxProps } from './input-box';

export function TextField({
  label,
  error,
  hint,
  ...inputProps
}: FieldProps & InputBoxProps): ReactElement {
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox label={label} isInvalid={error !== undefined} {...inputProps} />
    </Field>
  );
}
