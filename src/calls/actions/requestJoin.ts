import { connectAudio } from '../engine/audioSession';
import { applyCall, type Call, useCallStore } from '../state/callStore';

function addPendingJoins(count: number): void {
  useCallStore.setState((state) => ({
    pendingJoinCount: Math.max(0, state.pendingJoinCount + count),
  }));
}

/** Sends a request that brings a call to this phone, then opens its audio and Active Call. */
export async function requestJoin(sendRequest: () => Promise<Call>): Promise<void> {
  addPendingJoins(1);
  try {
    const call = await sendRequest();
    useCallStore.setState({ joinedCallId: call.id });
    applyCall(call);
    if (call.join) connectAudio(call.join);
    useCallStore.setState({ isCallScreenRequested: true });
  } finally {
    addPendingJoins(-1);
  }
}
