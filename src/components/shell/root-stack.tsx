import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/services/services-context';
import { useAppStore } from '@/store/hooks';
import { startBackgroundSync } from '@/store/start-background-sync';
import { useTheme } from '@/theme';

import { hideActionToast } from '../ui/toast';

import { ScreenTracker } from './screen-tracker';
import { useSystemRequests } from './use-system-requests';

/** They slide up but are not native modals, which would cover the sheets, dialogs and toasts. */
const TASK_ROUTES = ['jobs/new', 'jobs/[id]/edit', 'paywall'];

export function RootStack(): ReactElement {
  const services = useServices();
  const store = useAppStore();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  useEffect(() => startBackgroundSync(store, services), [store, services]);
  useSystemRequests();

  return (
    <>
      <Stack
        screenListeners={{ blur: hideActionToast, beforeRemove: hideActionToast }}
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.screenBackground },
        }}
      >
        <Stack.Screen name="(tabs)" />
        {TASK_ROUTES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            options={{ animation: isMotionReduced ? 'fade' : 'fade_from_bottom' }}
          />
        ))}
      </Stack>
      <ScreenTracker />
    </>
  );
}
