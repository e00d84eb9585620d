import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDaysAgo } from '@/lib/dates/format-date';
import { selectLastBackupAt } from '@/store/backup/backup-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

export function useLastBackupSummary(): string {
  const lastBackupAt = useAppSelector(selectLastBackupAt);
  const today = useAppSelector(selectToday);
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${formatDaysAgo(toCalendarDate(new Date(lastBackupAt)), today)}`;
}
