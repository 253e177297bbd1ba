import { formatInstant } from '@pg-booking/shared/rules/dates';
import { REPORT_LABELS } from '@pg-booking/shared/schemas/verification';
import { useState } from 'react';
import { Choice, OPEN_OR_CLOSED } from '../components/Choice';
import { Decision } from '../components/Decision';
import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { OwnerLink } from '../components/owners';
import { Pill } from '../components/Tinted';
import { api } from '../store/api';

export function ReportsPage() {
  const [state, setState] = useState<'open' | 'closed'>('open');
  const query = api.useReportsInfiniteQuery({ query: { state } });
  const [close] = api.useCloseReportMutation();
  return (
    <>
      <Heading
        title="Reports"
        subtitle="What seekers say is wrong with a PG. Hide it or suspend from its owner’s page."
      >
        <Choice labels={OPEN_OR_CLOSED} value={state} onChange={setState} />
      </Heading>
      <Paged query={query} empty={`No ${state} reports.`}>
        {(reports) =>
          reports.map(({ id, kind, text, pgName, ownerId, reporterName, createdAt, closedAt }) => (
            <article key={id} className="card">
              <div className="row">
                <h2>
                  <OwnerLink id={ownerId} name={pgName} />
                </h2>
                <Pill tone="caution">{REPORT_LABELS[kind]}</Pill>
              </div>
              {text && <p className="whitespace-pre-wrap">{text}</p>}
              <div className="row justify-between">
                <p className="note">
                  {reporterName || 'A seeker'} · {formatInstant(createdAt)}
                </p>
                {closedAt ? (
                  <p className="note">Closed {formatInstant(closedAt)}</p>
                ) : (
                  <Decision
                    needsReason
                    label="Close report"
                    effect="Say what you found or did. Only operators see it, in the log."
                    onDecide={(body) => close({ params: { id }, body })}
                  />
                )}
              </div>
            </article>
          ))
        }
      </Paged>
    </>
  );
}
