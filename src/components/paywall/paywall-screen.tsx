import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Scale from 'lucide-react-native/icons/scale';
import SheetIcon from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';

import { selectIsPro, selectLockedJobCount } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector } from '@/store/hooks';

import { Button } from '../ui/button';
import { Group } from '../ui/group';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { LogoMark } from '../ui/logo-mark';
import { navigateBack } from '../ui/navigate-back';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { Text } from '../ui/text';
import { VerticalStack } from '../ui/vertical-stack';

import { describePaywallReason, type PaywallReason } from './paywall-reasons';
import { PurchaseActions } from './purchase-actions';
import { useSubscriptionSummary } from './use-subscription-summary';

const PRO_FEATURES = [
  { icon: InfinityIcon, title: 'Unlimited jobs', subtitle: 'Keep every quote editable' },
  { icon: Scale, title: 'Estimate against actual', subtitle: 'See which costs ran over' },
  { icon: ChartColumn, title: 'Revenue and real profit', subtitle: 'Month by month' },
  { icon: Bell, title: 'Follow-up reminders', subtitle: 'Chase a quote before it goes cold' },
  { icon: SheetIcon, title: 'CSV export', subtitle: 'Ready for your accountant' },
];

interface PaywallScreenProps {
  reason: PaywallReason;
  onActivated?: () => void;
}

/** Offers Pro. For a subscriber it shows the subscription instead. */
export function PaywallScreen({ reason, onActivated }: PaywallScreenProps): ReactElement {
  const isPro = useAppSelector(selectIsPro);
  const lockedJobCount = useAppSelector(selectLockedJobCount);
  const subscriptionSummary = useSubscriptionSummary();

  return (
    <StackScreenLayout isModal>
      <ScreenBody
        footer={
          isPro ? (
            <Button variant="secondary" label="Done" onPress={navigateBack} />
          ) : (
            <PurchaseActions onActivated={onActivated} />
          )
        }
      >
        <LogoMark size={60} />
        <VerticalStack gap={4}>
          <Text role="heading" variant="title">
            {isPro ? 'You’re on Pro' : 'Know what every job really made'}
          </Text>
          <Text color="textSecondary">
            {isPro
              ? `${subscriptionSummary}. Manage or cancel it in your phone’s app store.`
              : describePaywallReason(reason, lockedJobCount)}
          </Text>
        </VerticalStack>
        <Group>
          {PRO_FEATURES.map(({ icon, ...text }) => (
            <ListRow
              key={text.title}
              leading={
                <IconTile icon={icon} color="successText" backgroundColor="successSurface" />
              }
              {...text}
            />
          ))}
        </Group>
        <Text variant="secondary" color="textSecondary" align="center">
          If Pro ends, nothing is deleted.
        </Text>
      </ScreenBody>
    </StackScreenLayout>
  );
}
