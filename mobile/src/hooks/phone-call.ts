import { Linking } from 'react-native';
import { useFeedback } from '../context/feedback';

export function usePhoneCall(): (phoneNumber: string) => void {
  const { showError } = useFeedback();
  return (phoneNumber) => {
    // An extension or a remark after the number must not be dialed as part of it.
    const digits = phoneNumber.replace(/(?<=\d)\s*[a-z].*$/i, '').replace(/[^\d+]/g, '');
    Linking.openURL(`tel:${digits}`).catch(() => showError('This device can’t place calls'));
  };
}
