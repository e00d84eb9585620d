import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';

import { searchClients } from '@/lib/clients/client-search';
import { parseQueryParam, type LinkParam } from '@/lib/links/link-params';
import { selectClientsByName } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';

import { LinkErrorNotice } from '../common/link-error-notice';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { GroupedList } from '../ui/grouped-list';
import { ScreenBody } from '../ui/screen-body';
import { SearchField } from '../ui/search-field';
import { TabScreenLayout } from '../ui/tab-screen-layout';

import { ClientRow } from './client-row';

function ClientList({ queryParam }: { queryParam: LinkParam }): ReactElement {
  const clients = useAppSelector(selectClientsByName);
  const linkResult = parseQueryParam(queryParam);
  const [query, setQuery] = useState('value' in linkResult ? linkResult.value : '');

  if (clients.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          icon={Users}
          title="No clients yet"
          message="Each client you quote for appears here with their jobs."
        >
          <Button label="Price a job" onPress={() => router.navigate('/jobs/new')} />
        </EmptyState>
      </ScreenBody>
    );
  }
  return (
    <GroupedList
      items={searchClients(clients, query)}
      renderRow={(client) => <ClientRow client={client} />}
      header={
        <>
          {'error' in linkResult && query === '' && (
            <LinkErrorNotice reasons={[linkResult.error]} />
          )}
          <SearchField label="Search clients" value={query} onChangeText={setQuery} />
        </>
      }
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No clients match"
          message="Try a shorter part of the name."
        >
          <Button variant="secondary" label="Show all clients" onPress={() => setQuery('')} />
        </EmptyState>
      }
    />
  );
}

/** `queryParam` is a name from a link, the voice assistant or a shortcut. */
export function ClientsScreen({ queryParam }: { queryParam: LinkParam }): ReactElement {
  return (
    <TabScreenLayout title="Clients">
      <ClientList key={String(queryParam)} queryParam={queryParam} />
    </TabScreenLayout>
  );
}
