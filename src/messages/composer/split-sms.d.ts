// The package ships no types. This declares the part that the app uses.
declare module 'split-sms' {
  export function split(message: string, options?: { summary?: boolean }): { parts: unknown[] };
}
