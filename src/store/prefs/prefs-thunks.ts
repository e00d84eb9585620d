import type { AppPrefs, TipId } from '@/lib/prefs/app-prefs';

import { commitChanges } from '../database/database-thunks';
import type { AppThunk } from '../store-types';

import { selectPrefs } from './prefs-selectors';

export function updatePrefs(changes: Partial<AppPrefs>): AppThunk<Promise<void>> {
  return commitChanges((state, now) => ({
    prefs: { ...selectPrefs(state), ...changes, updatedAt: now },
  }));
}

export function dismissTip(tipId: TipId): AppThunk<Promise<void>> {
  return commitChanges((state, now) => {
    const prefs = selectPrefs(state);
    const dismissedTips = [...new Set([...prefs.dismissedTips, tipId])];
    return { prefs: { ...prefs, dismissedTips, updatedAt: now } };
  });
}
