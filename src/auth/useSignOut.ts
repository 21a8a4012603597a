import { isUnauthorized } from '@/api/ApiError';
import { api } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';
import { confirmAction } from '@/ui/dialog';

import { endSession, getDeviceId } from './sessionStore';

/** Revokes the device first: if that fails, the phone still rings and so must stay signed in. */
export async function signOut(): Promise<void> {
  const id = getDeviceId();
  if (!id) return;
  try {
    await api.delete('/devices/{id}', { path: { id } });
  } catch (error) {
    // A 401 means that the device is already revoked.
    if (!isUnauthorized(error)) throw error;
  }
  await endSession();
}

export function useSignOut() {
  const { mutate, isPending } = useApiMutation({ mutationFn: signOut });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message: 'Office calls will stop ringing on this phone, and unsent messages will be deleted.',
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { signOut: confirmSignOut, isSigningOut: isPending };
}
