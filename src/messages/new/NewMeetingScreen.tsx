import { addMinutes } from 'date-fns/addMinutes';
import { isFuture } from 'date-fns/isFuture';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useLocalSearchParams } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useApiMutation } from '@/api/useApiMutation';
import { useCoworker } from '@/contacts/useCoworker';
import { getAdapters } from '@/device/adapters';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { Column } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { MenuGroup } from '@/ui/MenuGroup';
import { MenuRow } from '@/ui/MenuRow';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { requireText } from '@/ui/requireText';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { enqueueMessage } from '../outbox/outbox';
import { MAX_TITLE_LENGTH, openChat, useShowThread } from './openThread';

const MIN_NOTICE_MINUTES = 10;
const TITLE_RULES = requireText('Enter a title.');
const START_RULES = { validate: (date: Date) => isFuture(date) || 'Choose a time in the future.' };

function getDefaultStart(): Date {
  const earliestStart = addMinutes(new Date(), MIN_NOTICE_MINUTES);
  return roundToNearestMinutes(earliestStart, { nearestTo: 30, roundingMethod: 'ceil' });
}

/** Opened with `threadId` from a thread, or with `userId` from a contact. */
export function NewMeetingScreen(): ReactElement {
  const { threadId, userId = '' } = useLocalSearchParams<{ threadId?: string; userId?: string }>();
  const { DateTimeInput } = getAdapters();
  const coworker = useCoworker(userId);
  const form = useForm({ defaultValues: { title: '', startsAt: getDefaultStart() } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'startsAt',
    rules: START_RULES,
  });
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.watch('title') !== '');
  const showThread = useShowThread();
  const invitation = useApiMutation({
    async mutationFn({ title, startsAt }: { title: string; startsAt: Date }) {
      const thread = threadId ? { id: threadId } : await openChat([userId]);
      enqueueMessage(thread.id, {
        meeting: { title: title.trim(), startsAt: startsAt.toISOString() },
      });
      allowLeave();
      if ('kind' in thread) showThread(thread);
      else closeScreen();
    },
  });
  const inputProps = { value: field.value, onChange: field.onChange };

  return (
    <Page
      title="Meeting invite"
      subtitle={coworker && `With ${coworker.name}`}
      backIcon="close"
      footer={
        <Button
          label="Send invite"
          loading={invitation.isPending || invitation.isSuccess}
          onPress={form.handleSubmit((values) => invitation.mutate(values))}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        placeholder="What is it about?"
        maxLength={MAX_TITLE_LENGTH}
      />
      <Column gap="sm">
        <MenuGroup title="When">
          <MenuRow
            icon={CalendarBlankIcon}
            label="Date"
            trailing={
              <DateTimeInput label="Date" mode="date" minimumDate={new Date()} {...inputProps} />
            }
          />
          <MenuRow
            icon={ClockIcon}
            label="Time"
            trailing={<DateTimeInput label="Time" mode="time" {...inputProps} />}
          />
        </MenuGroup>
        <FieldError message={fieldState.error?.message} />
        <Text variant="secondary" color="muted">
          Everyone sees the time in their own time zone.
        </Text>
      </Column>
    </Page>
  );
}
