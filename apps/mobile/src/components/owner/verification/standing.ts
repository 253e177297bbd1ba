import type { VerificationStatus } from '@pg-booking/shared/schemas/verification';
import type { PillTone } from '@/components/ui/Pill';

interface Standing {
  tone: PillTone;
  nextStep: string;
  action: string;
}

export const STANDINGS: Record<VerificationStatus, Standing> = {
  notSent: {
    tone: 'quiet',
    nextStep: 'Send two documents so that seekers can find your PGs. You can prepare listings meanwhile.',
    action: 'Get verified',
  },
  waiting: {
    tone: 'waiting',
    nextStep: 'Our team is checking your documents. PGs that you publish go live once you are verified.',
    action: 'See what you sent',
  },
  changesNeeded: {
    tone: 'caution',
    nextStep: 'Fix this and send your documents again.',
    action: 'Fix and resend',
  },
  verified: {
    tone: 'good',
    nextStep: 'Your PGs carry the Verified mark. Each PG’s address is checked on its own.',
    action: 'See address checks',
  },
  suspended: {
    tone: 'danger',
    nextStep: 'Your PGs are out of search. Current stays, dues and payments go on as before.',
    action: 'See details',
  },
};
