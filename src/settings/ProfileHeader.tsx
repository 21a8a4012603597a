import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { useCoworker } from '@/contacts/useCoworker';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { PresenceAvatar } from '@/presence/PresenceAvatar';
import { Column, Row } from '@/ui/Flex';
import { Text } from '@/ui/Text';

export function ProfileHeader(): ReactElement {
  const { id, displayName, extension, primaryCallerId, role, company } = useCurrentUser();
  const number = useCoworker(id)?.numbers[0]?.e164 ?? primaryCallerId;
  const details = [
    `Ext. ${extension}`,
    number && formatPhoneNumber(number, company.region),
    role === 'admin' && 'Admin',
  ];
  return (
    <Row gap="lg">
      <PresenceAvatar userId={id} name={displayName} size={72} />
      <Column flex gap="xxs">
        <Text role="heading" variant="title">
          {displayName}
        </Text>
        <Text variant="secondary" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}
