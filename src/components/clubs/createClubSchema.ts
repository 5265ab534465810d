import { z } from 'zod';

import { clubDetailsSchema, clubRegionSchema, openingHoursSchema } from '@/shared/clubForm/schemas';
import { parseMoney } from '@/shared/helpers/money';
import { getMoneyFormatMessage } from '@/shared/helpers/schemas';

/** The price's decimals depend on the currency, so the two are parsed together. */
const priceSchema = clubRegionSchema
  .extend({ slotPrice: z.string() })
  .transform(({ slotPrice: priceText, ...region }, context) => {
    const slotPrice = parseMoney(priceText, region.currency);
    if (slotPrice !== null) return { ...region, slotPrice };
    const message = getMoneyFormatMessage(region.currency);
    context.addIssue({ code: 'custom', path: ['slotPrice'], message });
    return z.NEVER;
  });

export const createClubSchema = clubDetailsSchema
  .extend(openingHoursSchema.shape)
  .extend({ courtCount: z.number() })
  .and(priceSchema);
