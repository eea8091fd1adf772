import { EMPTY_MESSAGE_ERROR, messageBodySchema } from '@hearthline/contracts/messaging/schemas';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AttachmentPickerSheet } from '../../components/files/AttachmentPickerSheet';
import { FileSummary } from '../../components/files/FileSummary';
import type { LocalFile } from '../../components/files/local-file';
import { useDiscardPrompt } from '../../components/form/use-discard-prompt';
import { NoticeBanner } from '../../components/shared/NoticeBanner';
import { RoundButton } from '../../components/shared/RoundButton';
import { usePermission } from '../../context/account';
import { useOutbox } from '../../context/messaging';
import { AppText } from '../../design-system/AppText';
import { Gutter, Row } from '../../design-system/layout';
import { usePalette } from '../../design-system/palette';
import { STATUS_HUES } from '../../design-system/status-hues';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../design-system/tokens';
import { useDraft } from '../../hooks/draft';
import { playResultHaptic, playSelectionHaptic } from '../../services/haptics';
import { MessageInput } from './MessageInput';

const STORAGE_ERROR = 'Couldn’t save this message. Free up some space on your phone and try again.';
const DISCARD_FILE_PROMPT = {
  title: 'Discard the attachment?',
  message: 'It hasn’t been sent yet. Your text is kept as a draft.',
  confirmLabel: 'Discard',
  cancelLabel: 'Stay',
  isDestructive: true,
};

interface MessageDraft {
  body: string;
  stat: boolean;
}

const EMPTY_DRAFT: MessageDraft = { body: '', stat: false };

interface ComposerFormProps {
  conversationId: string;
  initialDraft: MessageDraft;
  onChangeDraft(draft: MessageDraft): void;
}

function ComposerForm({
  conversationId,
  initialDraft,
  onChangeDraft,
}: ComposerFormProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const outbox = useOutbox();
  const [draft, setDraft] = useState(initialDraft);
  const [file, setFile] = useState<LocalFile>();
  const [isPickingFile, setIsPickingFile] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State updates too late to stop a second tap in the same frame.
  const isEnqueuing = useRef(false);
  const stat = usePermission('messages.sendStat') && draft.stat;

  const reportDraft = useEffectEvent(onChangeDraft);
  useEffect(() => reportDraft(draft), [draft]);
  useDiscardPrompt(file !== undefined, { prompt: DISCARD_FILE_PROMPT });

  function showError(message: string | undefined): void {
    playResultHaptic('error');
    setErrorMessage(message);
  }

  async function sendDraft(): Promise<void> {
    if (isEnqueuing.current) return;
    const { data: body, error } = messageBodySchema.safeParse(draft.body);
    if (error) return showError(error.issues[0]?.message);
    if (!body && !file) return showError(EMPTY_MESSAGE_ERROR);

    isEnqueuing.current = true;
    playSelectionHaptic();
    setErrorMessage(undefined);
    // Cleared before the write, so that it never erases the start of the next message.
    setDraft(EMPTY_DRAFT);
    setFile(undefined);
    try {
      await outbox.enqueueMessage({ conversationId, body, stat, file });
    } catch {
      setDraft((nextDraft) => ({ stat, body: draft.body + nextDraft.body }));
      setFile(file);
      showError(STORAGE_ERROR);
    } finally {
      isEnqueuing.current = false;
    }
  }

  function updateDraft(changes: Partial<MessageDraft>): void {
    setErrorMessage(undefined);
    setDraft((previous) => ({ ...previous, ...changes }));
  }

  function attachFile(pickedFile: LocalFile): void {
    setErrorMessage(undefined);
    setFile(pickedFile);
  }

  return (
    <Gutter
      gap="sm"
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(insets.bottom, spacing.md),
          backgroundColor: palette.card,
          borderTopColor: palette.hairline,
        },
      ]}
    >
      {errorMessage ? <NoticeBanner message={errorMessage} /> : null}
      {file && (
        <FileSummary
          file={file}
          trailing={
            <RoundButton
              icon="close"
              label="Remove attachment"
              onPress={() => setFile(undefined)}
            />
          }
        />
      )}
      {stat && (
        <AppText
          variant="caption"
          color={STATUS_HUES.stat}
          align="center"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          Alerts repeatedly and stays pinned until read
        </AppText>
      )}
      <Row gap="sm" align="flex-end">
        <RoundButton
          icon="paperclip"
          label="Attach a photo or file"
          variant="tonal"
          onPress={() => setIsPickingFile(true)}
        />
        <MessageInput
          body={draft.body}
          onChangeBody={(body) => updateDraft({ body })}
          isStat={stat}
          onChangeStat={(isStat) => updateDraft({ stat: isStat })}
        />
        <RoundButton
          icon="arrow-up"
          label={stat ? 'Send STAT' : 'Send'}
          variant="primary"
          onPress={sendDraft}
        />
      </Row>
      {isPickingFile && (
        <AttachmentPickerSheet onPick={attachFile} onDismiss={() => setIsPickingFile(false)} />
      )}
    </Gutter>
  );
}

/** Holds the typed text itself, so a keystroke re-renders nothing outside it. */
export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const { isLoaded, draft, saveDraft, clearDraft } = useDraft<MessageDraft>(
    `message/${conversationId}`,
  );
  if (!isLoaded) return null;
  return (
    <ComposerForm
      conversationId={conversationId}
      initialDraft={draft ?? EMPTY_DRAFT}
      onChangeDraft={(newDraft) => (newDraft.body ? saveDraft(newDraft) : clearDraft())}
    />
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, borderTopWidth: sizes.hairline },
});
