import { ApiError, hasErrorCode, isRetryable } from '@/api/ApiError';
import { resolveMediaUrl } from '@/api/mediaUrl';
import { getAdapters } from '@/device/adapters';
import { showErrorToast } from '@/ui/toast';

import { refreshCalls } from '../state/refreshCalls';

/** Shows a failed call request, plays its spoken prompt, and offers Retry where that can help. */
export function showCallError(error: unknown, retry?: () => void): void {
  showErrorToast(error, isRetryable(error) ? retry : undefined);
  if (error instanceof ApiError && error.promptUrl) {
    getAdapters().promptPlayer.play(resolveMediaUrl(error.promptUrl));
  }
  if (hasErrorCode(error, 'invalid_call_state')) void refreshCalls();
}
