import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { api } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';
import { AUTH_FIELD_RULES, MIN_PASSWORD_LENGTH } from '@/auth/forms';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/FormTextField';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const DEFAULT_VALUES = { currentPassword: '', newPassword: '' };

export function PasswordScreen(): ReactElement {
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const mutation = useApiMutation({
    mutationFn: (body: typeof DEFAULT_VALUES) => api.post('/me/password', { body }),
    form,
    successMessage: 'Password changed',
    onSuccess() {
      allowLeave();
      closeScreen();
    },
  });
  const submit = form.handleSubmit((values) => mutation.mutate(values));

  return (
    <Page
      title="Change password"
      footer={<Button label="Change password" loading={mutation.isPending} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="currentPassword"
        rules={AUTH_FIELD_RULES.currentPassword}
        label="Current password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        rules={AUTH_FIELD_RULES.newPassword}
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Text variant="secondary" color="muted">
        You’ll stay signed in here. Your other mobile phones will be signed out.
      </Text>
    </Page>
  );
}
