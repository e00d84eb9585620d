import type { BusinessProfile } from '@/lib/business/business-profile';
import type { Client } from '@/lib/clients/client';
import { addCalendarDays, toCalendarDate } from '@/lib/dates/calendar-date';
import type { Timestamp } from '@/lib/field-schemas';
import type { CostLine, CostPhase } from '@/lib/jobs/cost-line';
import type { Job, Reminder, StatusEvent } from '@/lib/jobs/job';
import { calculateEstimate } from '@/lib/pricing/estimate';
import { buildQuoteDocument } from '@/lib/quote/build-quote-document';
import { formatQuoteRef } from '@/lib/quote/quote-ref';

import type { SampleJob } from './sample-job';

const DAY_MS = 24 * 60 * 60 * 1000;

const STATUS_CHANGES = [
  { from: 'draft', to: 'sent' },
  { from: 'sent', to: 'accepted' },
  { from: 'accepted', to: 'completed' },
] as const;

interface JobContext {
  business: BusinessProfile;
  client: Client;
  quoteNumber: number;
  createdAt: Timestamp;
  now: Date;
}

export function getTimestamp(now: Date, daysAgo: number): Timestamp {
  return new Date(now.getTime() - daysAgo * DAY_MS).toISOString();
}

export function buildJob(sample: SampleJob, context: JobContext): Job {
  const { business, client, now } = context;
  const draft = buildDraft(sample, context);
  const statusEvents = buildStatusEvents(sample, now);
  const sentAt = statusEvents[0]?.at;
  const latestEvent = statusEvents.at(-1);
  if (sentAt === undefined || latestEvent === undefined) return draft;

  const issuedOn = toCalendarDate(new Date(sentAt));
  const quote = buildQuoteDocument({ job: draft, client, business, issuedOn, revision: 1 });
  const declinedAt =
    sample.declinedDaysAgo === undefined ? null : getTimestamp(now, sample.declinedDaysAgo);
  return {
    ...draft,
    status: latestEvent.to,
    statusEvents,
    sentAt,
    declinedAt,
    isPriceFixed: true,
    quoteRevisions: [{ layout: draft.quoteLayout, createdAt: sentAt, quote }],
    updatedAt: declinedAt ?? latestEvent.at,
  };
}

function buildDraft(
  sample: SampleJob,
  { business, client, quoteNumber, createdAt, now }: JobContext,
): Job {
  const { id, title, scope, deadlineInDays, customPrice = null } = sample;
  const unpricedJob: Omit<Job, 'chosenPrice'> = {
    id,
    title,
    clientId: client.id,
    quoteRef: formatQuoteRef(quoteNumber),
    scope,
    terms: business.defaultTerms,
    notes: '',
    status: 'draft',
    deadline:
      deadlineInDays === undefined ? null : addCalendarDays(toCalendarDate(now), deadlineInDays),
    sentAt: null,
    declinedAt: null,
    currency: business.currency,
    targetMarginPct: business.defaultMarginPct,
    isPriceFixed: customPrice !== null,
    taxLabel: business.taxLabel,
    taxRatePct: business.defaultTaxRate,
    depositPct: null,
    quoteLayout: 'byCategory',
    sharedDraftQuote: null,
    quoteRevisions: [],
    hasUnsharedChanges: false,
    costLines: [...buildCostLines(sample, 'estimate'), ...buildCostLines(sample, 'actual')],
    statusEvents: [],
    reminders: buildReminders(sample, now),
    createdAt,
    updatedAt: createdAt,
    ...sample.overrides,
  };
  const { chosenPrice } = calculateEstimate({ ...unpricedJob, customPrice });
  return { ...unpricedJob, chosenPrice };
}

function buildCostLines({ id, estimate, actuals = [] }: SampleJob, phase: CostPhase): CostLine[] {
  const costs = phase === 'estimate' ? estimate : actuals;
  return costs.map(([kind, description, quantity, unit, unitCost], index) => ({
    id: `${id}-${phase}-${index + 1}`,
    kind,
    phase,
    description,
    quantity,
    unit,
    unitCost,
    isContingency: false,
  }));
}

function buildStatusEvents({ id, statusChangeDaysAgo }: SampleJob, now: Date): StatusEvent[] {
  return STATUS_CHANGES.flatMap((change, index) => {
    const daysAgo = statusChangeDaysAgo[index];
    if (daysAgo === undefined) return [];
    return { id: `${id}-${change.to}`, ...change, at: getTimestamp(now, daysAgo) };
  });
}

function buildReminders({ id, reminder }: SampleJob, now: Date): Reminder[] {
  if (reminder === undefined) return [];
  const { inDays, message, done } = reminder;
  return [{ id: `${id}-reminder`, fireAt: getTimestamp(now, -inDays), message, done }];
}
