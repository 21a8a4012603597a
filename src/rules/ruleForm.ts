import type { UseFormReturn } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { formatPhoneNumber } from '@/format/phoneNumber';

import type { Rule } from './queries';

export interface RuleFormValues {
  name: string;
  timeFrame: 'always' | 'scheduled';
  days: number[];
  start: string;
  end: string;
  action: Rule['action'];
  forwardTo: string;
  ringTimeoutSec: number;
  greetingId: string | null;
}

export type RuleForm = UseFormReturn<RuleFormValues>;

/** The server checks the name and the number, which depends on the company's calling limits. */
export const TIME_FRAME_RULES = {
  days: { validate: (days: number[]) => days.length > 0 || 'Choose at least one day.' },
  end: {
    validate: (end: string, { start }: RuleFormValues) =>
      end > start || 'End time must be after the start time.',
  },
};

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
