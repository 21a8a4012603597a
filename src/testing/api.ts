import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { http } from '@/api/http';

/** Answers the app's requests. A request with no handler gets 404. */
export const mockApi = new MockAdapter(http);

export function setOnline(isOnline: boolean): void {
  act(() => onlineManager.setOnline(isOnline));
}

/** The parsed JSON bodies of the requests to `url`, oldest first. */
export function getRequestBodies(url: string): unknown[] {
  return mockApi.history
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}
