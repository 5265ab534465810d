import type { Club } from '@/api/generated/api.schemas';
import { createPriceSchema, PriceFields } from '@/components/console/PriceFields';
import { SettingsForm } from '@/components/console/SettingsForm';
import type { ScreenProps } from '@/navigation/types';
import { StaffClubLoader } from '@/shared/console/StaffClubLoader';
import { formatMoneyInput } from '@/shared/helpers/money';
import { useZodForm } from '@/shared/hooks/useZodForm';

const TITLE = 'Prices';

export function PricesScreen({ route }: ScreenProps<'ConsolePrices'>) {
  return (
    <StaffClubLoader waitForRefresh clubId={route.params.clubId} title={TITLE}>
      {(club) => <PricesForm club={club} />}
    </StaffClubLoader>
  );
}

function PricesForm({ club }: { club: Club }) {
  const { currency } = club;
  const form = useZodForm(createPriceSchema(currency), {
    slotPrice: formatMoneyInput(club.slotPrice, currency),
    priceRules: club.priceRules.map((rule) => ({
      ...rule,
      price: formatMoneyInput(rule.price, currency),
    })),
  });

  return (
    <SettingsForm club={club} title={TITLE} form={form}>
      <PriceFields currency={currency} />
    </SettingsForm>
  );
}
