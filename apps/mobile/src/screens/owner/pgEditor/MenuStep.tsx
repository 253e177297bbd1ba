import { MEALS, mealOn, weekFrom } from '@pg-booking/shared/rules/pgText';
import { mealField } from '@pg-booking/shared/schemas/pgs';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Card, Chip, FormField, Icon, ListRow, Text } from '@/components/ui';
import { StepFrame } from './StepFrame';
import { useSaveChanges, useStepForm } from './useStepForm';
import type { StepProps } from './wizard';

const MONDAY = 1;

/** `days` is indexed by weekday. */
const schema = z.object({
  days: z.array(z.object({ breakfast: mealField, lunch: mealField, dinner: mealField })),
});

export function MenuStep({ pg }: StepProps) {
  const saveChanges = useSaveChanges();
  const saved = weekFrom(0).map(({ weekday }) =>
    Object.fromEntries(MEALS.map(({ meal }) => [meal, mealOn(pg.menu, weekday, meal) ?? ''])),
  );
  const { form, frame } = useStepForm(schema, { days: saved }, ({ days }) =>
    saveChanges(pg, {
      menu: days.flatMap((day, weekday) => MEALS.map(({ meal }) => ({ weekday, meal, items: day[meal] }))),
    }),
  );
  const days = useWatch({ control: form.control, name: 'days' });
  const [openDay, setOpenDay] = useState<number | null>(MONDAY);
  const week = weekFrom(MONDAY);

  const summaryOf = (weekday: number) =>
    MEALS.map(({ meal }) => days[weekday]?.[meal])
      .filter(Boolean)
      .join(' · ');
  function copyDay(from: number, targets: typeof week) {
    for (const { weekday } of targets)
      form.setValue(`days.${weekday}`, { ...form.getValues(`days.${from}`) }, { shouldDirty: true });
  }

  return (
    <StepFrame title="Food menu" hint="Leave a meal empty if you do not serve it." {...frame}>
      <View className="gap-3">
        {week.map(({ weekday, name }) => {
          const isOpen = weekday === openDay || Boolean(form.formState.errors.days?.[weekday]);
          const others = week.filter((day) => day.weekday !== weekday);
          return (
            <Card key={name} flush className="px-4">
              <ListRow
                title={name}
                subtitle={isOpen ? undefined : summaryOf(weekday) || 'No meals'}
                right={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="muted" />}
                onPress={() => setOpenDay(isOpen ? null : weekday)}
              />
              {isOpen && (
                <View className="gap-3 pb-4">
                  {MEALS.map(({ meal, label }) => (
                    <FormField
                      key={meal}
                      control={form.control}
                      name={`days.${weekday}.${meal}`}
                      label={label}
                    />
                  ))}
                  {summaryOf(weekday) !== '' && (
                    <View>
                      <Text variant="small" tone="muted">{`Copy ${name} to`}</Text>
                      <View className="flex-row flex-wrap gap-x-2">
                        <Chip
                          label="Every day"
                          accessibilityLabel="Copy to every day"
                          onPress={() => copyDay(weekday, others)}
                        />
                        {others.map((day) => (
                          <Chip
                            key={day.name}
                            label={day.name}
                            accessibilityLabel={`Copy to ${day.name}`}
                            icon={summaryOf(day.weekday) === summaryOf(weekday) ? 'checkmark' : undefined}
                            onPress={() => copyDay(weekday, [day])}
                          />
                        ))}
                      </View>
                    </View>
                  )}
                </View>
              )}
            </Card>
          );
        })}
      </View>
    </StepFrame>
  );
}
