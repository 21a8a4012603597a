import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { useApiMutation } from '@/api/useApiMutation';
import { ContactPicker, type PickerTarget } from '@/contacts/ContactPicker';
import { getFirstName } from '@/format/name';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { showToast } from '@/ui/toast';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { MAX_TITLE_LENGTH, openChat, useShowThread } from './openThread';

const MAX_MEMBER_COUNT = 50;

function DirectChatRedirect({ userId }: { userId: string }): ReactElement {
  const onSuccess = useShowThread();
  const { mutate, error } = useMutation({ mutationFn: (id: string) => openChat([id]), onSuccess });
  useEffect(() => mutate(userId), [mutate, userId]);
  const refetch = () => mutate(userId);
  return (
    <Page title="Chat" scroll={false}>
      <QueryState query={{ data: undefined, error, refetch }}>{null}</QueryState>
    </Page>
  );
}

function MemberPicker(): ReactElement {
  const [members, setMembers] = useState<PickerTarget[]>([]);
  const [titleText, setTitleText] = useState('');
  const memberIds = members.map(({ key }) => key);
  const isGroup = members.length > 1;
  const title = (isGroup && titleText.trim()) || undefined;
  const allowLeave = useDiscardGuard(title !== undefined);
  const showThread = useShowThread();
  const opening = useApiMutation({
    mutationFn: () => openChat(memberIds, title),
    onSuccess(thread) {
      allowLeave();
      showThread(thread);
    },
  });

  function toggleMember(target: PickerTarget) {
    if (memberIds.includes(target.key)) setMembers(members.filter(({ key }) => key !== target.key));
    else if (members.length + 1 < MAX_MEMBER_COUNT) setMembers([...members, target]);
    else showToast({ message: `A group can have up to ${MAX_MEMBER_COUNT} people.` });
  }

  return (
    <Page
      title="New chat"
      subtitle={members.map(({ name }) => getFirstName(name ?? '')).join(', ')}
      action={
        members.length > 0 && (
          <Text variant="secondary" color="muted">{`${members.length} selected`}</Text>
        )
      }
      backIcon="close"
      scroll={false}
      footer={
        <>
          {isGroup && (
            <TextField
              label="Group name (optional)"
              value={titleText}
              onChangeText={setTitleText}
              maxLength={MAX_TITLE_LENGTH}
            />
          )}
          <Button
            label={isGroup ? 'Start group chat' : 'Start chat'}
            disabled={members.length === 0}
            loading={opening.isPending}
            onPress={() => opening.mutate()}
          />
        </>
      }
    >
      <ContactPicker scope="coworkers" multiple selectedKeys={memberIds} onSelect={toggleMember} />
    </Page>
  );
}

export function NewChatScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  return userId ? <DirectChatRedirect userId={userId} /> : <MemberPicker />;
}
