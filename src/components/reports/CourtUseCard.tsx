import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CourtUse } from '@/api/generated/api.schemas';
import { radius } from '@/constants/layout';
import { Caption, Card, Row } from '@/shared/components';
import { formatPercent } from '@/shared/helpers/numbers';
import { useAppTheme } from '@/shared/hooks/useAppTheme';

import { ChartHeader } from './ChartHeader';
import { formatCellTime, getUseRatio } from './courtUse';
import { HeatMap } from './HeatMap';

export function CourtUseCard({ courtUse }: { courtUse: CourtUse }) {
  const { colors } = useAppTheme();
  const ratios = courtUse.cells.map(getUseRatio);
  const maxRatio = Math.max(0, ...ratios);
  const [selectedIndex, setSelectedIndex] = useState(ratios.indexOf(maxRatio));
  const selectedCell = maxRatio > 0 ? courtUse.cells[selectedIndex] : undefined;

  return (
    <Card>
      <ChartHeader
        total={{ label: 'Courts used', value: formatPercent(getUseRatio(courtUse)) }}
        selection={
          selectedCell && {
            label: formatCellTime(selectedCell),
            value: formatPercent(getUseRatio(selectedCell)),
          }
        }
      />
      {maxRatio === 0 ? (
        <Caption>No court was reserved in this period.</Caption>
      ) : (
        <>
          <HeatMap
            cells={courtUse.cells}
            maxRatio={maxRatio}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <Row aria-hidden justify="flex-end">
            <Caption>0%</Caption>
            <LinearGradient
              colors={[colors.surfaceMuted, colors.primary]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={styles.legend}
            />
            <Caption>{formatPercent(maxRatio)}</Caption>
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { width: 96, height: 8, borderRadius: radius.full },
});
