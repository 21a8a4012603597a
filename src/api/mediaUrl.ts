import { getAdapters } from '@/device/adapters';

/** Makes a server-relative media URL absolute. Absolute and local file URLs are unchanged. */
export function resolveMediaUrl(url: string): string {
  return url.startsWith('/') ? `${getAdapters().apiUrl}${url}` : url;
}
