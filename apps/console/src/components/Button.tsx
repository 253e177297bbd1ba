import type { ComponentProps } from 'react';

const VARIANTS = {
  primary: 'border-brand bg-brand text-page',
  outline: 'border-line-handle bg-page text-ink',
  quiet: 'border-transparent text-muted underline underline-offset-2',
  danger: 'border-danger bg-page text-danger',
};

export type ButtonVariant = keyof typeof VARIANTS;

export const Button = ({
  variant = 'outline',
  ...props
}: ComponentProps<'button'> & { variant?: ButtonVariant }) => (
  <button
    type="button"
    className={`min-h-11 whitespace-nowrap rounded-xl border px-5 text-sm font-medium hover:opacity-80 active:opacity-70 disabled:opacity-50 ${VARIANTS[variant]}`}
    {...props}
  />
);
