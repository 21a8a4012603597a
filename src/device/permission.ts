/** `undetermined` can still show the system prompt; `denied` changes only in Settings. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionAdapter<Status extends string = PermissionStatus> {
  getPermission(): Promise<Status>;
  requestPermission(): Promise<Status>;
}

export function toPermissionStatus(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}
