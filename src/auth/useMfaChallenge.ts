import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { hasErrorCode } from '@/api/ApiError';
import { publicApi } from '@/api/client';
import { useApiMutation } from '@/api/useApiMutation';

import { completeSignIn, getSignInErrorMessage } from './signIn';
import { useCountdown } from './useCountdown';

export function useMfaChallenge(challengeId: string, resendAfterSec: number) {
  const [code, setCode] = useState('');
  const resendDelay = useCountdown(resendAfterSec);

  const verification = useMutation({
    mutationFn: (enteredCode: string) =>
      publicApi.post('/auth/mfa', { body: { challengeId, code: enteredCode } }),
    onSuccess: completeSignIn,
    onError(error) {
      if (hasErrorCode(error, 'invalid_code')) setCode('');
    },
  });

  function changeCode(newCode: string) {
    setCode(newCode);
    verification.reset();
  }

  const resend = useApiMutation({
    mutationFn: () => publicApi.post('/auth/mfa/resend', { body: { challengeId } }),
    successMessage: 'We sent you a new code.',
    onSuccess(challenge) {
      changeCode('');
      resendDelay.restartCountdown(challenge.resendAfterSec);
    },
    onError(error) {
      if (hasErrorCode(error, 'challenge_expired')) router.dismissTo('/sign-in');
    },
  });

  return {
    code,
    changeCode,
    verification,
    resend,
    resendDelaySec: resendDelay.remainingSec,
    errorMessage: getSignInErrorMessage(verification.error),
    isExpired: hasErrorCode(verification.error, 'code_expired'),
  };
}
