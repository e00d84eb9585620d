import { useServices } from '@/services/services-context';

import { useOperation, type Operation } from '../common/use-operation';

/** A load is retried by restarting, because iOS forgets a key for the run once its read fails. */
export function useRestart(): Operation {
  const { application } = useServices();
  return useOperation('Could not restart', () => application.reloadApp(), {
    describeError: () => 'Close Quotewright and open it again.',
  });
}
