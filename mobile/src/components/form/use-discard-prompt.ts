import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useFeedback } from '../../context/feedback';
import { DISCARD_PROMPT } from './discard-prompt';

/** Asks before the screen closes, whether by a button, a swipe or Android's Back button. */
export function useDiscardPrompt(hasUnsavedChanges: boolean, prompt = DISCARD_PROMPT): void {
  const navigation = useNavigation();
  const { confirmAction } = useFeedback();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmAction(prompt)) navigation.dispatch(data.action);
  });
}
