import { useEffect, useState } from 'react';

import { BillingError } from '@/services/billing';
import { useServices } from '@/services/services-context';

type Offer = { status: 'loading' | 'failed' | 'unavailable' } | { status: 'ready'; price: string };

export function useOffer(): { offer: Offer; reloadOffer: () => void } {
  const { billing, logger } = useServices();
  const [offer, setOffer] = useState<Offer>({ status: 'loading' });
  const isLoading = offer.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    billing.getOffer().then(
      (price) => setOffer({ status: 'ready', price }),
      (error: unknown) => {
        logger.logError('getOffer', error);
        const isUnavailable = error instanceof BillingError && error.code === 'unavailable';
        setOffer({ status: isUnavailable ? 'unavailable' : 'failed' });
      },
    );
  }, [isLoading, billing, logger]);

  return { offer, reloadOffer: () => setOffer({ status: 'loading' }) };
}
