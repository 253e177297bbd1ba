import { weekdayOf, type Day } from '@pg-booking/shared/rules/dates';
import { MEALS, mealOn, weekFrom } from '@pg-booking/shared/rules/pgText';
import type { MenuItem } from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, Panel, Section, Text } from '@/components/ui';

export function WeeklyMenu({ menu, today }: { menu: MenuItem[]; today: Day }) {
  const [chosen, setChosen] = useState(weekdayOf(today));
  if (menu.length === 0) return null;
  const itemsOf = (meal: MenuItem['meal']) => mealOn(menu, chosen, meal);
  return (
    <Section title="Food menu">
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Day of the week"
        showsHorizontalScrollIndicator={false}
        className="-mx-6"
        contentContainerClassName="gap-2 px-6"
      >
        {weekFrom(weekdayOf(today)).map(({ weekday, name }, at) => (
          <Chip
            key={weekday}
            role="radio"
            label={at === 0 ? 'Today' : name}
            selected={weekday === chosen}
            onPress={() => setChosen(weekday)}
          />
        ))}
      </ScrollView>
      <Panel>
        {MEALS.map(({ meal, label }) => (
          <View key={meal} className="flex-row items-baseline gap-3">
            <Text variant="small" tone="muted" className="min-w-20">
              {label}
            </Text>
            <Text tone={itemsOf(meal) ? 'ink' : 'muted'} className="flex-1">
              {itemsOf(meal) ?? 'Not served'}
            </Text>
          </View>
        ))}
      </Panel>
    </Section>
  );
}
