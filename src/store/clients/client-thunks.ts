import type { ClientDetails } from '@/lib/clients/client-form';
import { OperationError } from '@/lib/operation-error';

import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

import { selectClient, selectClientJobs } from './client-selectors';

export function updateClient(clientId: string, details: ClientDetails): AppThunk<Promise<void>> {
  return commitChanges((state, now) => {
    const client = selectClient(state, clientId);
    if (!client) throw new OperationError('clientNotFound', `clientId ${clientId}`);
    return { upserts: { clients: [{ ...client, ...details, updatedAt: now }] } };
  });
}

export function deleteClient(clientId: string): AppThunk<Promise<void>> {
  return commitChanges((state) => {
    if (selectClientJobs(state, clientId).length > 0) {
      throw new OperationError('clientHasJobs', `clientId ${clientId}`);
    }
    return { deletedIds: { clients: [clientId] } };
  });
}
