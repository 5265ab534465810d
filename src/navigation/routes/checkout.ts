import { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
import { ReceiptDetailScreen } from '@/screens/checkout/ReceiptDetailScreen';
import { ConsolePaymentsScreen } from '@/screens/desk/ConsolePaymentsScreen';
import { ConsoleReportsScreen } from '@/screens/reports/ConsoleReportsScreen';
import { RewardHistoryScreen } from '@/screens/rewards/RewardHistoryScreen';

import type { StackRoutes } from '../types';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Checkout: { targetType: 'booking' | 'session' | 'coaching'; targetId: string };
      ReceiptDetail: { receiptId: string };
      RewardHistory: { clubId: string };
      ConsolePayments: { clubId: string; view?: 'owed' };
      ConsoleReports: { clubId: string };
    }
  }
}

export const checkoutRoutes: StackRoutes = {
  Checkout: { component: CheckoutScreen, path: 'checkout/:targetType/:targetId' },
  ReceiptDetail: { component: ReceiptDetailScreen, path: 'receipts/:receiptId' },
  RewardHistory: { component: RewardHistoryScreen, path: 'clubs/:clubId/rewards' },
  ConsolePayments: { component: ConsolePaymentsScreen, path: 'console/:clubId/payments' },
  ConsoleReports: { component: ConsoleReportsScreen, path: 'console/:clubId/reports' },
};
