import { DotsNineIcon } from 'phosphor-react-native/src/icons/DotsNine';
import { MicrophoneSlashIcon } from 'phosphor-react-native/src/icons/MicrophoneSlash';
import type { ReactElement } from 'react';

import { setMuted } from '../actions/controlCall';
import { type Call, useCallStore } from '../state/callStore';
import { AudioRouteControl } from './AudioRouteControl';
import { CallControl } from './CallControl';
import { canSendDtmf } from './callAbilities';

export interface AudioControlsProps {
  call: Call;
  isKeypadOpen: boolean;
  onToggleKeypad: () => void;
}

/** Mute, Speaker and Keypad. */
export function AudioControls({
  call,
  isKeypadOpen,
  onToggleKeypad,
}: AudioControlsProps): ReactElement {
  const isMuted = useCallStore((state) => state.isMuted);
  return (
    <>
      <CallControl
        icon={MicrophoneSlashIcon}
        label="Mute"
        selected={isMuted}
        onPress={() => setMuted(!isMuted)}
      />
      <AudioRouteControl />
      <CallControl
        icon={DotsNineIcon}
        weight="bold"
        label="Keypad"
        selected={isKeypadOpen}
        disabled={!canSendDtmf(call)}
        onPress={onToggleKeypad}
      />
    </>
  );
}
