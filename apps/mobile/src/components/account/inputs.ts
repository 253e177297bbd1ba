import type { FieldProps } from '@/components/ui';

export const PHONE_INPUT = {
  label: 'Phone number',
  prefix: '+91',
  inputMode: 'tel',
  autoComplete: 'tel-national',
} satisfies FieldProps;

export const CODE_INPUT = {
  label: '6-digit code',
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
} satisfies FieldProps;

export const KNOWN_PASSWORD_INPUT = {
  label: 'Password',
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies FieldProps;

export const NAME_INPUT = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies FieldProps;
