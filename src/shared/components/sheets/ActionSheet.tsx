import { View } from 'react-native';

import { useIsOnline } from '@/shared/hooks/useIsOnline';

import type { IconName } from '../display/Icon';
import { ListRow } from '../display/ListRow';
import { BottomSheet, type SheetProps } from './BottomSheet';

export type SheetAction = {
  label: string;
  description?: string;
  icon: IconName;
  destructive?: boolean;
  disabled?: boolean;
  requiresNetwork?: boolean;
  onPress: () => void;
};

type ActionSheetProps = SheetProps & {
  subtitle?: string;
  /** False and null entries are skipped, so an action can be conditional. */
  actions: (SheetAction | false | null)[];
};

/** Calls `onClose`, then the chosen action's `onPress`. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const isOnline = useIsOnline();
  return (
    <BottomSheet {...sheetProps}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                iconTone={action.destructive ? 'error' : 'primary'}
                titleColor={action.destructive ? 'error' : 'text'}
                trailing={null}
                disabled={action.disabled || (action.requiresNetwork && !isOnline)}
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </BottomSheet>
  );
}
