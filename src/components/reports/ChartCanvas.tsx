import { type ReactNode, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { textVariants } from '@/constants/typography';
import { playSelectionHaptic } from '@/shared/helpers/haptics';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type ChartCanvasProps = {
  label: string;
  height: number;
  itemCount: number;
  selectedIndex: number;
  /** The selected item, as a screen reader says it. */
  valueText: string;
  /** Returns the index of the item at a point. An index that no item has is ignored. */
  findIndex: (point: { x: number; y: number; width: number }) => number;
  onSelect: (index: number) => void;
  children: (width: number) => ReactNode;
};

/** A full-width chart. A tap or a drag selects an item, and a screen reader steps through them. */
export function ChartCanvas(props: ChartCanvasProps) {
  const { height, itemCount, selectedIndex } = props;
  const [width, setWidth] = useState(0);

  const selectIndex = (index: number) => {
    if (index === selectedIndex || index < 0 || index >= itemCount) return;
    playSelectionHaptic();
    props.onSelect(index);
  };
  const selectAtTouch = ({ nativeEvent }: GestureResponderEvent) =>
    selectIndex(props.findIndex({ x: nativeEvent.locationX, y: nativeEvent.locationY, width }));
  const selectAdjacent = ({ nativeEvent }: AccessibilityActionEvent) =>
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <View
      accessible
      role="slider"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={itemCount - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={props.valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={selectAdjacent}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectAtTouch}
      onResponderRelease={selectAtTouch}
      style={{ height }}
    >
      {/* The drawing ignores touches, so their coordinates are relative to the whole chart. */}
      <View aria-hidden style={styles.drawing}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {props.children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}

type AxisLabelProps = { x: number; y: number; anchor?: 'start' | 'middle' | 'end'; text: string };

export function AxisLabel({ x, y, anchor = 'start', text }: AxisLabelProps) {
  const { colors } = useAppTheme();
  const { fontFamily, fontSize } = textVariants.label;
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={colors.textSecondary}
    >
      {text}
    </SvgText>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
