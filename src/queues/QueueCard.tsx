import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Column, Row } from '@/ui/Flex';
import { IconCircle } from '@/ui/IconCircle';
import { Switch } from '@/ui/Switch';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useIsCompact } from '@/ui/useIsCompact';

import { useSetSignedIn } from './mutations';
import type { Queue } from './queueList';
import { QueueMetrics } from './QueueMetrics';

interface QueueCardProps {
  queue: Queue;
  isSignedIn: boolean;
}

export function QueueCard({ queue, isSignedIn }: QueueCardProps): ReactElement {
  const isCompact = useIsCompact();
  const { mutate, isPending, variables } = useSetSignedIn(queue.id);
  const isOn = isPending ? variables : isSignedIn;
  const signInText = (
    <Text variant="secondary" color={isOn ? 'text' : 'muted'}>
      {isOn ? 'Signed in' : 'Signed out'}
    </Text>
  );
  return (
    <Card role="group" aria-label={queue.name} padded={false}>
      <Row gap="md" style={styles.header}>
        <IconCircle icon={HeadsetIcon} tone={isOn ? 'accent' : 'neutral'} size={36} />
        <Column flex>
          <Text role="heading" variant="bodyStrong" numberOfLines={2}>
            {queue.name}
          </Text>
          {isCompact && signInText}
        </Column>
        {!isCompact && signInText}
        <Switch
          label={`Signed in to ${queue.name}`}
          value={isOn}
          onValueChange={(value) => mutate(value)}
        />
      </Row>
      <Divider />
      <QueueMetrics queue={queue} isMuted={!isOn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
