import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Queue, QueueCourt } from '@/api/generated/api.schemas';
import { radius, spacing } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { Caption, Card, Icon, Row, Text, Touchable } from '@/shared/components';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { getCallName } from './playerNames';
import { GROUP_SIZE, listCourtPlayers } from './queueSelectors';
import { formatElapsed } from './queueText';

type CourtProps = { queue: Queue; court: QueueCourt };

function CourtDiagram({ queue, court }: CourtProps) {
  const { colors } = useAppTheme();
  const players = listCourtPlayers(queue, court.id);
  if (players.length === 0) {
    return (
      <View style={[styles.surface, styles.free, { backgroundColor: colors.surfaceMuted }]}>
        <Caption>Free</Caption>
      </View>
    );
  }
  return (
    <View style={[styles.surface, { backgroundColor: colors.court }]}>
      <View style={[styles.boxes, { borderColor: colors.courtLine }]}>
        {Array.from({ length: GROUP_SIZE }, (_, index) => players[index]).map((player, index) => (
          <View
            key={index}
            style={[
              styles.box,
              { borderColor: colors.courtLine },
              player?.isMe && { backgroundColor: colors.accent },
            ]}
          >
            {player && (
              <Animated.View key={player.id} entering={FadeIn} style={styles.name}>
                <Text
                  variant="label"
                  color={player.isMe ? 'onAccent' : 'onCourt'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                >
                  {player.isMe ? 'You' : getCallName(queue, player, players)}
                </Text>
              </Animated.View>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

type CourtCardProps = CourtProps & { now: number; onPress?: () => void; children?: ReactNode };

export function CourtCard({ queue, court, now, onPress, children }: CourtCardProps) {
  const content = (
    <>
      <Row gap="xs">
        <Text variant="bodyStrong" numberOfLines={2} style={styles.label}>
          {court.label}
        </Text>
        {court.gameStartedAt && <Caption>{formatElapsed(court.gameStartedAt, now)}</Caption>}
        {onPress && <Icon name="dots-vertical" size={16} color="textSecondary" />}
      </Row>
      <CourtDiagram queue={queue} court={court} />
    </>
  );
  return (
    <Card style={styles.card} testID={`court-${court.label}`}>
      {onPress ? (
        <Touchable accessibilityHint="Changes who plays" onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '45%', flexGrow: 1, padding: spacing.md, gap: spacing.sm },
  content: { gap: spacing.sm },
  label: { flex: 1 },
  surface: { minHeight: 68, padding: spacing.xs, borderRadius: radius.tag },
  free: { alignItems: 'center', justifyContent: 'center' },
  boxes: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  box: {
    width: '50%',
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRightWidth: 1,
    borderBottomWidth: 1,
  },
  name: { maxWidth: '100%' },
});
