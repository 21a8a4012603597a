import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import type { ReactElement } from 'react';

import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { IconCircle } from '@/ui/IconCircle';
import { Text } from '@/ui/Text';

import { moveToMobile } from '../actions/controlCall';
import { endCall } from '../actions/endCall';
import type { Call } from '../state/callStore';
import { usePendingAction } from '../usePendingAction';
import { isEstablished } from './callAbilities';
import { ControlPanel } from './ControlPanel';

/** The controls of a call whose audio is on the desk phone or on another mobile. */
export function OtherDeviceControls({ call }: { call: Call }): ReactElement {
  const { isPending, runAction } = usePendingAction();
  const isOnDesk = call.deviceType === 'desk';
  return (
    <ControlPanel>
      <Row gap="md">
        <IconCircle icon={isOnDesk ? DesktopIcon : DeviceMobileIcon} tone="accent" size={48} />
        <Column flex gap="xxs">
          <Text variant="bodyStrong">
            {isOnDesk ? 'On your desk phone' : 'On your other phone'}
          </Text>
          <Text variant="secondary" color="muted">
            Bring it here at any time. Nobody hears a break.
          </Text>
        </Column>
      </Row>
      <Row gap="md">
        <Button
          flex
          haptic
          label="Move to mobile"
          icon={DeviceMobileIcon}
          loading={isPending}
          disabled={!isEstablished(call)}
          onPress={() => runAction(() => moveToMobile(call.id))}
        />
        <IconButton
          haptic
          icon={PhoneDisconnectIcon}
          label="End"
          variant="solid"
          tone="danger"
          size={48}
          onPress={() => endCall(call)}
        />
      </Row>
    </ControlPanel>
  );
}
