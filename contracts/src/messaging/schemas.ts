import { z } from 'zod';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  searchSchema,
} from '../fields';
import { FILE_MIME_TYPES } from '../files/file-types';
import { fileUrlSchema } from '../files/schemas';
import { ROLES } from '../permissions';

export const MAX_GROUP_MEMBER_COUNT = 500;
export const GROUP_TOO_LARGE_MESSAGE = `A group can have up to ${MAX_GROUP_MEMBER_COUNT} members`;

const MAX_BODY_LENGTH = 10_000;
const CONVERSATION_TYPES = ['direct', 'group'] as const;
export type ConversationType = (typeof CONVERSATION_TYPES)[number];

export const sequenceNumberSchema = z.int32().min(0);

export const messageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  sequenceNumber: z.number().describe('Counts from 1 in each conversation, without gaps'),
  clientMessageId: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  body: z.string(),
  stat: z.boolean(),
  attachmentUrl: z.string().nullable(),
  attachmentMime: z.enum(FILE_MIME_TYPES).nullable(),
  attachmentName: z.string().nullable(),
  attachmentSize: z.number().nullable(),
  sentAt: z.string(),
  readBy: z.array(z.string()).describe('For a STAT message, those who marked it read'),
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  type: z.enum(CONVERSATION_TYPES),
  name: z.string().nullable(),
  title: z.string().describe("The group's name, or the other member's"),
  memberIds: z.array(z.string()),
  lastActivityAt: z.string(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.number(),
  unreadStatCount: z.number(),
});
export type Conversation = z.infer<typeof conversationSchema>;

export const contactSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
});
export type Contact = z.infer<typeof contactSchema>;

const memberSchema = contactSchema.extend({
  active: z.boolean(),
  joinedSequenceNumber: z.number().describe('The last message before this member was added'),
  readSequenceNumber: z.number(),
});
export type Member = z.infer<typeof memberSchema>;

export const conversationDetailSchema = conversationSchema.extend({
  members: z.array(memberSchema),
  pinnedMessages: z.array(messageSchema).describe("The caller's unread STAT, oldest first"),
});
export type ConversationDetail = z.infer<typeof conversationDetailSchema>;

export const CONVERSATION_FILTERS = ['all', 'unread', 'group', 'direct'] as const;
export type ConversationFilter = (typeof CONVERSATION_FILTERS)[number];

export const conversationCountsSchema = z.object({
  filterCounts: z.record(z.enum(CONVERSATION_FILTERS), z.number()),
  unreadMessageCount: z.number(),
  unreadStatCount: z.number(),
});
export type ConversationCounts = z.infer<typeof conversationCountsSchema>;

export const messageReceiptsSchema = z.object({
  recipients: z.array(
    contactSchema.extend({
      hasRead: z.boolean(),
      readAt: z.string().nullable().describe('Recorded for a STAT message only'),
    }),
  ),
  isRepeating: z.boolean().describe('Whether a STAT push is still to be repeated'),
});
export type MessageReceipts = z.infer<typeof messageReceiptsSchema>;

export const contactListQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
export type ContactListQuery = z.output<typeof contactListQuerySchema>;

export const conversationListQuerySchema = contactListQuerySchema.extend({
  filter: z.enum(CONVERSATION_FILTERS).default('all'),
});
export type ConversationListQuery = z.output<typeof conversationListQuerySchema>;

const querySequenceNumberSchema = z.coerce.number<number>().pipe(sequenceNumberSchema).optional();

export const messageListQuerySchema = pageQuerySchema.extend({
  afterSequenceNumber: querySequenceNumberSchema.describe('Gives oldest first, not newest first'),
  beforeSequenceNumber: querySequenceNumberSchema,
});
export type MessageListQuery = z.output<typeof messageListQuerySchema>;

export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const memberListSchema = z.object({
  memberIds: z
    .array(idSchema)
    .min(1, 'Choose at least one person')
    .max(MAX_GROUP_MEMBER_COUNT, GROUP_TOO_LARGE_MESSAGE),
});

export const groupNameSchema = z.object({ name: createRequiredTextSchema(80, 'Name the group') });

export const newGroupSchema = groupNameSchema.extend(memberListSchema.shape);

export const createConversationBodySchema = z.discriminatedUnion('type', [
  memberListSchema.extend({ type: z.literal('direct') }),
  newGroupSchema.extend({ type: z.literal('group') }),
]);
export type CreateConversationBody = z.output<typeof createConversationBodySchema>;

export const EMPTY_MESSAGE_ERROR = 'Type a message or attach a file';

export const messageBodySchema = createTextSchema(MAX_BODY_LENGTH);

export const sendRequestSchema = z
  .object({
    conversationId: idSchema,
    clientMessageId: createRequiredTextSchema(100, 'clientMessageId must not be empty'),
    body: messageBodySchema.default(''),
    stat: z.boolean().default(false),
    attachmentUrl: fileUrlSchema.nullish(),
  })
  .refine(({ body, attachmentUrl }) => Boolean(body || attachmentUrl), {
    path: ['body'],
    error: EMPTY_MESSAGE_ERROR,
  });
export type SendRequest = z.output<typeof sendRequestSchema>;

export const readRequestSchema = z.object({
  conversationId: idSchema,
  sequenceNumber: sequenceNumberSchema,
  statMessageId: idSchema.optional(),
});
export type ReadRequest = z.output<typeof readRequestSchema>;
