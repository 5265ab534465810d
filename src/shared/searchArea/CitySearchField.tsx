import { useEffect, useEffectEvent, useState } from 'react';

import { useSearchArea } from '@/hooks/useSearchArea';
import { SearchField } from '@/shared/components';
import { MAX_NAME_LENGTH } from '@/shared/helpers/schemas';
import { useDebouncedValue } from '@/shared/hooks/useDebouncedValue';

/** Sets the city of `useSearchArea` as the user types. Clearing it returns to the phone's position. */
export function CitySearchField({ autoFocus }: { autoFocus?: boolean }) {
  const { city, setCity } = useSearchArea();
  const [text, setText] = useState(city ?? '');
  const typedCity = text.trim() || null;
  const debouncedCity = useDebouncedValue(typedCity);

  const storeCity = useEffectEvent(setCity);
  useEffect(() => {
    storeCity(debouncedCity);
  }, [debouncedCity]);

  // Another screen's field can change the city while this one is mounted.
  const [previousCity, setPreviousCity] = useState(city);
  if (city !== previousCity) {
    setPreviousCity(city);
    if (city !== debouncedCity) setText(city ?? '');
  }

  return (
    <SearchField
      label="Search by city"
      value={text}
      onChangeText={setText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoFocus={autoFocus}
    />
  );
}
