import {
  AMENITIES,
  category,
  CATEGORY_LABELS,
  gender,
  GENDER_LABELS,
  sharingLabel,
  stayType,
} from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, ChipGroup, Text } from '@/components/ui';
import { DURATION_LABELS, NO_FILTERS, withAmenityToggled, withDuration, type Filters } from '@/store/filters';
import { ChipRail } from './ChipRail';
import { RentSlider } from './RentSlider';

const MAIN_AMENITIES = AMENITIES.slice(0, 8);

function anyOr<Value>(values: readonly Value[], labelOf: (value: Value) => string) {
  return [{ value: undefined, label: 'Any' }, ...values.map((value) => ({ value, label: labelOf(value) }))];
}

const GENDERS = anyOr(gender.options, (value) => GENDER_LABELS[value]);
const DURATIONS = anyOr(stayType.options, (value) => DURATION_LABELS[value]);
const CATEGORIES = anyOr(category.options, (value) => CATEGORY_LABELS[value]);
const SHARINGS = [1, 2, 3, 4, 5, 6];

/** Edits a draft: the list changes only on Apply. */
export function FiltersForm({ applied, onApply }: { applied: Filters; onApply: (filters: Filters) => void }) {
  const [draft, setDraft] = useState(applied);
  const edit = (changes: Partial<Filters>) => setDraft({ ...draft, ...changes });

  return (
    <View className="gap-3">
      <ChipGroup
        label="Gender"
        options={GENDERS}
        value={draft.gender}
        onChange={(value) => edit({ gender: value })}
      />
      <ChipGroup
        label="Stay"
        options={DURATIONS}
        value={draft.duration}
        onChange={(value) => setDraft(withDuration(draft, value))}
      />
      <RentSlider
        label={draft.duration === 'day' ? 'Rate a night' : 'Rent a month'}
        value={draft.rent}
        onChange={(rent) => edit({ rent })}
      />
      <ChipGroup
        label="Category"
        options={CATEGORIES}
        value={draft.category}
        onChange={(value) => edit({ category: value })}
      />
      <View>
        <Text weight="medium" className="pb-1">
          Beds and amenities
        </Text>
        <ChipRail>
          <Chip
            label="Has free beds"
            selected={draft.hasBeds}
            onPress={() => edit({ hasBeds: !draft.hasBeds })}
          />
          {SHARINGS.map((sharing) => (
            <Chip
              key={sharing}
              label={sharingLabel(sharing)}
              selected={draft.sharing === sharing}
              onPress={() => edit({ sharing: draft.sharing === sharing ? undefined : sharing })}
            />
          ))}
        </ChipRail>
        <ChipRail>
          {MAIN_AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              label={amenity}
              selected={draft.amenities.includes(amenity)}
              onPress={() => setDraft(withAmenityToggled(draft, amenity))}
            />
          ))}
        </ChipRail>
      </View>
      <View className="flex-row gap-3 pt-1">
        <Button variant="secondary" label="Reset" className="flex-1" onPress={() => setDraft(NO_FILTERS)} />
        <Button label="Apply" className="flex-1" onPress={() => onApply(draft)} />
      </View>
    </View>
  );
}
