import { itemsOf } from '@pg-booking/client';
import { formatInstant } from '@pg-booking/shared/rules/dates';
import type { OwnerFile } from '@pg-booking/shared/schemas/admin';
import { Fragment } from 'react';
import { Link, useParams } from 'react-router';
import { DecisionLog } from '../../components/DecisionLog';
import { Heading } from '../../components/Heading';
import { Loaded } from '../../components/Loaded';
import { phoneText } from '../../components/owners';
import { Notice, StatusPill } from '../../components/Tinted';
import { api } from '../../store/api';
import { DocumentView } from './DocumentView';
import { OwnerDecisions } from './OwnerDecisions';
import { PgCheck } from './PgCheck';

function Documents({ id, verification: { status, legalName, reason, sentAt, documents } }: OwnerFile) {
  return (
    <section className="card lg:sticky lg:top-6 lg:max-h-[calc(100vh-3rem)] lg:overflow-y-auto">
      <div className="row justify-between">
        <h2>Documents</h2>
        <StatusPill status={status} />
      </div>
      {reason && <Notice tone="caution">{reason}</Notice>}
      {sentAt ? (
        <div>
          <p>
            Legal name: <b className="font-semibold">{legalName}</b>
          </p>
          <p className="note">Sent {formatInstant(sentAt)}, with the undertaking to charge no brokerage.</p>
        </div>
      ) : (
        <p className="note">This owner has sent no documents yet.</p>
      )}
      {documents
        .filter(({ pgId }) => !pgId)
        .map((document) => (
          <DocumentView key={document.id} {...document} ownerId={id} />
        ))}
    </section>
  );
}

function waitingFirst({ pgs, verification }: OwnerFile) {
  const waiting = new Set(
    verification.addressChecks.filter(({ status }) => status === 'waiting').map(({ pgId }) => pgId),
  );
  return [...pgs].sort((a, b) => Number(waiting.has(b.id)) - Number(waiting.has(a.id)));
}

function QueueLinks({ ownerId }: { ownerId: string }) {
  const next = itemsOf(api.useQueueInfiniteQuery().data).find(({ id }) => id !== ownerId);
  return (
    <nav aria-label="Queue" className="row justify-between text-sm">
      <Link to="/queue" className="link">
        ← Back to the queue
      </Link>
      {next && (
        <Link to={`/owners/${next.id}`} className="link">
          Next in the queue →
        </Link>
      )}
    </nav>
  );
}

export function OwnerPage() {
  const { id = '' } = useParams();
  const query = api.useOwnerFileQuery({ params: { id } });
  return (
    <Loaded query={query}>
      {(owner) => (
        // The key keeps a half-typed reason from following the operator to the next owner.
        <Fragment key={id}>
          <QueueLinks ownerId={id} />
          <Heading
            title={owner.name || 'Unnamed owner'}
            subtitle={`${phoneText(owner.phone)} · joined ${formatInstant(owner.joinedAt, 'D MMM YYYY')}`}
          >
            <OwnerDecisions {...owner} />
          </Heading>
          <div className="grid items-start gap-6 lg:grid-cols-2">
            <Documents {...owner} />
            <section aria-label="PGs" className="flex min-w-0 flex-col gap-6">
              {owner.pgs.length === 0 && <Notice tone="quiet">This owner has listed no PG yet.</Notice>}
              {waitingFirst(owner).map((pg) => (
                <PgCheck key={pg.id} pg={pg} owner={owner} />
              ))}
            </section>
          </div>
          <h2>History</h2>
          <DecisionLog ownerId={id} />
        </Fragment>
      )}
    </Loaded>
  );
}
