import type { Conversation } from '@hearthline/contracts/messaging/schemas';
import type { ReactNode } from 'react';
import { InitialsAvatar } from '../../components/shared/InitialsAvatar';
import { TintedIcon } from '../../components/shared/TintedIcon';
import { useIsNarrow } from '../../design-system/layout';

export function ConversationAvatar({ conversation }: { conversation: Conversation }): ReactNode {
  const size = useIsNarrow() ? 'md' : 'lg';
  return conversation.type === 'group' ? (
    <TintedIcon name="account-multiple-outline" size={size} />
  ) : (
    <InitialsAvatar name={conversation.title} size={size} />
  );
}
