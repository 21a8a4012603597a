import {
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';

import { showErrorToast, showToast } from '@/ui/toast';

import { isRetryable } from './ApiError';
import { applyFieldErrors, type FormErrorTarget } from './fieldErrors';
import { queryClient } from './queryClient';
import { refetchAfterLostResponse } from './queryUpdates';

interface FeedbackOptions<Values extends FieldValues> {
  /** Key prefixes of the queries to refetch after a success. */
  invalidates?: QueryKey[];
  successMessage?: string;
  /** Receives the server's field errors, which then need no toast. */
  form?: FormErrorTarget<Values>;
}

/**
 * `useMutation` that always shows its failure, with Retry when a repeat can succeed.
 * Pass `onSuccess` here, not to `mutate`, so that it also runs after a Retry.
 */
export function useApiMutation<
  Data,
  Variables = void,
  Context = unknown,
  Values extends FieldValues = FieldValues,
>({
  invalidates = [],
  successMessage,
  form,
  ...options
}: UseMutationOptions<Data, Error, Variables, Context> & FeedbackOptions<Values>) {
  const mutation: UseMutationResult<Data, Error, Variables, Context> = useMutation({
    ...options,
    onSuccess(...args) {
      for (const queryKey of invalidates) void queryClient.invalidateQueries({ queryKey });
      if (successMessage) showToast({ message: successMessage, tone: 'success' });
      return options.onSuccess?.(...args);
    },
    onError(...args) {
      const [error, variables] = args;
      const isShownInForm = form && applyFieldErrors(error, form);
      const retry = isRetryable(error) ? () => mutation.mutate(variables) : undefined;
      if (!isShownInForm) showErrorToast(error, retry);
      refetchAfterLostResponse(error);
      return options.onError?.(...args);
    },
  });
  return mutation;
}
