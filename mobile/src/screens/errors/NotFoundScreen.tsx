import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StateScreen } from '../../components/shared/StateScreen';
import { useSession } from '../../context/session';

export function NotFoundScreen(): ReactNode {
  const { session } = useSession();
  return (
    <StateScreen
      icon="link-variant-off"
      hue="slate"
      title="This link doesn’t work"
      hint="It may be incomplete or out of date."
      action={{
        label: 'Open Hearthline',
        onPress: () => router.replace(session ? '/' : '/sign-in'),
      }}
    />
  );
}
