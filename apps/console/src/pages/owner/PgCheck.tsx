import { cityName } from '@pg-booking/shared/places/cities';
import { formatPhone } from '@pg-booking/shared/rules/phone';
import { thumbnailOf } from '@pg-booking/shared/rules/photos';
import type { OwnerFile, OwnerWarning, ReviewedPg } from '@pg-booking/shared/schemas/admin';
import type { PgStatus } from '@pg-booking/shared/schemas/kinds';
import type { AddressStatus } from '@pg-booking/shared/schemas/verification';
import { OwnerLink } from '../../components/owners';
import { Notice, Pill, type TintedProps } from '../../components/Tinted';
import { DocumentView } from './DocumentView';
import { PgDecisions } from './PgDecisions';

const PG_PILLS: Record<PgStatus, TintedProps> = {
  draft: { tone: 'quiet', children: 'Draft' },
  pending: { tone: 'waiting', children: 'Not live' },
  live: { tone: 'good', children: 'Live' },
  hidden: { tone: 'quiet', children: 'Hidden' },
};

const ADDRESS_PILLS: Record<AddressStatus, TintedProps> = {
  waiting: { tone: 'waiting', children: 'Address to check' },
  changesNeeded: { tone: 'caution', children: 'Proof asked for' },
  checked: { tone: 'good', children: 'Address checked' },
};

const OtherOwner = ({ otherOwnerId, otherOwnerName, isOtherSuspended, isOtherDeleted }: OwnerWarning) => (
  <>
    <OwnerLink id={otherOwnerId} name={isOtherDeleted ? 'a deleted account' : otherOwnerName} />
    {isOtherSuspended && <b className="font-semibold"> (suspended)</b>}
  </>
);

const Warnings = ({ warnings }: { warnings: OwnerWarning[] }) => (
  <Notice tone="caution">
    <b className="font-semibold">Shared with another owner</b>
    <ul className="mt-1 list-disc pl-5">
      {warnings.map((warning, at) => (
        <li key={at}>
          Same {warning.kind} as {warning.otherPgName ?? 'the account'} of <OtherOwner {...warning} />
        </li>
      ))}
    </ul>
  </Notice>
);

export function PgCheck({ pg, owner }: { pg: ReviewedPg; owner: OwnerFile }) {
  const isOwn = ({ pgId }: { pgId: string | null }) => pgId === pg.id;
  const check = owner.verification.addressChecks.find(isOwn);
  const proof = owner.verification.documents.find(isOwn);
  const warnings = owner.warnings.filter(isOwn);
  return (
    <article aria-label={pg.name} className="card">
      <div className="row">
        <h2 className="grow">{pg.name}</h2>
        <Pill {...PG_PILLS[pg.status]} />
        {check && <Pill {...ADDRESS_PILLS[check.status]} />}
      </div>
      <div>
        <p>{pg.address}</p>
        <p className="note">
          {pg.locality}, {cityName(pg.city)} · {formatPhone(pg.phone)} ·{' '}
          <a
            href={`https://www.google.com/maps?q=${pg.lat},${pg.lng}`}
            target="_blank"
            rel="noreferrer"
            className="link"
          >
            See the pin
          </a>
        </p>
      </div>
      {warnings.length > 0 && <Warnings warnings={warnings} />}
      {pg.operatorHiddenReason && (
        <Notice tone="quiet">Held by an operator: {pg.operatorHiddenReason}</Notice>
      )}
      {check?.reason && <Notice tone="quiet">Proof asked for: {check.reason}</Notice>}
      <div className="grid grid-cols-3 gap-2 empty:hidden">
        {pg.photoUrls.map((url, at) => (
          <a key={url} href={url} target="_blank" rel="noreferrer">
            <img
              src={thumbnailOf(url)}
              alt={`Photo ${at + 1}`}
              loading="lazy"
              className="aspect-[3/2] w-full rounded-xl object-cover"
            />
          </a>
        ))}
      </div>
      {proof && <DocumentView {...proof} ownerId={owner.id} />}
      <PgDecisions pg={pg} check={check} />
    </article>
  );
}
