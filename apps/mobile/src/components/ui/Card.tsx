import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { SHADOWS } from '@/constants/shadows';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a card that can be pressed. */
  label?: string;
  /** Makes the card one choice among several. */
  selected?: boolean;
  disabled?: boolean;
  /** Leaves out the padding, for a photo that reaches the edge. */
  flush?: boolean;
  className?: string;
}

export function Card({ children, onPress, label, selected, disabled, flush, className = '' }: CardProps) {
  const box = `rounded-2xl border ${selected ? 'border-brand bg-brand-tint' : 'border-line bg-page'} ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  if (!onPress)
    return (
      <View style={SHADOWS.card} className={box}>
        {children}
      </View>
    );
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={SHADOWS.card}
      className={`active:opacity-70 ${disabled ? 'opacity-50' : ''} ${box}`}
    >
      {children}
    </Pressable>
  );
}

export function Panel({ children, className = '' }: Pick<CardProps, 'children' | 'className'>) {
  return <View className={`gap-2 rounded-xl bg-panel p-4 ${className}`}>{children}</View>;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}) {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="section" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

/** A label on the left and its value on the right, or under it where both do not fit; `total` rules it off and makes it bold. */
export function ValueRow({ label, value, total }: { label: string; value: string; total?: boolean }) {
  return (
    <View
      className={`flex-row flex-wrap items-baseline gap-x-4 ${total ? 'mt-1 border-t border-line pt-3' : ''}`}
    >
      <Text tone={total ? 'ink' : 'muted'} weight={total ? 'semibold' : 'regular'} className="max-w-full">
        {label}
      </Text>
      <Text
        variant={total ? 'cardTitle' : 'body'}
        weight={total ? 'semibold' : 'medium'}
        className="max-w-full grow text-right"
      >
        {value}
      </Text>
    </View>
  );
}
