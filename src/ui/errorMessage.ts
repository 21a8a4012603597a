import { ApiError } from '@/api/ApiError';

/** Returns text for the user. Other errors than ApiError carry technical messages. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Try again.';
}
