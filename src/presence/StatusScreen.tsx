import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/Flex';
import { FormTextField } from '@/ui/FormTextField';
import { Page } from '@/ui/Page';
import { QueryState } from '@/ui/QueryState';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { saveStatus, type Status, useStatus } from './status';
import { StatusOptions } from './StatusOptions';

const TITLE = 'My status';
const SUGGESTED_NOTES = ['In a meeting', 'Back after lunch', 'Working from home'];

export function StatusScreen(): ReactElement {
  const query = useStatus();
  if (query.data) return <StatusForm status={query.data} />;
  return (
    <Page title={TITLE} scroll={false}>
      <QueryState query={query}>{null}</QueryState>
    </Page>
  );
}

function StatusForm({ status }: { status: Status }): ReactElement {
  const form = useForm({
    values: { state: status.state, note: status.note ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.formState.isDirty);
  const mutation = useApiMutation({
    mutationFn: saveStatus,
    form,
    onSuccess() {
      allowLeave();
      closeScreen();
    },
  });
  const submit = form.handleSubmit((values) => mutation.mutate(values));
  const setNote = (note: string) => form.setValue('note', note, { shouldDirty: true });

  return (
    <Page
      title={TITLE}
      action={<Button label="Save" size="small" loading={mutation.isPending} onPress={submit} />}
    >
      <View style={styles.options}>
        <Controller
          control={form.control}
          name="state"
          render={({ field }) => <StatusOptions value={field.value} onChange={field.onChange} />}
        />
      </View>
      <Column gap="md">
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="What should co-workers know?"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <Row wrap gap="sm">
          {(form.watch('note') ? [''] : SUGGESTED_NOTES).map((note) => (
            <Button
              key={note}
              label={note || 'Clear note'}
              variant="outline"
              size="small"
              onPress={() => setNote(note)}
            />
          ))}
        </Row>
      </Column>
      <Text variant="secondary" color="muted">
        Your status changes to “On a call” while you talk, then changes back. It never stops a call
        from ringing.
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ options: { marginHorizontal: -spacing.sm } });
