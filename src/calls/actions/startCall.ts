import { randomUUID } from 'expo-crypto';

import { ApiError, hasErrorCode } from '@/api/ApiError';
import { api } from '@/api/client';
import { isOnline } from '@/api/connectivity';
import type { Schemas } from '@/api/types';
import { getCurrentUser } from '@/auth/currentUser';
import { resolveRemoteParty } from '@/contacts/names';
import { getAdapters } from '@/device/adapters';
import { dismissToast, showProgressToast, showToast } from '@/ui/toast';

import { parseDialTarget } from '../dialer/dialTarget';
import { useCallStore } from '../state/callStore';
import { ensureMicrophone } from './ensureMicrophone';
import { requestJoin } from './requestJoin';
import { showCallError } from './showCallError';

async function openPhoneDialer(number: string): Promise<void> {
  try {
    await getAdapters().phoneDialer.open(number);
  } catch {
    showToast({ message: `Use another phone to call ${number}.`, tone: 'danger' });
  }
}

async function dial(body: Schemas['DialRequest'], idempotencyKey: string): Promise<void> {
  if (useCallStore.getState().isDialing) return;
  useCallStore.setState({ isDialing: true, lastDialedNumber: body.to });
  // An earlier attempt's Retry would dial its number over this call.
  dismissToast();
  try {
    if (!isOnline()) throw new ApiError('offline');
    if (await ensureMicrophone()) {
      const joining = requestJoin(() => api.post('/calls', { body, idempotencyKey }));
      await showProgressToast(`Calling ${resolveRemoteParty(body.to).title}…`, joining);
    }
  } catch (error) {
    if (hasErrorCode(error, 'emergency_number')) await openPhoneDialer(body.to);
    else showCallError(error, () => dial(body, idempotencyKey));
  } finally {
    useCallStore.setState({ isDialing: false });
  }
}

/** Dials typed or stored `text`. `callerId` defaults to the primary number. Never rejects. */
export async function startCall(text: string, options: { callerId?: string } = {}): Promise<void> {
  const target = parseDialTarget(text, getCurrentUser()?.company);
  if (!target)
    return showToast({ message: 'Enter a full number or an extension.', tone: 'danger' });
  if (target.kind === 'emergency') return openPhoneDialer(target.value);
  await dial({ to: target.value, callerIdUsed: options.callerId }, randomUUID());
}
