import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from './IconButton';

export const FLOATING_BUTTON_SIZE = 60;

export function FloatingButton(
  props: Pick<IconButtonProps, 'icon' | 'label' | 'onPress' | 'weight'>,
): ReactElement {
  return <IconButton variant="solid" weight="bold" size={FLOATING_BUTTON_SIZE} haptic {...props} />;
}
