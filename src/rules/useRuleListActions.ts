import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { useApiMutation } from '@/api/useApiMutation';

import { type Rule, rulesQuery, updateCachedRules } from './queries';

interface ListChange {
  apply: (rules: Rule[]) => Rule[];
  send: () => Promise<unknown>;
}

interface RuleListActions {
  toggleRule: (id: string, enabled: boolean) => void;
  reorderRules: (rules: Rule[]) => void;
}

const MUTATION_KEY = ['rules', 'change'];

/** Each change shows at once and is rolled back if it fails. Requests go out in order. */
export function useRuleListActions(): RuleListActions {
  const { queryKey } = rulesQuery;
  const { mutate } = useApiMutation({
    mutationKey: MUTATION_KEY,
    scope: { id: 'rules' },
    mutationFn: ({ send }: ListChange) => send(),
    async onMutate({ apply }) {
      await queryClient.cancelQueries({ queryKey });
      const previousList = queryClient.getQueryData(queryKey);
      updateCachedRules(apply);
      return previousList;
    },
    onError: (_error, _change, previousList) => queryClient.setQueryData(queryKey, previousList),
    onSettled() {
      // A refetch would revert the changes that are still waiting to be sent.
      const isLastChange = queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 1;
      if (isLastChange) void queryClient.invalidateQueries({ queryKey });
    },
  });

  return {
    toggleRule: (id, enabled) =>
      mutate({
        apply: (rules) => rules.map((rule) => (rule.id === id ? { ...rule, enabled } : rule)),
        send: () => api.patch('/rules/{id}', { path: { id }, body: { enabled } }),
      }),
    reorderRules: (rules) =>
      mutate({
        apply: () => rules,
        send: () => api.put('/rules/order', { body: { ruleIds: rules.map(({ id }) => id) } }),
      }),
  };
}
