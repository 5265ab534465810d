import { Caption, Row, Stack, Text } from '@/shared/components';

type Figure = { label: string; value: string };

/** The period's figure, beside that of the item selected in the chart below. */
export function ChartHeader({ total, selection }: { total: Figure; selection?: Figure }) {
  return (
    <Row wrap justify="space-between" align="flex-end">
      <Stack accessible gap="none">
        <Caption>{total.label}</Caption>
        <Text variant="headline">{total.value}</Text>
      </Stack>
      {selection && (
        <Stack accessible gap="none" align="flex-end">
          <Caption>{selection.label}</Caption>
          <Text variant="title" color="primaryText">
            {selection.value}
          </Text>
        </Stack>
      )}
    </Row>
  );
}
