import type { Club } from '@/api/generated/api.schemas';
import { Caption, ListCard, ListRow, SectionHeader } from '@/shared/components';
import { formatWeekdays } from '@/shared/helpers/dates';
import { formatHours, groupOpeningHours, listClosedWeekdays } from '@/shared/helpers/openingHours';
import { joinDetails } from '@/shared/helpers/text';
import { DirectionsRow } from '@/shared/systemActions/DirectionsRow';

export function ClubInformation({ club }: { club: Club }) {
  const hoursGroups = groupOpeningHours(club.openingHours);
  const closedWeekdays = listClosedWeekdays(hoursGroups);
  const courtGroups = [
    { title: 'Indoor', icon: 'home-roof', courts: club.courts.filter((court) => court.indoor) },
    {
      title: 'Outdoor',
      icon: 'weather-sunny',
      courts: club.courts.filter((court) => !court.indoor),
    },
  ] as const;

  return (
    <>
      <SectionHeader title="About the club" />
      <ListCard>
        <DirectionsRow
          name={club.name}
          address={`${club.address}, ${club.city}`}
          lat={club.lat}
          lng={club.lng}
        />
        <ListRow icon="clock-outline" title="Opening hours">
          {hoursGroups.map((group) => (
            <Caption key={group.weekdays.join()}>
              {joinDetails(formatWeekdays(group.weekdays), formatHours(group))}
            </Caption>
          ))}
          {closedWeekdays.length > 0 && (
            <Caption>{joinDetails(formatWeekdays(closedWeekdays), 'Closed')}</Caption>
          )}
        </ListRow>
        {courtGroups
          .filter(({ courts }) => courts.length > 0)
          .map(({ title, icon, courts }) => (
            <ListRow
              key={title}
              icon={icon}
              title={title}
              subtitle={courts.map((court) => court.label).join(', ')}
            />
          ))}
      </ListCard>
    </>
  );
}
