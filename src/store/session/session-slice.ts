import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { toCalendarDate } from '@/lib/dates/calendar-date';
import type { CalendarDate, Timestamp } from '@/lib/field-schemas';
import type { NotificationPermission } from '@/services/notifications';

interface CurrentTime {
  now: Timestamp;
  today: CalendarDate;
}

/** Device state that is not stored. */
export interface SessionState extends CurrentTime {
  /** Null until the first check. */
  notificationPermission: NotificationPermission | null;
}

function toCurrentTime(date: Date): CurrentTime {
  return { now: date.toISOString(), today: toCalendarDate(date) };
}

export function createSessionState(currentTime: Date): SessionState {
  return { ...toCurrentTime(currentTime), notificationPermission: null };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: createSessionState(new Date(0)),
  reducers: {
    setCurrentTime: {
      prepare: (currentTime: Date) => ({ payload: toCurrentTime(currentTime) }),
      reducer: (state, action: PayloadAction<CurrentTime>) => ({ ...state, ...action.payload }),
    },
    setNotificationPermission: (state, action: PayloadAction<NotificationPermission>) => {
      state.notificationPermission = action.payload;
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectToday: (state) => state.today,
    selectNotificationPermission: (state) => state.notificationPermission,
  },
});

export const { setCurrentTime, setNotificationPermission } = sessionSlice.actions;
export const { selectNow, selectToday, selectNotificationPermission } = sessionSlice.selectors;
