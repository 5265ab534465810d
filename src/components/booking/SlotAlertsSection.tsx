import { useNavigation } from '@react-navigation/native';

import type { SlotAlert } from '@/api/generated/api.schemas';
import { useDeleteSlotAlert } from '@/hooks/apis/booking/useDeleteSlotAlert';
import { Button, ListCard, ListRow, SectionLabel } from '@/shared/components';
import { formatClubDateTimeRange, getTimePart } from '@/shared/helpers/clubTime';
import { getDatePart } from '@/shared/helpers/dates';
import { joinDetails } from '@/shared/helpers/text';

export function SlotAlertsSection({ alerts }: { alerts: SlotAlert[] }) {
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionLabel title="Watching" />
      <ListCard>
        {alerts.map((alert) => (
          <SlotAlertRow key={alert.id} alert={alert} />
        ))}
      </ListCard>
    </>
  );
}

function SlotAlertRow({ alert }: { alert: SlotAlert }) {
  const navigation = useNavigation();
  const deletion = useDeleteSlotAlert();
  const { clubId, start, end } = alert;
  const timeText = formatClubDateTimeRange(start, end);
  const gridParams = { clubId, date: getDatePart(start), time: getTimePart(start) };

  return (
    <ListRow
      icon="bell-ring-outline"
      title={joinDetails(alert.courtLabel ?? 'Any court', alert.clubName)}
      subtitle={timeText}
      onPress={() => navigation.navigate('CourtAvailability', gridParams)}
      action={
        <Button
          requiresNetwork
          variant="text"
          size="small"
          label="Stop"
          aria-label={`Stop watching ${timeText}`}
          loading={deletion.isPending}
          onPress={() => deletion.mutate(alert.id)}
        />
      }
    />
  );
}
