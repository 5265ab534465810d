import { Switch } from 'react-native-paper';

import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import type { IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';

export type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  flush?: boolean;
};

export function SwitchRow({ label, description, value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useAppTheme();
  return (
    <ListRow
      {...rowProps}
      title={label}
      subtitle={description}
      action={
        <Switch
          aria-label={label}
          value={value}
          disabled={rowProps.disabled}
          color={colors.primary}
          hitSlop={12}
          onValueChange={(nextValue) => {
            playSelectionHaptic();
            onChange(nextValue);
          }}
        />
      }
    />
  );
}
