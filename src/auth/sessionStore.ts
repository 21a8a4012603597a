import { create } from 'zustand';

import { getAdapters } from '@/device/adapters';

export interface Session {
  accessToken: string;
  refreshToken: string;
  deviceId: string;
}

/** `locked`: the token storage could not be read, so it is unknown whether a session exists. */
export type SessionStatus = 'restoring' | 'locked' | 'signedIn' | 'signedOut';

interface SessionState {
  status: SessionStatus;
  session: Session | null;
  /** The server ended the last session, without the user asking for it on this phone. */
  isRevoked: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  session: null,
  isRevoked: false,
}));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

export function getDeviceId(): string | undefined {
  return getSession()?.deviceId;
}

function setSession(session: Session | null, isRevoked = false): void {
  useSessionStore.setState({ session, isRevoked, status: session ? 'signedIn' : 'signedOut' });
}

function isRestored(): boolean {
  const { status } = useSessionStore.getState();
  return status === 'signedIn' || status === 'signedOut';
}

/** Reads the stored session, unless that has already succeeded. Never rejects. */
export async function restoreSession(): Promise<void> {
  if (isRestored()) return;
  try {
    const storedValue = await getAdapters().tokenStorage.read();
    if (!isRestored()) setSession(storedValue ? JSON.parse(storedValue) : null);
  } catch {
    if (!isRestored()) useSessionStore.setState({ status: 'locked' });
  }
}

function logStorageFailure(error: unknown): void {
  console.warn('The token storage could not be updated', error);
}

/** The session stays usable in memory even if the storage write fails. */
export async function saveSession(session: Session): Promise<void> {
  setSession(session);
  await getAdapters().tokenStorage.write(JSON.stringify(session)).catch(logStorageFailure);
}

/** Forgets the session on this phone only. Session services then erase the user's data. */
export async function endSession({ isRevoked = false } = {}): Promise<void> {
  setSession(null, isRevoked);
  await getAdapters().tokenStorage.clear().catch(logStorageFailure);
}
