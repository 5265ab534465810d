import { type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useIsScreenFocused } from '@/shared/hooks/useIsScreenFocused';

import { IconButton } from '../controls/IconButton';
import { Caption, Text } from '../display/Text';
import { ModalToastHost } from '../feedback/ToastHost';
import { useIsTopSheet } from './useIsTopSheet';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;

export type SheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Waits until every other sheet has closed. Set it on a sheet that no user action opens. */
  deferred?: boolean;
};

type BottomSheetProps = SheetProps & {
  subtitle?: string;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the content scrolls by itself. */
  scroll?: boolean;
  children?: ReactNode;
};

/**
 * Its content is mounted only while on screen, so state inside it starts fresh on each opening.
 * One sheet is on screen at a time, so `children` must not contain another.
 */
export function BottomSheet({ visible, deferred = false, ...props }: BottomSheetProps) {
  // A modal is above every screen, including one that a link or a notification has just opened.
  const isScreenFocused = useIsScreenFocused();
  const isTopSheet = useIsTopSheet(visible && isScreenFocused, deferred);
  if (!isTopSheet) return null;

  // iOS cannot present a modal during another's dismissal, so the modal itself is not animated.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
      <ModalToastHost />
    </Modal>
  );
}

/** Slides the panel in, and lets a downward drag on its header dismiss it. */
function useSheetMotion(onClose: () => void) {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRY_OFFSET));
  const [slideIn] = useState(() =>
    Animated.timing(offset, {
      toValue: 0,
      duration: 240,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }),
  );

  useEffect(() => {
    slideIn.start();
    return slideIn.stop;
  }, [slideIn]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > spacing.xs,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderEnd: (_, { dy }) => {
          slideIn.start();
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [offset, slideIn, onClose],
  );

  return { offset, panHandlers };
}

function SheetPanel(props: Omit<BottomSheetProps, 'visible' | 'deferred'>) {
  const { title, subtitle, footer, scroll = true, onClose, children } = props;
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { offset, panHandlers } = useSheetMotion(onClose);
  const opacity = offset.interpolate({ inputRange: [0, ENTRY_OFFSET], outputRange: [1, 0] });
  const panelStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, spacing.lg),
    backgroundColor: colors.surface,
    transform: [{ translateY: offset }],
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
        <View {...panHandlers}>
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <View style={styles.header}>
            <View style={styles.heading}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </View>
            <IconButton icon="close" variant="plain" label="Close" onPress={onClose} />
          </View>
        </View>
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrink]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  heading: { flex: 1, paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  shrink: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
