import { router } from 'expo-router';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import type { ReactElement } from 'react';

import { MenuRow } from '@/ui/MenuRow';

import { useGreetings } from './queries';

export function GreetingsMenuRow(): ReactElement {
  const { data: greetings } = useGreetings();
  return (
    <MenuRow
      icon={MicrophoneIcon}
      label="Greetings"
      value={greetings && (greetings.find(({ isDefault }) => isDefault)?.name ?? 'Built-in')}
      onPress={() => router.push('/greetings')}
    />
  );
}
