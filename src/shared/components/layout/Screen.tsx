import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { OfflineBanner } from '../feedback/OfflineBanner';
import { Header, type HeaderProps, LargeHeader, type LargeHeaderProps } from './Header';
import { ScreenContext } from './screenContext';
import { ScrollContent } from './ScrollContent';

export type ScreenProps = HeaderProps &
  LargeHeaderProps & {
    /** `large` is for a tab's root screen and has no back button. */
    header?: 'standard' | 'large' | 'none';
    /** Content that stays below the header while the body scrolls. */
    pinned?: ReactNode;
    /** An `ActionBar`. */
    footer?: ReactNode;
    /** Supplies pull to refresh and the offline banner's time. */
    query?: { dataUpdatedAt: number; refetch: () => Promise<unknown> };
    /** Replaces the refetch of `query`, for a screen with several queries. */
    onRefresh?: () => Promise<unknown>;
    /** Set to false when the body scrolls by itself, as lists do. It then has no padding. */
    scroll?: boolean;
    children: ReactNode;
  };

export function Screen(props: ScreenProps) {
  const { header = 'standard', pinned, footer, query, scroll = true, children } = props;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [reportedUpdatedAt, setUpdatedAt] = useState(0);
  const isOnline = useIsOnline();
  const hasTopContent = header !== 'none' || !isOnline;
  const hasFooter = Boolean(footer);
  const context = useMemo(() => ({ hasFooter, setUpdatedAt }), [hasFooter]);
  const frameStyle = {
    paddingTop: Math.max(insets.top, spacing.sm),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <ScreenContext value={context}>
      <LinearGradient
        colors={[colors.primaryContainer, colors.background]}
        locations={[0, 0.4]}
        style={[styles.fill, frameStyle]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.top, hasTopContent && styles.topWithContent]}>
            <OfflineBanner updatedAt={query?.dataUpdatedAt ?? reportedUpdatedAt} />
            {header === 'standard' && <Header {...props} />}
            {header === 'large' && <LargeHeader {...props} />}
            {pinned}
          </View>
          {scroll ? (
            <ScrollContent onRefresh={props.onRefresh ?? query?.refetch}>{children}</ScrollContent>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer}
        </KeyboardAvoidingView>
      </LinearGradient>
    </ScreenContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  topWithContent: { paddingBottom: spacing.sm },
});
