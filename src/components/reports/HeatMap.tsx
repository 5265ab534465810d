import { Fragment } from 'react';
import { Rect } from 'react-native-svg';

import type { CourtUseCell } from '@/api/generated/api.schemas';
import { getWeekdayName, WEEKDAYS } from '@/shared/helpers/dates';
import { formatPercent } from '@/shared/helpers/numbers';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { AxisLabel, ChartCanvas } from './ChartCanvas';
import { formatCellTime, formatHour, getUseRatio } from './courtUse';

const AXIS_WIDTH = 36;
const ROW_HEIGHT = 26;
const CELL_GAP = 3;
const CHART_HEIGHT = WEEKDAYS.length * ROW_HEIGHT + 20;
const HOUR_LABEL_WIDTH = 54;

type HeatMapProps = {
  cells: CourtUseCell[];
  /** The use ratio that gets the full colour. */
  maxRatio: number;
  selectedIndex: number;
  onSelect: (index: number) => void;
};

/** One row for each weekday, and one column for each hour at which the club is ever open. */
export function HeatMap({ cells, maxRatio, selectedIndex, onSelect }: HeatMapProps) {
  const { colors } = useAppTheme();
  const hours = [...new Set(cells.map(({ hour }) => hour))].sort((left, right) => left - right);
  const getColumnWidth = (width: number) => (width - AXIS_WIDTH) / hours.length;
  const selectedCell = cells[selectedIndex];

  const renderCell = (cell: CourtUseCell, index: number, columnWidth: number) => {
    const shape = {
      x: AXIS_WIDTH + hours.indexOf(cell.hour) * columnWidth + CELL_GAP / 2,
      y: WEEKDAYS.indexOf(cell.weekday) * ROW_HEIGHT + CELL_GAP / 2,
      width: columnWidth - CELL_GAP,
      height: ROW_HEIGHT - CELL_GAP,
      rx: 4,
    };
    return (
      <Fragment key={index}>
        <Rect {...shape} fill={colors.surfaceMuted} />
        <Rect {...shape} fill={colors.primary} opacity={getUseRatio(cell) / maxRatio} />
        {index === selectedIndex && (
          <Rect {...shape} fill="none" stroke={colors.text} strokeWidth={2} />
        )}
      </Fragment>
    );
  };
  const renderHourLabel = (hour: number, index: number, width: number) => {
    const x = AXIS_WIDTH + index * getColumnWidth(width);
    const isShown =
      index % Math.ceil(HOUR_LABEL_WIDTH / getColumnWidth(width)) === 0 && x < width - AXIS_WIDTH;
    return isShown && <AxisLabel key={hour} x={x} y={CHART_HEIGHT - 4} text={formatHour(hour)} />;
  };

  return (
    <ChartCanvas
      label="Court use by weekday and hour"
      height={CHART_HEIGHT}
      itemCount={cells.length}
      selectedIndex={selectedIndex}
      valueText={
        selectedCell
          ? `${formatCellTime(selectedCell)}: ${formatPercent(getUseRatio(selectedCell))}`
          : ''
      }
      findIndex={({ x, y, width }) => {
        const weekday = WEEKDAYS[Math.floor(y / ROW_HEIGHT)];
        const hour = hours[Math.floor((x - AXIS_WIDTH) / getColumnWidth(width))];
        return cells.findIndex((cell) => cell.weekday === weekday && cell.hour === hour);
      }}
      onSelect={onSelect}
    >
      {(width) => (
        <>
          {WEEKDAYS.map((weekday, index) => (
            <AxisLabel
              key={weekday}
              x={0}
              y={(index + 0.5) * ROW_HEIGHT + 4}
              text={getWeekdayName(weekday, 'short')}
            />
          ))}
          {cells.map((cell, index) => renderCell(cell, index, getColumnWidth(width)))}
          {hours.map((hour, index) => renderHourLabel(hour, index, width))}
        </>
      )}
    </ChartCanvas>
  );
}
