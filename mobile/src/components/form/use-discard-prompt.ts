import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useFeedback } from '../../context/feedback';
import { DISCARD_PROMPT } from './discard-prompt';

interface DiscardPromptOptions {
  /** True while the changes are being saved. */
  isPending?: boolean;
  prompt?: typeof DISCARD_PROMPT;
  onDiscard?(): void;
}

/**
 * Follows `isPending`, but turns false one task later. The router dispatches a navigation from a
 * mutation's onSuccess in an effect, which can run after the render in which `isPending` is false.
 */
function useIsSaving(isPending: boolean): boolean {
  const [isSaving, setIsSaving] = useState(false);
  if (isPending && !isSaving) setIsSaving(true);
  useEffect(() => {
    if (isPending || !isSaving) return undefined;
    const timer = setTimeout(() => setIsSaving(false));
    return () => clearTimeout(timer);
  }, [isPending, isSaving]);
  return isSaving;
}

/** Asks before the screen closes, whether by a button, a swipe or Android's Back button. */
export function useDiscardPrompt(
  hasUnsavedChanges: boolean,
  { isPending = false, prompt = DISCARD_PROMPT, onDiscard }: DiscardPromptOptions,
): void {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  const isSaving = useIsSaving(isPending);
  usePreventRemove(hasUnsavedChanges && !isSaving, async ({ data }) => {
    if (!(await confirmAction(prompt))) return;
    onDiscard?.();
    navigation.dispatch(data.action);
  });
}
