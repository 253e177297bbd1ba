import { View } from 'react-native';
import { IconButton } from './Button';
import { ListRow } from './ListRow';
import { Text } from './Text';

export interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, hint, value, min, max, onChange }: StepperProps) {
  const things = label.toLowerCase();
  const controls = (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="remove"
        label={`Fewer ${things}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="cardTitle" aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`More ${things}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
  return <ListRow title={label} subtitle={hint} right={controls} />;
}
