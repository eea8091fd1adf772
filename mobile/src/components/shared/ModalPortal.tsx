import { useIsFocused } from 'expo-router';
import {
  useEffect,
  useId,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';
import { Column } from '../../design-system/layout';

/** In opening order, so the last one is in front. */
let openModalIds: string[] = [];
const listeners = new Set<() => void>();

function setOpenModalIds(modalIds: string[]): void {
  openModalIds = modalIds;
  for (const listener of listeners) listener();
}

function subscribeToOpenModals(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/**
 * Hides its children from screen readers while a modal other than `modalId` is in front. Paper's
 * `accessibilityViewIsModal` does nothing on Android, and on iOS covers only sibling views.
 */
export function AccessibilityLayer({
  modalId,
  children,
}: PropsWithChildren<{ modalId?: string }>): ReactNode {
  const frontModalId = useSyncExternalStore(subscribeToOpenModals, () => openModalIds.at(-1));
  const isHidden = useIsScreenReaderEnabled() && frontModalId !== modalId;
  return (
    <Column
      grow
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Column>
  );
}

/** Screen readers stay inside it while it is mounted. */
function AccessiblePortal({ children }: PropsWithChildren): ReactNode {
  const modalId = useId();
  useEffect(() => {
    setOpenModalIds([...openModalIds, modalId]);
    return () => setOpenModalIds(openModalIds.filter((id) => id !== modalId));
  }, [modalId]);

  return (
    <Portal>
      <AccessibilityLayer modalId={modalId}>{children}</AccessibilityLayer>
    </Portal>
  );
}

/**
 * The portal of a sheet, dialog or viewer. Portals draw above every screen, so its children unmount
 * while a link or a notification has opened another screen. State that must last belongs to its parent.
 */
export function ModalPortal({ children }: PropsWithChildren): ReactNode {
  return useIsFocused() && <AccessiblePortal>{children}</AccessiblePortal>;
}
