import { z } from 'zod';

/** Most urgent first; Home ranks its "Needs attention" list in this order. */
export const ATTENTION_KINDS = [
  'stat_message',
  'high_alert',
  'missed_visit',
  'open_shift',
  'expired_credential',
  'overdue_obligation',
  'shift_exception',
  'low_note_score',
  'expiring_credential',
  'pending_credential',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const MAX_ATTENTION_ITEMS_PER_KIND = 2;

const attentionItemSchema = z.object({
  id: z.string(),
  kind: z.enum(ATTENTION_KINDS),
  title: z.string(),
  detail: z.string(),
  path: z.string().describe('The app screen that the item opens'),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

const setupProgressSchema = z.object({
  hasEmployees: z.boolean(),
  hasClients: z.boolean(),
  hasShifts: z.boolean(),
});
export type SetupProgress = z.infer<typeof setupProgressSchema>;

/** An optional field is present only when the user's role allows it. */
export const homeSchema = z.object({
  date: z.string(),
  attentionItems: z.array(attentionItemSchema),
  setupProgress: setupProgressSchema.optional(),
  shiftCount: z.number().optional(),
  staffedShiftCount: z.number().optional(),
  fillRate: z.number().nullable().optional(),
  openShiftCount: z.number().optional(),
  queuedShiftCount: z.number().optional(),
  unreadStatCount: z.number().optional(),
  unreadMessageCount: z.number().optional(),
  complianceScore: z.number().optional(),
  dueObligationCount: z.number().optional().describe('The obligations that the score counts'),
  overdueObligationCount: z.number().optional(),
  expiringCredentialCount: z.number().optional(),
  expiredCredentialCount: z.number().optional(),
  highAlertCount: z.number().optional(),
  unreviewedNoteCount: z
    .number()
    .optional()
    .describe('Unreviewed notes that scored below 70 or failed'),
  unreadNotificationCount: z.number().optional(),
});
export type Home = z.infer<typeof homeSchema>;

/** One module's part of Home. */
export type HomeSection = Partial<Omit<Home, 'date'>>;
