import { cityById } from '@pg-booking/shared/places/cities';
import type { Point } from '@pg-booking/shared/rules/distance';
import { pinProblem } from '@pg-booking/shared/rules/publishing';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SPANS } from '@/components/map/surface';
import { Problem } from '@/components/owner/wizard/Problem';
import { CityList } from '@/components/pg/CityList';
import { PinPicker } from '@/components/pg/PinPicker';
import { Button, Chip, FormField, Section, Sheet, Text } from '@/components/ui';
import type { BasicsForm } from './basicsForm';
import { useLocality } from './useLocality';

const EDITED = { shouldDirty: true, shouldValidate: true };

export function LocationFields({ form: { control, setValue } }: { form: BasicsForm }) {
  const { city: cityId = '', locality = '', lat, lng } = useWatch({ control });
  const { errors } = useFormState({ control });
  const [isPickingCity, setPickingCity] = useState(false);
  const city = cityById(cityId);
  const { point: localityPoint, suggestions } = useLocality(cityId, locality);
  const pin = lat === undefined || lng === undefined ? null : { lat, lng };

  function placePin(placed: Point) {
    setValue('lng', placed.lng, EDITED);
    setValue('lat', placed.lat, EDITED);
  }

  return (
    <Section title="Where is it?">
      <Button
        variant="outline"
        icon="location-outline"
        label={city?.name ?? 'Choose a city'}
        accessibilityLabel={city && `City: ${city.name}`}
        onPress={() => setPickingCity(true)}
      />
      <Problem message={errors.city?.message} />
      <FormField control={control} name="locality" label="Locality" autoCapitalize="words" />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => setValue('locality', name, EDITED)} />
          ))}
        </View>
      )}
      <FormField control={control} name="address" label="Address" multiline />
      {city && (
        <>
          <Text variant="small" tone="muted">
            {pin
              ? 'Tap the map again to move the pin.'
              : 'Move the map and tap where the building is. If you are there now, use your location.'}
          </Text>
          <PinPicker
            centre={localityPoint ?? city}
            span={localityPoint ? SPANS.neighbourhood : SPANS.city}
            value={pin}
            isMisplaced={pin !== null && pinProblem({ ...pin, city: cityId }) !== null}
            onChange={placePin}
          />
          <Problem message={errors.lat?.message} />
        </>
      )}
      <Sheet title="Choose a city" open={isPickingCity} onClose={() => setPickingCity(false)}>
        <CityList
          onPick={(picked) => {
            setValue('city', picked, EDITED);
            setPickingCity(false);
          }}
        />
      </Sheet>
    </Section>
  );
}
