import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { navigateBack } from './PageHeader';

/**
 * Returns a function that closes the calling screen once it is on top, and never another one.
 * During a slow request the user can leave the screen, or answer a call that covers it.
 */
export function useCloseScreen(): () => void {
  const [isClosing, setIsClosing] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (isClosing) navigateBack();
    }, [isClosing]),
  );
  return () => setIsClosing(true);
}
