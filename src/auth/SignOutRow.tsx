import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';

import { MenuRow } from '@/ui/MenuRow';

import { useSignOut } from './useSignOut';

export function SignOutRow() {
  const { signOut, isSigningOut } = useSignOut();
  return (
    <MenuRow
      label={isSigningOut ? 'Signing out…' : 'Sign out'}
      icon={SignOutIcon}
      tone="danger"
      chevron={false}
      disabled={isSigningOut}
      onPress={signOut}
    />
  );
}
