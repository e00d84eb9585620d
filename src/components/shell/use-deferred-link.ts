import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';

import { convertAppUrlToPath } from '@/lib/links/app-url';

/** The router keeps the launch URL for later, but drops one that arrives while no route is mounted. */
export function useDeferredLink(areRoutesMounted: boolean): void {
  const deferredPathRef = useRef<string | null>(null);

  useEffect(() => {
    if (areRoutesMounted) {
      if (deferredPathRef.current !== null) router.navigate(deferredPathRef.current);
      deferredPathRef.current = null;
      return;
    }
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredPathRef.current = convertAppUrlToPath(url) ?? deferredPathRef.current;
    });
    return () => subscription.remove();
  }, [areRoutesMounted]);
}
