import { z } from 'zod';
import { idParamsSchema, pageQuerySchema, searchSchema } from '../fields';
import { titleSchema } from './obligation-schemas';
import { POLICY_STATUSES } from './vocabulary';

export const MAX_POLICY_BYTES = 1024 * 1024;
export const OUTDATED_VERSION_CODE = 'outdated_version';

const textSpanSchema = z.object({
  text: z.string(),
  marks: z.array(z.enum(['bold', 'italic', 'underline', 'strike'])),
  href: z.string().optional(),
});
export type TextSpan = z.infer<typeof textSpanSchema>;

const textBlockSchema = z.object({
  type: z.enum(['heading', 'subheading', 'paragraph']),
  listDepth: z.number(),
  marker: z.string().optional().describe('The bullet or number of a list item'),
  spans: z.array(textSpanSchema),
});
export type TextBlock = z.infer<typeof textBlockSchema>;

export const versionNumberSchema = z.int32().min(1);

export const policyVersionParamsSchema = idParamsSchema.extend({
  version: z.coerce.number<number | string>().pipe(versionNumberSchema),
});

export const policyBodySchema = z.object({
  title: titleSchema,
  html: z
    .string()
    .refine(
      (html) => new TextEncoder().encode(html).length <= MAX_POLICY_BYTES,
      'This policy is over 1 MB. Shorten it or split it into two policies.',
    ),
});
export type PolicyBody = z.output<typeof policyBodySchema>;

export const policyListQuerySchema = pageQuerySchema.extend({
  status: z.enum(POLICY_STATUSES).optional(),
  search: searchSchema.optional(),
});
export type PolicyListQuery = z.output<typeof policyListQuerySchema>;

export const policyVersionSchema = z.object({
  id: z.string(),
  version: z.number(),
  title: z.string(),
  editedByName: z.string(),
  editedAt: z.string(),
  publishedAt: z.string().nullable(),
  restoredFromVersion: z.number().nullable(),
});
export type PolicyVersion = z.infer<typeof policyVersionSchema>;

const policyContentSchema = z.object({
  html: z.string(),
  blocks: z.array(textBlockSchema).describe('The same text, for display without a browser'),
});
export type PolicyContent = z.infer<typeof policyContentSchema>;

export const policyVersionDetailSchema = policyVersionSchema.extend(policyContentSchema.shape);
export type PolicyVersionDetail = z.infer<typeof policyVersionDetailSchema>;

/** The title, editor and time are those of the current version. */
export const policySchema = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(POLICY_STATUSES),
  currentVersion: z.number(),
  publishedVersion: z.number().nullable().describe('The version in force'),
  editedByName: z.string(),
  editedAt: z.string(),
});
export type Policy = z.infer<typeof policySchema>;

export const policyDetailSchema = policySchema.extend(policyContentSchema.shape);
export type PolicyDetail = z.infer<typeof policyDetailSchema>;

export const policyCountsSchema = z.record(z.enum(POLICY_STATUSES), z.number());
export type PolicyCounts = z.infer<typeof policyCountsSchema>;
