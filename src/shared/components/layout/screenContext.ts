import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

import { spacing } from '@/constants/layout';
import { useBottomInset } from '@/shared/hooks/useBottomInset';

type ScreenContextValue = { hasFooter: boolean; setUpdatedAt: (updatedAt: number) => void };

export const ScreenContext = createContext<ScreenContextValue | null>(null);

/** Gives the enclosing screen's offline banner the fetch time of the data on display. */
export function useReportUpdatedAt(updatedAt: number): void {
  const setUpdatedAt = useContext(ScreenContext)?.setUpdatedAt;
  useFocusEffect(useCallback(() => setUpdatedAt?.(updatedAt), [setUpdatedAt, updatedAt]));
}

/** The padding that lets scrolling content clear the footer, tab bar or home indicator. */
export function useContentPadding() {
  const hasFooter = useContext(ScreenContext)?.hasFooter ?? false;
  const bottomInset = useBottomInset();
  return {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl + (hasFooter ? 0 : bottomInset),
  };
}
