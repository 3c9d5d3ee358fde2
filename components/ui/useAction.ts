import { useRef, useState } from 'react';

import { showErrorToast } from './Toast';

export type Action = () => unknown;

/** Runs `action` at most once at a time, so that a double tap acts once, and shows its failure. */
export function useAction(action: Action): { runAction: () => void; isPending: boolean } {
  const [isPending, setIsPending] = useState(false);
  const isRunningRef = useRef(false);

  function setRunning(isRunning: boolean): void {
    isRunningRef.current = isRunning;
    setIsPending(isRunning);
  }

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setRunning(true);
    void result.catch(showErrorToast).finally(() => setRunning(false));
  }

  return { runAction, isPending };
}
