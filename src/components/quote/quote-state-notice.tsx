import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import History from 'lucide-react-native/icons/history';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';

import type { Job } from '@/lib/jobs/job';
import type { QuoteDocument } from '@/lib/quote/quote-document';
import { isQuoteExpired } from '@/lib/quote/quote-expiry';
import { hasPendingRevision } from '@/lib/quote/quote-revisions';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/session/session-slice';

import { Notice } from '../ui/notice';

interface QuoteStateNoticeProps {
  job: Job;
  quote: QuoteDocument;
  isFromHistory: boolean;
}

/** Says what the user should know about `quote` before sharing it. */
export function QuoteStateNotice({
  job,
  quote,
  isFromHistory,
}: QuoteStateNoticeProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  if (isFromHistory) {
    const name = quote.revision === 1 ? 'The original quote' : `Revision ${quote.revision}`;
    return <Notice tone="neutral" icon={History} message={`${name}, exactly as it was sent.`} />;
  }
  if (hasPendingRevision(job)) {
    return (
      <Notice
        icon={RefreshCw}
        message={`Changed since you sent it. Sharing makes this revision ${quote.revision}, dated today.`}
      />
    );
  }
  if (job.declinedAt !== null) {
    return (
      <Notice
        tone="neutral"
        icon={CircleX}
        message="This job is marked as declined. Reopen it from the job to count it in your pipeline."
      />
    );
  }
  if (isQuoteExpired(job, today)) {
    return (
      <Notice
        icon={CalendarX}
        message="This quote has expired. Renew it from the job to give it new dates."
      />
    );
  }
  return null;
}
