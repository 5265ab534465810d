import type { Coach } from '@/api/generated/api.schemas';
import { Avatar, ListRow, Tag } from '@/shared/components';
import { formatMoneyCompact } from '@/shared/helpers/money';
import { getPlayerName } from '@/shared/helpers/playerName';

const AVATAR_SIZE = 48;

function formatHourlyRate({ ratePerHour, currency }: Coach): string {
  return ratePerHour === 0 ? 'Free' : `${formatMoneyCompact(ratePerHour, currency)}/hr`;
}

export function CoachSummary({ coach, subtitle }: { coach: Coach; subtitle: string | null }) {
  const name = getPlayerName(coach.user);
  return (
    <ListRow
      flush
      leading={<Avatar name={name} size={AVATAR_SIZE} />}
      title={name}
      subtitle={subtitle}
      trailing={<Tag tone="outline" label={formatHourlyRate(coach)} />}
    />
  );
}
