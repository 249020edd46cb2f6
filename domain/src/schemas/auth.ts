import { z } from 'zod';

import { userSchema } from './account';
import { countCharacters } from './common';

export const emailSchema = z
  .string('Enter an email address like name@example.com.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email);

export const signInCodeSchema = z
  .string('Enter the 6-digit code from the email.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/);

// Keyboards differ in how they encode accents, so passwords are normalized before hashing.
export const newPasswordSchema = z
  .string()
  .normalize()
  .refine((password) => {
    const characterCount = countCharacters(password);
    return characterCount >= 8 && characterCount <= 128;
  }, 'Use a password of 8 to 128 characters.');

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  password: newPasswordSchema.optional(),
});
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const passwordSignInSchema = z.object({
  email: emailSchema,
  password: z.string().normalize().min(1, 'Enter your password.'),
});
export type PasswordSignIn = z.infer<typeof passwordSignInSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
