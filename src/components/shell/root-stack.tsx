import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

export function RootStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
