import { type ReactElement, useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { useApiMutation } from '@/api/useApiMutation';
import { rulesQuery, useRules } from '@/rules/queries';
import { MenuGroup } from '@/ui/MenuGroup';

import { GreetingRow } from './GreetingRow';
import { GreetingSheet } from './GreetingSheet';
import { activateGreeting, deactivateGreeting, type Greeting } from './queries';

const DIVIDER_INSET = 68;
const BUILT_IN_NOTE = 'Without a default greeting, callers hear the built-in one.';

export function GreetingGroups({ greetings }: { greetings: Greeting[] }): ReactElement {
  const rules = useRules().data?.items;
  const [openId, setOpenId] = useState<string | null>(null);
  const openGreeting = greetings.find(({ id }) => id === openId);
  const activeGreetings = greetings.filter(({ active }) => active);
  const otherGreetings = greetings.filter(({ active }) => !active);
  const hasDefault = greetings.some(({ isDefault }) => isDefault);

  const activation = useApiMutation({
    mutationFn: ({ id, ruleId }: { id: string; ruleId?: string }) => activateGreeting(id, ruleId),
    invalidates: [rulesQuery.queryKey],
    successMessage: 'Greeting is active',
  });
  const deactivation = useApiMutation({
    mutationFn: deactivateGreeting,
    invalidates: [rulesQuery.queryKey],
    successMessage: 'Greeting is no longer active',
  });
  const ruleLookup = useApiMutation({
    mutationFn: async (id: string) => {
      // Offline, the default network mode would wait instead of failing.
      const { items } = await queryClient.ensureQueryData({ ...rulesQuery, networkMode: 'always' });
      // With no rules, the default is the only choice.
      if (items.length === 0) activation.mutate({ id });
      else setOpenId(id);
    },
  });

  function renderRow(greeting: Greeting): ReactElement {
    const { id } = greeting;
    const isLookingUp = ruleLookup.isPending && ruleLookup.variables === id;
    return (
      <GreetingRow
        key={id}
        greeting={greeting}
        isActivating={isLookingUp || (activation.isPending && activation.variables.id === id)}
        onOpen={() => setOpenId(id)}
        onSetActive={() => ruleLookup.mutate(id)}
      />
    );
  }

  return (
    <>
      {activeGreetings.length > 0 && (
        <MenuGroup
          title="Active"
          footer="An active greeting can't be deleted."
          dividerInset={DIVIDER_INSET}
        >
          {activeGreetings.map(renderRow)}
        </MenuGroup>
      )}
      {otherGreetings.length > 0 && (
        <MenuGroup
          title={activeGreetings.length > 0 ? 'Other greetings' : 'Your greetings'}
          footer={hasDefault ? undefined : BUILT_IN_NOTE}
          dividerInset={DIVIDER_INSET}
        >
          {otherGreetings.map(renderRow)}
        </MenuGroup>
      )}
      {openGreeting && (
        <GreetingSheet
          greeting={openGreeting}
          rules={rules ?? []}
          onActivate={(ruleId) => activation.mutate({ id: openGreeting.id, ruleId })}
          onDeactivate={() => deactivation.mutate(openGreeting.id)}
          onClose={() => setOpenId(null)}
        />
      )}
    </>
  );
}
