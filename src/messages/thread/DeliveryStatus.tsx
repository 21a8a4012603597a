import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';

import { api } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { useApiMutation } from '@/api/useApiMutation';
import { formatTimeOrDay } from '@/format/time';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { cacheMessage } from '../messageQueries';
import { retryEntry } from '../outbox/outbox';
import type { Message } from '../types';
import type { Bubble } from './bubbles';

interface DeliveryStatusProps {
  bubble: Bubble;
  canRetry: boolean;
}

function FailureStatus({ bubble: { entry, message }, canRetry }: DeliveryStatusProps) {
  const resubmission = useApiMutation({
    mutationFn: ({ threadId, id }: Message) =>
      api.post('/threads/{id}/messages/{message_id}/retry', {
        path: { id: threadId, message_id: id },
      }),
    onSuccess: cacheMessage,
  });

  function retrySend() {
    if (entry) retryEntry(entry.id);
    if (message) resubmission.mutate(message);
  }

  return (
    <Column align="flex-end">
      <Row gap="md">
        <Row role="alert" gap="xs">
          <Icon icon={WarningCircleIcon} size={16} color="danger" weight="fill" />
          <Text variant="secondaryStrong" color="danger">
            Not sent
          </Text>
        </Row>
        {canRetry && (
          <Button
            label="Retry"
            icon={ArrowClockwiseIcon}
            variant="outline"
            size="small"
            loading={resubmission.isPending}
            onPress={retrySend}
          />
        )}
      </Row>
      {entry?.failure?.isRefused && (
        <Text variant="caption" color="muted" align="right">
          {entry.failure.message}
        </Text>
      )}
    </Column>
  );
}

function describeProgress({ message, status }: Bubble, isOnline: boolean) {
  if (!message || status === 'sending') {
    const text = isOnline || message ? 'Sending…' : 'Sends when you reconnect';
    return { icon: ClockIcon, color: 'muted', text } as const;
  }
  const time = formatTimeOrDay(message.statusChangedAt).replace('Yesterday', 'yesterday');
  return status === 'delivered'
    ? ({ icon: ChecksIcon, color: 'accent', text: `Delivered ${time}` } as const)
    : ({ icon: CheckIcon, color: 'muted', text: `Sent ${time}` } as const);
}

export function DeliveryStatus(props: DeliveryStatusProps): ReactElement {
  const isOnline = useIsOnline();
  if (props.bubble.status === 'failed') return <FailureStatus {...props} />;
  const { icon, color, text } = describeProgress(props.bubble, isOnline);
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color={color} weight="bold" />
      <Text variant="caption" color="muted" tabular>
        {text}
      </Text>
    </Row>
  );
}
