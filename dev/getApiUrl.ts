/** The development API runs on the machine that serves the bundle. */
export function getApiUrl(bundleHostname: string): string {
  return `http://${bundleHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
