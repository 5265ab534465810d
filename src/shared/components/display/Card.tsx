import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Touchable } from '../controls/Touchable';

type CardProps = {
  children: ReactNode;
  /** `outlined` suits the white panel of a form or a sheet, where a shadow is not visible. */
  variant?: 'raised' | 'outlined';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ variant = 'raised', onPress, style, ...props }: CardProps) {
  const { colors } = useAppTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface },
    variant === 'raised'
      ? { boxShadow: `0 1px 6px ${colors.shadow}` }
      : { borderWidth: 1, borderColor: colors.outline },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** The dark card for a screen's primary status. Its text takes `onInverse` or `onInverseSecondary`. */
export function HighlightCard({ style, ...props }: Omit<CardProps, 'variant'>) {
  const { colors } = useAppTheme();
  return (
    <Card
      {...props}
      style={[styles.highlight, { backgroundColor: colors.inverseSurface }, style]}
    />
  );
}

/** A card of rows with a divider between each pair of children. */
export function ListCard({ children, style, ...props }: Omit<CardProps, 'onPress'>) {
  return (
    <Card {...props} style={[styles.list, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md, borderRadius: radius.card },
  highlight: { padding: 18, borderRadius: radius.highlight },
  list: { paddingVertical: spacing.xxs, gap: 0 },
});
