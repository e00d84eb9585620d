import { useEffect } from 'react';

import type { EstimateForm } from '@/lib/estimate/estimate-form';
import { useServices } from '@/services/services-context';
import { selectUnsavedForm } from '@/store/estimate/estimate-selectors';
import { autosaveEstimate, discardUnsavedEstimate } from '@/store/estimate/estimate-thunks';
import { useAppStore } from '@/store/hooks';

const AUTOSAVE_DELAY_MS = 600;

interface AutosaveOptions {
  hasChanges: boolean;
  /** True during and after a save or a discard, which an autosave would undo. */
  isPaused: boolean;
}

/** Stores `form` after each pause in typing and on leaving the foreground, so it survives a kill. */
export function useAutosave(form: EstimateForm, { hasChanges, isPaused }: AutosaveOptions): void {
  const store = useAppStore();
  const { application, logger } = useServices();

  useEffect(() => {
    if (isPaused) return;

    function storeForm(): void {
      const expectedForm = hasChanges ? form : undefined;
      if (selectUnsavedForm(store.getState(), form.jobId) === expectedForm) return;
      store
        .dispatch(hasChanges ? autosaveEstimate(form) : discardUnsavedEstimate(form.jobId))
        .catch((error: unknown) => logger.logError('autosaveEstimate', error));
    }

    const timer = setTimeout(storeForm, AUTOSAVE_DELAY_MS);
    const unsubscribe = application.subscribeToForeground(storeForm);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [form, hasChanges, isPaused, store, application, logger]);
}
