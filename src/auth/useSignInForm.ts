import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { publicApi } from '@/api/client';

import { type SignInValues, trimAccount } from './forms';
import { loadLastDomain, saveLastDomain } from './lastDomain';
import { completeSignIn, getSignInErrorMessage } from './signIn';

async function submitCredentials(body: SignInValues): Promise<void> {
  const response = await publicApi.post('/auth/login', { body });
  saveLastDomain(body.domain);
  if ('accessToken' in response) return completeSignIn(response);
  const { challengeId, maskedEmail, resendAfterSec } = response;
  router.push({ pathname: '/mfa', params: { challengeId, maskedEmail, resendAfterSec } });
}

export function useSignInForm() {
  const form = useForm({ defaultValues: { domain: '', userId: '', password: '' } });
  // A gcTime of 0 keeps the password out of the mutation cache.
  const login = useMutation({ mutationFn: submitCredentials, gcTime: 0 });

  useEffect(() => {
    void loadLastDomain().then((lastDomain) => {
      if (lastDomain && !form.getValues('domain')) form.setValue('domain', lastDomain);
    });
  }, [form]);

  return {
    form,
    submit: form.handleSubmit((values) => login.isPending || login.mutate(trimAccount(values))),
    isSubmitting: login.isPending,
    errorMessage: getSignInErrorMessage(login.error),
  };
}
