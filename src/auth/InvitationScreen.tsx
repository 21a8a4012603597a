import { HandWavingIcon } from 'phosphor-react-native/src/icons/HandWaving';

import { AuthStep } from './AuthStep';
import { SetPasswordForm } from './SetPasswordForm';

export function InvitationScreen() {
  return (
    <AuthStep
      icon={HandWavingIcon}
      title="Welcome to Deskline"
      description="Enter the details from your invitation email, and choose a password."
    >
      <SetPasswordForm showsAccountFields />
    </AuthStep>
  );
}
