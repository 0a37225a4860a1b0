import { type ConfirmationRequest } from '@/contexts/DialogContext';

/** Builds the confirmation that precedes discarding a form's input. */
export function buildDiscardRequest(
  text: Pick<ConfirmationRequest, 'title' | 'message'>,
): ConfirmationRequest {
  return { ...text, confirmLabel: 'Discard', cancelLabel: 'Keep editing', isDestructive: true };
}
