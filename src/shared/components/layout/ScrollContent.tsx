import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { useContentPadding } from './screenContext';
import { useRefreshControl } from './useRefreshControl';

type ScrollContentProps = {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  gap?: keyof typeof spacing;
};

/** The scrolling, padded body of a screen. */
export function ScrollContent({ children, onRefresh, gap = 'md' }: ScrollContentProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, padding, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
