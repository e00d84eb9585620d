import type { SampleCost } from './sample-job';

interface JobTemplate {
  titles: string[];
  scope: string;
  costs: SampleCost[];
}

export const JOB_TEMPLATES: JobTemplate[] = [
  {
    titles: ['Bathroom refit', 'En-suite refit', 'Convert bathroom to wet room'],
    scope: 'Strip out the old suite.\nFit the new suite and pipework, tile and seal.',
    costs: [
      ['labour', 'Strip out', 8, 'hour', 50],
      ['labour', 'Fit suite and pipework', 20, 'hour', 50],
      ['labour', 'Tiling', 14, 'hour', 45],
      ['material', 'Bathroom suite', 1, '', 1149],
      ['material', 'Wall and floor tiles', 16, 'm²', 24.99],
      ['material', 'Tile adhesive', 4, 'bags', 17.4],
      ['material', 'Thermostatic shower', 1, '', 219],
      ['material', '15 mm copper pipe', 12, 'm', 3.79],
      ['other', 'Skip hire', 1, '', 220],
    ],
  },
  {
    titles: ['Replace combi boiler', 'Move boiler to the loft', 'Boiler and controls upgrade'],
    scope: 'Remove the old boiler, flush the system, then fit and commission the new one.',
    costs: [
      ['labour', 'Remove and fit boiler', 12, 'hour', 50],
      ['labour', 'Power flush', 4, 'hour', 50],
      ['material', '30 kW combi boiler', 1, '', 1085],
      ['material', 'Flue kit', 1, '', 112],
      ['material', 'Magnetic filter', 1, '', 98.5],
      ['material', '22 mm copper pipe', 9, 'm', 7.15],
      ['material', 'Inhibitor', 2, 'litres', 14.2],
      ['other', 'Gas safety notification', 1, '', 25],
    ],
  },
  {
    titles: ['Replace radiators', 'Heating for the extension', 'Add towel rails and valves'],
    scope: 'Drain down, fit the radiators with thermostatic valves, refill and balance.',
    costs: [
      ['labour', 'Fit and balance', 9, 'hour', 50],
      ['material', 'Double panel radiator', 4, '', 84],
      ['material', 'Thermostatic radiator valve', 4, '', 18.6],
      ['material', '15 mm copper pipe', 15, 'm', 3.79],
      ['material', 'Inhibitor', 1, 'litres', 14.2],
      ['material', 'Pipe clips', 30, '', 0.18],
      ['other', 'Waste removal', 1, '', 40],
    ],
  },
  {
    titles: ['Repair burst pipe', 'Trace and fix leak', 'Replace stopcock', 'Fix leaking shower'],
    scope: 'Find the fault, replace the damaged section and pressure test.',
    costs: [
      ['labour', 'Trace fault', 1.5, 'hour', 50],
      ['labour', 'Repair and test', 2, 'hour', 50],
      ['material', '15 mm copper pipe', 3, 'm', 3.79],
      ['material', 'Isolation valve', 2, '', 3.2],
      ['material', 'Pipe insulation', 4, 'm', 1.85],
      ['material', 'Silicone sealant', 1, 'tubes', 6.9],
    ],
  },
  {
    titles: ['Kitchen sink and taps', 'Plumb utility room', 'Fit dishwasher and water softener'],
    scope: 'Run the supplies and waste, connect the appliances and test for leaks.',
    costs: [
      ['labour', 'Run pipework and connect', 6, 'hour', 50],
      ['material', 'Mixer tap', 1, '', 129],
      ['material', 'Inset sink', 1, '', 164],
      ['material', '40 mm waste pipe', 4, 'm', 2.6],
      ['material', 'Isolation valve', 3, '', 3.2],
      ['material', 'Silicone sealant', 1, 'tubes', 6.9],
      ['other', 'Waste removal', 1, '', 40],
    ],
  },
  {
    titles: ['Relay drain run', 'Replace lead water main', 'New soakaway and gully'],
    scope: 'Excavate, lay the new pipe on gravel, test, backfill and make good.',
    costs: [
      ['labour', 'Excavate and backfill', 2, 'day', 320],
      ['labour', 'Lay pipe and test', 6, 'hour', 50],
      ['material', '110 mm drain pipe', 12, 'm', 8.4],
      ['material', 'Inspection chamber', 1, '', 96],
      ['material', 'Pea gravel', 2, 'tonnes', 58],
      ['other', 'Mini digger hire', 2, 'days', 95],
      ['other', 'Skip hire', 1, '', 220],
    ],
  },
  {
    titles: ['Build downstairs cloakroom', 'Partition and plaster utility room'],
    scope: 'Build the stud wall, board and skim, hang the door and fit the plumbing.',
    costs: [
      ['labour', 'Studwork and boarding', 2, 'day', 320],
      ['labour', 'Fit suite and pipework', 8, 'hour', 50],
      ['material', 'Stud timber', 28, 'm', 2.35],
      ['material', 'Plasterboard', 8, 'sheets', 11.8],
      ['material', 'WC, basin and fittings', 1, '', 300],
      ['material', 'Door and ironmongery', 1, '', 118],
      ['other', 'Plasterer', 1, '', 260],
      ['other', 'Electrician', 1, '', 180],
    ],
  },
];

/** Costs that any job can have. */
export const COMMON_COSTS: SampleCost[] = [
  ['material', 'Fittings and sundries', 1, '', 22],
  ['material', 'Dust sheets', 2, '', 3.5],
  ['overhead', 'Van and insurance', 1, '', 45],
  ['overhead', 'Tool wear', 1, '', 12],
  ['other', 'Parking', 2, 'days', 7.5],
];
