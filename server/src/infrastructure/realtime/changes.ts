import {
  RESOURCE_CHANGED_EVENT,
  RESOURCE_PERMISSIONS,
  type Resource,
  type ResourceChange,
} from '@hearthline/contracts/realtime';
import { isPermitted, type AgencyContext } from '../context';
import { MAX_EVENT_ID_COUNT, publishEvent, type ServerEvent } from './events';

export const resourceChangedEvent: ServerEvent<{
  resource: Resource;
  userIds?: readonly string[];
}> = {
  name: 'resource_changed',
  async listEmissions(delivery, { resource, userIds }) {
    const payload: ResourceChange = { resource };
    return (await delivery.getAuthenticatedSockets(userIds))
      .filter((socket) => isPermitted(socket.data, RESOURCE_PERMISSIONS[resource]))
      .map((socket) => ({ socket, eventName: RESOURCE_CHANGED_EVENT, payload }));
  },
};

/**
 * After commit, tells the agency's phones (or those of `userIds`) to refetch `resource`. Delivery
 * checks their sessions, so it also closes the sockets of a user who has just lost access.
 */
export function publishChange(
  context: AgencyContext,
  resource: Resource,
  userIds?: readonly string[],
): void {
  const isAddressed = userIds !== undefined && userIds.length <= MAX_EVENT_ID_COUNT;
  publishEvent(context, resourceChangedEvent, {
    resource,
    userIds: isAddressed ? userIds : undefined,
  });
}
