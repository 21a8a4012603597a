import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api/useApiMutation';
import { useIdempotencyKey } from '@/api/useIdempotencyKey';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { confirmAction } from '@/ui/dialog';
import { Column } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import type { ContactFormValues } from './contactForm';
import { NumberFields } from './NumberFields';
import { deleteContact, saveContact } from './queries';

interface ContactEditorProps {
  /** Undefined for a new contact. */
  contactId?: string;
  defaultValues: ContactFormValues;
}

/** The server validates the fields, and its errors appear beside them. */
export function ContactEditor({ contactId, defaultValues }: ContactEditorProps): ReactElement {
  const form = useForm({ defaultValues });
  const idempotencyKey = useIdempotencyKey();
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  function closeEditor() {
    allowLeave();
    closeScreen();
  }

  const saveMutation = useApiMutation({
    mutationFn: (values: ContactFormValues) =>
      saveContact(values, { id: contactId, idempotencyKey }),
    form,
    successMessage: 'Contact saved',
    onSuccess: closeEditor,
  });
  const deleteMutation = useApiMutation({
    mutationFn: deleteContact,
    successMessage: 'Contact deleted',
    onSuccess: closeEditor,
  });
  const submit = form.handleSubmit((values) => saveMutation.mutate(values));

  async function confirmDeletion(id: string) {
    const isConfirmed = await confirmAction({
      title: `Delete ${defaultValues.name}?`,
      message: 'Your calls and messages with them stay.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id);
  }

  return (
    <Page
      title={contactId ? 'Edit contact' : 'New contact'}
      action={
        <Button label="Save" size="small" loading={saveMutation.isPending} onPress={submit} />
      }
    >
      <Column align="center" gap="sm">
        <Avatar name={form.watch('name')} size={88} />
        <Text variant="secondary" color="muted" align="center">
          Only you can see your personal contacts.
        </Text>
      </Column>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!defaultValues.name}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('numbers.0.e164')}
      />
      <NumberFields form={form} />
      <FormTextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="Optional"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {contactId && (
        <Button
          label="Delete contact"
          variant="text"
          tone="danger"
          loading={deleteMutation.isPending}
          onPress={() => confirmDeletion(contactId)}
        />
      )}
    </Page>
  );
}
