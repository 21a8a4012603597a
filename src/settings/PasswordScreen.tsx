import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';
import { MIN_PASSWORD_LENGTH, newPasswordSchema } from '@/auth/forms';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/FormTextField';
import { Page } from '@/ui/Page';
import { navigateBack } from '@/ui/PageHeader';
import { Text } from '@/ui/Text';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password.'),
  newPassword: newPasswordSchema,
});

export function PasswordScreen(): ReactElement {
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const mutation = useApiMutation({
    mutationFn: (body: z.infer<typeof passwordChangeSchema>) => api.post('/me/password', { body }),
    form,
    successMessage: 'Password changed',
    onSuccess() {
      allowLeave();
      navigateBack();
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
