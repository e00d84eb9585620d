import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';

import type { BackupRefusal, BackupResult } from '@/lib/backup/parse-backup';
import { useServices } from '@/services/services-context';
import { pickBackup } from '@/store/backup/restore-thunks';
import { useAppDispatch } from '@/store/hooks';

import { useOperation } from '../common/use-operation';
import { useProgress } from '../common/use-progress';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Sheet } from '../ui/sheet';
import { showToast } from '../ui/toast';
import { useSheet } from '../ui/use-sheet';

import { RestorePreview } from './restore-preview';

const REFUSAL_MESSAGES: Record<BackupRefusal, string> = {
  notBackup:
    'That file is not a Quotewright backup. Look for one named “Quotewright backup” and a date.',
  newerVersion:
    'This backup is from a newer version of Quotewright. Update the app, then try again.',
  truncated: 'This backup is cut short. Download or copy it again, then try again.',
  damaged: 'This backup is damaged. Try an earlier one.',
  tooLarge: 'That file is over 100 MB, the limit for a backup.',
};

interface RestorePickerProps {
  buttonVariant: 'primary' | 'secondary';
  onRestored?: () => void;
}

/** Picks a backup file, then refuses it with its cause or previews it. */
export function RestorePicker({ buttonVariant, onRestored }: RestorePickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [result, setResult] = useState<BackupResult | null>(null);
  const { fraction, trackProgress } = useProgress();
  const sheet = useSheet();

  const pick = useOperation('Backup not opened', async () => {
    setResult(null);
    const pickedResult = await trackProgress((onProgress) => dispatch(pickBackup(onProgress)));
    setResult(pickedResult);
    if (pickedResult && 'backup' in pickedResult) sheet.openSheet();
  });

  function finishRestore(): void {
    haptics.playFeedback('success');
    showToast({ type: 'success', title: 'Backup restored' });
    sheet.closeSheet(onRestored);
  }

  return (
    <>
      {result && 'refusal' in result && (
        <Notice
          tone="error"
          icon={FileX}
          message={`${REFUSAL_MESSAGES[result.refusal]} Nothing was changed.`}
        />
      )}
      {fraction !== null && <ProgressBar label="Checking the backup" fraction={fraction} />}
      <Button
        variant={buttonVariant}
        icon={FolderOpen}
        label="Choose a backup file"
        isBusy={pick.isPending}
        onPress={pick.run}
      />
      <Sheet controller={sheet} title="Restore this backup?">
        {result && 'backup' in result && (
          <RestorePreview backup={result.backup} onRestored={finishRestore} />
        )}
      </Sheet>
    </>
  );
}
