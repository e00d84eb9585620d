import { combineFields, type FormResult } from '../forms/form-result';
import { createNameRule, DESCRIPTION_RULE, parseTextField } from '../forms/text-fields';

import type { Client } from './client';

export type ClientDetails = Pick<Client, 'name' | 'contact'>;

export function parseClientForm(form: ClientDetails): FormResult<ClientDetails> {
  return combineFields<ClientDetails>({
    name: parseTextField(form.name, createNameRule('Enter the client’s name')),
    contact: parseTextField(form.contact, DESCRIPTION_RULE),
  });
}
