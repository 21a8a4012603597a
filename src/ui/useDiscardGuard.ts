import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { confirmAction, resolveDialog } from './dialog';

const DISCARD_DIALOG = {
  title: 'Discard changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before leaving while `isDirty`. Call the returned function to leave after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const isDialogOpen = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current) return navigation.dispatch(data.action);
    isDialogOpen.current = true;
    const isConfirmed = await confirmAction(DISCARD_DIALOG);
    isDialogOpen.current = false;
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
    // A slow save can finish after the user has pressed Back, which leaves nothing to discard.
    if (isDialogOpen.current) resolveDialog(false);
  }, []);
}
