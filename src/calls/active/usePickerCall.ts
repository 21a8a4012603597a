import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { type Call, useCallStore } from '../state/callStore';
import { selectForegroundCall, selectLocalCalls } from '../state/selectors';

/** The call that a picker was opened for. The picker closes when that call leaves this phone. */
export function usePickerCall(): Call | undefined {
  const [callId] = useState(() => selectForegroundCall(useCallStore.getState())?.id);
  const call = useCallStore((state) => selectLocalCalls(state).find(({ id }) => id === callId));
  const isGone = call === undefined;
  useEffect(() => {
    if (isGone) router.dismissTo('/call');
  }, [isGone]);
  return call;
}
