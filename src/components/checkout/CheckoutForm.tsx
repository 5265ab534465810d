import { useState } from 'react';

import type { PriceOption, Quote } from '@/api/generated/api.schemas';
import { ActionBar, Screen } from '@/shared/components';
import { formatMoney, formatTotal } from '@/shared/helpers/money';
import { formatCount } from '@/shared/helpers/text';
import { HoldCountdown } from '@/shared/payments/HoldCountdown';

import { PaymentInProgress } from './PaymentInProgress';
import { PaymentNotice } from './PaymentNotice';
import { PriceCard } from './PriceCard';
import { PaymentStep, RewardsStep, SummaryStep } from './StepContent';
import { StepIndicator } from './StepIndicator';
import { useCheckoutSteps } from './useCheckoutSteps';

type CheckoutFormProps = {
  quote: Quote;
  isSubmitting: boolean;
  error: unknown;
  onSubmit: (payment: { redeemPoints: number; expectedTotal: number }) => void;
};

function getSubmitLabel(quote: Quote, { total }: PriceOption, hasFailed: boolean): string {
  if (hasFailed) return 'Try again';
  if (total === 0 || quote.settlementMode === 'atClub') return 'Confirm';
  return `Pay ${formatMoney(total, quote.currency)}`;
}

function describePrice(quote: Quote, { total, earnedPoints }: PriceOption): string | undefined {
  if (total === 0) return 'Nothing to pay';
  if (quote.settlementMode === 'atClub') return 'Pay at the club';
  return earnedPoints > 0 ? `You'll earn ${formatCount(earnedPoints, 'point')}` : undefined;
}

/** The steps before the confirmation. */
export function CheckoutForm({ quote, isSubmitting, error, onSubmit }: CheckoutFormProps) {
  const isInProgress = quote.paymentStatus === 'started';
  const isPaying = isSubmitting || isInProgress;
  const { steps, step, isFinalStep, goBack, goForward } = useCheckoutSteps(quote, isPaying);
  const [usesPoints, setUsesPoints] = useState(true);
  // Rendered from here so that the step and the choice of points survive a late refusal.
  if (isInProgress) return <PaymentInProgress quote={quote} />;

  const isDiscounted = usesPoints && step !== 'Summary';
  const price = isDiscounted ? quote.discountedPrice : quote.fullPrice;
  const redeemPoints = isDiscounted ? quote.maxRedeemablePoints : 0;
  const action = isFinalStep
    ? {
        label: getSubmitLabel(quote, price, Boolean(error)),
        onPress: () => onSubmit({ redeemPoints, expectedTotal: price.total }),
      }
    : { label: 'Continue', onPress: goForward };

  return (
    // The key starts each step at the top of its content.
    <Screen
      key={step}
      title="Checkout"
      onBack={goBack}
      trailing={quote.expiresAt && <HoldCountdown expiresAt={quote.expiresAt} />}
      pinned={<StepIndicator steps={steps} step={step} />}
      footer={
        <ActionBar
          title={formatTotal(price.total, quote.currency)}
          subtitle={describePrice(quote, price)}
          action={{ ...action, loading: isSubmitting, requiresNetwork: true }}
        >
          {isFinalStep && !isSubmitting && <PaymentNotice quote={quote} error={error} />}
        </ActionBar>
      }
    >
      {step === 'Summary' && <SummaryStep quote={quote} />}
      {step === 'Rewards' && (
        <RewardsStep quote={quote} usesPoints={usesPoints} onChange={setUsesPoints} />
      )}
      {step === 'Payment' && <PaymentStep quote={quote} />}
      <PriceCard quote={quote} price={price} />
    </Screen>
  );
}
