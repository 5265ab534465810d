import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';

type SectionHeaderProps = { title: string; action?: Omit<ButtonProps, 'variant' | 'size'> };

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="text" size="small" style={styles.action} {...action} />}
    </View>
  );
}

/** A small upper-case label above a group of rows. */
export function SectionLabel({ title }: { title: string }) {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.label}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
  },
  title: { flex: 1 },
  // The touch target overlaps the gaps around the header instead of making it taller.
  action: { marginVertical: -11 },
  label: { marginTop: spacing.sm },
});
