import { router } from 'expo-router';
import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { formatEmail } from '@/format/email';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { Chip } from '@/ui/Chip';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { Page } from '@/ui/Page';
import { spacing } from '@/ui/theme';

import { ProfileHeader } from './ProfileHeader';
import { getCityName } from './timeZones';

export function ProfileScreen(): ReactElement {
  const { userId, email, mfaEnabled, timeZone, numbers, company } = useCurrentUser();
  const callerIds = numbers.filter(({ allowsVoice }) => allowsVoice);
  return (
    <Page title="Profile">
      <ProfileHeader />
      <MenuGroup footer="Your answering rules follow this time zone.">
        <MenuRow
          icon={GlobeIcon}
          label="Time zone"
          value={getCityName(timeZone)}
          onPress={() => router.push('/settings/time-zone')}
        />
      </MenuGroup>
      <MenuGroup
        title="Account"
        dividerInset={spacing.lg}
        footer="Your office administrator can change these details."
      >
        <MenuRow overline="Company" label={company.name} />
        <MenuRow overline="User ID" label={userId} />
        <MenuRow overline="Email" label={formatEmail(email)} />
        <MenuRow overline="Sign-in code by email" label={mfaEnabled ? 'On' : 'Off'} />
      </MenuGroup>
      {callerIds.length > 0 && (
        <MenuGroup title="Numbers I can call from" dividerInset={spacing.lg}>
          {callerIds.map(({ e164, label, isPrimary }) => (
            <MenuRow
              key={e164}
              overline={label}
              label={formatPhoneNumber(e164, company.region)}
              labelAccessory={isPrimary && <Chip label="Primary" />}
            />
          ))}
        </MenuGroup>
      )}
    </Page>
  );
}
