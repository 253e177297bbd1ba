import { PART_LABELS, PARTS } from '@pg-booking/shared/rules/ratings';
import { MAX_TEXT } from '@pg-booking/shared/rules/text';
import type { ReviewFields } from '@pg-booking/shared/schemas/reviews';
import { Controller, type Control } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { FormChips, FormField, Section, StarInput, Text } from '@/components/ui';

const VERDICTS = ['Tap a star', 'Poor', 'Below average', 'Okay', 'Good', 'Excellent'];

/** Fits the longest word. Every label claims the same width, so all the stars drop below together or none do. */
const PART_LABEL_WIDTH = 88;

const DEPOSIT_ANSWERS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Skip' },
];

export function ReviewQuestions({
  control,
  asksDeposit,
}: {
  control: Control<ReviewFields>;
  asksDeposit: boolean;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState: { error } }) => (
          <View className="items-center gap-1">
            <Text variant="section">How was your stay?</Text>
            <StarInput label="Overall" value={field.value} onChange={field.onChange} />
            <Text variant="small" role={error && 'alert'} tone={error ? 'danger' : 'muted'}>
              {error?.message ?? VERDICTS[field.value]}
            </Text>
          </View>
        )}
      />
      <FormField
        control={control}
        name="text"
        label="Your review (optional)"
        hint="Shown with your first name only."
        placeholder="What should the next resident know?"
        multiline
        maxCharacters={MAX_TEXT}
      />
      <Section title="In more detail">
        <Text variant="small" tone="muted">
          All optional. Tap a chosen star again to clear it.
        </Text>
        {PARTS.map((part) => (
          <Controller
            key={part}
            control={control}
            name={part}
            render={({ field }) => (
              <View className="flex-row flex-wrap items-center">
                <View className="max-w-full grow" style={{ flexBasis: PART_LABEL_WIDTH * fontScale }}>
                  <Text variant="small" weight="medium">
                    {PART_LABELS[part]}
                  </Text>
                </View>
                <StarInput
                  label={PART_LABELS[part]}
                  size={24}
                  value={field.value}
                  onChange={(stars) => field.onChange(stars === field.value ? null : stars)}
                />
              </View>
            )}
          />
        ))}
        {asksDeposit && (
          <FormChips
            control={control}
            name="depositReturned"
            label="Was your deposit returned?"
            options={DEPOSIT_ANSWERS}
          />
        )}
      </Section>
    </>
  );
}
