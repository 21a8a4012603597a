import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { publicApi } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/ui/Button';
import { CodeField } from '@/ui/CodeField';
import { Column } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { Text } from '@/ui/Text';

import { AccountFields } from './AccountFields';
import {
  AUTH_FIELD_RULES,
  MIN_PASSWORD_LENGTH,
  type SetPasswordValues,
  trimAccount,
} from './forms';
import { saveLastDomain } from './lastDomain';
import { completeSignIn } from './signIn';
import { useAccountParams } from './useAccountParams';

/** Exchanges a reset code or an invitation code for a new password, and signs in. */
export function SetPasswordForm({ showsAccountFields = false }) {
  const form = useForm({
    defaultValues: { ...useAccountParams(), code: '', newPassword: '' },
  });
  const reset = useApiMutation({
    mutationFn: (body: SetPasswordValues) => publicApi.post('/auth/password/reset', { body }),
    onSuccess(tokens, { domain }) {
      saveLastDomain(domain);
      return completeSignIn(tokens);
    },
    gcTime: 0,
    form,
  });
  const submit = form.handleSubmit(
    (values) => reset.isPending || reset.mutate(trimAccount(values)),
  );

  return (
    <FormProvider {...form}>
      {showsAccountFields && <AccountFields onSubmitEditing={Keyboard.dismiss} />}
      <Column gap="sm">
        <Text aria-hidden variant="secondaryStrong" color="muted">
          6-digit code
        </Text>
        <Controller
          control={form.control}
          name="code"
          rules={AUTH_FIELD_RULES.code}
          render={({ field, fieldState }) => (
            <CodeField
              label="6-digit code"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onComplete={() => form.setFocus('newPassword')}
            />
          )}
        />
      </Column>
      <FormTextField
        control={form.control}
        name="newPassword"
        rules={AUTH_FIELD_RULES.newPassword}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        icon={LockSimpleIcon}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label="Save and sign in" loading={reset.isPending} onPress={submit} />
    </FormProvider>
  );
}
