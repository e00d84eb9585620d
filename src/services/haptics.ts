export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  /** Returns at once and never throws. */
  playFeedback(feedback: HapticFeedback): void;
}
