import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { cancelTransfer, completeTransfer } from '../actions/controlCall';
import type { Call } from '../state/callStore';
import { useCallParty } from '../useCallParty';
import { usePendingAction } from '../usePendingAction';
import { AudioControls, type AudioControlsProps } from './AudioControls';
import { ControlPanel } from './ControlPanel';

/** The controls of the consult `call` in an attended transfer of `heldCall`. */
export function TransferControls({
  heldCall,
  ...audioProps
}: AudioControlsProps & { heldCall: Call }): ReactElement {
  const heldParty = useCallParty(heldCall);
  const consultParty = useCallParty(audioProps.call);
  const { isPending, runAction } = usePendingAction();

  return (
    <ControlPanel>
      <Row align="flex-start" style={styles.audioControls}>
        <AudioControls {...audioProps} />
      </Row>
      <Column gap="md">
        {!audioProps.isKeypadOpen && (
          <Text variant="secondary" color="muted" align="center">
            {`Complete connects ${heldParty.shortTitle} to ${consultParty.shortTitle} and ends your call.`}
          </Text>
        )}
        <Row gap="md">
          <Button
            flex
            haptic
            label="Cancel"
            variant="neutral"
            disabled={isPending}
            onPress={() => runAction(() => cancelTransfer(heldCall.id))}
          />
          <Button
            flex
            haptic
            label="Complete"
            icon={CheckIcon}
            iconWeight="bold"
            disabled={isPending}
            onPress={() => runAction(() => completeTransfer(heldCall.id))}
          />
        </Row>
      </Column>
    </ControlPanel>
  );
}

const styles = StyleSheet.create({ audioControls: { paddingHorizontal: spacing.xxxl } });
