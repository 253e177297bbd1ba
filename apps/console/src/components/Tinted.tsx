import { VERIFICATION_LABELS, type VerificationStatus } from '@pg-booking/shared/schemas/verification';
import type { ReactNode } from 'react';

const TONES = {
  good: 'bg-good-tint text-good',
  waiting: 'bg-waiting-tint text-waiting',
  caution: 'bg-caution-tint text-caution',
  danger: 'bg-danger-tint text-danger',
  quiet: 'bg-quiet-tint text-quiet',
};

export interface TintedProps {
  tone: keyof typeof TONES;
  children: ReactNode;
}

export const Pill = ({ tone, children }: TintedProps) => (
  <span
    className={`inline-block whitespace-nowrap rounded-full px-3 py-1.5 text-xs font-medium ${TONES[tone]}`}
  >
    {children}
  </span>
);

export const Notice = ({ tone, children }: TintedProps) => (
  <div role={tone === 'danger' ? 'alert' : undefined} className={`rounded-xl p-4 text-sm ${TONES[tone]}`}>
    {children}
  </div>
);

const STATUS_TONES = {
  notSent: 'quiet',
  waiting: 'waiting',
  changesNeeded: 'caution',
  verified: 'good',
  suspended: 'danger',
} as const;

export const StatusPill = ({ status }: { status: VerificationStatus }) => (
  <Pill tone={STATUS_TONES[status]}>{VERIFICATION_LABELS[status]}</Pill>
);
