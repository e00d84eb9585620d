import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { LabelledAction } from './notice';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

export interface ToastOptions {
  type: 'success' | 'info' | 'error';
  title: string;
  message?: string;
  action?: LabelledAction;
}

let latestToast: ToastOptions | null = null;

export function showToast(options: ToastOptions): void {
  const { title, message, action } = options;
  AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  latestToast = options;
  Toast.show({
    type: 'card',
    props: options,
    // An explanation must not cover the button to press again; an action must be within reach.
    position: message && !action ? 'top' : 'bottom',
    visibilityTime: message || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Undo and Retry belong to the screen that offered them. */
export function hideActionToast(): void {
  if (latestToast?.action) Toast.hide();
}

export function hideToastWithTitle(title: string): void {
  if (latestToast?.title === title) Toast.hide();
}
