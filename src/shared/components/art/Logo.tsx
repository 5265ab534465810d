import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Text } from '../display/Text';

export function Logo() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.row}>
      <View
        style={[
          styles.ball,
          { backgroundColor: colors.accent, borderColor: colors.inverseSurface },
        ]}
      />
      <Text variant="title">Dinkline</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ball: { width: 22, height: 22, borderWidth: 5, borderRadius: radius.full },
});
