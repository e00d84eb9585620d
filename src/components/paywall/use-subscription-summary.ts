import { toCalendarDate } from '@/lib/dates/calendar-date';
import { formatLongDate } from '@/lib/dates/format-date';
import { FREE_JOB_LIMIT } from '@/lib/entitlement/free-plan';
import { useServices } from '@/services/services-context';
import { selectEntitlement, selectIsPro } from '@/store/entitlement/entitlement-selectors';
import { useAppSelector } from '@/store/hooks';
import { selectNow } from '@/store/session/session-slice';

export function useSubscriptionSummary(): string {
  const { locale } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const { expiresAt } = useAppSelector(selectEntitlement);
  const isPastExpiry = useAppSelector(
    (state) => expiresAt !== null && expiresAt < selectNow(state),
  );

  if (expiresAt === null) return isPro ? 'Active' : `Up to ${FREE_JOB_LIMIT} editable jobs`;
  const date = formatLongDate(toCalendarDate(new Date(expiresAt)), locale);
  if (!isPro) return isPastExpiry ? `Pro ended on ${date}` : 'Pro has ended';
  return isPastExpiry ? 'Go online soon to confirm your renewal' : `Active until ${date}`;
}
