import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createURL } from 'expo-linking';
import { createLiveActivity, type LiveActivityEnvironment } from 'expo-widgets';

import { lightColors } from '@/constants/colors';

import type { LiveStatus, LiveStatusContent } from '../types';

// A layout runs in the widget extension, where it can read only its props.
type LayoutProps = LiveStatusContent & {
  shownAt: number;
  colors: { background: string; text: string; accent: string };
};

function QueueActivityLayout(props: LayoutProps, environment: LiveActivityEnvironment) {
  'widget';
  const { colors, turnAt } = props;
  const icon = <Image systemName="figure.pickleball" color={colors.accent} />;
  const renderTimer = (size: number) =>
    turnAt === null || environment.isStale ? null : (
      <Text
        timerInterval={{
          lower: new Date(Math.min(props.shownAt, turnAt)),
          upper: new Date(turnAt),
        }}
        modifiers={[
          font({ size, weight: 'bold' }),
          monospacedDigit(),
          multilineTextAlignment('trailing'),
          foregroundStyle(colors.accent),
          frame({ maxWidth: size * 3.6 }),
        ]}
      />
    );
  const summary = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 12, weight: 'semibold' }), foregroundStyle(colors.accent)]}>
        {props.label.toUpperCase()}
      </Text>
      <Text modifiers={[font({ size: 22, weight: 'bold' }), foregroundStyle(colors.text)]}>
        {props.headline}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.text)]}>
        {environment.isStale ? 'Tap for the latest' : props.detail}
      </Text>
    </VStack>
  );
  return {
    banner: (
      <HStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}>
        {summary}
        <Spacer />
        {renderTimer(28)}
      </HStack>
    ),
    compactLeading: icon,
    compactTrailing: renderTimer(14) ?? <Text modifiers={[font({ size: 14 })]}>{props.label}</Text>,
    minimal: icon,
    expandedLeading: icon,
    expandedTrailing: renderTimer(22),
    expandedBottom: summary,
  };
}

/** The iOS Live Activity, on the Lock Screen and in the Dynamic Island. */
export function createQueueActivity(): LiveStatus {
  const factory = createLiveActivity('QueueActivity', QueueActivityLayout);
  const colors = {
    background: lightColors.inverseSurface,
    text: lightColors.onInverse,
    accent: lightColors.accent,
  };
  return {
    async show(content) {
      const props = { ...content, colors, shownAt: Date.now() };
      const staleDate = new Date(content.staleAt);
      // An activity outlives the app's process, so the system is asked for it each time.
      const [activity] = factory.getInstances();
      if (activity) await activity.update(props, staleDate);
      else factory.start(props, createURL(content.path), staleDate);
    },
    async hide() {
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
