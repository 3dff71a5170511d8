import * as z from 'zod';

import {
  zEmail,
  zLoginRequest,
  zPassword,
  zPasswordResetConfirmation,
} from '../../api/generated/schemas';
import { countCharacters, countUtf8Bytes } from '../../format';

export const MIN_PASSWORD_LENGTH = zPassword.minLength;

// Each message is a key under `validation` in the auth namespace.
const email = z
  .string()
  .trim()
  .min(1, 'emailRequired')
  .max(zEmail.maxLength, 'emailInvalid')
  .regex(/^[^\s@]+@[^\s@]+$/, 'emailInvalid');

export const signInSchema = z.object({
  email,
  password: z
    .string()
    .min(1, 'passwordRequired')
    .max(zLoginRequest.shape.password.maxLength, 'passwordTooLong'),
});

export const forgotPasswordSchema = z.object({ email });

export const setPasswordSchema = z.object({
  email,
  code: z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .regex(/^\d+$/, 'codeRequired')
    .max(zPasswordResetConfirmation.shape.code.maxLength, 'codeRequired'),
  // The server counts characters for the minimum and bytes for the maximum.
  password: z
    .string()
    .refine(
      password => countCharacters(password) >= MIN_PASSWORD_LENGTH,
      'passwordTooShort',
    )
    .refine(
      password => countUtf8Bytes(password) <= zPassword.maxLength,
      'passwordTooLong',
    ),
});
