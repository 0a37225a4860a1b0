import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { type ConfirmationRequest, useDialog } from '@/contexts/DialogContext';
import { useRootNavigation } from '@/navigation/routes';

/**
 * While `isEnabled`, asks before the screen closes by any route: a button, a swipe or Android's back
 * button. Returns a function that lets the screen close without asking, such as after a save.
 */
export function useLeaveConfirmation(isEnabled: boolean, request: ConfirmationRequest): () => void {
  const navigation = useRootNavigation();
  const { confirmAction } = useDialog();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isEnabled, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await confirmAction(request)))
      navigation.dispatch(data.action);
  });

  return () => {
    isLeaveAllowedRef.current = true;
  };
}
