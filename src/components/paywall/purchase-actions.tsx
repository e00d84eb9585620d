import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

import { useBilling } from './use-billing';
import { useOffer } from './use-offer';

export function PurchaseActions({ onActivated }: { onActivated?: () => void }): ReactElement {
  const { offer, reloadOffer } = useOffer();
  const { purchase, restore } = useBilling(onActivated);

  if (offer.status === 'unavailable') {
    return (
      <Notice
        tone="neutral"
        icon={Store}
        message="Purchases are not available in this version of Quotewright. The free plan keeps working."
      />
    );
  }
  if (offer.status === 'failed') {
    return (
      <>
        <Notice icon={WifiOff} message="The price could not be loaded. Check your connection." />
        <Button label="Try again" onPress={reloadOffer} />
      </>
    );
  }
  return (
    <>
      <Button
        label={offer.status === 'ready' ? `Get Pro for ${offer.price}` : 'Loading the price'}
        isBusy={offer.status === 'loading' || purchase.isPending}
        isDisabled={restore.isPending}
        onPress={purchase.run}
      />
      <Button
        variant="link"
        label="Restore purchases"
        isBusy={restore.isPending}
        isDisabled={purchase.isPending}
        onPress={restore.run}
      />
    </>
  );
}
