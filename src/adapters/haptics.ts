import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback, Haptics } from '@/services/haptics';
import type { Logger } from '@/services/logger';

/** The API level that introduces the Confirm and Reject effects. */
const ANDROID_11_API_LEVEL = 30;

export function createHaptics(logger: Logger): Haptics {
  return {
    playFeedback(feedback) {
      const playEffect = Platform.OS === 'android' ? playAndroidEffect : playIosEffect;
      playEffect(feedback).catch((error) => logger.logError('playFeedback', error));
    },
  };
}

function playIosEffect(feedback: HapticFeedback): Promise<void> {
  if (feedback === 'selection') return selectionAsync();
  return notificationAsync(
    feedback === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

/** These effects follow the system's touch feedback setting and need no VIBRATE permission. */
function playAndroidEffect(feedback: HapticFeedback): Promise<void> {
  if (feedback === 'selection') return performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  if (Number(Platform.Version) < ANDROID_11_API_LEVEL) {
    return performAndroidHapticsAsync(AndroidHaptics.Long_Press);
  }
  return performAndroidHapticsAsync(
    feedback === 'success' ? AndroidHaptics.Confirm : AndroidHaptics.Reject,
  );
}
