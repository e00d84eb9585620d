import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ClientScreen } from '@/components/clients/client-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function ClientRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ClientScreen clientId={id} />;
}
