import { useMutation } from '@tanstack/react-query';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/ServicesContext';
import { Button, Notice, Stack, TextField } from '@/shared/components';

import { formatCoordinates } from './coordinates';
import type { clubDetailsSchema } from './schemas';

type ClubDetailsValues = z.input<typeof clubDetailsSchema>;

/** The fields of `clubDetailsSchema`. Render them inside a `FormProvider`. */
export function ClubDetailsFields() {
  const { control, setFocus } = useFormContext<ClubDetailsValues>();
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Club name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label="Street address"
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('city')}
      />
      <TextField control={control} name="city" label="City" autoCapitalize="words" />
      <CoordinatesField />
    </>
  );
}

function CoordinatesField() {
  const { control, setValue } = useFormContext<ClubDetailsValues>();
  const { location, systemApps } = useServices();
  const permission = usePermission('location');

  const positionLookup = useMutation({
    mutationFn: async () => {
      if ((await permission.request()) !== 'granted') return;
      const text = formatCoordinates(await location.getPosition());
      setValue('coordinates', text, { shouldDirty: true, shouldValidate: true });
    },
    meta: { errorToast: false, invalidate: false },
  });

  return (
    <Stack gap="sm">
      <TextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="Latitude, longitude"
        hint="These put your club near players. Paste them from a maps app, or use this phone's if you're at the club."
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <Button
        variant="tonal"
        size="small"
        icon="crosshairs-gps"
        label="Use my location"
        loading={positionLookup.isPending}
        onPress={positionLookup.mutate}
      />
      {positionLookup.isSuccess && permission.status === 'denied' && (
        <Notice
          tone="warning"
          message="Location is off for Dinkline."
          action={{ label: 'Open Settings', onPress: () => void systemApps.openSettings() }}
        />
      )}
      {positionLookup.isError && (
        <Notice
          tone="warning"
          message="We couldn't find your location. Paste the coordinates instead."
        />
      )}
    </Stack>
  );
}
