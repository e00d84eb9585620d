import { useState, type ReactElement } from 'react';

import { createFormFromJob } from '@/lib/estimate/create-estimate-form';
import type { Job } from '@/lib/jobs/job';
import { useServices } from '@/services/services-context';
import { selectJobClient } from '@/store/clients/client-selectors';
import { selectIsJobLocked } from '@/store/entitlement/entitlement-selectors';
import { selectResumedForm } from '@/store/estimate/estimate-selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';

import { EstimateEditor } from './estimate-editor';
import { LockedEstimateScreen } from './locked-estimate-screen';

/** Reads the forms on each mount, so an edit that a lock interrupted resumes from its autosave. */
function StoredJobEditor({ job }: { job: Job }): ReactElement {
  const store = useAppStore();
  const { locale } = useServices();
  const [initialForms] = useState(() => {
    const state = store.getState();
    return {
      baselineForm: createFormFromJob(job, selectJobClient(state, job), locale),
      unsavedForm: selectResumedForm(state, job.id, locale),
    };
  });
  return <EstimateEditor job={job} {...initialForms} />;
}

export function EditJobScreen({ job }: { job: Job }): ReactElement {
  const isLocked = useAppSelector((state) => selectIsJobLocked(state, job.id));
  return isLocked ? <LockedEstimateScreen job={job} /> : <StoredJobEditor job={job} />;
}
