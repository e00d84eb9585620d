import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PriceCalculatorScreen } from '@/components/calculator/price-calculator-screen';

export { ScreenError as ErrorBoundary } from '@/components/shell/screen-error';

export default function PriceRoute(): ReactElement {
  const params = useLocalSearchParams();
  // A second request while the calculator is open replaces its values.
  return <PriceCalculatorScreen key={JSON.stringify(params)} params={params} />;
}
