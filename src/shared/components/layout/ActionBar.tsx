import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useAppTheme } from '@/shared/hooks/useAppTheme';
import { useBottomInset } from '@/shared/hooks/useBottomInset';
import { useIsKeyboardVisible } from '@/shared/hooks/useIsKeyboardVisible';

import { Button, type ButtonProps } from '../controls/Button';
import { Caption, Text } from '../display/Text';
import { Row } from './Stack';

type ActionBarProps = {
  /** A summary beside the action, such as the price. */
  title?: string;
  subtitle?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Disables `action` and shows why. */
  disabledReason?: string | null | false;
  /** Content above the actions. */
  children?: ReactNode;
};

const OFFLINE_REASON = 'Reconnect to the internet to do this.';

/** The fixed bar for a screen's main action. Pass it as the screen's `footer`. */
export function ActionBar(props: ActionBarProps) {
  const { title, subtitle, action, secondaryAction } = props;
  const { colors } = useAppTheme();
  const bottomInset = useBottomInset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isOnline = useIsOnline();
  const reason = !isOnline && action?.requiresNetwork ? OFFLINE_REASON : props.disabledReason;
  const barStyle = {
    paddingBottom: Math.max(isKeyboardVisible ? 0 : bottomInset, spacing.md),
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      {props.children}
      {reason ? <Caption align="center">{reason}</Caption> : null}
      {(title || action) && (
        <Row gap="md">
          {title ? (
            <View aria-live="polite" style={styles.summary}>
              <Text variant="heading">{title}</Text>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </View>
          ) : null}
          {secondaryAction && <Button variant="tonal" fill={!title} {...secondaryAction} />}
          {action && (
            <Button
              fill={!title}
              style={title ? styles.actionBesideSummary : undefined}
              {...action}
              disabled={action.disabled || Boolean(reason)}
            />
          )}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: 14,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.highlight,
    borderTopRightRadius: radius.highlight,
  },
  summary: { flex: 1 },
  actionBesideSummary: { minWidth: 112, maxWidth: '58%' },
});
