import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  title: { size: 'text-3xl', weight: 'semibold' },
  heading: { size: 'text-2xl', weight: 'semibold' },
  section: { size: 'text-xl', weight: 'semibold' },
  cardTitle: { size: 'text-lg', weight: 'semibold' },
  body: { size: 'text-base', weight: 'regular' },
  small: { size: 'text-sm', weight: 'regular' },
  caption: { size: 'text-xs', weight: 'regular' },
} as const;

const WEIGHTS = {
  regular: 'font-onest',
  medium: 'font-onest-medium',
  semibold: 'font-onest-semibold',
  bold: 'font-onest-bold',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brand: 'text-brand',
  white: 'text-white',
  danger: 'text-danger',
  good: 'text-good',
  waiting: 'text-waiting',
  info: 'text-info',
  quiet: 'text-quiet',
  caution: 'text-caution',
};

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
}

export function Text({ variant = 'body', tone = 'ink', weight, className = '', ...props }: TextProps) {
  const { size, weight: usualWeight } = VARIANTS[variant];
  return (
    <NativeText
      role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
      className={`${size} ${WEIGHTS[weight ?? usualWeight]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
