import { QUOTE_LAYOUTS } from '@/lib/quote/quote-document';

import { COMMON_COSTS, JOB_TEMPLATES } from './job-templates';
import type { Random } from './random';
import type { SampleClient, SampleCost, SampleJob } from './sample-job';

/** A job older than this has been completed, declined or left to expire. */
const OPEN_JOB_MAX_AGE_DAYS = 40;

const NOTES = [
  'Key is with the neighbour.',
  'Park at the back.',
  'Stopcock is under the stairs.',
  'Paid by bank transfer.',
];

type Outcome = 'draft' | 'sent' | 'declined' | 'accepted' | 'completed';

/** `createdDaysAgo` must be at least 14, which leaves time for every status change. */
export function generateJob(
  random: Random,
  identity: { id: string; client: SampleClient; createdDaysAgo: number },
): SampleJob {
  const template = random.pickItem(JOB_TEMPLATES);
  const estimate = [...template.costs, ...COMMON_COSTS.filter(() => random.getBoolean(0.65))].map(
    (cost) => varyEstimate(random, cost),
  );
  const outcome = pickOutcome(random, identity.createdDaysAgo);
  const hasActuals = outcome === 'completed' && random.getBoolean(0.95);

  return {
    ...identity,
    ...generateTimeline(random, outcome, identity.createdDaysAgo),
    title: random.pickItem(template.titles),
    scope: template.scope,
    estimate,
    actuals: hasActuals ? generateActuals(random, estimate) : [],
    overrides: {
      targetMarginPct: random.pickItem([20, 25, 25, 30, 35]),
      quoteLayout: random.pickItem(QUOTE_LAYOUTS),
      depositPct: random.getBoolean(0.15) ? 30 : null,
      notes: random.getBoolean(0.3) ? random.pickItem(NOTES) : '',
    },
  };
}

function pickOutcome(random: Random, createdDaysAgo: number): Outcome {
  if (createdDaysAgo <= OPEN_JOB_MAX_AGE_DAYS) {
    return random.pickItem(['draft', 'sent', 'accepted', 'completed']);
  }
  if (random.getBoolean(0.8)) return 'completed';
  return random.getBoolean(0.75) ? 'declined' : 'sent';
}

function generateTimeline(
  random: Random,
  outcome: Outcome,
  createdDaysAgo: number,
): Pick<SampleJob, 'statusChangeDaysAgo' | 'declinedDaysAgo' | 'deadlineInDays' | 'reminder'> {
  const sentDaysAgo = createdDaysAgo - random.getInteger(0, 1);
  const decidedDaysAgo = sentDaysAgo - random.getInteger(1, 4);
  const completedDaysAgo = decidedDaysAgo - random.getInteger(2, 8);
  const isOpen = createdDaysAgo <= OPEN_JOB_MAX_AGE_DAYS;

  switch (outcome) {
    case 'draft':
      return { statusChangeDaysAgo: [] };
    case 'sent':
      return {
        statusChangeDaysAgo: [sentDaysAgo],
        reminder: {
          inDays: isOpen ? random.getInteger(1, 14) : 7 - sentDaysAgo,
          message: 'Ask whether they have decided',
          done: !isOpen,
        },
      };
    case 'declined':
      return { statusChangeDaysAgo: [sentDaysAgo], declinedDaysAgo: decidedDaysAgo };
    case 'accepted':
      return {
        statusChangeDaysAgo: [sentDaysAgo, decidedDaysAgo],
        deadlineInDays: random.getInteger(1, 28),
      };
    case 'completed':
      return {
        statusChangeDaysAgo: [sentDaysAgo, decidedDaysAgo, completedDaysAgo],
        deadlineInDays: random.getInteger(-1, 4) - completedDaysAgo,
      };
  }
}

function varyEstimate(
  random: Random,
  [kind, description, quantity, unit, unitCost]: SampleCost,
): SampleCost {
  const variedQuantity = Math.max(1, Math.round(quantity * random.getNumber(0.7, 1.3)));
  const priceFactor = kind === 'labour' ? 1 : random.getNumber(0.9, 1.15);
  return [kind, description, variedQuantity, unit, roundToStep(unitCost * priceFactor, 100)];
}

function generateActuals(random: Random, estimate: SampleCost[]): SampleCost[] {
  const isLoss = random.getBoolean(0.04);
  const labourFactor = isLoss ? random.getNumber(1.9, 2.4) : random.getNumber(1, 1.24);

  return estimate.map(([kind, description, quantity, unit, unitCost]) => {
    if (kind === 'labour') {
      return [kind, description, roundToStep(quantity * labourFactor, 4), unit, unitCost];
    }
    const priceFactor = kind === 'material' ? random.getNumber(0.94, 1.12) : 1;
    return [kind, description, quantity, unit, roundToStep(unitCost * priceFactor, 100)];
  });
}

function roundToStep(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit;
}
