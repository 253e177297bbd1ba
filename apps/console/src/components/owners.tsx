import { formatPhone } from '@pg-booking/shared/rules/phone';
import type { OwnerSummary } from '@pg-booking/shared/schemas/admin';
import { Link } from 'react-router';
import { StatusPill } from './Tinted';

export const phoneText = (phone: string | null) => (phone ? formatPhone(phone) : 'Account deleted');

export const OwnerLink = ({ id, name }: { id: string; name: string | null }) => (
  <Link to={`/owners/${id}`} className="link">
    {name || 'Unnamed owner'}
  </Link>
);

export const OWNER_COLUMNS = {
  Owner: ({ id, name }: OwnerSummary) => <OwnerLink id={id} name={name} />,
  Phone: ({ phone }: OwnerSummary) => <span className="whitespace-nowrap">{phoneText(phone)}</span>,
  PGs: ({ pgCount }: OwnerSummary) => pgCount,
  State: ({ status }: OwnerSummary) => <StatusPill status={status} />,
};
