import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { selectIsBackupOverdue } from '@/store/backup/backup-selectors';
import { useAppSelector } from '@/store/hooks';

import { Group } from '../ui/group';
import { LinkRow } from '../ui/link-row';

export function BackupPrompt(): ReactElement | null {
  const isOverdue = useAppSelector(selectIsBackupOverdue);
  if (!isOverdue) return null;
  return (
    <Group>
      <LinkRow
        icon={Archive}
        title="Time for a backup"
        subtitle="Recent work is only on this phone"
        onPress={() => router.navigate('/settings/backup')}
      />
    </Group>
  );
}
