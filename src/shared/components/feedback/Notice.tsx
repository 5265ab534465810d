import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { type Tone, toneColors } from '../display/tones';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

const defaultIcons: Partial<Record<Tone, IconName>> = {
  error: 'alert-circle-outline',
  success: 'check-circle-outline',
};

export function Notice({ message, title, tone = 'primary', icon, action }: NoticeProps) {
  const { colors } = useAppTheme();
  const { background, foreground } = toneColors[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon
        name={icon ?? defaultIcons[tone] ?? 'information-outline'}
        size={20}
        color={foreground}
      />
      <View accessible role={tone === 'error' ? 'alert' : undefined} style={styles.text}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant={title ? 'caption' : 'captionStrong'} color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="bodyStrong" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: { minHeight: 44, minWidth: 44, maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
