import type { FieldResult } from '../forms/field-result';
import { combineFields, type FormResult } from '../forms/form-result';
import {
  MARGIN_RULE,
  parseNumberField,
  TAX_RATE_RULE,
  UNIT_COST_RULE,
  type NumberRule,
} from '../forms/number-fields';
import { MAX_NAME_LENGTH } from '../limits';

/** The router gives an array for a parameter that a link repeats. */
export type LinkParam = string | string[] | undefined;

interface PriceLinkValues {
  cost: number | undefined;
  margin: number | undefined;
  tax: number | undefined;
}

export type PriceParams = Partial<Record<keyof PriceLinkValues, LinkParam>>;

export function parseQueryParam(param: LinkParam): FieldResult<string> {
  const query = [param ?? ''].flat().join(' ').trim();
  return query.length > MAX_NAME_LENGTH
    ? { error: `A search can be up to ${MAX_NAME_LENGTH} characters` }
    : { value: query };
}

/** Links use a decimal point in every locale. */
function parseNumberParam(param: LinkParam, rule: NumberRule): FieldResult<number | undefined> {
  if (Array.isArray(param)) return { error: `${rule.label} is given more than once` };
  return param ? parseNumberField(param, rule, '.') : { value: undefined };
}

export function parsePriceParams(params: PriceParams): FormResult<PriceLinkValues> {
  return combineFields<PriceLinkValues>({
    cost: parseNumberParam(params.cost, UNIT_COST_RULE),
    margin: parseNumberParam(params.margin, MARGIN_RULE),
    tax: parseNumberParam(params.tax, TAX_RATE_RULE),
  });
}
