import { cityById } from '@pg-booking/shared/places/cities';
import type { Point } from '@pg-booking/shared/rules/distance';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { CityList } from '@/components/pg/CityList';
import { PinPicker } from '@/components/pg/PinPicker';
import { Button, Chip, FormField, Section, Sheet, Text } from '@/components/ui';
import { useCityLocalitiesQuery } from '@/store/searchApi';
import type { BasicsForm } from './basicsForm';

const SUGGESTIONS = 5;
const EDITED = { shouldDirty: true, shouldValidate: true };

const Problem = ({ message }: { message?: string }) =>
  message ? (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  ) : null;

export function LocationFields({ form: { control, setValue } }: { form: BasicsForm }) {
  const { city: cityId = '', locality = '', lat, lng } = useWatch({ control });
  const { errors } = useFormState({ control });
  const [isPickingCity, setPickingCity] = useState(false);
  const city = cityById(cityId);
  const known =
    useCityLocalitiesQuery(city ? { query: { city: city.id } } : skipToken).currentData?.items ?? [];
  const typed = locality.trim().toLowerCase();
  const chosen = known.find(({ name }) => name.toLowerCase() === typed);
  const suggestions = chosen
    ? []
    : known.filter(({ name }) => name.toLowerCase().includes(typed)).slice(0, SUGGESTIONS);
  const localityCentre = chosen?.lat && chosen.lng ? { lat: chosen.lat, lng: chosen.lng } : undefined;

  function placePin(pin: Point) {
    setValue('lng', pin.lng, EDITED);
    setValue('lat', pin.lat, EDITED);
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
          {suggestions.map(({ name }) => (
            <Chip key={name} label={name} onPress={() => setValue('locality', name, EDITED)} />
          ))}
        </View>
      )}
      <FormField control={control} name="address" label="Address" multiline />
      {city && (
        <>
          <Text variant="small" tone="muted">
            Tap the map where the building is.
          </Text>
          <PinPicker
            centre={localityCentre ?? city}
            value={lat === undefined || lng === undefined ? null : { lat, lng }}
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
