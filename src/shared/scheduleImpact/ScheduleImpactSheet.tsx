import type { AffectedReservation, ScheduleImpact } from '@/api/generated/api.schemas';
import type { ScheduleChange } from '@/hooks/apis/useScheduleChange';
import {
  Caption,
  ConfirmSheet,
  DateTile,
  ListCard,
  ListRow,
  Notice,
  Text,
} from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatMoney } from '@/shared/helpers/money';
import { formatCount, formatNameList, joinDetails } from '@/shared/helpers/text';

const MAX_ROW_COUNT = 50;

type ScheduleImpactSheetProps = { change: ScheduleChange; title: string; confirmLabel: string };

/** Shows whom a change affects, and asks staff to confirm it. */
export function ScheduleImpactSheet({ change, title, confirmLabel }: ScheduleImpactSheetProps) {
  const { impact } = change;
  if (!impact) return null;

  const items = impact.items.slice(0, MAX_ROW_COUNT);
  const hiddenCount = impact.affectedCount - items.length;
  return (
    <ConfirmSheet
      visible
      destructive
      title={title}
      confirmLabel={confirmLabel}
      cancelLabel="Go back"
      loading={change.isPending}
      error={change.confirmationError}
      onConfirm={change.confirm}
      onClose={change.dismiss}
    >
      <Notice
        tone="warning"
        icon="account-alert-outline"
        title={`This affects ${formatCount(impact.affectedCount, 'reservation')}`}
        message={getConsequenceText(impact)}
      />
      <ListCard variant="outlined">
        {items.map((item) => (
          <AffectedRow key={item.id} item={item} currency={impact.currency} />
        ))}
      </ListCard>
      {hiddenCount > 0 && <Caption align="center">And {hiddenCount} more</Caption>}
    </ConfirmSheet>
  );
}

function getConsequenceText({ refundTotal, currency }: ScheduleImpact): string {
  return refundTotal > 0
    ? `We'll refund ${formatMoney(refundTotal, currency)}, or cancel the part that is still unpaid, and notify everyone with an account.`
    : "There's nothing to refund. We'll notify everyone with an account.";
}

function AffectedRow({ item, currency }: { item: AffectedReservation; currency: string }) {
  const courts = formatNameList(item.courtLabels);
  return (
    <ListRow
      leading={<DateTile date={item.start} caption="month" />}
      title={item.title ?? 'A player'}
      subtitle={joinDetails(
        formatClubTimeRange(item.start, item.end),
        item.kind === 'lesson' && 'Lesson',
        item.kind === 'session' && formatCount(item.playerCount, 'player'),
      )}
      trailing={
        item.refundAmount > 0 && (
          <Text variant="bodyStrong">{formatMoney(item.refundAmount, currency)}</Text>
        )
      }
    >
      <Caption color={item.cancelled ? 'error' : 'textSecondary'}>
        {item.cancelled ? `Cancelled on ${courts}` : `Goes ahead without ${courts}`}
      </Caption>
      {item.isGuest && <Caption>No account, so tell them yourself</Caption>}
    </ListRow>
  );
}
