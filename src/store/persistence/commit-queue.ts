import type { Dispatch } from '@reduxjs/toolkit';

import { applyChanges } from '@/lib/database/apply-changes';
import type { Database } from '@/lib/database/database';
import type { Logger } from '@/services/logger';

import { commitDatabase, stageDatabase } from '../database/database-slice';

import type { WriteResult } from './persist-config';
import type { StorageEngine } from './storage-engine';

interface CommitQueueDependencies {
  dispatch: Dispatch;
  getDatabase: () => Database;
  flush: () => Promise<WriteResult>;
  engine: StorageEngine;
  logger: Logger;
}

/** Runs `updateDatabase` after all earlier commits, and resolves once its result is stored. */
export type EnqueueCommit = (updateDatabase: (database: Database) => Database) => Promise<void>;

export function createCommitQueue(dependencies: CommitQueueDependencies): EnqueueCommit {
  const { dispatch, getDatabase, flush, engine, logger } = dependencies;
  let previousCommit: Promise<unknown> = Promise.resolve();

  function stageAndFlush(database: Database): Promise<WriteResult> {
    dispatch(stageDatabase(database));
    return flush();
  }

  /** Undoes the records that a failed write did store, but never the quote counter. */
  async function rollBackTo(database: Database): Promise<void> {
    const nextQuoteNumber = Math.max(database.nextQuoteNumber, engine.getStoredQuoteNumber());
    const revertedDatabase = applyChanges(database, { nextQuoteNumber });
    const result = await stageAndFlush(revertedDatabase);
    if (!result.isWritten) logger.logError('rollBackDatabase', result.error);
    dispatch(commitDatabase(revertedDatabase));
  }

  async function runCommit(updateDatabase: (database: Database) => Database): Promise<void> {
    const currentDatabase = getDatabase();
    const nextDatabase = updateDatabase(currentDatabase);
    const result = await stageAndFlush(nextDatabase);
    if (!result.isWritten) {
      await rollBackTo(currentDatabase);
      throw result.error;
    }
    dispatch(commitDatabase(nextDatabase));
  }

  return (updateDatabase) => {
    const commit = previousCommit.then(() => runCommit(updateDatabase));
    previousCommit = Promise.allSettled([commit]);
    return commit;
  };
}
