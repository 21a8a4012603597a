import { useCallStore } from './state/callStore';
import { selectHasLocalCall } from './state/selectors';

/** Whether this phone carries call audio, which recording or an audio mode change would break. */
export function useHasLiveCall(): boolean {
  return useCallStore(selectHasLocalCall);
}
