import { router } from 'expo-router';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Column } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { Logo } from '@/ui/Logo';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { AccountFields } from './AccountFields';
import { AUTH_FIELD_RULES } from './forms';
import { useSessionStore } from './sessionStore';
import { useSignInForm } from './useSignInForm';

export function SignInScreen() {
  const { form, submit, isSubmitting, errorMessage } = useSignInForm();
  const isRevoked = useSessionStore((state) => state.isRevoked);

  function openWithAccount(pathname: string) {
    const { domain, userId } = form.getValues();
    router.push({ pathname, params: { domain, userId } });
  }

  return (
    <Screen>
      <Column gap="xxxl" style={styles.content}>
        <Column align="center" gap="md">
          <Logo />
          <Column gap="xs">
            <Text role="heading" variant="largeTitle" align="center">
              Deskline
            </Text>
            <Text color="muted" align="center">
              Your office phone, wherever you are.
            </Text>
          </Column>
        </Column>
        <Column gap="lg">
          {isRevoked && (
            <Banner
              icon={SignOutIcon}
              title="You were signed out"
              message="Office calls won't ring here until you sign in again."
            />
          )}
          <FormProvider {...form}>
            <AccountFields onSubmitEditing={() => form.setFocus('password')} />
          </FormProvider>
          <FormTextField
            control={form.control}
            name="password"
            rules={AUTH_FIELD_RULES.password}
            label="Password"
            icon={LockSimpleIcon}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          <FieldError message={errorMessage} align="center" />
          <Column gap="sm" style={styles.actions}>
            <Button label="Sign in" loading={isSubmitting} onPress={submit} />
            <Button
              label="Forgot password?"
              variant="text"
              onPress={() => openWithAccount('/forgot-password')}
            />
          </Column>
        </Column>
      </Column>
      <Column>
        <Text variant="secondary" color="muted" align="center">
          New here? Ask your office administrator.
        </Text>
        <Button
          label="I have an invitation"
          variant="text"
          size="small"
          onPress={() => openWithAccount('/invitation')}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actions: { paddingTop: spacing.sm },
});
