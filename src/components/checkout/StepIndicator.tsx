import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/layout';
import { COMPACT_FONT_SCALE_LIMIT } from '@/constants/typography';
import { Row, Stack, Text } from '@/shared/components';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import type { CheckoutStep } from './useCheckoutSteps';

export function StepIndicator({ steps, step }: { steps: CheckoutStep[]; step: CheckoutStep }) {
  const { colors } = useAppTheme();
  const stepIndex = steps.indexOf(step);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${steps.length}: ${step}`}
      aria-live="polite"
    >
      {steps.map((name, index) => (
        <Stack key={name} gap="xs" fill>
          <View
            style={[
              styles.bar,
              { backgroundColor: colors[index <= stepIndex ? 'primary' : 'outline'] },
            ]}
          />
          <Text
            variant={name === step ? 'captionStrong' : 'caption'}
            color={name === step ? 'primaryText' : 'textSecondary'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {name}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radius.full },
});
