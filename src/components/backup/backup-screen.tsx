import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { createBackup, recordSavedBackup } from '@/store/backup/backup-thunks';
import { useAppDispatch } from '@/store/hooks';

import { useOperation } from '../common/use-operation';
import { useProgress } from '../common/use-progress';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { useConfirmation } from '../ui/confirm-provider';
import { Footnote } from '../ui/footnote';
import { ProgressBar } from '../ui/progress-bar';
import { ScreenBody } from '../ui/screen-body';
import { StackScreenLayout } from '../ui/stack-screen-layout';
import { Text } from '../ui/text';

import { RestorePicker } from './restore-picker';
import { useLastBackupSummary } from './use-last-backup-summary';

export function BackupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const summary = useLastBackupSummary();
  const { fraction, trackProgress } = useProgress();
  const backUp = useOperation(
    'Backup not made',
    async () => {
      const createdAt = await trackProgress((onProgress) => dispatch(createBackup(onProgress)));
      const isSaved = await requestConfirmation({
        title: 'Is the backup saved?',
        message: 'Your phone does not tell Quotewright whether you sent or saved the file.',
        confirmLabel: 'Yes, it is saved',
        cancelLabel: 'No',
      });
      if (isSaved) await dispatch(recordSavedBackup(createdAt));
    },
    {
      canRetry: true,
    },
  );

  return (
    <StackScreenLayout title="Back up and restore">
      <ScreenBody>
        <Card>
          <Text role="heading" variant="headline">
            {summary}
          </Text>
          <Text color="textSecondary">
            This phone holds the only copy of your work. A backup is one file with every job, client
            and saved cost. Keep it somewhere else, such as your email or drive.
          </Text>
          {fraction !== null && <ProgressBar label="Making the backup" fraction={fraction} />}
          <Button icon={Share} label="Back up now" isBusy={backUp.isPending} onPress={backUp.run} />
        </Card>
        <Card>
          <Text role="heading" variant="heading">
            Restore
          </Text>
          <Text color="textSecondary">
            Adds what this phone is missing and never deletes anything. You see what will change
            first.
          </Text>
          <RestorePicker buttonVariant="secondary" />
        </Card>
        <Footnote icon={LockOpen}>
          Anyone who has the file can read your prices and client details, so share it only with
          yourself.
        </Footnote>
      </ScreenBody>
    </StackScreenLayout>
  );
}
