import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactElement } from 'react';

import { useApiMutation } from '@/api/useApiMutation';
import { PlayButton } from '@/audio/PlayButton';
import { TrackDetails } from '@/audio/TrackDetails';
import { usePlayback } from '@/audio/usePlayback';
import { formatTimer } from '@/format/duration';
import { formatDay } from '@/format/time';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { confirmAction } from '@/ui/dialog';
import { Column, Row } from '@/ui/Flex';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';

import { deleteGreeting, getGreetingTrack, type Greeting } from './queries';

interface GreetingRowProps {
  greeting: Greeting;
  isActivating: boolean;
  onOpen: () => void;
  onSetActive: () => void;
}

export function GreetingRow(props: GreetingRowProps): ReactElement {
  const { greeting, isActivating, onOpen, onSetActive } = props;
  const { id, name, active, isDefault, rules } = greeting;
  const playback = usePlayback(getGreetingTrack(greeting));
  const deletion = useApiMutation({
    mutationFn: deleteGreeting,
    successMessage: 'Greeting deleted',
  });
  const uses = isDefault ? [{ id: 'default', name: 'Default' }, ...rules] : rules;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: "The recording can't be restored.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <MenuRow
      label={name}
      leading={<PlayButton playback={playback} subject={name} />}
      description={
        <Column gap="xs">
          <TrackDetails
            playback={playback}
            details={[formatTimer(greeting.durationSec), formatDay(greeting.createdAt)]}
          />
          {active && (
            <Row gap="xs" wrap>
              {uses.map((use) => (
                <Chip key={use.id} label={`Active · ${use.name}`} tone="success" icon={CheckIcon} />
              ))}
            </Row>
          )}
        </Column>
      }
      trailing={
        <>
          {!active && (
            <Button
              label="Set active"
              aria-label={`Set active, ${name}`}
              variant="neutral"
              size="small"
              loading={isActivating}
              onPress={onSetActive}
            />
          )}
          <IconButton
            icon={TrashIcon}
            label={`Delete ${name}`}
            variant="plain"
            tone={active ? undefined : 'danger'}
            weight={active ? 'regular' : 'fill'}
            disabled={active || deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }
      onPress={onOpen}
    />
  );
}
