import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/ui/IconCircle';
import { SelectRow } from '@/ui/SelectRow';

import { PRESENCE_APPEARANCE } from './presenceAppearance';
import type { Status } from './status';

const OPTIONS = [
  { state: 'available', icon: CheckCircleIcon, description: 'Free for calls and meetings' },
  { state: 'busy', icon: MinusCircleIcon, description: 'Messages are best for now' },
  { state: 'away', icon: ClockIcon, description: 'May take a while to reply' },
] as const;

interface StatusOptionsProps {
  value: Status['state'];
  onChange: (state: Status['state']) => void;
}

export function StatusOptions({ value, onChange }: StatusOptionsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Status">
      {OPTIONS.map(({ state, icon, description }) => (
        <SelectRow
          key={state}
          title={PRESENCE_APPEARANCE[state].label}
          subtitle={description}
          leading={<IconCircle icon={icon} tone={PRESENCE_APPEARANCE[state].tone} />}
          selected={state === value}
          onPress={() => onChange(state)}
        />
      ))}
    </View>
  );
}
