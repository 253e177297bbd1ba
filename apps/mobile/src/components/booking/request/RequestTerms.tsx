import { GENDER_LABELS, type Gender } from '@pg-booking/shared/schemas/kinds';
import { Notice } from '@/components/ui';

export function RequestTerms({ gender }: { gender: Gender }) {
  const forWhom = gender === 'coed' ? '' : `This PG is for ${GENDER_LABELS[gender].toLowerCase()} only. `;
  return (
    <Notice
      title="No bed is held until the owner approves"
      message={`${forWhom}The owner has 48 hours to answer. You pay the owner directly, so visit before you pay.`}
    />
  );
}
