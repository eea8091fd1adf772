import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ConfirmDialog, type ConfirmRequest } from '../components/shared/ConfirmDialog';
import { FeedbackSnackbar, type FeedbackMessage } from '../components/shared/FeedbackSnackbar';
import { playResultHaptic } from '../services/haptics';
import { useRequiredContext } from './use-required-context';

interface Feedback {
  showSuccess(text: string): void;
  showError(text: string): void;
  /** Resolves to whether the user confirmed. */
  confirmAction(request: ConfirmRequest): Promise<boolean>;
}

interface PendingConfirmation extends ConfirmRequest {
  resolve(isConfirmed: boolean): void;
}

const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<FeedbackMessage & { id: number }>();
  const [confirmation, setConfirmation] = useState<PendingConfirmation>();

  const feedback = useMemo((): Feedback => {
    function showMessage(result: FeedbackMessage['result'], text: string): void {
      playResultHaptic(result);
      AccessibilityInfo.announceForAccessibility(text);
      setMessage((previous) => ({ id: (previous?.id ?? 0) + 1, result, text }));
    }
    return {
      showSuccess: (text) => showMessage('success', text),
      showError: (text) => showMessage('error', text),
      confirmAction(request) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmation({ ...request, resolve }));
      },
    };
  }, []);

  function answerConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(undefined);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message && (
        <FeedbackSnackbar
          key={message.id}
          message={message}
          onDismiss={() => setMessage(undefined)}
        />
      )}
      {confirmation && <ConfirmDialog request={confirmation} onAnswer={answerConfirmation} />}
    </FeedbackContext>
  );
}
