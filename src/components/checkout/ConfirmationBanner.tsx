import { StyleSheet } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';

import type { Receipt, TargetType } from '@/api/generated/api.schemas';
import { radius, spacing } from '@/constants/layout';
import { HighlightCard, Icon, Text } from '@/shared/components';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { describePoints, describeSettlement } from './receiptText';

const TITLES: Record<TargetType, string> = {
  booking: 'Court booked',
  session: "You're in",
  coaching: 'Lesson booked',
};

export function ConfirmationBanner({ receipt }: { receipt: Receipt }) {
  const { colors } = useAppTheme();
  const pointsText = describePoints(receipt);
  return (
    <HighlightCard style={styles.card}>
      <Animated.View
        entering={ZoomIn.duration(280)}
        style={[styles.badge, { backgroundColor: colors.accent }]}
      >
        <Icon name="check-bold" size={36} color="onAccent" />
      </Animated.View>
      <Animated.View accessible role="alert" entering={FadeIn.duration(320)} style={styles.text}>
        <Text variant="headline" color="onInverse" align="center">
          {TITLES[receipt.targetType]}
        </Text>
        <Text variant="bodyLarge" color="onInverseSecondary" align="center">
          {describeSettlement(receipt)}
        </Text>
        {pointsText && (
          <Text variant="bodyStrong" color="accent" align="center">
            {pointsText}
          </Text>
        )}
      </Animated.View>
    </HighlightCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  badge: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  text: { alignSelf: 'stretch', gap: spacing.xs },
});
