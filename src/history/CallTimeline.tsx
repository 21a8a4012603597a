import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PhoneCallIcon } from 'phosphor-react-native/src/icons/PhoneCall';
import { PhoneDisconnectIcon } from 'phosphor-react-native/src/icons/PhoneDisconnect';
import { PhoneOutgoingIcon } from 'phosphor-react-native/src/icons/PhoneOutgoing';
import { PhoneTransferIcon } from 'phosphor-react-native/src/icons/PhoneTransfer';
import { PhoneXIcon } from 'phosphor-react-native/src/icons/PhoneX';
import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { VoicemailIcon } from 'phosphor-react-native/src/icons/Voicemail';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDeviceId } from '@/auth/sessionStore';
import { formatTime } from '@/format/time';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Flex';
import { useHasLargeText } from '@/ui/fontScale';
import type { IconComponent } from '@/ui/Icon';
import { IconCircle } from '@/ui/IconCircle';
import { RowDescription } from '@/ui/RowDescription';
import { Text } from '@/ui/Text';
import { createStyles, spacing, type Tone } from '@/ui/theme';

import type { CallRecordDetail } from './queries';

type TimelineEntry = CallRecordDetail['timeline'][number];

const MARKERS: Record<TimelineEntry['kind'], { icon: IconComponent; tone?: Tone }> = {
  dialed: { icon: PhoneOutgoingIcon },
  rule: { icon: SignpostIcon },
  rang: { icon: BellIcon },
  answered: { icon: PhoneCallIcon, tone: 'success' },
  forwarded: { icon: ArrowBendUpRightIcon, tone: 'accent' },
  moved: { icon: ArrowsLeftRightIcon, tone: 'accent' },
  transferred: { icon: PhoneTransferIcon, tone: 'accent' },
  partyAdded: { icon: UserPlusIcon, tone: 'secondary' },
  partyLeft: { icon: UserMinusIcon },
  voicemail: { icon: VoicemailIcon, tone: 'warning' },
  missed: { icon: PhoneXIcon, tone: 'danger' },
  ended: { icon: PhoneDisconnectIcon },
};

function getTitle({ kind, deviceId, title }: TimelineEntry): string {
  return kind === 'answered' && deviceId === getDeviceId() ? 'Answered on this phone' : title;
}

export function CallTimeline({ entries }: { entries: TimelineEntry[] }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <View role="list" aria-label="Timeline">
        {entries.map((entry, index) => {
          const isLast = index === entries.length - 1;
          return (
            <Row key={index} role="listitem" accessible gap="md" align="stretch">
              <Column align="center">
                <IconCircle {...MARKERS[entry.kind]} size={32} />
                {!isLast && <View style={styles.connector} />}
              </Column>
              <Column flex justify="center" style={[styles.text, !isLast && styles.spaced]}>
                <Row wrap={hasLargeText} justify="space-between" style={styles.titleLine}>
                  <Text variant="rowTitle">{getTitle(entry)}</Text>
                  <Text variant="caption" color="muted" tabular style={styles.time}>
                    {formatTime(entry.at)}
                  </Text>
                </Row>
                <RowDescription>{entry.detail}</RowDescription>
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles((theme) => ({
  connector: { flex: 1, width: 2, backgroundColor: theme.colors.border },
  text: { minHeight: 32 },
  spaced: { marginBottom: spacing.lg },
  titleLine: { columnGap: spacing.sm },
  time: { flexShrink: 0 },
}));
