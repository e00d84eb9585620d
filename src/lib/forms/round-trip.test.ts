import * as fc from 'fast-check';

import { buildClient, buildCostLine, buildJob } from '../../../tests/support/builders';
import { parseEditorForm } from '../../../tests/support/estimate-builders';
import { GERMAN_LOCALE, UK_LOCALE } from '../../../tests/support/locales';
import {
  createBusinessForm,
  getInitialBusinessValues,
  parseBusinessForm,
} from '../business/business-form';
import { applyEstimate } from '../estimate/apply-estimate';
import { createFormFromJob } from '../estimate/create-estimate-form';
import { COST_KINDS } from '../jobs/cost-line';
import { createFormFromLine, formatUnitCostInput, parseCostLineForm } from '../jobs/cost-line-form';
import { CURRENCIES, getMinorUnitDigits } from '../money/currencies';
import { parseSavedCostForm } from '../saved-costs/saved-cost-form';

const LANGUAGE_TAGS = `
  en-GB en-US en-IN en-ZA de-DE de-CH fr-FR es-ES pt-BR pt-CV sv-SE tr-TR ar-KW ar-TN fa-IR
  he-IL id-ID ja-JP`
  .trim()
  .split(/\s+/);

const separatorArbitrary = fc.constantFrom('.', ',');
// iOS lets the user choose the decimal separator, so each language is tried with both.
const localeArbitrary = fc
  .tuple(fc.constantFrom(...LANGUAGE_TAGS), separatorArbitrary)
  .map(([languageTag, decimalSeparator]) => ({ ...UK_LOCALE, languageTag, decimalSeparator }));
const currencyArbitrary = fc.oneof(
  fc.constantFrom('JPY', 'KWD'),
  fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
);

/** Numbers from 0 to `max` with up to `maxDecimals` decimals. Half of them have up to 6 digits. */
function createDecimalArbitrary(max, maxDecimals) {
  return fc.integer({ min: 0, max: maxDecimals }).chain((decimalCount) => {
    const maxDigits = max * 10 ** decimalCount;
    return fc
      .oneof(
        fc.integer({ min: 0, max: Math.min(maxDigits, 999_999) }),
        fc.integer({ min: 0, max: maxDigits }),
      )
      .map((digits) => Number(`${digits}e-${decimalCount}`));
  });
}

const unitCostArbitrary = createDecimalArbitrary(1e9, 5);

function reopenAndSave(job, locale) {
  const form = createFormFromJob(job, buildClient(), locale);
  const { values } = parseEditorForm(form, locale.decimalSeparator);
  return values && applyEstimate(job, values, {});
}

test.each([
  ['JPY', 13500],
  ['KWD', 13.5],
  ['KWD', 1250],
])('the estimate form keeps %s %d on a decimal-comma phone', (currency, chosenPrice) => {
  const job = buildJob({ currency, chosenPrice, isPriceFixed: true });

  expect(reopenAndSave(job, GERMAN_LOCALE)).toEqual(job);
});

test('the estimate form changes no value without edits', () => {
  const fieldsArbitrary = currencyArbitrary.chain((currency) =>
    fc.record({
      currency: fc.constant(currency),
      chosenPrice: createDecimalArbitrary(4e11, getMinorUnitDigits(currency)),
      targetMarginPct: createDecimalArbitrary(95, 4),
      taxRatePct: createDecimalArbitrary(100, 4),
      depositPct: createDecimalArbitrary(100, 4).map((pct) => pct || null),
    }),
  );
  fc.assert(
    fc.property(fieldsArbitrary, localeArbitrary, (fields, locale) => {
      const job = buildJob({ ...fields, isPriceFixed: true });
      expect(reopenAndSave(job, locale)).toEqual(job);
    }),
    { numRuns: 1000 },
  );
});

test('the cost line form changes no value without edits', () => {
  const lineArbitrary = fc
    .record({
      kind: fc.constantFrom(...COST_KINDS),
      quantity: createDecimalArbitrary(10_000, 4),
      unitCost: unitCostArbitrary,
    })
    .map((fields) => buildCostLine(fields));
  fc.assert(
    fc.property(
      lineArbitrary,
      currencyArbitrary,
      separatorArbitrary,
      (line, currency, separator) => {
        const form = createFormFromLine(line, { currency, decimalSeparator: separator });
        const { kind, description, quantity, unit, unitCost } = line;
        expect(parseCostLineForm(form, separator).values).toEqual({
          kind,
          description,
          quantity,
          unit,
          unitCost,
        });
      },
    ),
  );
});

test('the business form changes no value without edits', () => {
  const fieldsArbitrary = fc.record({
    currency: currencyArbitrary,
    defaultTaxRate: createDecimalArbitrary(100, 4),
    defaultLabourRate: unitCostArbitrary,
    defaultMarginPct: createDecimalArbitrary(95, 4),
    quoteValidityDays: fc.integer({ min: 1, max: 3650 }),
    nextQuoteNumber: fc.integer({ min: 1, max: 999_999_999 }),
  });
  fc.assert(
    fc.property(fieldsArbitrary, separatorArbitrary, (fields, separator) => {
      const values = {
        ...getInitialBusinessValues(UK_LOCALE),
        ...fields,
        name: 'Northside Plumbing',
        contactLines: ['14 Canal Street', '0113 496 0142'],
      };
      const form = createBusinessForm(values, separator);
      expect(parseBusinessForm(form, separator, values.nextQuoteNumber).values).toEqual(values);
    }),
  );
});

test('the saved cost form changes no value without edits', () => {
  fc.assert(
    fc.property(
      unitCostArbitrary,
      currencyArbitrary,
      separatorArbitrary,
      (unitCost, currency, separator) => {
        const values = { description: 'Tile', unit: 'm²', unitCost };
        const unitCostText = formatUnitCostInput(unitCost, {
          currency,
          decimalSeparator: separator,
        });
        expect(parseSavedCostForm({ ...values, unitCost: unitCostText }, separator).values).toEqual(
          values,
        );
      },
    ),
  );
});
