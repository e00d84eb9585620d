import { useState, type ReactElement } from 'react';

import { createFormFromJob } from '@/lib/estimate/create-estimate-form';
import type { Job } from '@/lib/jobs/job';
import { useServices } from '@/services/services-context';
import { selectJobClient } from '@/store/clients/client-selectors';
import { selectIsJobLocked } from '@/store/entitlement/entitlement-selectors';
import { selectUnsavedForm } from '@/store/estimate/estimate-selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';

import { EstimateEditor } from './estimate-editor';
import { LockedEstimateScreen } from './locked-estimate-screen';

export function EditJobScreen({ job }: { job: Job }): ReactElement {
  const store = useAppStore();
  const { locale } = useServices();
  const isLocked = useAppSelector((state) => selectIsJobLocked(state, job.id));
  const [initialForms] = useState(() => {
    const state = store.getState();
    return {
      baselineForm: createFormFromJob(job, selectJobClient(state, job), locale),
      unsavedForm: selectUnsavedForm(state, job.id),
    };
  });
  return isLocked ? (
    <LockedEstimateScreen job={job} />
  ) : (
    <EstimateEditor job={job} {...initialForms} />
  );
}
