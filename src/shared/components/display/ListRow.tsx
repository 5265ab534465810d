import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/layout';

import { Touchable } from '../controls/Touchable';
import { Icon, type IconName, IconTile } from './Icon';
import { Tag } from './Tag';
import { Caption, Text } from './Text';
import type { Tone } from './tones';

/** Window width divided by font scale, below which a title has no room beside a tag. */
const MIN_INLINE_WIDTH = 310;
/** The same limit for a row with a third line, or with more than `LONG_TEXT_LENGTH` characters. */
const MIN_INLINE_WIDTH_FOR_LONG_TEXT = 340;
const LONG_TEXT_LENGTH = 40;

type ListRowProps = {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorName;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Static content at the end of the row. A pressable row shows a chevron by default. */
  trailing?: ReactNode;
  /** A control at the end of the row, kept outside the row's own touch target. */
  action?: ReactNode;
  /** Extra content below the subtitle. */
  children?: ReactNode;
  /** Removes the vertical padding, for a row inside a padded `Card`. */
  flush?: boolean;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
};

/** Whether `trailing` moves below the text, on a narrow phone or with large text. */
function useIsTrailingStacked({ title, subtitle, trailing, children }: ListRowProps): boolean {
  const { width, fontScale } = useWindowDimensions();
  const trailingType = isValidElement(trailing) ? trailing.type : null;
  if (!trailing || trailingType === Icon) return false;

  const hasLongText = Boolean(children) || `${title}${subtitle ?? ''}`.length > LONG_TEXT_LENGTH;
  const needsExtraWidth = trailingType === Tag && hasLongText;
  return width / fontScale < (needsExtraWidth ? MIN_INLINE_WIDTH_FOR_LONG_TEXT : MIN_INLINE_WIDTH);
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, trailing, action, onPress, disabled } = props;
  const rowStyle = [styles.row, !props.flush && styles.padded];
  const hasChevron = onPress && trailing === undefined && !action;
  const isStacked = useIsTrailingStacked(props);

  const content = (
    <>
      {icon && <IconTile name={icon} tone={disabled ? 'neutral' : props.iconTone} />}
      {props.leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={disabled ? 'textDisabled' : props.titleColor}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
        {props.children}
        {isStacked && <View style={styles.stacked}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          aria-label={props['aria-label']}
          onPress={onPress}
          disabled={disabled}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  padded: { paddingVertical: spacing.md },
  stacked: { alignSelf: 'flex-start', marginTop: spacing.xxs },
  text: { flex: 1, gap: spacing.xxs },
});
