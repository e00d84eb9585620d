import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';

import type { Database } from '@/lib/database/database';
import { formatCount } from '@/lib/numbers/format-number';
import { shareBackup } from '@/store/backup/backup-thunks';
import type { LoadFailure } from '@/store/database/database-slice';
import { continueWithReadableRecords } from '@/store/database/database-thunks';
import { useAppDispatch } from '@/store/hooks';

import { useOperation } from '../common/use-operation';
import { useProgress } from '../common/use-progress';
import { Button } from '../ui/button';
import { useConfirmation } from '../ui/confirm-provider';
import { EmptyState } from '../ui/empty-state';
import { ProgressBar } from '../ui/progress-bar';
import { Screen } from '../ui/screen';
import { ScreenBody } from '../ui/screen-body';

import { useRestart } from './use-restart';

function describeFailure(failure: LoadFailure): { title: string; message: string } {
  switch (failure.status) {
    case 'readFailed':
      return {
        title: 'Your jobs could not be opened',
        message:
          'Your phone’s storage did not answer. Nothing has been changed or deleted. If trying again does not help, restart your phone.',
      };
    case 'newerVersion':
      return {
        title: 'Update Quotewright',
        message:
          'Your jobs were saved by a newer version of the app. Nothing has been changed. Update the app to open them.',
      };
    case 'corrupt': {
      const jobCount = Object.keys(failure.readableDatabase.jobs).length;
      return {
        title: `${formatCount(failure.corruptCount, 'record')} could not be read`,
        message: `Nothing has been changed or deleted, and ${formatCount(jobCount, 'job')} can still be opened.`,
      };
    }
  }
}

interface RecoveryScreenProps {
  failure: LoadFailure;
  onRestore: () => void;
}

export function RecoveryScreen({ failure, onRestore }: RecoveryScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const restart = useRestart();
  const { fraction, trackProgress } = useProgress();

  const backUp = useOperation('Backup not made', (database: Database) =>
    trackProgress((onProgress) => dispatch(shareBackup(database, onProgress))),
  );
  const quarantineRecords = useOperation('Could not continue', async (onContinue?: () => void) => {
    const isConfirmed = await requestConfirmation({
      title: 'Set the damaged records aside?',
      message:
        'They stay on this phone, but Quotewright carries on without them. A backup can bring them back.',
      confirmLabel: 'Set aside and continue',
    });
    if (!isConfirmed) return;
    await dispatch(continueWithReadableRecords());
    onContinue?.();
  });

  return (
    <Screen>
      <ScreenBody>
        <EmptyState icon={ShieldAlert} {...describeFailure(failure)}>
          {failure.status === 'corrupt' ? (
            <>
              <Button label="Continue with the rest" onPress={() => quarantineRecords.run()} />
              <Button
                variant="secondary"
                label="Restore a backup"
                onPress={() => quarantineRecords.run(onRestore)}
              />
            </>
          ) : (
            <Button label="Try again" onPress={restart.run} />
          )}
          {failure.status !== 'readFailed' && (
            <Button
              variant="secondary"
              label="Back up what is readable"
              isBusy={backUp.isPending}
              onPress={() => backUp.run(failure.readableDatabase)}
            />
          )}
          {fraction !== null && <ProgressBar label="Making the backup" fraction={fraction} />}
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
