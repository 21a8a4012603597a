import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useCurrentUser } from '@/auth/currentUser';
import { formatPhoneNumber } from '@/format/phoneNumber';
import { Page } from '@/ui/Page';

import { ContactPicker } from './ContactPicker';

/** Picks the personal contact whose editor opens with `number` added. */
export function AddNumberScreen(): ReactElement {
  const { number = '' } = useLocalSearchParams<{ number?: string }>();
  const { region } = useCurrentUser().company;

  return (
    <Page title="Add to a contact" subtitle={formatPhoneNumber(number, region)} scroll={false}>
      <ContactPicker
        scope="personal"
        onSelect={({ key }) =>
          router.replace({ pathname: '/contacts/[id]', params: { id: key, number } })
        }
      />
    </Page>
  );
}
