import { createBlankForm, createFormFromJob } from '@/lib/estimate/create-estimate-form';
import { parseEstimateForm } from '@/lib/estimate/estimate-values';
import { parsePriceForm } from '@/lib/estimate/price-form';
import { selectBusinessValues } from '@/store/business/business-selectors';
import { saveBusiness } from '@/store/business/business-thunks';
import { selectJobClient } from '@/store/clients/client-selectors';
import { saveEstimate } from '@/store/estimate/estimate-thunks';
import { selectJob } from '@/store/jobs/job-selectors';

import { buildBusinessProfile, buildWashroomCostLines } from './builders';
import { UK_LOCALE } from './locales';

/** The editor's form for a new job, `new-job`, with the washroom costs and a typed client. */
export function buildEstimateForm(overrides = {}) {
  const context = { locale: UK_LOCALE, createId: () => 'new-job' };
  return {
    ...createBlankForm(buildBusinessProfile(), {}, context),
    title: 'Refit staff washroom',
    client: { id: null, name: 'Harbour Bakery', contact: '' },
    costLines: buildWashroomCostLines(),
    ...overrides,
  };
}

/** Parses `form` as the editor does, and merges the price errors into the others. */
export function parseEditorForm(form, decimalSeparator = '.') {
  const { pricing, errors: priceErrors } = parsePriceForm(form, decimalSeparator);
  const { values, errors } = parseEstimateForm(form, pricing, decimalSeparator);
  return { values, errors: { ...errors, ...priceErrors } };
}

/** Takes the overrides of `buildEstimateForm`. */
export function saveNewJob(store, overrides) {
  return store.dispatch(saveEstimate(parseEditorForm(buildEstimateForm(overrides)).values));
}

/** Opens the editor of `jobId`, applies `changes` to its form and saves. */
export function editEstimate(store, jobId, changes = {}) {
  const state = store.getState();
  const job = selectJob(state, jobId);
  const form = { ...createFormFromJob(job, selectJobClient(state, job), UK_LOCALE), ...changes };
  return store.dispatch(saveEstimate(parseEditorForm(form).values));
}

/** Saves the business profile with `changes`, as Settings does. */
export function editBusiness(store, changes, options) {
  const values = selectBusinessValues(store.getState(), UK_LOCALE);
  return store.dispatch(saveBusiness({ ...values, ...changes }, options));
}
