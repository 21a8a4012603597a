import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import type { ReactElement } from 'react';

import { Row } from '@/ui/Flex';

import { CallControl } from '../active/CallControl';

interface CallWaitingActionsProps {
  disabled: boolean;
  onAnswer: (endCurrent: boolean) => void;
  onDecline: () => void;
}

export function CallWaitingActions({
  disabled,
  onAnswer,
  onDecline,
}: CallWaitingActionsProps): ReactElement {
  return (
    <Row align="flex-start">
      <CallControl
        icon={PhoneXIcon}
        label="End and answer"
        disabled={disabled}
        onPress={() => onAnswer(true)}
      />
      <CallControl
        icon={PhoneDisconnectIcon}
        label="Decline"
        variant="solid"
        tone="danger"
        disabled={disabled}
        onPress={onDecline}
      />
      <CallControl
        icon={PauseIcon}
        label="Hold and answer"
        variant="solid"
        tone="success"
        disabled={disabled}
        onPress={() => onAnswer(false)}
      />
    </Row>
  );
}
