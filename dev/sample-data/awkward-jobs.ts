import { MAX_COST_LINE_COUNT, MAX_NAME_LENGTH } from '@/lib/limits';

import { WASHROOM } from './featured-jobs';
import type { SampleCost, SampleJob } from './sample-job';

function repeatToLength(text: string, length: number): string {
  return ''.padEnd(length, text);
}

function buildCosts(lineCount: number): SampleCost[] {
  return Array.from({ length: lineCount }, (_, index) =>
    index % 5 === 0
      ? ['labour', `Room ${index / 5 + 1} labour`, 2 + (index % 3), 'hour', 50]
      : ['material', `Fitting ${index + 1}`, 1 + (index % 7), '', 4.35 + (index % 11)],
  );
}

/** Content at the limits of what the layout must handle, oldest first. */
export const AWKWARD_JOBS: SampleJob[] = [
  {
    id: 'right-to-left',
    title: 'Fit 1/2" valves & <taps> 🚿',
    client: { id: 'al-noor', name: 'مخبز النور للحلويات', contact: 'شارع الملك فهد ١٢' },
    scope: 'تركيب صمامات جديدة في المطبخ.\n<b>Markup prints as text.</b>',
    estimate: WASHROOM.estimate,
    createdDaysAgo: 20,
    statusChangeDaysAgo: [19],
  },
  {
    id: 'yen',
    title: '浴室の配管工事',
    client: { id: 'yamada', name: '山田工務店', contact: '東京都台東区浅草 1-2-3' },
    scope: '給水管と排水管を交換します。',
    estimate: [
      ['labour', '配管作業', 3, 'day', 28_000],
      ['material', 'ねじ', 3000, '個', 4.5],
    ],
    createdDaysAgo: 15,
    statusChangeDaysAgo: [14, 12],
    overrides: { currency: 'JPY', taxLabel: '消費税', taxRatePct: 10 },
  },
  {
    id: 'many-lines',
    title: 'Hotel refit, 100 rooms',
    client: { id: 'muller', name: 'Müller & Söhne [Leeds] #1', contact: '' },
    scope: 'Replace the taps, traps and valves in every room.',
    estimate: buildCosts(MAX_COST_LINE_COUNT),
    createdDaysAgo: 10,
    statusChangeDaysAgo: [],
    overrides: { quoteLayout: 'eachItem' },
  },
  {
    id: 'large-total',
    title: 'District heating network',
    client: { id: 'city-council', name: 'City Council', contact: '' },
    scope: 'Design, supply and install the primary network.',
    estimate: [
      ['labour', 'Installation crews', 9500, 'day', 400],
      ['material', 'Pre-insulated pipe', 21_000, 'm', 185.5],
    ],
    actuals: [
      ['labour', 'Installation crews', 10_000, 'day', 640],
      ['material', 'Pre-insulated pipe', 26_000, 'm', 199.99],
    ],
    // With 20 % tax, the client total is 12,345,678.90.
    customPrice: 10_288_065.75,
    createdDaysAgo: 8,
    statusChangeDaysAgo: [7, 5],
    deadlineInDays: -1,
    overrides: { depositPct: 12.5 },
  },
  {
    id: 'long-title',
    title: repeatToLength(
      'Replace the corroded risers and stopcocks in block C. ',
      MAX_NAME_LENGTH,
    ),
    client: {
      id: 'long-name',
      name: repeatToLength('Featherstonehaugh-Cholmondeley', MAX_NAME_LENGTH),
      contact: repeatToLength('Estate Office, Upper Wharfedale Business Park\n', 500),
    },
    scope: repeatToLength('Isolate, drain down, replace and pressure test each riser. ', 5000),
    estimate: [
      ['labour', repeatToLength('Work on each riser in turn, ', 500), 37.5, 'hour', 50],
      ['material', '', 1234.5678, 'linear metres of run', 0.12345],
    ],
    createdDaysAgo: 2,
    statusChangeDaysAgo: [1],
    deadlineInDays: 0,
  },
];
