import { BuildingOfficeIcon } from 'phosphor-react-native/src/icons/BuildingOffice';
import { HeadsetIcon } from 'phosphor-react-native/src/icons/Headset';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { Row } from '@/ui/Flex';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import type { CallStatus } from '../callStatus';
import { CallStatusText } from '../CallStatusText';
import { describeLine } from '../describeLine';
import type { Call } from '../state/callStore';

/** The business line or queue of `call`, followed by its number or by `status`. */
export function CallSubtitle({ call, status }: { call: Call; status?: CallStatus }): ReactElement {
  const { region } = useCurrentUser().company;
  const line = describeLine(call);
  const number = line && formatPhoneNumber(call.callerIdUsed, region);
  return (
    <Row gap="xs" justify="center">
      <Icon
        icon={call.queueName ? HeadsetIcon : BuildingOfficeIcon}
        size={14}
        color="muted"
        weight="fill"
      />
      <Text variant="secondary" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        <Text variant="secondaryStrong" color="text">
          {line ?? 'Office call'}
        </Text>
        {status || number ? ' · ' : ''}
        {status ? <CallStatusText status={status} variant="secondaryStrong" /> : number}
      </Text>
    </Row>
  );
}
