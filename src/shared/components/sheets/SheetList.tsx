import { FlatList, type FlatListProps } from 'react-native';

/** Enough rows to fill the tallest sheet, so that its height is final in the first frame. */
const INITIAL_ROW_COUNT = 16;

/** A virtualised list for a `BottomSheet` with `scroll={false}`. */
export function SheetList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
