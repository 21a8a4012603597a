import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { confirmAction } from './dialog';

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

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmAction(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);
}
