import { useState } from 'react';

import {
  createBusinessForm,
  parseBusinessForm,
  type BusinessForm,
  type BusinessValues,
} from '@/lib/business/business-form';
import { useServices } from '@/services/services-context';
import { selectBusinessValues } from '@/store/business/business-selectors';
import { useAppStore } from '@/store/hooks';

import { useForm, type FormController } from '../common/use-form';

export interface BusinessFormController extends FormController<BusinessForm, BusinessValues> {
  initialValues: BusinessValues;
}

export function useBusinessForm(): BusinessFormController {
  const { locale } = useServices();
  const store = useAppStore();
  const [initialValues] = useState(() => selectBusinessValues(store.getState(), locale));
  const controller = useForm(createBusinessForm(initialValues, locale.decimalSeparator), (form) =>
    parseBusinessForm(form, locale.decimalSeparator, initialValues.nextQuoteNumber),
  );
  return { ...controller, initialValues };
}
