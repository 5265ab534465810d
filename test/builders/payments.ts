import type { Quote, Receipt } from '@/api/generated/api.schemas';

const PURCHASE = {
  clubId: 'club-1',
  clubName: 'Riverside Pickleball',
  title: 'Court 2',
  start: '2027-06-03T10:00:00-05:00',
  end: '2027-06-03T11:00:00-05:00',
  lines: [{ description: 'Court, 2 × 30 min', amount: 2000 }],
  currency: 'USD',
};

/** A $20.00 booking that is held for 10 minutes from now, for a player with no points. */
export function buildQuote(overrides: Partial<Quote> = {}): Quote {
  const price = { discount: 0, total: 2000, earnedPoints: 20 };
  return {
    ...PURCHASE,
    clubAddress: '100 River Road',
    clubPhotoUrl: null,
    clubLat: 30.26,
    clubLng: -97.74,
    openingDate: '2027-06-03',
    state: 'held',
    expiresAt: new Date(Date.now() + 600_000).toISOString(),
    cancelDeadline: '2027-06-02T10:00:00-05:00',
    cancellable: true,
    subtotal: 2000,
    settlementMode: 'immediate',
    rewardBalance: 0,
    maxRedeemablePoints: 0,
    fullPrice: price,
    discountedPrice: price,
    paymentStatus: null,
    receiptId: null,
    ...overrides,
  };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    ...PURCHASE,
    id: 'receipt-1',
    paymentId: 'payment-1',
    targetType: 'booking',
    targetId: 'booking-1',
    total: 2000,
    status: 'paid',
    settlement: 'collected',
    settlementMode: 'immediate',
    redeemedPoints: 0,
    earnedPoints: 20,
    issuedAt: '2027-06-01T07:00:00-05:00',
    refundedAt: null,
    ...overrides,
  };
}
