import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { formatPhoneNumber } from '@/format/phoneNumber';

import type { Rule } from './queries';

/** The server checks the name and the number, which depends on the company's calling limits. */
export const ruleFormSchema = z
  .object({
    name: z.string(),
    timeFrame: z.enum(['always', 'scheduled']),
    days: z.array(z.number()),
    start: z.string(),
    end: z.string(),
    action: z.custom<Rule['action']>(),
    forwardTo: z.string(),
    ringTimeoutSec: z.number(),
    greetingId: z.string().nullable(),
  })
  .refine(({ timeFrame, days }) => timeFrame === 'always' || days.length > 0, {
    path: ['days'],
    error: 'Choose at least one day.',
  })
  .refine(({ timeFrame, start, end }) => timeFrame === 'always' || end > start, {
    path: ['end'],
    error: 'End time must be after the start time.',
  });

export type RuleFormValues = z.infer<typeof ruleFormSchema>;
export type RuleForm = UseFormReturn<RuleFormValues>;

export const NEW_RULE_VALUES: RuleFormValues = {
  name: '',
  timeFrame: 'always',
  days: [1, 2, 3, 4, 5],
  start: '09:00',
  end: '17:00',
  action: 'simultaneous',
  forwardTo: '',
  ringTimeoutSec: 30,
  greetingId: null,
};

export function getFormValues(rule: Rule, region: string): RuleFormValues {
  return {
    name: rule.name,
    timeFrame: rule.days ? 'scheduled' : 'always',
    days: rule.days ?? NEW_RULE_VALUES.days,
    start: rule.start ?? NEW_RULE_VALUES.start,
    end: rule.end ?? NEW_RULE_VALUES.end,
    action: rule.action,
    forwardTo: formatPhoneNumber(rule.forwardTo ?? '', region),
    ringTimeoutSec: rule.ringTimeoutSec,
    greetingId: rule.greetingId,
  };
}

/** Omits the values of hidden fields, which the form keeps in case they are shown again. */
export function buildRuleRequest(values: RuleFormValues, enabled: boolean): Schemas['RuleRequest'] {
  const { timeFrame, days, start, end, forwardTo, ...fields } = values;
  return {
    ...fields,
    enabled,
    ...(timeFrame === 'scheduled' && { days, start, end }),
    ...(fields.action === 'forward' && { forwardTo }),
  };
}
