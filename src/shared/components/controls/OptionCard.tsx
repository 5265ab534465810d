import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { Icon, type IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Touchable } from './Touchable';

type OptionProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
};

const indicatorIcons = {
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
} as const;

function Option(props: OptionProps & { isCard: boolean }) {
  const { role = 'radio', selected, onPress, isCard, ...rowProps } = props;
  const { colors } = useAppTheme();
  const borderColor = selected ? colors.primary : colors.outline;

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={props.disabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={
        isCard && [
          styles.card,
          selected && styles.selectedCard,
          { backgroundColor: colors.surface, borderColor },
        ]
      }
    >
      <ListRow
        {...rowProps}
        flush={isCard}
        trailing={
          <Icon
            name={indicatorIcons[role][selected ? 'on' : 'off']}
            size={24}
            color={selected ? 'primary' : 'outlineStrong'}
          />
        }
      />
    </Touchable>
  );
}

/** A radio or checkbox option drawn as its own card. */
export function OptionCard(props: OptionProps) {
  return <Option {...props} isCard />;
}

/** A radio or checkbox option drawn as a row of a `ListCard` or a sheet. */
export function OptionRow(props: OptionProps) {
  return <Option {...props} isCard={false} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg - 1, borderWidth: 1, borderRadius: radius.card },
  selectedCard: { padding: spacing.lg - 2, borderWidth: 2 },
});
