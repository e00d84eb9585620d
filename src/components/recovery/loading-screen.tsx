import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useServices } from '@/services/services-context';
import { useTheme } from '@/theme';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LogoMark } from '../ui/logo-mark';
import { Screen } from '../ui/screen';
import { ScreenBody } from '../ui/screen-body';

import { useRestart } from './use-restart';

const SLOW_LOAD_MS = 5_000;

/** Stays blank behind the splash screen unless the read is slow. The read is never abandoned. */
export function LoadingScreen(): ReactElement {
  const { application } = useServices();
  const { colors } = useTheme();
  const restart = useRestart();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSlow(true);
      application.hideSplashScreen();
    }, SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, [application]);

  return (
    <Screen>
      {isSlow && (
        <ScreenBody>
          <EmptyState
            illustration={<LogoMark size={72} />}
            title="Still opening your jobs"
            message="Your phone’s storage is slow to answer. Nothing has been changed, so you can wait or restart."
          >
            <ActivityIndicator aria-label="Loading" color={colors.textSecondary} />
            <Button variant="secondary" label="Restart" onPress={restart.run} />
          </EmptyState>
        </ScreenBody>
      )}
    </Screen>
  );
}
