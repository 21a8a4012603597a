import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CoffeeIcon } from 'phosphor-react-native/src/icons/Coffee';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconComponent } from '@/ui/Icon';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

const REASON_ICONS = new Map<string, IconComponent>([
  ['Break', CoffeeIcon],
  ['Lunch', ForkKnifeIcon],
  ['Meeting', UsersIcon],
  ['Training', GraduationCapIcon],
  ['Admin work', ClipboardTextIcon],
]);

/** The server sets reasons of its own, such as "Missed calls". */
export function getReasonIcon(reason: string): IconComponent {
  return REASON_ICONS.get(reason) ?? MinusCircleIcon;
}

interface ReasonSheetProps {
  isOpen: boolean;
  selectedReason: string | null;
  onSelect: (reason: string) => void;
  onClose: () => void;
}

export function ReasonSheet({
  selectedReason,
  onSelect,
  ...props
}: ReasonSheetProps): ReactElement {
  return (
    <Sheet
      title="Why are you not ready?"
      subtitle="Queue calls pause until you choose Ready."
      padded={false}
      {...props}
    >
      <View role="radiogroup" aria-label="Reason">
        {[...REASON_ICONS].map(([reason, icon]) => (
          <SelectRow
            key={reason}
            title={reason}
            icon={icon}
            selected={reason === selectedReason}
            onPress={() => onSelect(reason)}
          />
        ))}
      </View>
    </Sheet>
  );
}
