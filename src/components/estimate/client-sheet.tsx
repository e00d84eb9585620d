import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';

import { parseClientForm } from '@/lib/clients/client-form';
import { searchClients } from '@/lib/clients/client-search';
import { toClientEntry } from '@/lib/estimate/create-estimate-form';
import type { ClientEntry } from '@/lib/estimate/estimate-form';
import { selectClientsByRecency } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';

import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { Icon } from '../ui/icon';
import { LinkRow } from '../ui/link-row';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { NEXT_FIELD_PROPS, TextField } from '../ui/text-field';
import type { SheetController } from '../ui/use-sheet';

const MAX_SUGGESTION_COUNT = 3;
const BLANK_CLIENT: ClientEntry = { id: null, name: '', contact: '' };

interface ClientSheetProps {
  controller: SheetController;
  client: ClientEntry;
  onChange: (client: ClientEntry) => void;
}

function ClientFields({ controller, client, onChange }: ClientSheetProps): ReactElement {
  const clients = useAppSelector(selectClientsByRecency);
  // Props reach a sheet one render late, which would move the caret, so the text is held here too.
  const [entry, setEntry] = useState(client);
  const isNewClient = entry.id === null;
  const suggestions = isNewClient
    ? searchClients(clients, entry.name).slice(0, MAX_SUGGESTION_COUNT)
    : [];
  const { errors } = parseClientForm(entry);

  function updateEntry(changes: Partial<ClientEntry>): void {
    setEntry({ ...entry, ...changes });
    onChange({ ...entry, ...changes });
  }

  return (
    <>
      {isNewClient ? (
        <TextField
          label="Client name"
          placeholder={clients.length > 0 ? 'Search, or type a new client' : undefined}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
          {...NEXT_FIELD_PROPS}
          value={entry.name}
          error={entry.name.trim() === '' ? undefined : errors.name}
          onChangeText={(name) => updateEntry({ name })}
        />
      ) : (
        <Group>
          <ListRow
            leading={<Icon icon={UserRound} />}
            title={entry.name}
            amount="Change client"
            amountColor="successText"
            onPress={() => setEntry(BLANK_CLIENT)}
          />
        </Group>
      )}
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
        hint={isNewClient ? undefined : 'To rename this client, open them from Clients.'}
        multiline
        value={entry.contact}
        error={errors.contact}
        onChangeText={(contact) => updateEntry({ contact })}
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
