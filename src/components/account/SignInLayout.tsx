import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { CourtArt, Logo, Screen, Stack, Text } from '@/shared/components';
import { useIsKeyboardVisible } from '@/shared/hooks/useIsKeyboardVisible';

const ART_HEIGHT_RATIO = 0.27;

interface SignInLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function SignInLayout({ title, message, children }: SignInLayoutProps) {
  const { height } = useWindowDimensions();
  // On a small phone the art would push the field and its button under the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <Screen header="none">
      {!isKeyboardVisible && (
        <CourtArt style={[styles.art, { height: height * ART_HEIGHT_RATIO }]} />
      )}
      <Stack style={styles.heading}>
        <Logo />
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          {message}
        </Text>
      </Stack>
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  art: { borderRadius: radius.sheet },
  heading: { marginVertical: spacing.sm },
});
