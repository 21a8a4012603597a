import type { ReactElement } from 'react';

import type { IconComponent } from '@/ui/Icon';
import { IconCircle } from '@/ui/IconCircle';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import type { Tone } from '@/ui/theme';

export interface SheetOption {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  tone?: Tone;
  onPress: () => void;
}

interface OptionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** False entries are left out. */
  options: (SheetOption | false)[];
}

/** A menu that closes when an option is chosen. */
export function OptionSheet({ options, ...sheetProps }: OptionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} padded={false}>
      {options
        .filter((option) => option !== false)
        .map(({ icon, tone = 'accent', onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            leading={<IconCircle icon={icon} tone={tone} />}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
