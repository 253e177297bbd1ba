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
import { Button, Chip, ChipGroup, Sheet, SwitchRow, Text } from '@/components/ui';
import { DURATION_LABELS, NO_FILTERS, withAmenityToggled, withDuration, type Filters } from '@/store/filters';
import { RentSlider } from './RentSlider';

const MAIN_AMENITIES = AMENITIES.slice(0, 8);

function anyOr<Value>(values: readonly Value[], labelOf: (value: Value) => string) {
  return [{ value: undefined, label: 'Any' }, ...values.map((value) => ({ value, label: labelOf(value) }))];
}

const GENDERS = anyOr(gender.options, (value) => GENDER_LABELS[value]);
const DURATIONS = anyOr(stayType.options, (value) => DURATION_LABELS[value]);
const CATEGORIES = anyOr(category.options, (value) => CATEGORY_LABELS[value]);
const SHARINGS = anyOr([1, 2, 3, 4, 5, 6], sharingLabel);

interface FiltersSheetProps {
  applied: Filters;
  open: boolean;
  onApply: (filters: Filters) => void;
  onClose: () => void;
}

/** Edits a draft: the list changes only on Apply. */
export function FiltersSheet({ applied, open, onApply, onClose }: FiltersSheetProps) {
  const [draft, setDraft] = useState(applied);
  // A sheet's content is drawn one render late, so each change builds on the newest draft, not the one shown.
  const edit = (changes: Partial<Filters>) => setDraft((newest) => ({ ...newest, ...changes }));

  const footer = (
    <View className="flex-row gap-3">
      <Button variant="secondary" label="Reset" className="flex-1" onPress={() => setDraft(NO_FILTERS)} />
      <Button label="Apply" className="flex-1" onPress={() => onApply(draft)} />
    </View>
  );
  return (
    <Sheet open={open} onClose={onClose} title="Filters" footer={footer}>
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
        onChange={(value) => setDraft((newest) => withDuration(newest, value))}
      />
      <RentSlider
        label={draft.duration === 'day' ? 'Rate a night' : 'Rent a month'}
        value={draft.rent}
        onChange={(move) => setDraft((newest) => ({ ...newest, rent: move(newest.rent) }))}
      />
      <ChipGroup
        label="Category"
        options={CATEGORIES}
        value={draft.category}
        onChange={(value) => edit({ category: value })}
      />
      <ChipGroup
        label="Sharing"
        options={SHARINGS}
        value={draft.sharing}
        onChange={(sharing) => edit({ sharing })}
      />
      <View className="gap-1">
        <Text weight="medium">Amenities</Text>
        <View className="flex-row flex-wrap gap-x-2">
          {MAIN_AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              label={amenity}
              selected={draft.amenities.includes(amenity)}
              onPress={() => setDraft((newest) => withAmenityToggled(newest, amenity))}
            />
          ))}
        </View>
      </View>
      <SwitchRow title="Has free beds" value={draft.hasBeds} onChange={(hasBeds) => edit({ hasBeds })} />
    </Sheet>
  );
}
