import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';

import type { PermissionAdapter } from './permission';

const getPermissionKey = (name: string) => ['permission', name];

/** Shows the system prompt and updates every `usePermission` with that name. */
export async function requestPermission<Status extends string>(
  name: string,
  adapter: PermissionAdapter<Status>,
): Promise<Status> {
  const status = await adapter.requestPermission();
  await queryClient.invalidateQueries({ queryKey: getPermissionKey(name) });
  return status;
}

/** `status` is undefined until read, and is read again when the user returns from Settings. */
export function usePermission<Status extends string>(
  name: string,
  adapter: PermissionAdapter<Status>,
) {
  const { data: status } = useQuery({
    queryKey: getPermissionKey(name),
    queryFn: () => adapter.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false },
  });
  return { status, request: () => requestPermission(name, adapter) };
}
