import { formatCount } from '@hearthline/contracts/format';
import { messagingRoutes } from '@hearthline/contracts/messaging/routes';
import { getConversationPath } from '@hearthline/contracts/messaging/rules';
import {
  newGroupSchema,
  type Conversation,
  type ConversationType,
} from '@hearthline/contracts/messaging/schemas';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextField } from '../../components/form/TextField';
import { useAppForm } from '../../components/form/use-app-form';
import { useDiscardPrompt } from '../../components/form/use-discard-prompt';
import { ActionButton } from '../../components/shared/ActionButton';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { ScreenLayout } from '../../components/shared/ScreenLayout';
import { ScreenScroll } from '../../components/shared/ScreenScroll';
import { SegmentedTabs } from '../../components/shared/SegmentedTabs';
import { SkeletonFrame } from '../../components/shared/Skeleton';
import { StateMessage } from '../../components/shared/StateMessage';
import { toggleId } from '../../components/shared/toggle-id';
import { useApiMutation } from '../../hooks/api';
import { playResultHaptic } from '../../services/haptics';
import { ContactList } from './ContactList';
import { ThreadSkeleton } from './ThreadSkeleton';

const TYPE_OPTIONS = [
  { value: 'direct', label: 'One person' },
  { value: 'group', label: 'Group' },
] as const;

interface CreationProps {
  onCreated(conversation: Conversation): void;
}

function DirectConversationLoader({
  userId,
  onCreated,
}: CreationProps & { userId: string }): ReactNode {
  const { submit, error } = useApiMutation(messagingRoutes.createConversation, {
    onSuccess: onCreated,
    onError: () => playResultHaptic('error'),
  });
  const createConversation = (): void => submit({ body: { type: 'direct', memberIds: [userId] } });
  const createOnMount = useEffectEvent(createConversation);
  useEffect(() => createOnMount(), []);

  return (
    <ScreenLayout title="Conversation">
      {error ? (
        <ScreenScroll>
          <StateMessage
            icon="alert-circle-outline"
            hue="red"
            title="Couldn’t open this"
            hint={error.message}
            action={{ label: 'Retry', icon: 'refresh', onPress: createConversation }}
          />
        </ScreenScroll>
      ) : (
        <SkeletonFrame>
          <ThreadSkeleton />
        </SkeletonFrame>
      )}
    </ScreenLayout>
  );
}

function NewConversationForm({ onCreated }: CreationProps): ReactNode {
  const [type, setType] = useState<ConversationType>('direct');
  const form = useAppForm(newGroupSchema, { name: '', memberIds: [] });
  const { field: membersField, fieldState: membersState } = useController({
    control: form.control,
    name: 'memberIds',
  });
  const { submit, isPending } = useApiMutation(messagingRoutes.createConversation, {
    onSuccess: onCreated,
    onError: form.showServerError,
  });
  const isGroup = type === 'group';
  useDiscardPrompt(form.formState.isDirty && isGroup, { isPending });

  function selectContact(userId: string): void {
    if (isGroup) membersField.onChange(toggleId(membersField.value, userId));
    else submit({ body: { type, memberIds: [userId] } });
  }

  return (
    <ScreenLayout
      permission="messages.use"
      title="New Conversation"
      subtitle={
        isGroup
          ? `${formatCount(membersField.value.length, 'person', 'people')} selected`
          : 'Choose who to message'
      }
      actionBar={
        isGroup && (
          <ActionButton
            label="Create group"
            requiresConnection
            isPending={isPending}
            onPress={form.handleSubmit((group) => submit({ body: { type, ...group } }))}
          />
        )
      }
    >
      <ContactList
        selectedIds={isGroup ? membersField.value : undefined}
        onPress={selectContact}
        header={
          <>
            <SegmentedTabs<ConversationType>
              options={TYPE_OPTIONS}
              value={type}
              onChange={setType}
            />
            {isGroup && (
              <TextField
                control={form.control}
                name="name"
                label="Group name"
                placeholder="Such as Weekend On-Call"
                autoCapitalize="words"
                returnKeyType="done"
              />
            )}
            {membersState.error?.message ? (
              <NoticeBanner message={membersState.error.message} />
            ) : null}
          </>
        }
      />
    </ScreenLayout>
  );
}

/** With `?userId=`, it goes straight to the direct conversation with that user. */
export function NewConversationScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  const [conversation, setConversation] = useState<Conversation>();
  if (conversation) return <Redirect href={getConversationPath(conversation.id)} />;
  return userId ? (
    <DirectConversationLoader key={userId} userId={userId} onCreated={setConversation} />
  ) : (
    <NewConversationForm onCreated={setConversation} />
  );
}
