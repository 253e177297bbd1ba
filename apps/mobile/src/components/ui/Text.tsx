import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

// Headings are large already, so they follow the phone's text size less far, as the system's own do.
const VARIANTS = {
  title: { size: 'text-3xl', weight: 'semibold', maxScale: 1.3 },
  heading: { size: 'text-2xl', weight: 'semibold', maxScale: 1.5 },
  section: { size: 'text-xl', weight: 'semibold', maxScale: 1.7 },
  cardTitle: { size: 'text-lg', weight: 'semibold', maxScale: 1.8 },
  body: { size: 'text-base', weight: 'regular', maxScale: 2 },
  small: { size: 'text-sm', weight: 'regular', maxScale: 2 },
  caption: { size: 'text-xs', weight: 'regular', maxScale: 2 },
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

/** The limit for text in bars and badges, which cannot grow without crowding out the page. */
export const BAR_TEXT_SCALE = 1.3;

export type Tone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  weight?: keyof typeof WEIGHTS;
}

export function Text({ variant = 'body', tone = 'ink', weight, className = '', ...props }: TextProps) {
  const { size, weight: usualWeight, maxScale } = VARIANTS[variant];
  return (
    <NativeText
      role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
      className={`${size} ${WEIGHTS[weight ?? usualWeight]} ${TONES[tone]} ${className}`}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
}
