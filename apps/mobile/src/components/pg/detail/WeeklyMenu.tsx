import { weekdayOf, type Day } from '@pg-booking/shared/rules/dates';
import { MEALS, mealOn, weekFrom } from '@pg-booking/shared/rules/pgText';
import type { MenuItem } from '@pg-booking/shared/schemas/kinds';
import { useState } from 'react';
import { View } from 'react-native';
import { ChipRail } from '@/components/search/ChipRail';
import { Chip, Panel, Section, Text } from '@/components/ui';

export function WeeklyMenu({ menu, today }: { menu: MenuItem[]; today: Day }) {
  const [chosen, setChosen] = useState(weekdayOf(today));
  if (menu.length === 0) return null;
  const itemsOf = (meal: MenuItem['meal']) => mealOn(menu, chosen, meal);
  return (
    <Section title="Food menu">
      <ChipRail role="radiogroup" aria-label="Day of the week">
        {weekFrom(weekdayOf(today)).map(({ weekday, name }, at) => (
          <Chip
            key={weekday}
            role="radio"
            label={at === 0 ? 'Today' : name}
            selected={weekday === chosen}
            onPress={() => setChosen(weekday)}
          />
        ))}
      </ChipRail>
      <Panel className="!gap-3">
        {MEALS.map(({ meal, label }) => (
          <View key={meal}>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text tone={itemsOf(meal) ? 'ink' : 'muted'}>{itemsOf(meal) ?? 'Not served'}</Text>
          </View>
        ))}
      </Panel>
    </Section>
  );
}
