import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/adapters/device-services';
import { AppRoot } from '@/app-root';

const services = createDeviceServices();

registerRootComponent(() => createElement(AppRoot, { services }));
