import type { ReactNode } from 'react';

import { createDeviceServices } from '@/adapters/device-services';
import { AppRoot } from '@/app-root';

import { ScenarioHandle } from './controls/scenario-handle';
import { startScenario } from './scenario/start-scenario';
import { createFakeSystemSearch } from './system-search.fake';

export async function startPhone(): Promise<ReactNode> {
  const device = createDeviceServices();
  // Expo Go lacks the native modules, and the adapter then reports no capability.
  const hasSystemSearch = Object.values(device.systemSearch.getCapabilities()).includes(true);
  const { services, controller } = await startScenario({
    ...device,
    systemSearch: hasSystemSearch ? device.systemSearch : createFakeSystemSearch(),
  });

  return (
    <>
      <AppRoot services={services} />
      <ScenarioHandle controller={controller} />
    </>
  );
}
