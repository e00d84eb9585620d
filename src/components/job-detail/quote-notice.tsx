import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import { formatLongDate } from '@/lib/dates/format-date';
import type { Job } from '@/lib/jobs/job';
import { isQuoteExpired } from '@/lib/quote/quote-expiry';
import { hasPendingRevision } from '@/lib/quote/quote-revisions';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

import { Notice } from '../ui/notice';

interface QuoteNoticeProps {
  job: Job;
  /** Omit for a locked job. */
  onRenew?: () => void;
}

/** Says when a sent quote was declined, has changed or has expired. */
export function QuoteNotice({ job, onRenew }: QuoteNoticeProps): ReactElement | null {
  const { locale } = useServices();
  const today = useAppSelector(selectToday);
  const sentQuote = job.quoteRevisions.at(-1)?.quote;

  if (job.declinedAt !== null) {
    return (
      <Notice
        tone="neutral"
        icon={CircleX}
        message="Declined. This job is out of your pipeline and sends no reminders."
      />
    );
  }
  if (hasPendingRevision(job)) {
    return (
      <Notice
        icon={RefreshCw}
        message="You have changed this job since you sent its quote."
        actions={[
          { label: 'Share the new quote', onPress: () => router.navigate(`/jobs/${job.id}/quote`) },
        ]}
      />
    );
  }
  if (sentQuote && isQuoteExpired(job, today)) {
    return (
      <Notice
        icon={CalendarX}
        message={`Expired. This quote was valid until ${formatLongDate(sentQuote.validUntil, locale)}. Sending it again from draft gives it new dates.`}
        actions={onRenew && [{ label: 'Renew the quote', onPress: onRenew }]}
      />
    );
  }
  return null;
}
