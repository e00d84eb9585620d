import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientsScreen } from '@/components/clients/clients-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function ClientsRoute(): ReactElement {
  const { q } = useLocalSearchParams();
  return <ClientsScreen queryParam={q} />;
}
