import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import type { Services } from '@/services/services';

const ROUTES = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={ROUTES} />
    </AppProviders>
  );
}
