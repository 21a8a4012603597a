import { showProgressToast } from '@/ui/toast';

import { applyCall, type Call, useCallStore } from '../state/callStore';
import { refreshCalls } from '../state/refreshCalls';
import { selectOngoingCalls } from '../state/selectors';
import { showCallError } from './showCallError';

/** Stores the call that `sendRequest` returns, or shows its error. Resolves to its success. */
export async function runCallAction(
  progressMessage: string,
  sendRequest: () => Promise<Call>,
): Promise<boolean> {
  const hadOtherCall = selectOngoingCalls(useCallStore.getState()).length > 1;
  try {
    const call = await showProgressToast(progressMessage, sendRequest());
    applyCall(call);
    // Swap and transfer change two calls, but the response holds one.
    if (hadOtherCall || call.consultCallId) void refreshCalls();
    return true;
  } catch (error) {
    showCallError(error, () => runCallAction(progressMessage, sendRequest));
    return false;
  }
}
