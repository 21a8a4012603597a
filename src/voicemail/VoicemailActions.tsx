import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import { useIsOnline } from '@/api/connectivity';
import { pausePlayback } from '@/audio/playback';
import { useStartCall } from '@/calls/useStartCall';
import { ActionTile } from '@/ui/ActionTile';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Flex';
import { useCloseScreen } from '@/ui/useCloseScreen';

import { listActions, MARK_READ, runAction, type VoicemailAction } from './actions';
import type { Voicemail } from './queries';

/** The actions of an open voicemail, which it also marks as read. */
export function VoicemailActions({ voicemail }: { voicemail: Voicemail }): ReactElement {
  const { id, read, folder, from } = voicemail;
  const { startCall, isStarting } = useStartCall();
  const [isPending, setIsPending] = useState(false);
  const isOnline = useIsOnline();
  const closeScreen = useCloseScreen();
  const shouldMarkRead = useRef(true);

  useEffect(() => {
    if (read || !isOnline || !shouldMarkRead.current) return;
    shouldMarkRead.current = false;
    void runAction(MARK_READ, id);
  }, [id, read, isOnline]);

  async function runAndLeave(action: VoicemailAction): Promise<void> {
    // Otherwise the effect would undo Mark unread.
    shouldMarkRead.current = false;
    setIsPending(true);
    if (await runAction(action, id)) closeScreen();
    else setIsPending(false);
  }

  function callBack(): void {
    pausePlayback();
    void startCall(from);
  }

  return (
    <>
      {from ? (
        <Button
          label="Call back"
          tone="success"
          icon={PhoneIcon}
          haptic
          loading={isStarting}
          onPress={callBack}
        />
      ) : null}
      <Row gap="sm">
        {listActions({ folder, read: true }).map((action) => (
          <ActionTile
            key={action.label}
            label={action.label}
            icon={action.icon}
            variant="outline"
            tone={action.tone === 'danger' ? 'danger' : undefined}
            disabled={isPending}
            onPress={() => runAndLeave(action)}
          />
        ))}
      </Row>
    </>
  );
}
