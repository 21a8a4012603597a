import axios, { type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { getAdapters } from '@/device/adapters';

import { ApiError, toApiError } from './ApiError';
import { isOnline } from './connectivity';
import { syncServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

/** Sends one request without credentials. Resolves to the body, or rejects with an ApiError. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  if (!isOnline()) throw new ApiError('offline');
  try {
    const requestTimeMs = Date.now();
    const response = await http.request<Body>({ baseURL: getAdapters().apiUrl, ...config });
    syncServerClock(response.headers.date, requestTimeMs);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    throw isOnline() || error.response ? toApiError(error) : new ApiError('offline');
  }
}
