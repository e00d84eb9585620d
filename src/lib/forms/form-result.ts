import type { FieldResult } from './field-result';

export type FormErrors<Fields> = Partial<Record<keyof Fields, string>>;

/** `values` is null when any field has an error. */
export interface FormResult<Values> {
  values: Values | null;
  errors: FormErrors<Values>;
}

export function combineFields<Values>(fields: {
  [Name in keyof Values]: FieldResult<Values[Name]>;
}): FormResult<Values> {
  const values = {} as Values;
  const errors: FormErrors<Values> = {};
  for (const name of Object.keys(fields) as (keyof Values)[]) {
    const result: FieldResult<Values[keyof Values]> = fields[name];
    if ('error' in result) errors[name] = result.error;
    else values[name] = result.value;
  }
  return { values: Object.keys(errors).length === 0 ? values : null, errors };
}

export function getFieldError<T>(result: FieldResult<T>): string | undefined {
  return 'error' in result ? result.error : undefined;
}
