import {
  MAX_DESCRIPTION_LENGTH,
  MAX_LONG_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
} from '../limits';
import { formatLimit } from '../numbers/format-number';

import type { FieldResult } from './field-result';

interface TextRule {
  maxLength: number;
  /** The error for empty text. Without it the field is optional. */
  requiredMessage?: string;
}

/** Trims `text` and converts its line ends to LF before applying `rule`. */
export function parseTextField(text: string, rule: TextRule): FieldResult<string> {
  const value = text.replace(/\r\n?/g, '\n').trim();
  if (value === '' && rule.requiredMessage !== undefined) return { error: rule.requiredMessage };
  if (value.length > rule.maxLength)
    return { error: `Use ${formatLimit(rule.maxLength)} characters or fewer` };
  return { value };
}

export const LONG_TEXT_RULE: TextRule = { maxLength: MAX_LONG_TEXT_LENGTH };
export const DESCRIPTION_RULE: TextRule = { maxLength: MAX_DESCRIPTION_LENGTH };
export const UNIT_RULE: TextRule = { maxLength: MAX_UNIT_LENGTH };

export function createNameRule(requiredMessage: string): TextRule {
  return { maxLength: MAX_NAME_LENGTH, requiredMessage };
}
