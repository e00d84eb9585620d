import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { FREE_JOB_LIMIT } from '@/lib/entitlement/free-plan';

import { Notice } from '../ui/notice';

import { openPaywall } from './paywall-reasons';

export function LockedJobNotice(): ReactElement {
  return (
    <Notice
      icon={Lock}
      message={`View-only: the free plan edits your ${FREE_JOB_LIMIT} newest jobs. You can still share, export or delete this one.`}
      actions={[{ label: 'Unlock with Pro', onPress: () => openPaywall('lockedJob') }]}
    />
  );
}
