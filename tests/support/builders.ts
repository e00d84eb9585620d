import { buildQuoteDocument } from '@/lib/quote/build-quote-document';

const CREATED_AT = '2027-01-04T09:00:00.000Z';

let lineCount = 0;

export function buildCostLine(overrides = {}) {
  lineCount += 1;
  return {
    id: `line-${lineCount}`,
    kind: 'material',
    phase: 'estimate',
    description: '',
    quantity: 1,
    unit: overrides.kind === 'labour' ? 'hour' : '',
    unitCost: 100,
    isContingency: false,
    ...overrides,
  };
}

/** An estimated cost of 1,000: labour 500, materials 300, overhead 100 and other 100. */
export function buildWashroomCostLines() {
  return [
    buildCostLine({ kind: 'labour', description: 'Strip out and fit', quantity: 10, unitCost: 50 }),
    buildCostLine({ kind: 'material', description: 'WC, basin and fittings', unitCost: 300 }),
    buildCostLine({ kind: 'overhead', description: 'Van and insurance', unitCost: 100 }),
    buildCostLine({ kind: 'other', description: 'Waste removal', unitCost: 100 }),
  ];
}

/** A draft that costs 1,000 and is priced at 1,333.33, or 1,600.00 with tax. */
export function buildJob(overrides = {}) {
  return {
    id: 'job-1',
    title: 'Refit staff washroom',
    clientId: 'client-1',
    quoteRef: 'Q-0001',
    scope: 'Strip out the existing WC and basin.',
    terms: 'Payment within 14 days of completion.',
    notes: '',
    status: 'draft',
    deadline: null,
    sentAt: null,
    declinedAt: null,
    currency: 'GBP',
    targetMarginPct: 25,
    chosenPrice: 1333.33,
    isPriceFixed: false,
    taxLabel: 'VAT',
    taxRatePct: 20,
    depositPct: null,
    quoteLayout: 'byCategory',
    sharedDraftQuote: null,
    quoteRevisions: [],
    hasUnsharedChanges: false,
    costLines: buildWashroomCostLines(),
    statusEvents: [],
    reminders: [],
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** A job that was sent on 4 January 2027, with its stored quote. `status` may be a later one. */
export function buildSentJob(overrides = {}) {
  const job = buildJob({ status: 'sent', sentAt: CREATED_AT, isPriceFixed: true, ...overrides });
  const quote = buildQuoteDocument({
    job,
    client: buildClient(),
    business: buildBusinessProfile(),
    issuedOn: '2027-01-04',
    revision: 1,
  });
  return { ...job, quoteRevisions: [{ layout: job.quoteLayout, createdAt: CREATED_AT, quote }] };
}

/** Builds `jobCount` jobs, oldest first: `job-1` is "Job 1" with reference Q-0001. */
export function buildJobs(jobCount, overrides = {}) {
  return Array.from({ length: jobCount }, (_, index) =>
    buildJob({
      id: `job-${index + 1}`,
      title: `Job ${index + 1}`,
      quoteRef: `Q-${String(index + 1).padStart(4, '0')}`,
      createdAt: new Date(Date.parse(CREATED_AT) + index * 1000).toISOString(),
      ...overrides,
    }),
  );
}

export function buildClient(overrides = {}) {
  return {
    id: 'client-1',
    name: 'Harbour Bakery',
    contact: '2 Quay Parade, Leeds',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildBusinessProfile(overrides = {}) {
  return {
    id: 'business-1',
    name: 'Northside Plumbing',
    contactLines: ['14 Canal Street, Leeds', '0113 496 0142'],
    logoId: null,
    currency: 'GBP',
    taxLabel: 'VAT',
    defaultTaxRate: 20,
    defaultLabourRate: 50,
    defaultMarginPct: 25,
    defaultTerms: 'Payment within 14 days of completion.',
    quoteValidityDays: 30,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSavedCost(overrides = {}) {
  return {
    id: 'saved-cost-1',
    kind: 'material',
    description: 'Isolation valve',
    unit: '',
    currency: 'GBP',
    unitCost: 3.2,
    useCount: 1,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
