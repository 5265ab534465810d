import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { useContentPadding } from './screenContext';
import { useRefreshControl } from './useRefreshControl';

type ScrollContentProps = {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  gap?: keyof typeof spacing;
  ref?: Ref<ScrollViewInstance>;
};

/** The scrolling, padded body of a screen. */
export function ScrollContent({ children, onRefresh, gap = 'md', ref }: ScrollContentProps) {
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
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
