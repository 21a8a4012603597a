import { ApiError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { getAdapters } from '@/device/adapters';
import { requestPermission } from '@/device/usePermission';
import { getErrorMessage } from '@/ui/errorMessage';

import { saveSession } from './sessionStore';

/** Starts the session, which opens Calls, and asks to ring while the app is closed. */
export async function completeSignIn(tokens: Schemas['TokensSchema']): Promise<void> {
  await saveSession(tokens);
  void requestPermission('notifications', getAdapters().notifications);
}

export function getSignInErrorMessage(error: Error | null): string | undefined {
  if (!error) return undefined;
  const hasNoResponse = error instanceof ApiError && error.status === undefined;
  return hasNoResponse ? 'No connection' : getErrorMessage(error);
}
