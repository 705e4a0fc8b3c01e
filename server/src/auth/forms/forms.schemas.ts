import { domainToASCII } from 'node:url';

import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;

/** The templates repeat these rules as input attributes, so the browser applies them first. */
export const FIELD_RULES = {
  email: { message: 'Enter an email address like name@example.com.' },
  currentPassword: { message: 'Enter your password.', minLength: 1 },
  newPassword: {
    message: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    minLength: MIN_PASSWORD_LENGTH,
  },
};

/**
 * Undoes what keyboards and pasting add: capitals, full-width forms, invisible characters, curly
 * apostrophes and outer spaces. Only some browsers send an international domain as Punycode.
 */
function normalizeEmail(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('’', "'")
    .trim()
    .toLowerCase()
    .replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, (domain) => domainToASCII(domain));
}

const emailSchema = z
  .string(FIELD_RULES.email.message)
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH)
  .regex(z.regexes.html5Email)
  .regex(/@.+\./);

const currentPasswordSchema = z
  .string(FIELD_RULES.currentPassword.message)
  .min(FIELD_RULES.currentPassword.minLength);

const newPasswordSchema = z
  .string(FIELD_RULES.newPassword.message)
  .min(FIELD_RULES.newPassword.minLength)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInFormSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const accountFormSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const resetRequestFormSchema = z.object({ email: emailSchema });
export const newPasswordFormSchema = z.object({ password: newPasswordSchema });
