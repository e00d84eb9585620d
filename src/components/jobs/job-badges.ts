import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';

import type { CalendarDate } from '@/lib/field-schemas';
import type { Job } from '@/lib/jobs/job';
import { getJobStage, JOB_STAGE_LABELS, type JobStage } from '@/lib/jobs/job-status';
import { isQuoteExpired } from '@/lib/quote/quote-expiry';

import type { BadgeProps } from '../ui/badge';

const STAGE_STYLES: Record<JobStage, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'neutral' },
  sent: { tone: 'info' },
  accepted: { tone: 'success' },
  completed: { tone: 'neutral', icon: Check },
  declined: { tone: 'neutral', icon: X },
};

export const LOCKED_BADGE: BadgeProps = { label: 'Locked', tone: 'neutral', icon: Lock };

export function getStatusBadge(job: Job, today: CalendarDate): BadgeProps {
  if (isQuoteExpired(job, today)) return { label: 'Expired', tone: 'warning' };
  const stage = getJobStage(job);
  return { label: JOB_STAGE_LABELS[stage], ...STAGE_STYLES[stage] };
}
