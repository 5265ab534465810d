import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Caption, Text } from '../display/Text';

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** Replaces the back button's `goBack`; null hides the button. */
  onBack?: (() => void) | null;
};

export function BackButton({ onPress, inverse }: { onPress?: () => void; inverse?: boolean }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      variant={inverse ? 'inverse' : 'surface'}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

/** The header of a pushed screen. */
export function Header(props: HeaderProps & { inverse?: boolean }) {
  const { title, subtitle, trailing, onBack, inverse } = props;
  return (
    <View style={styles.header}>
      {onBack !== null && <BackButton onPress={onBack} inverse={inverse} />}
      <View style={styles.text}>
        {title ? (
          <Text
            role="heading"
            variant="title"
            color={inverse ? 'onInverse' : 'text'}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Caption color={inverse ? 'onInverse' : 'textSecondary'} numberOfLines={1}>
            {subtitle}
          </Caption>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

export type LargeHeaderProps = Omit<HeaderProps, 'onBack'> & {
  /** Makes the title a button with a chevron, for a switcher. */
  onTitlePress?: () => void;
};

/** The header of a tab's root screen. The subtitle sits above the title. */
export function LargeHeader({ title, subtitle, trailing, onTitlePress }: LargeHeaderProps) {
  const content = (
    <>
      {subtitle ? <Caption>{subtitle}</Caption> : null}
      <View style={styles.titleRow}>
        <Text role="heading" variant="headline" numberOfLines={2} style={styles.largeTitle}>
          {title}
        </Text>
        {onTitlePress && <Icon name="chevron-down" size={24} />}
      </View>
    </>
  );
  return (
    <View style={styles.header}>
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={styles.text}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.text}>{content}</View>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  largeTitle: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
