import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/services/services-context';
import { selectIsDatabaseLoaded, selectLoadFailure } from '@/store/database/database-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectIsOnboarded } from '@/store/prefs/prefs-selectors';

import { RestoreScreen } from '../backup/restore-screen';
import { SetupScreen } from '../business/setup-screen';
import { LoadingScreen } from '../recovery/loading-screen';
import { RecoveryScreen } from '../recovery/recovery-screen';

import { useDeferredLink } from './use-deferred-link';

/** Holds back the routes, and so any link, until the data has loaded and setup is complete. */
export function LaunchGate({ children }: { children: ReactNode }): ReactElement {
  const { application } = useServices();
  const isLoaded = useAppSelector(selectIsDatabaseLoaded);
  const loadFailure = useAppSelector(selectLoadFailure);
  const isOnboarded = useAppSelector((state) => isLoaded && selectIsOnboarded(state));
  const [isRestoring, setIsRestoring] = useState(false);
  const hasLoadEnded = isLoaded || loadFailure !== null;
  useDeferredLink(isOnboarded && !isRestoring);

  useEffect(() => {
    if (hasLoadEnded) application.hideSplashScreen();
  }, [hasLoadEnded, application]);

  if (loadFailure)
    return <RecoveryScreen failure={loadFailure} onRestore={() => setIsRestoring(true)} />;
  if (!isLoaded) return <LoadingScreen />;
  if (isRestoring) return <RestoreScreen onClose={() => setIsRestoring(false)} />;
  if (!isOnboarded) return <SetupScreen onRestore={() => setIsRestoring(true)} />;
  return <>{children}</>;
}
