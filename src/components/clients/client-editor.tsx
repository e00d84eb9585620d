import type { ReactElement } from 'react';

import type { Client } from '@/lib/clients/client';
import { parseClientForm } from '@/lib/clients/client-form';
import { updateClient } from '@/store/clients/client-thunks';
import { useAppDispatch } from '@/store/hooks';

import { useForm } from '../common/use-form';
import { useOperation } from '../common/use-operation';
import { Button } from '../ui/button';
import { useSheetDiscardGuard } from '../ui/sheet-context';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';

export function ClientEditor({
  client,
  onSaved,
}: {
  client: Client;
  onSaved: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { getFieldProps, hasChanges, validate } = useForm(
    { name: client.name, contact: client.contact },
    parseClientForm,
  );
  useSheetDiscardGuard(hasChanges);

  const save = useOperation('Client not saved', async () => {
    const values = validate();
    if (values === null) return;
    await dispatch(updateClient(client.id, values));
    onSaved();
  });

  return (
    <>
      <TextField
        label="Client name"
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
        {...getFieldProps('name')}
      />
      <TextField
        label="Contact"
        placeholder="Address, phone, email"
        hint="Quotes you have already sent stay as they were."
        multiline
        {...getFieldProps('contact')}
      />
      <Button label="Save client" isBusy={save.isPending} onPress={save.run} />
    </>
  );
}
