import { Fragment } from 'react';
import { Line, Rect } from 'react-native-svg';

import { formatMoney, formatMoneyCompact } from '@/shared/helpers/money';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { AxisLabel, ChartCanvas } from './ChartCanvas';
import { type RevenueBar, roundUpAxisLimit } from './revenueBars';

const PLOT_TOP = 8;
const PLOT_HEIGHT = 140;
const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 22;
const LABEL_CHARACTER_WIDTH = 7.5;
const MAX_BAR_WIDTH = 28;

type RevenueChartProps = {
  bars: RevenueBar[];
  currency: string;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** The vertical axis always includes 0, and goes below it when refunds exceed a day's sales. */
function createAxis(bars: RevenueBar[], currency: string) {
  const amounts = bars.map(({ amount }) => amount);
  const min = Math.min(0, ...amounts);
  const max = roundUpAxisLimit(Math.max(1, -min, ...amounts));
  const ticks = [0, max / 2, max].map((amount) => ({
    amount,
    text: formatMoneyCompact(amount, currency),
  }));
  return {
    ticks,
    width: (Math.max(...ticks.map(({ text }) => text.length)) + 1) * LABEL_CHARACTER_WIDTH,
    toY: (amount: number) => PLOT_TOP + ((max - amount) / (max - min)) * PLOT_HEIGHT,
  };
}

export function RevenueChart({ bars, currency, selectedIndex, onSelect }: RevenueChartProps) {
  const { colors } = useAppTheme();
  const axis = createAxis(bars, currency);
  const getSlotWidth = (width: number) => (width - axis.width) / bars.length;
  const selectedBar = bars[selectedIndex];

  const renderBar = ({ amount, axisLabel }: RevenueBar, index: number, slotWidth: number) => {
    const centerX = axis.width + (index + 0.5) * slotWidth;
    const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.7);
    const labelInterval = Math.ceil((axisLabel.length > 3 ? 60 : 32) / slotWidth);
    const halfInterval = Math.floor(labelInterval / 2);
    const hasLabel = index % labelInterval === halfInterval && index + halfInterval <= bars.length;
    return (
      <Fragment key={index}>
        <Rect
          x={centerX - barWidth / 2}
          y={axis.toY(Math.max(0, amount))}
          width={barWidth}
          height={Math.abs(axis.toY(amount) - axis.toY(0))}
          rx={Math.min(5, barWidth / 2)}
          fill={amount < 0 ? colors.error : colors.primary}
        />
        {hasLabel && (
          <AxisLabel x={centerX} y={CHART_HEIGHT - 4} anchor="middle" text={axisLabel} />
        )}
      </Fragment>
    );
  };

  return (
    <ChartCanvas
      label="Revenue chart"
      height={CHART_HEIGHT}
      itemCount={bars.length}
      selectedIndex={selectedIndex}
      valueText={
        selectedBar ? `${selectedBar.label}: ${formatMoney(selectedBar.amount, currency)}` : ''
      }
      findIndex={({ x, width }) => Math.floor((x - axis.width) / getSlotWidth(width))}
      onSelect={onSelect}
    >
      {(width) => (
        <>
          <Rect
            x={axis.width + selectedIndex * getSlotWidth(width)}
            width={getSlotWidth(width)}
            height={PLOT_TOP + PLOT_HEIGHT}
            rx={4}
            fill={colors.outline}
          />
          {axis.ticks.map(({ amount, text }) => (
            <Fragment key={amount}>
              <Line
                x1={axis.width}
                x2={width}
                y1={axis.toY(amount)}
                y2={axis.toY(amount)}
                stroke={colors.outline}
              />
              <AxisLabel x={0} y={axis.toY(amount) + 4} text={text} />
            </Fragment>
          ))}
          {bars.map((bar, index) => renderBar(bar, index, getSlotWidth(width)))}
        </>
      )}
    </ChartCanvas>
  );
}
