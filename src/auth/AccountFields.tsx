import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/ui/FormTextField';

import { type Account, AUTH_FIELD_RULES } from './forms';

/** The company domain and user ID of the enclosing FormProvider. */
export function AccountFields({ onSubmitEditing }: { onSubmitEditing: () => void }) {
  const { control, setFocus } = useFormContext<Account>();
  return (
    <>
      <FormTextField
        control={control}
        name="domain"
        rules={AUTH_FIELD_RULES.domain}
        label="Company domain"
        icon={BuildingsIcon}
        placeholder="yourcompany.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('userId')}
      />
      <FormTextField
        control={control}
        name="userId"
        rules={AUTH_FIELD_RULES.userId}
        label="User ID"
        icon={UserIcon}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitEditing}
      />
    </>
  );
}
