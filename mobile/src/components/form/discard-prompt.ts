import type { ConfirmRequest } from '../shared/ConfirmDialog';

export const DISCARD_PROMPT: ConfirmRequest = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
