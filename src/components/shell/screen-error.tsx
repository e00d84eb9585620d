import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';

import { useServices } from '@/services/services-context';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { navigateBack } from '../ui/navigate-back';
import { Screen } from '../ui/screen';
import { ScreenBody } from '../ui/screen-body';

/** Replaces the one screen that threw while rendering. */
export function ScreenError({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { logger, application } = useServices();
  useEffect(() => {
    logger.logError('renderScreen', error);
    application.hideSplashScreen();
  }, [error, logger, application]);

  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          icon={TriangleAlert}
          title="This screen could not open"
          message="Everything you saved is still on your phone."
        >
          <Button label="Try again" onPress={retry} />
          <Button variant="link" label="Go back" onPress={navigateBack} />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
