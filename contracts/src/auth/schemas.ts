import { z } from 'zod';
import { agencySchema } from '../agencies/schemas';
import { emailSchema, idSchema } from '../fields';
import { ROLES } from '../permissions';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 30;

export const newPasswordSchema = z
  .string()
  .min(12, 'Use at least 12 characters')
  .max(128, 'Use 128 characters or fewer');

export const setupBodySchema = z.object({
  token: z.string().trim().min(1, 'Paste the setup code from your email').max(200),
  password: newPasswordSchema,
});
export type SetupBody = z.output<typeof setupBodySchema>;

export const loginBodySchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password').max(128, 'Use 128 characters or fewer'),
});
export type LoginBody = z.output<typeof loginBodySchema>;

export const challengeSchema = z.object({ challengeId: z.string(), mfaEnrolled: z.boolean() });
export type Challenge = z.infer<typeof challengeSchema>;

export const challengeAnswerSchema = z.object({
  challengeId: idSchema,
  code: z.string().regex(/^\d{6}$/, 'Enter the six-digit code'),
});
export type ChallengeAnswer = z.output<typeof challengeAnswerSchema>;

export const sessionUserSchema = z.object({
  id: z.string(),
  agencyId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  financeAccess: z.boolean(),
  active: z.boolean(),
  mfaEnrolled: z.boolean(),
  employeeId: z.string().nullable(),
});
export type SessionUser = z.infer<typeof sessionUserSchema>;

export const accountSchema = z.object({ user: sessionUserSchema, agency: agencySchema });
export type Account = z.infer<typeof accountSchema>;

export const currentAccountSchema = accountSchema.extend({
  utcOffsetMinutes: z
    .number()
    .describe("The agency's offset now; the phone does no time zone math"),
});
export type CurrentAccount = z.infer<typeof currentAccountSchema>;

export const sessionSchema = currentAccountSchema.extend({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;
