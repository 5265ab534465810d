import { memo, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radius, spacing } from '@/constants/layout';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { useContentPadding } from './screenContext';
import { SectionLabel } from './SectionHeader';
import { useRefreshControl } from './useRefreshControl';

export type VirtualListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** While this function keeps its identity, a row renders again only if its item changes. */
  renderItem: (item: Item) => ReactNode;
  /** Consecutive items with the same label form one section. */
  getSectionLabel?: (item: Item) => string;
  /** True for an item that draws its own `Card`. Other items share a card with their neighbours. */
  isStandalone?: (item: Item) => boolean;
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactElement;
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
};

/** A virtualised list for the body of a `Screen` with `scroll={false}`. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const { items, renderItem, getSectionLabel, isStandalone, header, footer } = props;
  const padding = useContentPadding();
  const refreshControl = useRefreshControl(props.onRefresh);

  const isSameSection = (item: Item, other: Item | undefined) =>
    other !== undefined && getSectionLabel?.(item) === getSectionLabel?.(other);
  const isSameCard = (item: Item, other: Item | undefined) =>
    other !== undefined && isSameSection(item, other) && !isStandalone?.(other);

  const renderRow = ({ item, index }: { item: Item; index: number }) => (
    <ListItem
      item={item}
      renderItem={renderItem}
      sectionLabel={isSameSection(item, items[index - 1]) ? undefined : getSectionLabel?.(item)}
      isStandalone={isStandalone?.(item)}
      isFirst={!isSameCard(item, items[index - 1])}
      isLast={!isSameCard(item, items[index + 1])}
    />
  );

  return (
    <FlatList
      data={items}
      keyExtractor={props.getKey}
      renderItem={renderRow}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      ListEmptyComponent={props.empty}
      onEndReached={props.onEndReached}
      onEndReachedThreshold={1}
      initialNumToRender={12}
      windowSize={9}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    />
  );
}

type SegmentPosition = { isFirst: boolean; isLast: boolean };

type ListItemProps<Item> = SegmentPosition & {
  item: Item;
  renderItem: (item: Item) => ReactNode;
  /** Set on the first item of a section. */
  sectionLabel: string | undefined;
  isStandalone: boolean | undefined;
};

function ListItemView<Item>(props: ListItemProps<Item>) {
  const { item, renderItem, sectionLabel, isStandalone, isFirst, isLast } = props;
  return (
    <View>
      {sectionLabel !== undefined && (
        <View style={styles.spaced}>
          <SectionLabel title={sectionLabel} />
        </View>
      )}
      {isStandalone ? (
        <View style={styles.spaced}>{renderItem(item)}</View>
      ) : (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </CardSegment>
      )}
    </View>
  );
}

// memo() erases the type parameter.
const ListItem = memo(ListItemView) as typeof ListItemView;

type CardSegmentProps = SegmentPosition & { children: ReactNode };

// Segments have a border instead of a shadow, which would show between rows.
function CardSegment({ isFirst, isLast, children }: CardSegmentProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: colors.surface, borderColor: colors.surfaceMuted },
      ]}
    >
      {!isFirst && <Divider bold />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { gap: spacing.md },
  spaced: { marginBottom: spacing.md },
  segment: { paddingHorizontal: spacing.lg - 1, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: {
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
