import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldErrorProps {
  message?: string;
  align?: keyof typeof JUSTIFICATIONS;
}

const JUSTIFICATIONS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export function FieldError({ message, align = 'left' }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" gap="xs" justify={JUSTIFICATIONS[align]}>
      <Icon icon={WarningCircleIcon} size={16} color="danger" weight="fill" />
      <Text variant="secondaryStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}
