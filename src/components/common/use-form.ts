import { useState } from 'react';

import type { FormErrors, FormResult } from '@/lib/forms/form-result';
import { isSameValue } from '@/lib/is-same-value';
import { useServices } from '@/services/services-context';

export interface TextFieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface FormController<Form, Values> {
  form: Form;
  /** Null while any field is invalid. */
  values: Values | null;
  hasChanges: boolean;
  setForm: (form: Form) => void;
  /** Starts again from `form`, with no error shown. */
  resetForm: (form: Form) => void;
  getFieldProps: (name: keyof Form & keyof Values) => TextFieldProps;
  /** Shows every error, and returns `values`. */
  validate: () => Values | null;
}

/** An error shows as soon as its field holds text; that of an empty field waits for `validate`. */
export function useForm<Form extends Record<keyof Values, string>, Values>(
  initialForm: Form,
  parseForm: (form: Form) => FormResult<Values>,
): FormController<Form, Values> {
  const { haptics } = useServices();
  const [baselineForm, setBaselineForm] = useState(initialForm);
  const [form, setForm] = useState(initialForm);
  const [isValidated, setIsValidated] = useState(false);
  const { values, errors } = parseForm(form);

  function getVisibleError(name: keyof FormErrors<Values>): string | undefined {
    return isValidated || form[name].trim() !== '' ? errors[name] : undefined;
  }

  return {
    form,
    values,
    hasChanges: !isSameValue(form, baselineForm),
    setForm,
    resetForm: (nextForm) => {
      setBaselineForm(nextForm);
      setForm(nextForm);
      setIsValidated(false);
    },
    getFieldProps: (name) => ({
      value: form[name],
      error: getVisibleError(name),
      onChangeText: (text) => setForm((currentForm) => ({ ...currentForm, [name]: text })),
    }),
    validate: () => {
      setIsValidated(true);
      if (values === null) haptics.playFeedback('error');
      return values;
    },
  };
}
