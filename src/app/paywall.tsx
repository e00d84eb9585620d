import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { parsePaywallReason } from '@/components/paywall/paywall-reasons';
import { PaywallScreen } from '@/components/paywall/paywall-screen';
import { navigateBack } from '@/components/ui/navigate-back';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function PaywallRoute(): ReactElement {
  const { reason } = useLocalSearchParams();
  return <PaywallScreen reason={parsePaywallReason(reason)} onActivated={navigateBack} />;
}
