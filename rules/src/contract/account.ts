import * as z from 'zod';
import { currencySchema, idSchema, instantSchema, requiredTextSchema, textSchema } from './fields';

const MAX_PASSWORD_BYTES = 72;

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an e-mail address such as name@example.com.'));

export const newPasswordSchema = textSchema(MAX_PASSWORD_BYTES)
  .min(8, 'Use at least 8 characters.')
  // bcrypt ignores whatever follows byte 72.
  .pipe(
    z.string().refine(text => utf8Length(text) <= MAX_PASSWORD_BYTES, 'Use a shorter password.'),
  );

const typedPasswordSchema = textSchema(1000).min(1, 'Enter your password.');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  authSubject: z.string(),
  displayName: z.string(),
  role: z.enum(['traveller', 'editor']),
  currency: currencySchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const signInSchema = z.object({ email: emailSchema, password: typedPasswordSchema });
export type SignInRequest = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: requiredTextSchema(60),
});
export type SignUpRequest = z.infer<typeof signUpSchema>;

export const refreshSchema = z.object({ refreshToken: textSchema(500).min(1) });

export const sessionSchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const profileChangeSchema = z
  .object({ displayName: requiredTextSchema(60), currency: currencySchema })
  .partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** `PUT /me/password` ends the account's other sessions and answers with a new one. */
export const passwordChangeSchema = z.object({
  currentPassword: typedPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
