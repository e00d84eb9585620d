import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { parseClientForm } from '@/lib/clients/client-form';
import { searchClients } from '@/lib/clients/client-search';
import { toClientEntry } from '@/lib/estimate/create-estimate-form';
import type { ClientEntry } from '@/lib/estimate/estimate-form';
import { selectClientsByRecency } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';

import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { LinkRow } from '../ui/link-row';
import { Sheet } from '../ui/sheet';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';
import type { SheetController } from '../ui/use-sheet';

const MAX_SUGGESTION_COUNT = 3;

interface ClientSheetProps {
  controller: SheetController;
  client: ClientEntry;
  onChange: (client: ClientEntry) => void;
}

function ClientFields({ controller, client, onChange }: ClientSheetProps): ReactElement {
  const clients = useAppSelector(selectClientsByRecency);
  const isNewClient = client.id === null;
  const suggestions = isNewClient
    ? searchClients(clients, client.name).slice(0, MAX_SUGGESTION_COUNT)
    : [];
  const { errors } = parseClientForm(client);

  return (
    <>
      <TextField
        label="Client name"
        placeholder={clients.length > 0 ? 'Search, or type a new client' : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={isNewClient}
        {...NEXT_FIELD_PROPS}
        value={client.name}
        error={client.name.trim() === '' ? undefined : errors.name}
        // Another name means another client, who must not inherit this one's address.
        onChangeText={(name) =>
          onChange({ id: null, name, contact: isNewClient ? client.contact : '' })
        }
      />
      {suggestions.length > 0 && (
        <Group>
          {suggestions.map((suggestion) => (
            <LinkRow
              key={suggestion.id}
              icon={UserRound}
              title={suggestion.name}
              subtitle={suggestion.contact.split('\n')[0]}
              onPress={() => controller.closeSheet(() => onChange(toClientEntry(suggestion)))}
            />
          ))}
        </Group>
      )}
      <TextField
        label="Contact"
        placeholder="Address, phone, email"
        multiline
        value={client.contact}
        error={errors.contact}
        onChangeText={(contact) => onChange({ ...client, contact })}
      />
      <Button label="Done" onPress={() => controller.closeSheet()} />
    </>
  );
}

/** Chooses an existing client or types a new one. */
export function ClientSheet(props: ClientSheetProps): ReactElement {
  return (
    <Sheet controller={props.controller} title="Client">
      <ClientFields {...props} />
    </Sheet>
  );
}
