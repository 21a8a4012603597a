import { type Href, router } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/auth/currentUser';
import { useStartCall } from '@/calls/useStartCall';
import { isE164 } from '@/contacts/contact';
import { getChatRoute, getTextRoute } from '@/contacts/messagingRoutes';
import { useRemoteParty } from '@/contacts/names';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

import type { CallRecord } from './queries';

function getMessageRoute(remote: string, userId: string | null): Href | null {
  if (userId) return getChatRoute(userId);
  return isE164(remote) ? getTextRoute(remote) : null;
}

export function CallDetailHeader({ record }: { record: CallRecord }): ReactElement {
  const { title, name, detail, userId } = useRemoteParty(record.remote, record.remoteName);
  const messageRoute = getMessageRoute(record.remote, userId);
  const { startCall, isStarting } = useStartCall();
  // The other party knows the line that this call used, so Call back shows it again.
  const callerId = useCurrentUser().businessNumbers.find((number) => number === record.lineNumber);

  return (
    <>
      <Column align="center" gap="md">
        <Avatar name={name} size={88} />
        <Column gap="xs" style={styles.labels}>
          <Text role="heading" variant="title" align="center" selectable>
            {title}
          </Text>
          {name ? (
            <Text variant="callout" color="muted" align="center" selectable>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Column>
      {record.remote ? (
        <Row gap="md">
          <Button
            flex
            haptic
            label="Call back"
            tone="success"
            icon={PhoneIcon}
            loading={isStarting}
            onPress={() => startCall(record.remote, { callerId })}
          />
          {messageRoute && (
            <Button
              flex
              label="Message"
              variant="neutral"
              icon={ChatCircleIcon}
              onPress={() => router.push(messageRoute)}
            />
          )}
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ labels: { alignSelf: 'stretch' } });
