import {
  RESOURCE_CHANGED_EVENT,
  RESOURCE_PERMISSIONS,
  type Resource,
  type ResourceChange,
} from '@hearthline/contracts/realtime';
import { isPermitted, type AgencyContext } from '../context';
import { publishEvent, type ServerEvent } from './events';

// More ids would not fit in a NOTIFY payload.
const MAX_ADDRESSED_USER_COUNT = 150;

export const resourceChangedEvent: ServerEvent<{
  resource: Resource;
  userIds?: readonly string[];
}> = {
  name: 'resource_changed',
  async deliver(delivery, { resource, userIds }) {
    for (const socket of await delivery.getAuthenticatedSockets(userIds)) {
      if (isPermitted(socket.data, RESOURCE_PERMISSIONS[resource])) {
        socket.emit(RESOURCE_CHANGED_EVENT, { resource } satisfies ResourceChange);
      }
    }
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
): Promise<void> {
  const isAddressed = userIds !== undefined && userIds.length <= MAX_ADDRESSED_USER_COUNT;
  return publishEvent(context, resourceChangedEvent, {
    resource,
    userIds: isAddressed ? userIds : undefined,
  });
}
