import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api/useApiMutation';
import { GreetingNameField } from '@/audio/GreetingNameField';
import { Button } from '@/ui/Button';
import { Page } from '@/ui/Page';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { renameGreeting, useGreetings } from './queries';

export function RenameGreetingScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const greeting = useGreetings().data?.find((item) => item.id === id);
  const form = useForm({ defaultValues: { name: greeting?.name ?? '' } });
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const renaming = useApiMutation({
    mutationFn: (name: string) => renameGreeting(id, name),
    form,
    onSuccess() {
      allowLeave();
      closeScreen();
    },
  });
  const submit = form.handleSubmit(({ name }) => renaming.mutate(name));

  return (
    <Page
      title="Rename greeting"
      action={<Button label="Save" size="small" loading={renaming.isPending} onPress={submit} />}
    >
      <GreetingNameField control={form.control} onSubmit={submit} />
    </Page>
  );
}
