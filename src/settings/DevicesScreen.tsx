import { useQuery } from '@tanstack/react-query';
import { DesktopIcon } from 'phosphor-react-native/src/icons/Desktop';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import type { ReactElement } from 'react';

import { api } from '@/api/client';
import { OfflineNotice } from '@/api/OfflineNotice';
import type { Schemas } from '@/api/types';
import { useApiMutation } from '@/api/useApiMutation';
import { formatTimeOrDay } from '@/format/time';
import { Button } from '@/ui/Button';
import { CardSkeleton } from '@/ui/CardSkeleton';
import { confirmAction } from '@/ui/dialog';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { ScrollArea } from '@/ui/ScrollArea';

type Device = Schemas['DeviceSchema'];

const DEVICES_KEY = ['devices'];

export function DevicesScreen(): ReactElement {
  const query = useQuery({
    queryKey: DEVICES_KEY,
    queryFn: ({ signal }) => api.get('/devices', { signal }),
    staleTime: 0,
  });
  const devices = query.data?.items ?? [];
  const mobiles = devices
    .filter(({ type }) => type === 'mobile')
    .sort((first, second) => Number(second.isCurrent) - Number(first.isCurrent));
  const deskPhones = devices.filter(({ type }) => type === 'desk');

  return (
    <Page title="My devices" scroll={false}>
      <QueryState query={query} loading={<CardSkeleton />}>
        <ScrollArea>
          <OfflineNotice subject="devices" updatedAt={query.dataUpdatedAt} />
          <MenuGroup
            title="Mobile phones"
            footer="Lost a phone? Sign it out to stop its calls and messages."
          >
            {mobiles.map((device) => (
              <MobileRow key={device.id} device={device} />
            ))}
          </MenuGroup>
          {deskPhones.length > 0 && (
            <MenuGroup title="Desk phones" footer="Your office administrator sets these up.">
              {deskPhones.map(({ id, label, registered }) => (
                <MenuRow
                  key={id}
                  icon={DesktopIcon}
                  label={label}
                  description={registered ? 'Connected' : 'Not connected'}
                />
              ))}
            </MenuGroup>
          )}
        </ScrollArea>
      </QueryState>
    </Page>
  );
}

function MobileRow({ device }: { device: Device }): ReactElement {
  const { id, label, isCurrent, lastActiveAt } = device;
  const mutation = useApiMutation({
    mutationFn: () => api.delete('/devices/{id}', { path: { id } }),
    invalidates: [DEVICES_KEY],
    successMessage: `${label} is signed out`,
  });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: `Sign out ${label}?`,
      message: 'It will stop getting your calls and messages.',
      confirmLabel: 'Sign out',
      destructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  if (isCurrent) return <MenuRow icon={DeviceMobileIcon} label={label} description="This phone" />;
  return (
    <MenuRow
      icon={DeviceMobileIcon}
      label={label}
      description={lastActiveAt && `Last used: ${formatTimeOrDay(lastActiveAt)}`}
      trailing={
        <Button
          label="Sign out"
          aria-label={`Sign out ${label}`}
          variant="neutral"
          tone="danger"
          size="small"
          loading={mutation.isPending}
          onPress={confirmSignOut}
        />
      }
    />
  );
}
