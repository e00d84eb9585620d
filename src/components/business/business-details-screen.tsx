import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Footnote } from '../ui/footnote';

import { BusinessFields } from './business-fields';
import { BusinessFormScreen } from './business-form-screen';
import { LogoField } from './logo-field';
import { useBusinessForm } from './use-business-form';

export function BusinessDetailsScreen(): ReactElement {
  const controller = useBusinessForm();
  const { value, onChangeText } = controller.getFieldProps('logoDataUri');
  return (
    <BusinessFormScreen title="Business details" controller={controller}>
      <BusinessFields controller={controller} />
      <LogoField dataUri={value} onChange={onChangeText} />
      <Footnote icon={Info}>Quotes you have already sent stay as they were.</Footnote>
    </BusinessFormScreen>
  );
}
