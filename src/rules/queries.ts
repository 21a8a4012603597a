import { queryOptions, useQuery } from '@tanstack/react-query';
import { milliseconds } from 'date-fns/milliseconds';
import { useIsFocused } from 'expo-router';

import { ignoreNotFound } from '@/api/ApiError';
import { api } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import type { Schemas } from '@/api/types';
import { greetingsQuery } from '@/greetings/queries';

export type Rule = Schemas['AnsweringRuleSchema'];
export type RuleList = Schemas['RuleList'];

export const rulesQuery = queryOptions({
  queryKey: ['rules'],
  queryFn: ({ signal }) => api.get('/rules', { signal }),
  // The clock and star codes change the result, and neither sends an event.
  staleTime: 0,
  refetchInterval: milliseconds({ minutes: 1 }),
});

/** Refetches on focus, and each minute while its screen is visible. */
export function useRules() {
  return useQuery({ ...rulesQuery, subscribed: useIsFocused() });
}

export function updateCachedRules(update: (rules: Rule[]) => Rule[]): void {
  queryClient.setQueryData(
    rulesQuery.queryKey,
    (list) => list && { ...list, items: update(list.items) },
  );
}

// A greeting lists the rules that use it.
function refetchRulesAndGreetings(): void {
  void queryClient.invalidateQueries({ queryKey: rulesQuery.queryKey });
  void queryClient.invalidateQueries({ queryKey: greetingsQuery.queryKey });
}

export async function saveRule(
  body: Schemas['RuleRequest'],
  { id, idempotencyKey }: { id?: string; idempotencyKey: string },
): Promise<void> {
  const savedRule = id
    ? await api.put('/rules/{id}', { path: { id }, body })
    : await api.post('/rules', { body, idempotencyKey });
  updateCachedRules((rules) =>
    rules.some((rule) => rule.id === savedRule.id)
      ? rules.map((rule) => (rule.id === savedRule.id ? savedRule : rule))
      : [...rules, savedRule],
  );
  refetchRulesAndGreetings();
}

export async function deleteRule(id: string): Promise<void> {
  await api.delete('/rules/{id}', { path: { id } }).catch(ignoreNotFound);
  updateCachedRules((rules) => rules.filter((rule) => rule.id !== id));
  refetchRulesAndGreetings();
}
