import type { AppPrefs } from '@/lib/prefs/app-prefs';

import { selectDatabase } from '../database/database-selectors';
import type { RootState } from '../store-types';

export function selectPrefs(state: RootState): AppPrefs {
  return selectDatabase(state).prefs;
}

export function selectIsOnboarded(state: RootState): boolean {
  const { business, prefs } = selectDatabase(state);
  return business !== null && prefs.onboarded;
}
