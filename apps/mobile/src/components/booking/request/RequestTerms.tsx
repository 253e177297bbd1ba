import { bedsFreshness } from '@pg-booking/shared/rules/pgText';
import { HOURS_TO_ANSWER } from '@pg-booking/shared/rules/status';
import { GENDER_LABELS } from '@pg-booking/shared/schemas/kinds';
import { Notice } from '@/components/ui';
import type { RequestFormProps } from './RequestPage';

export function RequestTerms({ pg: { gender }, calendar }: RequestFormProps) {
  const forWhom = gender === 'coed' ? '' : `This PG is for ${GENDER_LABELS[gender].toLowerCase()} only. `;
  const { when, isStale } = bedsFreshness(calendar.bedsUpdatedAt, calendar.today);
  return (
    <>
      {isStale && (
        <Notice
          tone="caution"
          message={`The owner last updated the beds ${when}, so the counts may be out of date.`}
        />
      )}
      <Notice
        title="No bed is held until the owner approves"
        message={`${forWhom}The owner has up to ${HOURS_TO_ANSWER} hours to answer. You pay the owner directly, so visit before you pay.`}
      />
    </>
  );
}
