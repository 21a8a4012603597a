import { router } from 'expo-router';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { FormProvider, useForm } from 'react-hook-form';

import { publicApi } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/ui/Button';

import { AccountFields } from './AccountFields';
import { AuthStep } from './AuthStep';
import { type Account, trimAccount } from './forms';
import { useAccountParams } from './useAccountParams';

export function ForgotPasswordScreen() {
  const form = useForm({ defaultValues: useAccountParams() });
  const request = useApiMutation({
    mutationFn: (body: Account) => publicApi.post('/auth/password/forgot', { body }),
    onSuccess: (_, account) =>
      router.navigate({ pathname: '/reset-password', params: { ...account } }),
    form,
  });
  const submit = form.handleSubmit((account) => request.mutate(trimAccount(account)));

  return (
    <AuthStep
      icon={KeyIcon}
      title="Reset your password"
      description="We'll email you a code to choose a new one."
    >
      <FormProvider {...form}>
        <AccountFields onSubmitEditing={() => submit()} />
      </FormProvider>
      <Button label="Send code" loading={request.isPending} onPress={submit} />
    </AuthStep>
  );
}
