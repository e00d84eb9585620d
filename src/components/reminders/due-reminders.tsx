import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatDaysAgo } from '@/lib/dates/format-date';
import type { CalendarDate } from '@/lib/field-schemas';
import type { Job } from '@/lib/jobs/job';
import type { JobReminder } from '@/lib/reminders/reminders';
import { selectClientsById } from '@/store/clients/client-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectDueReminders } from '@/store/reminders/reminder-selectors';
import { selectToday } from '@/store/session/session-slice';

import { JobChoiceSheet } from '../common/job-choice-sheet';
import { Icon } from '../ui/icon';
import { RaisedTouchable } from '../ui/raised-touchable';
import { Text } from '../ui/text';
import { useSheet } from '../ui/use-sheet';

function describeReminder({ job, reminder }: JobReminder, today: CalendarDate): string {
  if (reminder.message !== '') return reminder.message;
  if (job.status !== 'sent' || job.sentAt === null) return job.title;
  return `${job.quoteRef} was sent ${formatDaysAgo(toCalendarDate(new Date(job.sentAt)), today)}`;
}

function openJob(job: Job): void {
  router.navigate(`/jobs/${job.id}`);
}

/** One card for the due reminders. It opens the job, or a list when there are several. */
export function DueReminders(): ReactElement | null {
  const dueReminders = useAppSelector(selectDueReminders, shallowEqual);
  const clients = useAppSelector(selectClientsById);
  const today = useAppSelector(selectToday);
  const sheet = useSheet();
  const [firstReminder] = dueReminders;
  if (!firstReminder) return null;

  const isSingle = dueReminders.length === 1;
  const clientIds = [...new Set(dueReminders.map(({ job }) => job.clientId))];
  const clientNames = clientIds
    .slice(0, 3)
    .map((id) => clients[id]?.name)
    .join(', ');
  const title = isSingle ? `Follow up ${clientNames}` : `${dueReminders.length} follow-ups are due`;
  const subtitle = isSingle ? describeReminder(firstReminder, today) : clientNames;

  return (
    <>
      <RaisedTouchable
        aria-label={`${title}, ${subtitle}`}
        backgroundColor="warningBackground"
        onPress={isSingle ? () => openJob(firstReminder.job) : sheet.openSheet}
        style={styles.card}
      >
        <Icon icon={BellRing} color="onWarningText" size={22} />
        <View style={styles.text}>
          <Text variant="heading" color="onWarningText" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="onWarningText" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onWarningText" />
      </RaisedTouchable>
      <JobChoiceSheet
        controller={sheet}
        title="Follow-ups due"
        jobs={dueReminders.map(({ job }) => job)}
        onSelect={openJob}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
  text: { flex: 1 },
});
