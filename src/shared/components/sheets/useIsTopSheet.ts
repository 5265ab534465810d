import { useId, useLayoutEffect, useSyncExternalStore } from 'react';

/** The IDs of the open sheets. The last one is on screen. */
let sheetStack: string[] = [];
const listeners = new Set<() => void>();

function setSheetStack(newStack: string[]): void {
  sheetStack = newStack;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * True for the one open sheet that may be presented, because iOS refuses a second modal. That is
 * the sheet opened last, except that a deferred sheet enters at the bottom of the stack.
 */
export function useIsTopSheet(isOpen: boolean, isDeferred: boolean): boolean {
  const sheetId = useId();

  useLayoutEffect(() => {
    if (!isOpen) return;
    setSheetStack(isDeferred ? [sheetId, ...sheetStack] : [...sheetStack, sheetId]);
    return () => setSheetStack(sheetStack.filter((id) => id !== sheetId));
  }, [isOpen, isDeferred, sheetId]);

  return useSyncExternalStore(subscribe, () => isOpen && sheetStack.at(-1) === sheetId);
}
