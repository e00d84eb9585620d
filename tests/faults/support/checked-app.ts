import { EMPTY_DATABASE } from '@/lib/database/database';

import { createTestServices } from '../../support/create-test-services';
import { launchStore } from '../../support/create-test-store';

import { openDeviceStorage } from './device-storage';
import {
  findBrokenReferences,
  findReusedQuoteNumbers,
  findUnexpectedKeys,
  parseDisk,
} from './storage-invariants';

const COUNTER_KEY = 'quotewright/nextQuoteNumber';

/**
 * Launches the app on `disk` and adds each broken invariant to `violations`. The disk is checked
 * after every step, because that is the state which a kill at that moment would leave.
 */
export async function launchCheckedApp(disk, { jobIdsByRef, violations }) {
  const readStoredDatabase = () => parseDisk(disk, EMPTY_DATABASE);
  /** The last state known to be stored, and each state that the app has tried to store since. */
  let candidates = [readStoredDatabase()];
  let minQuoteNumber = candidates[0].nextQuoteNumber;

  function checkDisk() {
    try {
      const stored = readStoredDatabase();
      violations.push(
        ...findUnexpectedKeys(stored, candidates).map((key) => `${key} is neither old nor new`),
        ...findBrokenReferences(stored),
        ...findReusedQuoteNumbers(stored, jobIdsByRef),
      );
      if (stored.nextQuoteNumber < minQuoteNumber) violations.push('the counter rolled back');
      minQuoteNumber = stored.nextQuoteNumber;
    } catch (error) {
      violations.push(error.message);
    }
  }

  function checkStoredState(moment) {
    const stored = readStoredDatabase();
    const keys = findUnexpectedKeys(stored, [getDatabase()]);
    if (stored.nextQuoteNumber < getDatabase().nextQuoteNumber) keys.push(COUNTER_KEY);
    violations.push(...keys.map((key) => `${key} differs from the screens ${moment}`));
    candidates = [getDatabase()];
  }

  const storage = openDeviceStorage(disk, checkDisk);
  const { store, getDatabase } = await launchStore({ ...createTestServices(), storage });
  checkStoredState('after a launch');
  store.subscribe(() => {
    const { staged } = store.getState().database;
    if (staged !== null && !candidates.includes(staged)) candidates.push(staged);
  });

  /** Resolves to whether the command succeeded. */
  async function runCommand({ thunk, isApplied }) {
    let isShown = false;
    const unsubscribe = store.subscribe(() => (isShown ||= isApplied(getDatabase())));
    const [{ status }] = await Promise.allSettled([store.dispatch(thunk)]);
    unsubscribe();
    if (status === 'rejected' && isShown) violations.push('a failed change was shown as saved');
    if (status === 'fulfilled' && !isApplied(readStoredDatabase())) {
      violations.push('a save resolved before its change was stored');
    }
    return status === 'fulfilled';
  }

  /** Resolves to the commands that failed, or to null after a kill. */
  async function runCommands(commands, fault = null) {
    storage.fault = fault && { kind: fault.kind, stepIndex: storage.stepCount + fault.stepIndex };
    storage.writtenKeys = [];
    const results = await Promise.race([Promise.all(commands.map(runCommand)), storage.killed]);
    if (!results) return null;

    const failedCommands = commands.filter((_, index) => !results[index]);
    // The app cannot know about a higher counter whose write was reported as failed.
    minQuoteNumber = Math.min(minQuoteNumber, getDatabase().nextQuoteNumber);
    if (fault?.kind !== 'fullDisk') checkStoredState('after an operation');
    if (!fault && commands.some(({ isRefused = false }, index) => results[index] === isRefused)) {
      violations.push('an operation without a fault had an unexpected outcome');
    }
    if (commands.every((_, index) => results[index]) && !commands.every(isStillApplied)) {
      violations.push('one save replaced another');
    }
    return failedCommands;
  }

  function isStillApplied({ isApplied }) {
    return isApplied(getDatabase());
  }

  return { storage, getDatabase, runCommands };
}
