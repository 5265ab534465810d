import {
  type NavigationAction,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { OfflineBanner } from '../feedback/OfflineBanner';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Header, type HeaderProps } from './Header';
import { ScrollContent } from './ScrollContent';

type FormScreenProps = HeaderProps & {
  /** While true, leaving the screen asks before discarding the input. */
  isDirty?: boolean;
  /** The save request. The screen can be left without a question once it is sent. */
  mutation?: { isPending: boolean; isSuccess: boolean };
  /** An `ActionBar`. */
  footer?: ReactNode;
  children: ReactNode;
};

export function FormScreen(props: FormScreenProps) {
  const { isDirty = false, mutation, footer, children, ...headerProps } = props;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.fill, { backgroundColor: colors.formHeader }]}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.header, { paddingTop: Math.max(insets.top, spacing.sm) + spacing.xs }]}>
        <OfflineBanner />
        <Header inverse {...headerProps} />
      </View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.panel, { backgroundColor: colors.surface }]}
      >
        <ScrollContent gap="lg">
          {/* With the gap, this spacer is top padding that scrolls with the content. */}
          <View />
          {children}
        </ScrollContent>
        {footer}
      </KeyboardAvoidingView>
      <DiscardGuard isEnabled={isDirty && !mutation?.isPending && !mutation?.isSuccess} />
    </View>
  );
}

function DiscardGuard({ isEnabled }: { isEnabled: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title="Discard your changes?"
      message="What you entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      requiresNetwork={false}
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: 20 },
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
