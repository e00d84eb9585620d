import type { ConfirmOptions } from './confirm-dialog';

export const DISCARD_CHANGES_PROMPT: ConfirmOptions = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
