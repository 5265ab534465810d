import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import type { CurrencyOption, TimezoneOption } from '@/api/generated/api.schemas';
import { useCurrencies } from '@/hooks/apis/clubs/useCurrencies';
import { useTimezones } from '@/hooks/apis/clubs/useTimezones';
import { Notice, SelectField, type SelectOption } from '@/shared/components';
import { formatUtcOffset } from '@/shared/helpers/clubTime';
import { joinDetails } from '@/shared/helpers/text';

import type { clubRegionSchema } from './schemas';

function formatTimezoneCity(name: string): string {
  return name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function toTimezoneOption({ name, utcOffsetMinutes }: TimezoneOption): SelectOption<string> {
  const description = joinDetails(name.split('/')[0], formatUtcOffset(utcOffsetMinutes));
  return { value: name, label: formatTimezoneCity(name), description };
}

function toCurrencyOption({ code, name }: CurrencyOption): SelectOption<string> {
  return { value: code, label: name, description: code };
}

/** Keeps the current value readable while the list loads, or when the list lacks it. */
function includeOption(options: SelectOption<string>[], current: SelectOption<string>) {
  const isListed = current.value === '' || options.some(({ value }) => value === current.value);
  return isListed ? options : [current, ...options];
}

/** The fields of `clubRegionSchema`. Render them inside a `FormProvider`. */
export function ClubRegionFields({ disabled }: { disabled?: boolean }) {
  const { control } = useFormContext<z.input<typeof clubRegionSchema>>();
  const [timezone, currency] = useWatch({ control, name: ['timezone', 'currency'] });
  const timezones = useTimezones();
  const currencies = useCurrencies();
  const timezoneOptions = timezones.data?.items.map(toTimezoneOption) ?? [];
  const currencyOptions = currencies.data?.items.map(toCurrencyOption) ?? [];
  const refetchOptions = () => void Promise.all([timezones.refetch(), currencies.refetch()]);

  return (
    <>
      <SelectField
        control={control}
        name="timezone"
        label="Time zone"
        searchable
        disabled={disabled}
        options={includeOption(timezoneOptions, {
          value: timezone,
          label: formatTimezoneCity(timezone),
        })}
      />
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        hint="The time zone and currency are fixed once the club has a booking or a session."
        searchable
        disabled={disabled}
        options={includeOption(currencyOptions, { value: currency, label: currency })}
      />
      {!disabled && (timezones.isError || currencies.isError) && (
        <Notice
          tone="warning"
          message="Couldn't load the time zones and currencies."
          action={{ label: 'Retry', onPress: refetchOptions }}
        />
      )}
    </>
  );
}
