import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ConfirmProvider } from '../ui/confirm-provider';
import { OverlayBackground } from '../ui/overlay-background';
import { ToastContainer } from '../ui/toast-container';

import { LaunchGate } from './launch-gate';
import { RootStack } from './root-stack';
import { useAppFonts } from './use-app-fonts';

/** Stacks the layers from back to front: screens, sheets, dialogs and toasts. */
export function RootLayout(): ReactElement | null {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <OverlayBackground>
            <LaunchGate>
              <RootStack />
            </LaunchGate>
          </OverlayBackground>
        </BottomSheetModalProvider>
      </ConfirmProvider>
      <ToastContainer />
    </>
  );
}
