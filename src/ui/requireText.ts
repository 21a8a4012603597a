/** react-hook-form rules that, unlike `required`, also refuse a value of only spaces. */
export function requireText(message: string) {
  return { validate: (value: unknown) => String(value).trim() !== '' || message };
}
