import * as costLabels from '@/lib/jobs/cost-labels';

import { buildJob } from '../support/builders';
import { renderApp } from '../support/render-app';
import { advanceTime, typeText } from '../support/user-actions';

test.each(['Job title', 'Target margin', 'Your price', 'Tax rate'])(
  'typing in "%s" re-renders no cost row',
  async (label) => {
    // Each render of a cost row describes its line.
    const describeCostLine = jest.spyOn(costLabels, 'describeCostLine');
    await renderApp({ jobs: [buildJob()], url: '/jobs/job-1/edit' });
    expect(describeCostLine).toHaveBeenCalled();
    describeCostLine.mockClear();

    typeText(label, '30');
    await advanceTime(1000);

    expect(describeCostLine).not.toHaveBeenCalled();
  },
);
