import { z } from 'zod';
import { sessionUserSchema } from '../auth/schemas';
import {
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../fields';
import { ROLES } from '../permissions';

const roleSchema = z.enum(ROLES, 'Choose a role');

export const displayNameSchema = createRequiredTextSchema(120, 'Enter a name').refine(
  (name) => !/[\r\n]/.test(name),
  'Keep the name on one line',
);

/** An `invited` user has not chosen a password yet. */
const userStatusSchema = z.enum(['active', 'invited', 'deactivated', 'revoked']);
export type UserStatus = z.infer<typeof userStatusSchema>;

/** A user whose invitation is revoked can only be read by id. */
const listedStatusSchema = userStatusSchema.exclude(['revoked']);

export const userSchema = sessionUserSchema.extend({
  status: userStatusSchema,
  employeeName: z.string().nullable(),
  setupExpiresAt: z
    .string()
    .nullable()
    .describe('When the unused invitation or reset link expires'),
  passwordResetRequestedAt: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userDetailSchema = userSchema.extend({ lastSignInAt: z.string().nullable() });
export type UserDetail = z.infer<typeof userDetailSchema>;

export const userCountsSchema = z.record(listedStatusSchema, z.number());
export type UserCounts = z.infer<typeof userCountsSchema>;

export const userListQuerySchema = pageQuerySchema.extend({
  status: listedStatusSchema.optional(),
  search: searchSchema.optional(),
});
export type UserListQuery = z.output<typeof userListQuerySchema>;

export const newUserSchema = z.object({
  email: emailSchema,
  displayName: displayNameSchema,
  role: roleSchema,
  financeAccess: z.boolean().optional(),
  employeeId: idSchema.nullish(),
});
export type NewUser = z.output<typeof newUserSchema>;

export const userChangesSchema = newUserSchema
  .omit({ email: true })
  .extend({ active: z.boolean() })
  .partial();
export type UserChanges = z.output<typeof userChangesSchema>;

export const forgotPasswordBodySchema = z.object({ email: emailSchema });
