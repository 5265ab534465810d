import { StyleSheet } from 'react-native';

import type { Quote } from '@/api/generated/api.schemas';
import { spacing } from '@/constants/layout';
import { Card, ClubImage, ListCard, ListRow, OptionCard, Stack, Text } from '@/shared/components';
import { formatClubTimeRange } from '@/shared/helpers/clubTime';
import { formatLongDate } from '@/shared/helpers/dates';
import { countMinutesBetween, formatDuration } from '@/shared/helpers/duration';
import { formatMoney } from '@/shared/helpers/money';
import { formatNumber } from '@/shared/helpers/numbers';
import { formatCount, joinDetails } from '@/shared/helpers/text';

import { PurchaseRow } from './PurchaseRow';

function StepHeading({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="bodyLarge" color="textSecondary">
        {message}
      </Text>
    </Stack>
  );
}

export function SummaryStep({ quote }: { quote: Quote }) {
  const { start, end } = quote;
  const duration = formatDuration(countMinutesBetween(start, end));
  return (
    <>
      <ClubImage
        variant="banner"
        clubId={quote.clubId}
        photoUrl={quote.clubPhotoUrl}
        style={styles.image}
      />
      <StepHeading title={quote.title} message="Check the details. It's held for you." />
      <ListCard>
        <ListRow
          icon="clock-outline"
          title={formatLongDate(start)}
          subtitle={joinDetails(formatClubTimeRange(start, end), duration)}
        />
        <ListRow icon="map-marker-outline" title={quote.clubName} subtitle={quote.clubAddress} />
      </ListCard>
    </>
  );
}

type RewardsStepProps = {
  quote: Quote;
  usesPoints: boolean;
  onChange: (usesPoints: boolean) => void;
};

export function RewardsStep({ quote, usesPoints, onChange }: RewardsStepProps) {
  return (
    <>
      <Card>
        <PurchaseRow purchase={quote} />
      </Card>
      <StepHeading
        title="Use your points?"
        message={`You have ${formatNumber(quote.rewardBalance ?? 0)}. Points can cover up to half.`}
      />
      <Stack role="radiogroup" aria-label="Use your points?">
        <OptionCard
          icon="star-four-points"
          title={`Use ${formatCount(quote.maxRedeemablePoints, 'point')}`}
          subtitle={`Save ${formatMoney(quote.discountedPrice.discount, quote.currency)}`}
          selected={usesPoints}
          onPress={() => onChange(true)}
        />
        <OptionCard
          icon="piggy-bank-outline"
          title="Keep my points"
          subtitle="Pay the full price"
          selected={!usesPoints}
          onPress={() => onChange(false)}
        />
      </Stack>
    </>
  );
}

export function PaymentStep({ quote }: { quote: Quote }) {
  const isAtClub = quote.settlementMode === 'atClub';
  return (
    <>
      <Card>
        <PurchaseRow purchase={quote} />
      </Card>
      <StepHeading
        title={isAtClub ? 'Pay at the club' : 'Ready to pay?'}
        message={
          isAtClub
            ? 'Nothing is charged now. Pay at the front desk when you arrive.'
            : "You're charged once, and your receipt is saved in Activity."
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: 132 },
  heading: { marginTop: spacing.sm },
});
