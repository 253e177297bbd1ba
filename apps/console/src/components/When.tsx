import { formatInstant } from '@pg-booking/shared/rules/dates';

export const When = ({ instant, format }: { instant: string; format?: string }) => (
  <time dateTime={instant} className="whitespace-nowrap">
    {formatInstant(instant, format)}
  </time>
);
