import { CODE_LENGTH } from '@/ui/CodeField';
import { requireText } from '@/ui/requireText';

export type Account = { domain: string; userId: string };
export type SignInValues = Account & { password: string };
export type SetPasswordValues = Account & { code: string; newPassword: string };

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

const SHORT_CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code.`;
const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;

export const AUTH_FIELD_RULES = {
  domain: requireText('Enter your company domain.'),
  userId: requireText('Enter your user ID.'),
  password: { required: 'Enter your password.' },
  currentPassword: { required: 'Enter your current password.' },
  code: {
    required: SHORT_CODE_MESSAGE,
    minLength: { value: CODE_LENGTH, message: SHORT_CODE_MESSAGE },
  },
  newPassword: {
    required: SHORT_PASSWORD_MESSAGE,
    minLength: { value: MIN_PASSWORD_LENGTH, message: SHORT_PASSWORD_MESSAGE },
    maxLength: {
      value: MAX_PASSWORD_LENGTH,
      message: `Use at most ${MAX_PASSWORD_LENGTH} characters.`,
    },
  },
};

export function trimAccount<Values extends Account>(values: Values): Values {
  return { ...values, domain: values.domain.trim(), userId: values.userId.trim() };
}
