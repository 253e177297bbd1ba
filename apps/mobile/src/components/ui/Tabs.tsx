import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './Chip';
import { BAR_TEXT_SCALE, Text } from './Text';

export function Tabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" aria-label={label} className="flex-row border-b border-line">
      {options.map((option) => {
        const isActive = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isActive}
            onPress={() => onChange(option.value)}
            className={`-mb-px min-h-12 flex-1 items-center justify-center border-b-2 active:opacity-70 ${isActive ? 'border-brand' : 'border-transparent'}`}
          >
            <Text
              weight={isActive ? 'semibold' : 'regular'}
              tone={isActive ? 'brand' : 'muted'}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
