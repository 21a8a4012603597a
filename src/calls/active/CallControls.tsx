import { router } from 'expo-router';
import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { PhoneTransferIcon } from 'phosphor-react-native/src/icons/PhoneTransfer';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import type { ReactElement } from 'react';

import { Row } from '@/ui/Flex';
import { showToast } from '@/ui/toast';

import { cancelMove, holdCall, moveToDesk, resumeCall } from '../actions/controlCall';
import { endCall } from '../actions/endCall';
import { MAX_PARTY_COUNT } from '../state/selectors';
import { usePendingAction } from '../usePendingAction';
import { AudioControls, type AudioControlsProps } from './AudioControls';
import { canAddParticipant, canTransfer, isEstablished } from './callAbilities';
import { CallControl } from './CallControl';
import { ControlPanel } from './ControlPanel';

export function CallControls(props: AudioControlsProps): ReactElement {
  const { call, isKeypadOpen } = props;
  const { runAction } = usePendingAction();
  const isHeld = call.state === 'held';
  const isMoving = call.movingTo === 'desk';

  function openAddPicker(): void {
    if (call.participants.length < MAX_PARTY_COUNT) return router.push('/call/add');
    const message = `A conference holds up to ${MAX_PARTY_COUNT} parties. Remove someone first.`;
    showToast({ message, tone: 'warning' });
  }

  const endControl = (
    <CallControl
      icon={PhoneDisconnectIcon}
      label="End"
      variant="solid"
      tone="danger"
      onPress={() => endCall(call)}
    />
  );

  return (
    <ControlPanel>
      <Row align="flex-start">
        <AudioControls {...props} />
        {isKeypadOpen ? (
          endControl
        ) : (
          <CallControl
            icon={PauseIcon}
            label="Hold"
            selected={isHeld}
            disabled={!isEstablished(call)}
            onPress={() => runAction(() => (isHeld ? resumeCall(call.id) : holdCall(call.id)))}
          />
        )}
      </Row>
      {!isKeypadOpen && (
        <Row align="flex-start">
          <CallControl
            icon={PhoneTransferIcon}
            label="Transfer"
            disabled={!canTransfer(call)}
            onPress={() => router.push('/call/transfer')}
          />
          <CallControl
            icon={UserPlusIcon}
            label="Add"
            disabled={!canAddParticipant(call)}
            onPress={openAddPicker}
          />
          <CallControl
            icon={DesktopIcon}
            label={isMoving ? 'Cancel move' : 'Move to desk phone'}
            caption={isMoving ? 'Cancel move' : 'Move to desk'}
            variant={isMoving ? 'solid' : 'neutral'}
            disabled={!isEstablished(call)}
            onPress={() => runAction(() => (isMoving ? cancelMove(call.id) : moveToDesk(call.id)))}
          />
          {endControl}
        </Row>
      )}
    </ControlPanel>
  );
}
