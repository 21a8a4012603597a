import { z } from 'zod';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const accountSchema = z.object({
  domain: z.string().trim().min(1, 'Enter your company domain.'),
  userId: z.string().trim().min(1, 'Enter your user ID.'),
});

export const signInSchema = accountSchema.extend({
  password: z.string().min(1, 'Enter your password.'),
});

export const setPasswordSchema = accountSchema.extend({
  code: z.string().length(CODE_LENGTH, 'Enter the 6-digit code.'),
  newPassword: newPasswordSchema,
});

export type Account = z.infer<typeof accountSchema>;
export type SignInValues = z.infer<typeof signInSchema>;
export type SetPasswordValues = z.infer<typeof setPasswordSchema>;
