import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

import { Card } from './Card';
import { Caption, Text } from './Text';

type StatTileProps = { value: string; label: string; onPress?: () => void };

/** One figure in a `Row` of equal tiles. */
export function StatTile({ value, label, onPress }: StatTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Caption>{label}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', flexBasis: 0, padding: spacing.md, gap: 0 },
});
