import { parseRupees } from '@pg-booking/shared/rules/money';
import { countCharacters } from '@pg-booking/shared/rules/text';
import { COLORS } from '@pg-booking/shared/theme';
import { useContext, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { Icon } from './Icon';
import { InSheet } from './Sheet';
import { SheetInput } from './SheetInput';
import { Text } from './Text';

export interface FieldProps extends FieldLabels, TextInputProps {
  prefix?: string;
  right?: ReactNode;
  /** Shows a counter. Typing past it is allowed, so pasted text is never cut. */
  maxCharacters?: number;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hint,
  error,
  prefix,
  right,
  maxCharacters,
  secureTextEntry,
  onFocus,
  onBlur,
  ...input
}: FieldProps) {
  const Input = useContext(InSheet) ? SheetInput : TextInput;
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const counter = maxCharacters ? `${countCharacters(input.value ?? '')} / ${maxCharacters}` : undefined;
  const reveal = secureTextEntry && (
    <Pressable
      role="button"
      aria-label={isRevealed ? 'Hide characters' : 'Show characters'}
      onPress={() => setRevealed(!isRevealed)}
      className="-mr-2 h-11 w-11 items-center justify-center active:opacity-70"
    >
      <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} tone="muted" />
    </Pressable>
  );
  return (
    <FieldFrame {...{ label, hint, error, counter, isFocused }} right={right ?? reveal}>
      <View className="flex-row items-end gap-1">
        {prefix ? (
          <Text tone="muted" className="pb-2">
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={COLORS.muted}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCapitalize={secureTextEntry ? 'none' : undefined}
          textAlignVertical={input.multiline ? 'top' : undefined}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-0 pb-2 font-onest text-base text-ink web:outline-none ${input.multiline ? 'mt-7 min-h-24' : 'pt-6'}`}
          {...input}
        />
      </View>
    </FieldFrame>
  );
}

export interface RupeeFieldProps extends Omit<FieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Gets null for an empty box, and NaN for text that is not whole rupees. */
  onChange: (amount: number | null) => void;
}

const amountIn = (text: string) => (text.trim() === '' ? null : (parseRupees(text) ?? NaN));

export function RupeeField({ value = null, onChange, ...field }: RupeeFieldProps) {
  const [typed, setTyped] = useState('');
  const text = Object.is(amountIn(typed), value) ? typed : String(value ?? '');
  return (
    <Field
      prefix="₹"
      inputMode="numeric"
      {...field}
      value={text}
      onChangeText={(next) => {
        setTyped(next);
        onChange(amountIn(next));
      }}
    />
  );
}
