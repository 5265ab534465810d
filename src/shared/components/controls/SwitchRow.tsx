import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import type { IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { Touchable } from './Touchable';

export type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  flush?: boolean;
};

/** The whole row is the control. The switch inside it only shows the value. */
export function SwitchRow({ label, description, value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={rowProps.disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <ListRow
        {...rowProps}
        title={label}
        subtitle={description}
        action={
          <View aria-hidden pointerEvents="none">
            <Switch value={value} disabled={rowProps.disabled} color={colors.primary} />
          </View>
        }
      />
    </Touchable>
  );
}
