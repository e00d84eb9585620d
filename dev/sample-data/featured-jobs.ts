import type { SampleClient, SampleJob } from './sample-job';

const HARBOUR_BAKERY: SampleClient = {
  id: 'harbour-bakery',
  name: 'Harbour Bakery',
  contact: '2 Quay Parade, Leeds\n0113 496 0871',
};

const KITCHEN_PIPEWORK: SampleJob = {
  id: 'kitchen-pipework',
  title: 'Kitchen pipework',
  client: HARBOUR_BAKERY,
  scope: 'Reroute the hot and cold supplies to the new sink position and fit a grease trap.',
  estimate: [
    ['labour', 'Reroute pipework', 16, 'hour', 50],
    ['material', '15 mm copper pipe', 24, 'm', 3.79],
    ['material', 'Grease trap', 1, '', 385],
    ['overhead', 'Van and insurance', 1, '', 100],
    ['other', 'Waste removal', 1, '', 60],
  ],
  actuals: [
    ['labour', 'Reroute pipework', 19, 'hour', 50],
    ['material', '15 mm copper pipe', 27, 'm', 3.79],
    ['material', 'Grease trap', 1, '', 385],
    ['overhead', 'Van and insurance', 1, '', 100],
    ['other', 'Waste removal', 1, '', 60],
  ],
  customPrice: 1925,
  createdDaysAgo: 13,
  statusChangeDaysAgo: [13, 11, 3],
};

export const OUTSIDE_TAP: SampleJob = {
  id: 'outside-tap',
  title: 'Outside tap',
  client: { id: 'old-mill-cafe', name: 'Old Mill Café', contact: 'hello@oldmillcafe.example' },
  scope: 'Fit a frost-proof tap in the yard, with an isolation valve indoors.',
  estimate: [
    ['labour', 'Fit tap', 1.5, 'hour', 50],
    ['material', 'Outside tap kit', 1, '', 41.25],
  ],
  createdDaysAgo: 9,
  statusChangeDaysAgo: [],
};

export const FLAT_4_BATHROOM: SampleJob = {
  id: 'flat-4-bathroom',
  title: 'Flat 4 bathroom',
  client: {
    id: 'fenwick-lettings',
    name: 'Fenwick Lettings',
    contact: '31 Park Row, Leeds\n0113 496 0315',
  },
  scope: 'Strip out the bathroom.\nFit a new suite and pipework.\nTile the walls and floor.',
  estimate: [
    ['labour', 'Strip out, fit and tile', 64, 'hour', 35],
    ['material', 'Wall and floor tiles', 18.5, 'm²', 24.99],
    ['material', 'Bathroom suite', 1, '', 1149],
    ['material', '15 mm copper pipe', 12.5, 'm', 3.79],
    ['other', 'Electrician', 1, '', 280],
    ['other', 'Skip hire', 1, '', 220],
    ['overhead', 'Van and insurance', 1, '', 150],
  ],
  customPrice: 6200,
  createdDaysAgo: 7,
  statusChangeDaysAgo: [6],
  deadlineInDays: 33,
  reminder: { inDays: -0.05, message: '', done: false },
  overrides: { depositPct: 30 },
};

/** Costs 1,000 and is priced at 1,333.33. Its actual cost is 950. */
export const WASHROOM: SampleJob = {
  id: 'washroom',
  title: 'Refit staff washroom',
  client: HARBOUR_BAKERY,
  scope: 'Strip out the existing WC and basin.\nSupply and fit new, with isolation valves.',
  estimate: [
    ['labour', 'Strip out and fit', 10, 'hour', 50],
    ['material', 'WC, basin and fittings', 1, '', 300],
    ['overhead', 'Van and insurance', 1, '', 100],
    ['other', 'Waste removal', 1, '', 100],
  ],
  actuals: [
    ['labour', 'Strip out and fit', 12, 'hour', 50],
    ['material', 'WC, basin and fittings', 1, '', 350],
  ],
  createdDaysAgo: 6,
  statusChangeDaysAgo: [6, 4],
  deadlineInDays: 5,
  overrides: { notes: 'Use the side door. The water can only be off after 2 pm.' },
};

const WATER_HEATER: SampleJob = {
  id: 'water-heater',
  title: 'Replace water heater',
  client: { id: 'elm-road-dental', name: 'Elm Road Dental', contact: '88 Elm Road, Leeds' },
  scope: 'Remove the failed heater and fit a 30 litre unvented replacement.',
  estimate: [
    ['labour', 'Swap heater and test', 5, 'hour', 50],
    ['material', '30 litre water heater', 1, '', 367.5],
    ['overhead', 'Van and insurance', 1, '', 50],
  ],
  createdDaysAgo: 5,
  statusChangeDaysAgo: [5, 4],
  deadlineInDays: -2,
};

/** Jobs with fixed ids and figures for tests and screenshots, oldest first. */
export const FEATURED_JOBS = [
  KITCHEN_PIPEWORK,
  OUTSIDE_TAP,
  FLAT_4_BATHROOM,
  WASHROOM,
  WATER_HEATER,
];
