import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { FontScaleLimit, useHasLargeText } from '@/ui/fontScale';
import { FADE_TIMING } from '@/ui/motion';
import { Text } from '@/ui/Text';
import { createStyles, spacing } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { answerCall } from '../actions/answerCall';
import { declineCall } from '../actions/endCall';
import { describeLine } from '../describeLine';
import type { Call } from '../state/callStore';
import { useCallParty } from '../useCallParty';
import { useHasLiveCall } from '../useHasLiveCall';
import { usePendingAction } from '../usePendingAction';
import { CallWaitingActions } from './CallWaitingActions';

export function IncomingCallCard({ call }: { call: Call }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;
  const { title, name, detail } = useCallParty(call);
  const isWaiting = useHasLiveCall();
  const { isPending, runAction } = usePendingAction();
  const hasLargeText = useHasLargeText();
  const heading = isWaiting ? 'Call waiting' : 'Incoming call';
  const line = describeLine(call);
  useAnnouncement(`${heading} from ${title}`);

  const handleDecline = () => void declineCall(call.id);
  const handleAnswer = (endCurrent: boolean) =>
    runAction(() => answerCall(call.id, { endCurrent }));

  return (
    <Animated.View entering={FadeIn.duration(FADE_TIMING.duration)} style={[styles.host, { top }]}>
      <Card role="dialog" aria-label={heading} style={styles.card}>
        <Row gap="md">
          {!hasLargeText && <Avatar name={name} size={48} ringTone="success" />}
          <FontScaleLimit value={1.5}>
            <Column flex>
              <Text variant="secondaryStrong" color="success" numberOfLines={1}>
                {line ? `${heading} · ${line}` : heading}
              </Text>
              <Text variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {detail ? (
                <Text variant="secondary" color="muted" numberOfLines={1}>
                  {detail}
                </Text>
              ) : null}
            </Column>
          </FontScaleLimit>
        </Row>
        {isWaiting ? (
          <CallWaitingActions
            disabled={isPending}
            onAnswer={handleAnswer}
            onDecline={handleDecline}
          />
        ) : (
          <Row gap="md">
            <Button
              flex
              haptic
              label="Decline"
              tone="danger"
              icon={PhoneDisconnectIcon}
              onPress={handleDecline}
            />
            <Button
              flex
              haptic
              label="Answer"
              tone="success"
              icon={PhoneIcon}
              loading={isPending}
              onPress={() => handleAnswer(false)}
            />
          </Row>
        )}
      </Card>
    </Animated.View>
  );
}

const useStyles = createStyles((theme) => ({
  host: { position: 'absolute', left: spacing.md, right: spacing.md },
  card: { gap: spacing.lg, borderColor: theme.colors.inactive },
}));
