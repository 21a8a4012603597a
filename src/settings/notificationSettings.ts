import { queryOptions, useQuery } from '@tanstack/react-query';

import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';

export type NotificationSettings = Schemas['NotificationSettingsSchema'];
export type SettingName = keyof NotificationSettings;

const settingsQuery = queryOptions({
  queryKey: ['notificationSettings'],
  queryFn: ({ signal }) => api.get('/notification-settings', { signal }),
});

export function useNotificationSettings() {
  return useQuery(settingsQuery);
}

export async function saveSetting(name: SettingName, value: boolean): Promise<void> {
  await api.patch('/notification-settings', { body: { [name]: value } });
  // Only this setting is stored: the response may be older than another switch's.
  queryClient.setQueryData(settingsQuery.queryKey, (old) => old && { ...old, [name]: value });
}

export function summarizeSettings({ previews, ...kinds }: NotificationSettings): string {
  const values = Object.values(kinds);
  if (values.every(Boolean)) return 'On';
  return values.some(Boolean) ? 'Custom' : 'Calls only';
}
