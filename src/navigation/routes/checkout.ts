import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Checkout: { targetType: 'booking' | 'session' | 'coaching'; targetId: string };
      ReceiptDetail: { receiptId: string };
      RewardHistory: { clubId: string };
    }
  }
}

export const checkoutRoutes: StackRoutes = {};
