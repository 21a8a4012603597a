import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';

import { publicApi } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/ui/Button';

import { AuthStep } from './AuthStep';
import { SetPasswordForm } from './SetPasswordForm';
import { useAccountParams } from './useAccountParams';

export function ResetPasswordScreen() {
  const account = useAccountParams();
  const resend = useApiMutation({
    mutationFn: () => publicApi.post('/auth/password/forgot', { body: account }),
    successMessage: 'Check your email for the new code.',
  });

  return (
    <AuthStep
      icon={EnvelopeSimpleIcon}
      title="Check your email"
      description={`If ${account.userId} has an account at ${account.domain}, we sent it a code.`}
    >
      <SetPasswordForm />
      <Button
        label="Send a new code"
        variant="text"
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </AuthStep>
  );
}
