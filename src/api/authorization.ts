import { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';

import {
  endSession,
  getSession,
  restoreSession,
  saveSession,
  type Session,
} from '@/auth/sessionStore';

import { ApiError, isUnauthorized } from './ApiError';
import { http, sendRequest } from './http';
import type { Schemas } from './types';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** The session to refresh if the request gets 401. A repeated request has none. */
    sessionToRefresh?: Session;
  }
}

const pendingRefreshes = new Map<string, Promise<Session>>();

function createSignedOutError(): ApiError {
  return new ApiError('refused', 401, { message: 'Sign in again to continue.' });
}

/** Rejects work that began under an earlier sign-in, so that it never runs as the next user. */
function requireSameSignIn(session: Session): Session {
  const currentSession = getSession();
  if (currentSession?.deviceId !== session.deviceId) throw createSignedOutError();
  return currentSession;
}

async function exchangeRefreshToken(session: Session): Promise<Session> {
  try {
    const { accessToken, refreshToken } = await sendRequest<Schemas['TokensSchema']>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken: session.refreshToken },
    });
    const refreshedSession = { ...requireSameSignIn(session), accessToken, refreshToken };
    await saveSession(refreshedSession);
    return refreshedSession;
  } catch (error) {
    // Only a rejected refresh token ends the session; a network failure does not.
    if (isUnauthorized(error) && getSession() === session) await endSession({ isRevoked: true });
    throw error;
  } finally {
    pendingRefreshes.delete(session.refreshToken);
  }
}

/** Replaces the tokens of `expiredSession`. Concurrent callers share one request. */
export async function refreshSession(expiredSession: Session): Promise<Session> {
  const session = requireSameSignIn(expiredSession);
  if (session.accessToken !== expiredSession.accessToken) return session;
  const refresh = pendingRefreshes.get(session.refreshToken) ?? exchangeRefreshToken(session);
  pendingRefreshes.set(session.refreshToken, refresh);
  return refresh;
}

function withAccessToken(config: AxiosRequestConfig, session: Session): AxiosRequestConfig {
  const headers = { ...config.headers, Authorization: `Bearer ${session.accessToken}` };
  return { ...config, headers };
}

async function refreshAndRepeat(error: unknown): Promise<AxiosResponse> {
  if (!isAxiosError(error) || error.response?.status !== 401) throw error;
  const { sessionToRefresh, ...config }: AxiosRequestConfig = error.config ?? {};
  if (!sessionToRefresh) throw error;
  return http.request(withAccessToken(config, await refreshSession(sessionToRefresh)));
}

http.interceptors.response.use(undefined, refreshAndRepeat);

/** Sends a request as the signed-in user. A 401 causes one refresh and one repeat. */
export async function sendAuthorizedRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  await restoreSession();
  const session = getSession();
  if (!session) throw createSignedOutError();
  return sendRequest<Body>({ ...withAccessToken(config, session), sessionToRefresh: session });
}
