import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { FontScaleLimit } from '@/ui/fontScale';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { type Availability, getAvailability } from './availability';
import { usePresence } from './presenceStore';

export function AvailabilityCard({ userId }: { userId: string | null }): ReactElement | null {
  const presence = usePresence(userId);
  if (!presence) return null;
  return (
    <Card padded={false}>
      <FontScaleLimit value={1.4}>
        <Row wrap justify="space-evenly" gap="sm" style={styles.row}>
          {getAvailability(presence.state).map((availability) => (
            <AvailabilityItem key={availability.channel} {...availability} />
          ))}
        </Row>
      </FontScaleLimit>
    </Card>
  );
}

function AvailabilityItem({ channel, isAvailable }: Availability): ReactElement {
  const label = isAvailable ? 'Free now' : 'Not now';
  const color = isAvailable ? 'success' : 'muted';
  return (
    <Column accessible role="group" aria-label={`${channel}: ${label}`} align="center" gap="xxs">
      <Text variant="secondary" color="muted">
        {channel}
      </Text>
      <Row gap="xs">
        <Icon
          icon={isAvailable ? CheckCircleIcon : ClockIcon}
          size={16}
          color={color}
          weight="fill"
        />
        <Text variant="control" color={color}>
          {label}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
