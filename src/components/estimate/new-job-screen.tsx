import { useState, type ReactElement } from 'react';

import { createBlankForm, createDuplicateForm } from '@/lib/estimate/create-estimate-form';
import type { EstimateForm } from '@/lib/estimate/estimate-form';
import { parsePriceParams, type LinkParam } from '@/lib/links/link-params';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { selectBusiness } from '@/store/business/business-selectors';
import { selectClient, selectJobClient } from '@/store/clients/client-selectors';
import { selectCanCreateJob } from '@/store/entitlement/entitlement-selectors';
import { selectResumedForm } from '@/store/estimate/estimate-selectors';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectJob } from '@/store/jobs/job-selectors';
import type { RootState } from '@/store/store-types';

import { NotFoundScreen } from '../common/not-found-screen';
import { PaywallScreen } from '../paywall/paywall-screen';

import { EstimateEditor } from './estimate-editor';

type NewJobParams = Partial<
  Record<'clientId' | 'copyOf' | 'unsavedId' | 'cost' | 'margin' | 'tax', LinkParam>
>;

interface InitialForms {
  baselineForm: EstimateForm;
  unsavedForm?: EstimateForm;
}

/** Returns null when a parameter is malformed or names something that no longer exists. */
function createInitialForms(
  state: RootState,
  params: NewJobParams,
  services: Services,
): InitialForms | null {
  const { copyOf, unsavedId, clientId } = params;
  const business = selectBusiness(state);
  if (copyOf) {
    const job = selectJob(state, String(copyOf));
    return job
      ? { baselineForm: createDuplicateForm(job, selectJobClient(state, job), services) }
      : null;
  }
  if (unsavedId) {
    const unsavedForm = selectResumedForm(state, String(unsavedId), services.locale);
    return unsavedForm
      ? { baselineForm: createBlankForm(business, {}, services), unsavedForm }
      : null;
  }

  const client = clientId ? selectClient(state, String(clientId)) : undefined;
  const { values } = parsePriceParams(params);
  if (values === null || (clientId && !client)) return null;
  const prefill = { client, cost: values.cost, marginPct: values.margin, taxRatePct: values.tax };
  return { baselineForm: createBlankForm(business, prefill, services) };
}

/** At the free limit it shows the paywall, and continues into the editor after a purchase. */
export function NewJobScreen({ params }: { params: NewJobParams }): ReactElement {
  const store = useAppStore();
  const services = useServices();
  const canCreateJob = useAppSelector(selectCanCreateJob);
  const [initialForms] = useState(() => createInitialForms(store.getState(), params, services));
  // Saving the last free job reaches the limit, which must not replace the closing editor.
  const [isEditorOpen, setIsEditorOpen] = useState(canCreateJob);
  if (canCreateJob && !isEditorOpen) setIsEditorOpen(true);

  if (initialForms === null) {
    return (
      <NotFoundScreen
        title="This link cannot start a job"
        message="It has a figure that is not valid, or points to something that has been deleted."
      />
    );
  }
  return isEditorOpen ? <EstimateEditor {...initialForms} /> : <PaywallScreen reason="jobLimit" />;
}
