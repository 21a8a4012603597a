import { useLocalSearchParams } from 'expo-router';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';

import { formatTimer } from '@/format/duration';
import { Button } from '@/ui/Button';
import { CODE_LENGTH, CodeField } from '@/ui/CodeField';
import { Column } from '@/ui/Flex';
import { Text } from '@/ui/Text';

import { AuthStep } from './AuthStep';
import { useMfaChallenge } from './useMfaChallenge';

type MfaParams = Record<'challengeId' | 'maskedEmail' | 'resendAfterSec', string>;

export function MfaScreen() {
  const { challengeId, maskedEmail, resendAfterSec } = useLocalSearchParams<MfaParams>();
  const { code, changeCode, verification, resend, resendDelaySec, errorMessage, isExpired } =
    useMfaChallenge(challengeId, Number(resendAfterSec));
  const isResendDelayed = resendDelaySec > 0 && !isExpired;

  return (
    <AuthStep
      icon={ShieldCheckIcon}
      title="Enter your code"
      description={
        <>
          We sent a 6-digit code to{'\n'}
          <Text variant="bodyStrong" color="text">
            {maskedEmail}
          </Text>
        </>
      }
    >
      <CodeField
        label="6-digit code"
        value={code}
        error={errorMessage}
        autoFocus
        onChangeText={changeCode}
        onComplete={verification.mutate}
      />
      <Column gap="lg">
        {!isExpired && (
          <Button
            label="Verify"
            disabled={code.length < CODE_LENGTH}
            loading={verification.isPending}
            onPress={() => verification.mutate(code)}
          />
        )}
        {isResendDelayed ? (
          <Text variant="callout" color="muted" align="center" tabular>
            You can ask for a new code in {formatTimer(resendDelaySec)}
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant={isExpired ? 'solid' : 'text'}
            loading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
      </Column>
    </AuthStep>
  );
}
