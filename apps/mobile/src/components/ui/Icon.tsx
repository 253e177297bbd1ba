import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '@pg-booking/shared/theme';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function colorOf(tone: Tone) {
  if (tone === 'white') return COLORS.page;
  return tone === 'muted' ? COLORS.muted : COLORS[tone].DEFAULT;
}

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'ink', color }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colorOf(tone)} />;
}
