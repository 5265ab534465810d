import { CheckoutForm } from '@/components/checkout/CheckoutForm';
import { CheckoutUnavailable } from '@/components/checkout/CheckoutUnavailable';
import { Confirmation } from '@/components/checkout/Confirmation';
import { useCheckoutQuote } from '@/hooks/apis/checkout/useCheckoutQuote';
import { useCreateCheckout } from '@/hooks/apis/checkout/useCreateCheckout';
import type { ScreenProps } from '@/navigation/types';
import { ScreenLoader } from '@/shared/components';

export function CheckoutScreen({ route: { params } }: ScreenProps<'Checkout'>) {
  // A link can replace the params of an open checkout, whose receipt and step must not carry over.
  return <Checkout key={params.targetId} {...params} />;
}

function Checkout({ targetType, targetId }: ScreenProps<'Checkout'>['route']['params']) {
  const quoteQuery = useCheckoutQuote({ targetType, targetId });
  const checkout = useCreateCheckout();

  return (
    <ScreenLoader query={quoteQuery} title="Checkout">
      {(quote) => {
        if (quote.state !== 'held' && quote.state !== 'confirmed') {
          return <CheckoutUnavailable quote={quote} targetType={targetType} />;
        }
        const receiptId = checkout.data?.id ?? quote.receiptId;
        return receiptId ? (
          <Confirmation quote={quote} receiptId={receiptId} />
        ) : (
          <CheckoutForm
            quote={quote}
            isSubmitting={checkout.isPending}
            error={checkout.error}
            onSubmit={(payment) => checkout.mutate({ targetType, targetId, ...payment })}
          />
        );
      }}
    </ScreenLoader>
  );
}
