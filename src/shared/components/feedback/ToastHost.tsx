import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { discardToast, restoreToast } from '@/shared/helpers/toast';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

type ToastCardProps = ToastConfigParams<unknown> & { icon: IconName; iconColor: ColorName };

function ToastCard({ text1, text2, icon, iconColor, isVisible }: ToastCardProps) {
  const { colors } = useAppTheme();
  // The library keeps the last toast mounted off screen.
  if (!isVisible) return null;

  const surface = {
    backgroundColor: colors.inverseSurface,
    boxShadow: `0 4px 16px -4px ${colors.scrim}`,
  };
  return (
    <View accessible role="alert" style={[styles.toast, surface]}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color="onInverse">
          {text1}
        </Text>
        {text2 ? (
          <Text variant="caption" color="onInverseSecondary">
            {text2}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (params) => <ToastCard {...params} icon="check-circle" iconColor="accent" />,
  error: (params) => <ToastCard {...params} icon="alert-circle" iconColor="onInverseError" />,
  info: (params) => <ToastCard {...params} icon="information" iconColor="onInverse" />,
};

function ToastOutlet() {
  const { top } = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={top + spacing.sm} />;
}

export function ToastHost() {
  useEffect(() => discardToast, []);
  return <ToastOutlet />;
}

/** A modal covers the app's `ToastHost`, so it needs its own. Its toast outlives the modal. */
export function ModalToastHost() {
  useEffect(() => restoreToast, []);
  return <ToastOutlet />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: 14,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
