import { MAX_SEARCH_LENGTH } from '@pg-booking/shared/rules/searchText';
import { COLORS } from '@pg-booking/shared/theme';
import { TextInput, View, type TextInputProps } from 'react-native';
import { BAR_TEXT_SCALE, Icon, IconButton } from '@/components/ui';

interface SearchBoxProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...input }: SearchBoxProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full border border-well bg-well pl-4 pr-1 web:focus-within:border-brand">
      <Icon name="search-outline" tone="muted" />
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.muted}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        autoCorrect={false}
        enterKeyHint="search"
        className="min-w-0 flex-1 py-3 font-onest text-base text-ink web:outline-none"
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}
