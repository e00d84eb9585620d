import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useServices } from '@/services/services-context';
import { selectIsDatabaseLoaded } from '@/store/database/database-selectors';
import { useAppSelector } from '@/store/hooks';

export function LaunchGate({ children }: { children: ReactNode }): ReactElement | null {
  const { application } = useServices();
  const isLoaded = useAppSelector(selectIsDatabaseLoaded);
  useEffect(() => {
    if (isLoaded) application.hideSplashScreen();
  }, [isLoaded, application]);
  return isLoaded ? <>{children}</> : null;
}
