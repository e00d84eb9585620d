import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';

import type { Backup } from '@/lib/backup/backup-format';
import { previewRestore, type MergeCounts } from '@/lib/backup/merge-backup';
import { formatDateTime } from '@/lib/dates/format-date';
import { getUserMessage } from '@/lib/operation-error';
import { useServices } from '@/services/services-context';
import { restoreBackup } from '@/store/backup/restore-thunks';
import { selectDatabase } from '@/store/database/database-selectors';
import { useAppDispatch, useAppSelector, useAppStore } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

import { useOperation } from '../common/use-operation';
import { useProgress } from '../common/use-progress';
import { AmountRow } from '../ui/amount-row';
import { Button } from '../ui/button';
import { ChipGroup } from '../ui/chip-group';
import { Field } from '../ui/field';
import { Group } from '../ui/group';
import { Notice } from '../ui/notice';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';

const MAX_LISTED_REF_COUNT = 50;

function describeCounts({ addedCount, updatedCount }: MergeCounts): string {
  const parts = [
    addedCount > 0 && `${addedCount} new`,
    updatedCount > 0 && `${updatedCount} updated`,
  ];
  return parts.filter(Boolean).join(', ') || 'No change';
}

function describeCollisions(quoteRefs: string[]): string {
  const unlistedCount = quoteRefs.length - MAX_LISTED_REF_COUNT;
  const list = quoteRefs.slice(0, MAX_LISTED_REF_COUNT).join(', ');
  return `Two different jobs will share each of these references, because a client may hold either PDF: ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}.`;
}

/** Shows what restoring `backup` would change, and restores it on request. */
export function RestorePreview({
  backup,
  onRestored,
}: {
  backup: Backup;
  onRestored: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  const [database] = useState(() => selectDatabase(store.getState()));
  const [preview] = useState(() => previewRestore(backup, database));
  const [businessSource, setBusinessSource] = useState<'phone' | 'backup'>('phone');
  const { fraction, trackProgress } = useProgress();
  const usesBackupBusiness = businessSource === 'backup';
  const chosenBusiness = usesBackupBusiness ? backup.business : database.business;

  const restore = useOperation(
    'Restore stopped',
    async () => {
      await trackProgress((onProgress) =>
        dispatch(restoreBackup(backup, { usesBackupBusiness }, onProgress)),
      );
      onRestored();
    },
    { describeError: (error) => `${getUserMessage(error)} Restoring again is safe.` },
  );

  return (
    <>
      <Text color="textSecondary">
        {`Made ${formatDateTime(backup.createdAt, today, locale)}. Nothing on this phone is deleted, and the later edit of each record is kept.`}
      </Text>
      <Group>
        <AmountRow label="Jobs" amount={describeCounts(preview.jobs)} />
        <AmountRow label="Clients" amount={describeCounts(preview.clients)} />
        <AmountRow label="Saved costs" amount={describeCounts(preview.savedCosts)} />
      </Group>
      {preview.collidingRefs.length > 0 && (
        <Notice icon={CircleAlert} message={describeCollisions(preview.collidingRefs)} />
      )}
      {preview.hasBusinessConflict && chosenBusiness && (
        <Field
          label="The business details differ. Which do you want?"
          hint={[chosenBusiness.name, ...chosenBusiness.contactLines, chosenBusiness.currency].join(
            ', ',
          )}
        >
          <ChipGroup
            isWrapped
            label="Business details"
            options={[
              { value: 'phone', label: 'This phone’s' },
              { value: 'backup', label: 'The backup’s' },
            ]}
            value={businessSource}
            onChange={setBusinessSource}
          />
        </Field>
      )}
      {fraction !== null && <ProgressBar label="Restoring" fraction={fraction} />}
      <Button label="Restore this backup" isBusy={restore.isPending} onPress={restore.run} />
    </>
  );
}
