import { BluetoothIcon } from 'phosphor-react-native/src/icons/Bluetooth';
import { HeadphonesIcon } from 'phosphor-react-native/src/icons/Headphones';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { type ReactElement, useState } from 'react';

import { getAdapters } from '@/device/adapters';
import type { AudioRoute } from '@/device/calls/types';
import { Column } from '@/ui/Flex';
import { SelectRow } from '@/ui/SelectRow';
import { Sheet } from '@/ui/Sheet';

import { useCallStore } from '../state/callStore';
import { CallControl } from './CallControl';

const HEADSETS = {
  bluetooth: { icon: BluetoothIcon, label: 'Bluetooth' },
  wired: { icon: HeadphonesIcon, label: 'Headset' },
};

/** A Speaker toggle, which becomes a choice of outputs while a headset is connected. */
export function AudioRouteControl(): ReactElement {
  const { isSpeakerOn, headset } = useCallStore((state) => state.audioRoute);
  if (headset) return <OutputPicker headset={headset} isSpeakerOn={isSpeakerOn} />;
  return (
    <CallControl
      icon={SpeakerHighIcon}
      label="Speaker"
      selected={isSpeakerOn}
      onPress={() => getAdapters().audioRoute.setSpeakerOn(!isSpeakerOn)}
    />
  );
}

interface OutputPickerProps {
  headset: NonNullable<AudioRoute['headset']>;
  isSpeakerOn: boolean;
}

function OutputPicker({ headset, isSpeakerOn }: OutputPickerProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOutput(isSpeaker: boolean): void {
    getAdapters().audioRoute.setSpeakerOn(isSpeaker);
    setIsSheetOpen(false);
  }

  const { icon, label } = HEADSETS[headset.kind];
  const outputLabel = isSpeakerOn ? 'Speaker' : label;
  return (
    <>
      <CallControl
        icon={isSpeakerOn ? SpeakerHighIcon : icon}
        label={`Audio output, ${outputLabel}`}
        caption={outputLabel}
        variant="solid"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Audio output"
        padded={false}
      >
        <Column role="radiogroup" aria-label="Outputs">
          <SelectRow
            icon={icon}
            title={headset.name || label}
            selected={!isSpeakerOn}
            onPress={() => selectOutput(false)}
          />
          <SelectRow
            icon={SpeakerHighIcon}
            title="Speaker"
            selected={isSpeakerOn}
            onPress={() => selectOutput(true)}
          />
        </Column>
      </Sheet>
    </>
  );
}
