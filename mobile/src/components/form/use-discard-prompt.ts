import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useDeferredValue } from 'react';
import { useFeedback } from '../../context/feedback';
import { DISCARD_PROMPT } from './discard-prompt';

interface DiscardPromptOptions {
  /** True while the changes are being saved. */
  isPending?: boolean;
  prompt?: typeof DISCARD_PROMPT;
  onDiscard?(): void;
}

/** Asks before the screen closes, whether by a button, a swipe or Android's Back button. */
export function useDiscardPrompt(
  hasUnsavedChanges: boolean,
  { isPending = false, prompt = DISCARD_PROMPT, onDiscard }: DiscardPromptOptions,
): void {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  // Leaving from a mutation's onSuccess must ask nothing. The router dispatches that navigation in
  // an effect, so the prompt stays off for one render after the mutation has settled.
  const wasPending = useDeferredValue(isPending);
  usePreventRemove(hasUnsavedChanges && !isPending && !wasPending, async ({ data }) => {
    if (!(await confirmAction(prompt))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
