import { z } from 'zod';

import { i18n } from '../../i18n';

export const MIN_PASSWORD_LENGTH = 8;

const getMessage = (key, values) => i18n.t(`auth:fieldErrors.${key}`, values);

const emailSchema = z
  .string()
  .trim()
  .min(1, getMessage('emailRequired'))
  .pipe(z.email(getMessage('emailInvalid')));

export const resetPasswordSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, getMessage('passwordRequired')),
});

export const createAccountSchema = z.object({
  email: emailSchema,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, getMessage('passwordTooShort', { min: MIN_PASSWORD_LENGTH })),
});
