import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import { handleRoute } from '../../infrastructure/http/route-handlers';
import type { ServerModule } from '../../infrastructure/server-module';
import { listContacts } from './contacts';
import { countConversations, listConversations } from './conversation-list';
import { getConversation } from './conversation-queries';
import { addMembers, createConversation, removeMember, renameGroup } from './conversations';
import { conversationNewEvent, messageReadEvent } from './events';
import { messageNewEvent } from './message-event';
import { listMessages } from './message-queries';
import { getReceipts, stopStatRepeats } from './receipts';
import { registerSocketHandlers } from './socket-handlers';
import { overdueStatReminderJob, statReminderJob } from './stat-reminders';

export const messagingModule: ServerModule = {
  routeHandlers: [
    handleRoute(messagingRoutes.listContacts, (context, { query }) => listContacts(context, query)),
    handleRoute(messagingRoutes.listConversations, (context, { query }) =>
      listConversations(context, query),
    ),
    handleRoute(messagingRoutes.getConversationCounts, countConversations),
    handleRoute(messagingRoutes.createConversation, (context, { body }) =>
      createConversation(context, body),
    ),
    handleRoute(messagingRoutes.getConversation, (context, { params }) =>
      getConversation(context, params.id),
    ),
    handleRoute(messagingRoutes.renameGroup, (context, { params, body }) =>
      renameGroup(context, params.id, body.name),
    ),
    handleRoute(messagingRoutes.addMembers, (context, { params, body }) =>
      addMembers(context, params.id, body.memberIds),
    ),
    handleRoute(messagingRoutes.removeMember, async (context, { params }) => {
      await removeMember(context, params.id, params.userId);
      return {};
    }),
    handleRoute(messagingRoutes.listMessages, (context, { params, query }) =>
      listMessages(context, params.id, query),
    ),
    handleRoute(messagingRoutes.getReceipts, (context, { params }) =>
      getReceipts(context, params.id),
    ),
    handleRoute(messagingRoutes.stopStatRepeats, (context, { params }) =>
      stopStatRepeats(context, params.id),
    ),
  ],
  jobs: [statReminderJob],
  scheduledJobs: [overdueStatReminderJob],
  events: [messageNewEvent, messageReadEvent, conversationNewEvent],
  registerSocketHandlers,
};
