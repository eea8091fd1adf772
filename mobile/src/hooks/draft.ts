import { useEffect, useMemo, useState } from 'react';
import { useUserStore } from '../context/session';

export interface Draft<Value> {
  isLoaded: boolean;
  /** What was stored when the screen opened. `saveDraft` does not change it. */
  draft: Value | undefined;
  saveDraft(value: Value): void;
  clearDraft(): void;
}

/** Unsaved input, encrypted on the phone. It survives a restart and a timeout, but not sign-out. */
export function useDraft<Value>(key: string): Draft<Value> {
  const userStore = useUserStore();
  const storeKey = `draft/${key}`;
  const [loaded, setLoaded] = useState<{ storeKey: string; draft?: Value }>();

  useEffect(() => {
    userStore.getItem<Value>(storeKey).then(
      (draft) => setLoaded({ storeKey, draft }),
      () => setLoaded({ storeKey }),
    );
  }, [userStore, storeKey]);

  const actions = useMemo(
    () => ({
      saveDraft: (value: Value) => void userStore.setItem(storeKey, value),
      clearDraft(): void {
        void userStore.deleteItem(storeKey);
        setLoaded((previous) => (previous?.draft === undefined ? previous : { storeKey }));
      },
    }),
    [userStore, storeKey],
  );
  const isLoaded = loaded?.storeKey === storeKey;
  return { ...actions, isLoaded, draft: isLoaded ? loaded.draft : undefined };
}
