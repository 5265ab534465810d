import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { Quote } from '@/api/generated/api.schemas';

export type CheckoutStep = 'Summary' | 'Rewards' | 'Payment' | 'Done';

/** Rewards appears only when points can be used, and a free item skips Payment. */
function listSteps({ subtotal, maxRedeemablePoints }: Quote): CheckoutStep[] {
  if (subtotal === 0) return ['Summary', 'Done'];
  if (maxRedeemablePoints === 0) return ['Summary', 'Payment', 'Done'];
  return ['Summary', 'Rewards', 'Payment', 'Done'];
}

/** Tracks the current step. The system's back gesture returns to the previous one. */
export function useCheckoutSteps(quote: Quote, isPaying: boolean) {
  const navigation = useNavigation();
  const [selectedStep, setSelectedStep] = useState<CheckoutStep>('Summary');
  const steps = listSteps(quote);
  // The Rewards step disappears if the points are spent elsewhere while it is open.
  const step = steps.includes(selectedStep) ? selectedStep : 'Payment';
  const previousStep = isPaying ? undefined : steps[steps.indexOf(step) - 1];
  const nextStep = steps[steps.indexOf(step) + 1] ?? 'Done';
  const goBack = previousStep && (() => setSelectedStep(previousStep));

  usePreventRemove(goBack !== undefined, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') goBack?.();
    else navigation.dispatch(action);
  });

  return {
    steps,
    step,
    isFinalStep: nextStep === 'Done',
    goBack,
    goForward: () => setSelectedStep(nextStep),
  };
}
