import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { radius, spacing } from '@/constants/layout';
import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { SearchField } from '../controls/SearchField';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Caption, Text } from '../display/Text';
import { Stack } from '../layout/Stack';
import { BottomSheet, type SheetProps } from './BottomSheet';

const VISIBLE_ROW_COUNT = 8.5;

export type SelectOption<Value> = { value: Value; label: string; description?: string };

type SelectSheetProps<Value> = SheetProps & {
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  searchable?: boolean;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
};

export function SelectSheet<Value>(props: SelectSheetProps<Value>) {
  return (
    <BottomSheet visible={props.visible} title={props.title} onClose={props.onClose} scroll={false}>
      <OptionList {...props} />
    </BottomSheet>
  );
}

function OptionList<Value>(props: SelectSheetProps<Value>) {
  const { options, value, searchable } = props;
  const [searchText, setSearchText] = useState('');
  const { fontScale } = useWindowDimensions();
  const searchTerm = searchText.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );

  // A fixed row height lets the list open at the selected option without measuring every row.
  const hasDescriptions = options.some((option) => option.description);
  const rowHeight = Math.round((hasDescriptions ? 58 : 48) * Math.max(1, fontScale));
  const selectedIndex = matches.findIndex((option) => option.value === value);
  const firstIndex = Math.min(selectedIndex - 3, Math.ceil(matches.length - VISIBLE_ROW_COUNT));

  return (
    <>
      {searchable && <SearchField label="Search" value={searchText} onChangeText={setSearchText} />}
      <FlatList
        key={searchTerm}
        data={matches}
        keyExtractor={(option) => String(option.value)}
        getItemLayout={(_, index) => ({ length: rowHeight, offset: rowHeight * index, index })}
        initialScrollIndex={Math.max(0, firstIndex)}
        keyboardShouldPersistTaps="handled"
        style={{ height: rowHeight * Math.min(options.length, VISIBLE_ROW_COUNT) }}
        ListEmptyComponent={<Caption align="center">Nothing matches your search.</Caption>}
        renderItem={({ item }) => (
          <SelectRow
            option={item}
            height={rowHeight}
            isSelected={item.value === value}
            onPress={() => {
              playSelectionHaptic();
              props.onClose();
              props.onSelect(item.value);
            }}
          />
        )}
      />
    </>
  );
}

type SelectRowProps = {
  option: SelectOption<unknown>;
  height: number;
  isSelected: boolean;
  onPress: () => void;
};

function SelectRow({ option, height, isSelected, onPress }: SelectRowProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { height }, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      <Stack fill gap="none">
        <Text
          variant={isSelected ? 'heading' : 'bodyLarge'}
          color={isSelected ? 'primaryText' : 'text'}
          numberOfLines={1}
        >
          {option.label}
        </Text>
        {option.description ? <Caption numberOfLines={1}>{option.description}</Caption> : null}
      </Stack>
      {isSelected && <Icon name="check" color="primaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
});
