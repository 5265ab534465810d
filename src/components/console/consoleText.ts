import type { Club, Features, MemberCounts } from '@/api/generated/api.schemas';
import { formatWeekdays } from '@/shared/helpers/dates';
import { formatPrice } from '@/shared/helpers/money';
import { formatNumber } from '@/shared/helpers/numbers';
import { formatHours, groupOpeningHours } from '@/shared/helpers/openingHours';
import { formatCount, joinDetails } from '@/shared/helpers/text';

/** "6 AM–10 PM", when every open day has the same hours. */
export function formatCommonHours({ openingHours }: Club): string | null {
  const [group, ...otherGroups] = groupOpeningHours(openingHours);
  return group && otherGroups.length === 0 ? formatHours(group) : null;
}

export function formatHoursSummary({ openingHours }: Club): string {
  const lines = groupOpeningHours(openingHours).map((group) =>
    joinDetails(formatWeekdays(group.weekdays), formatHours(group)),
  );
  return lines.join('\n') || 'Closed every day';
}

export function formatCourtSummary({ courts, inactiveCourts }: Club): string {
  const indoorCount = courts.filter((court) => court.indoor).length;
  return joinDetails(
    formatCount(courts.length, 'court'),
    indoorCount > 0 && `${indoorCount} indoor`,
    inactiveCourts.length > 0 && `${inactiveCourts.length} inactive`,
  );
}

export function formatPriceSummary({ slotPrice, priceRules, currency }: Club): string {
  return joinDetails(
    `${formatPrice(slotPrice, currency)} for 30 min`,
    priceRules.length > 0 && formatCount(priceRules.length, 'peak price'),
  );
}

export function formatLimitSummary({ bookingWindowDays, cancelHours }: Club): string {
  return joinDetails(
    bookingWindowDays === 0 ? 'Same day only' : `${formatCount(bookingWindowDays, 'day')} ahead`,
    cancelHours === 0 ? 'cancel until the start' : `${cancelHours}-hour cancellation`,
  );
}

export function formatFeatureSummary(features: Features): string {
  const flags = Object.values(features);
  const enabledCount = flags.filter(Boolean).length;
  return enabledCount === flags.length
    ? `All ${flags.length} features on`
    : `${enabledCount} of ${flags.length} features on`;
}

export function formatMemberCounts({ memberCount, staffCount, coachCount }: MemberCounts): string {
  return joinDetails(
    formatCount(memberCount, 'member'),
    `${formatNumber(staffCount)} staff`,
    coachCount > 0 && formatCount(coachCount, 'coach', 'coaches'),
  );
}
