import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius, sizes, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { ListCard } from '../display/Card';
import { Row, Stack } from '../layout/Stack';

const SLOW_REQUEST_MS = 1500;

const rowCounts = { row: 1, list: 5, detail: 3 };

export type SkeletonVariant = keyof typeof rowCounts;

export function Spinner() {
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={styles.spinner} />;
}

function SkeletonBlock(style: ViewStyle) {
  const { colors } = useAppTheme();
  return <View style={[styles.block, { backgroundColor: colors.outline }, style]} />;
}

/** The outline of content on its first load. A spinner joins it when the request is slow. */
export function Skeleton({ variant = 'list' }: { variant?: SkeletonVariant }) {
  const { colors } = useAppTheme();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {variant === 'detail' && (
        <>
          <SkeletonBlock height={132} borderRadius={radius.highlight} />
          <SkeletonBlock height={22} width="55%" />
        </>
      )}
      <ListCard>
        {Array.from({ length: rowCounts[variant] }, (_, index) => (
          <Row key={index} gap="md" style={styles.row}>
            <SkeletonBlock width={sizes.tile} height={sizes.tile} borderRadius={radius.tile} />
            <Stack fill gap="sm">
              <SkeletonBlock height={12} width={index % 2 === 0 ? '60%' : '45%'} />
              <SkeletonBlock height={10} width={index % 2 === 0 ? '80%' : '70%'} />
            </Stack>
            {isSlow && index === 0 && <ActivityIndicator aria-hidden color={colors.primary} />}
          </Row>
        ))}
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.lg },
  block: { borderRadius: radius.tag, opacity: 0.7 },
  row: { paddingVertical: spacing.md },
});
