/** Inserts a zero-width space, so that a long address wraps at "@" instead of mid-word. */
export function formatEmail(email: string): string {
  return email.replace('@', '\u200B@');
}
