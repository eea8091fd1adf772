/** Queries run without the socket after this long. */
export const QUERY_GATE_TIMEOUT_MS = 1500;

/**
 * Delays a session's first requests until its socket is connected. A request sent before that
 * would have to be repeated, because a change in between is in neither the response nor an event.
 */
export interface QueryGate {
  isOpen(): boolean;
  open(): void;
  waitUntilOpen(): Promise<void>;
}

export function createQueryGate(): QueryGate {
  let isOpen = false;
  let resolveOpened: () => void;
  const opened = new Promise<void>((resolve) => {
    resolveOpened = resolve;
  });
  return {
    isOpen: () => isOpen,
    open() {
      isOpen = true;
      resolveOpened();
    },
    waitUntilOpen: () => opened,
  };
}
