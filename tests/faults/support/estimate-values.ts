import { buildWashroomCostLines } from '../../support/builders';

/** What the editor saves for a new job with a new client. */
export function buildEstimateValues(overrides = {}) {
  return {
    id: 'new-job',
    title: 'Fit outside tap',
    client: { id: null, name: 'Priya Shah', contact: '' },
    deadline: null,
    scope: '',
    terms: '',
    costLines: buildWashroomCostLines(),
    currency: 'GBP',
    targetMarginPct: 25,
    chosenPrice: 1333.33,
    isPriceFixed: true,
    taxLabel: 'VAT',
    taxRatePct: 20,
    depositPct: null,
    ...overrides,
  };
}
