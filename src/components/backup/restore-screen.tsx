import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { ANALYTICS_NOTICE } from '@/lib/notices';

import { EmptyState } from '../ui/empty-state';
import { Footnote } from '../ui/footnote';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { useBackHandler } from '../ui/use-back-handler';

import { RestorePicker } from './restore-picker';

/** Restores before the routes exist: on first run and from the recovery screen. */
export function RestoreScreen({ onClose }: { onClose: () => void }): ReactElement {
  useBackHandler(true, onClose);
  return (
    <StackScreenLayout onBack={onClose}>
      <ScreenBody>
        <EmptyState
          icon={ArchiveRestore}
          title="Restore a backup"
          message="Bring back your jobs, clients and business details from a backup file."
        />
        <Footnote icon={ShieldCheck}>{ANALYTICS_NOTICE}</Footnote>
        <RestorePicker buttonVariant="primary" onRestored={onClose} />
      </ScreenBody>
    </StackScreenLayout>
  );
}
