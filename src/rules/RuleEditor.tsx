import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useApiMutation } from '@/api/useApiMutation';
import { useIdempotencyKey } from '@/api/useIdempotencyKey';
import { useCurrentUser } from '@/auth/currentUser';
import { Button } from '@/ui/Button';
import { confirmAction } from '@/ui/dialog';
import { FormTextField } from '@/ui/FormTextField';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { useCloseScreen } from '@/ui/useCloseScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { ActionFields } from './ActionFields';
import { deleteRule, type Rule, saveRule } from './queries';
import { buildRuleRequest, getFormValues, NEW_RULE_VALUES, type RuleFormValues } from './ruleForm';
import { TimeFrameFields } from './TimeFrameFields';

/** Creates a rule when `rule` is undefined. */
export function RuleEditor({ rule }: { rule?: Rule }): ReactElement {
  const { region } = useCurrentUser().company;
  const form = useForm({ defaultValues: rule ? getFormValues(rule, region) : NEW_RULE_VALUES });
  const idempotencyKey = useIdempotencyKey();
  const closeScreen = useCloseScreen();
  const allowLeave = useDiscardGuard(form.formState.isDirty);

  function closeEditor(): void {
    allowLeave();
    closeScreen();
  }

  const saving = useApiMutation({
    mutationFn: (values: RuleFormValues) =>
      saveRule(buildRuleRequest(values, rule?.enabled ?? true), { id: rule?.id, idempotencyKey }),
    form,
    successMessage: 'Rule saved',
    onSuccess: closeEditor,
  });
  const deletion = useApiMutation({
    mutationFn: deleteRule,
    successMessage: 'Rule deleted',
    onSuccess: closeEditor,
  });
  const submit = form.handleSubmit((values) => saving.mutate(values));

  async function confirmDeletion({ id, name }: Rule): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message: 'To keep it for later, turn it off in the list instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <Page
      title={rule ? 'Edit rule' : 'New rule'}
      action={<Button label="Save" size="small" loading={saving.isPending} onPress={submit} />}
    >
      <Section title="Name">
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          hideLabel
          placeholder="For example, Office hours"
          returnKeyType="done"
        />
      </Section>
      <TimeFrameFields form={form} />
      <ActionFields form={form} />
      {rule && (
        <Button
          label="Delete rule"
          variant="text"
          tone="danger"
          loading={deletion.isPending}
          onPress={() => confirmDeletion(rule)}
        />
      )}
    </Page>
  );
}
