import { buildCostLine, buildJob, buildWashroomCostLines } from './builders';

/** An estimated cost of 4,548.69, priced at 6,064.92 for a margin of 25 %. */
export function buildBathroomCostLines() {
  return [
    buildCostLine({ kind: 'labour', quantity: 64, unitCost: 35 }),
    buildCostLine({ quantity: 18.5, unit: 'm²', unitCost: 24.99 }),
    buildCostLine({ unitCost: 1149 }),
    buildCostLine({ quantity: 12.5, unit: 'm', unitCost: 3.79 }),
    buildCostLine({ kind: 'other', unitCost: 280 }),
    buildCostLine({ kind: 'other', unitCost: 220 }),
    buildCostLine({ kind: 'overhead', unitCost: 150 }),
  ];
}

/** The washroom estimate with one actual line per entry of `actualCostByKind`. */
export function buildWashroomActuals(actualCostByKind) {
  const actualLines = Object.entries(actualCostByKind).map(([kind, unitCost]) =>
    buildCostLine({ phase: 'actual', kind, unitCost }),
  );
  return [...buildWashroomCostLines(), ...actualLines];
}

export function buildStatusEvent(from, to, date) {
  return { id: `${to}-${date}`, from, to, at: `${date}T12:00:00.000Z` };
}

/** The washroom job, accepted and completed on `date`. */
export function buildCompletedJob(date, actualCostByKind = {}, overrides = {}) {
  return buildJob({
    status: 'completed',
    costLines: buildWashroomActuals(actualCostByKind),
    statusEvents: [
      buildStatusEvent('sent', 'accepted', date),
      buildStatusEvent('accepted', 'completed', date),
    ],
    ...overrides,
  });
}
