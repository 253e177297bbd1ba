import { formatInstant } from '@pg-booking/shared/rules/dates';
import { useState } from 'react';
import { Choice, OPEN_OR_CLOSED } from '../components/Choice';
import { Decision } from '../components/Decision';
import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { phoneText } from '../components/owners';
import { api } from '../store/api';

export function FeedbackPage() {
  const [state, setState] = useState<'open' | 'closed'>('open');
  const query = api.useFeedbackInfiniteQuery({ query: { state } });
  const [close] = api.useCloseFeedbackMutation();
  const [reopen] = api.useReopenFeedbackMutation();
  return (
    <>
      <Heading title="Support" subtitle="Messages from seekers and owners, newest first.">
        <Choice labels={OPEN_OR_CLOSED} value={state} onChange={setState} />
      </Heading>
      <Paged query={query} empty={`No ${state} messages.`}>
        {(messages) =>
          messages.map(({ id, text, senderName, senderPhone, pgName, createdAt, closedAt }) => (
            <article key={id} className="card">
              <h2>{senderName || 'Unnamed user'}</h2>
              <p className="whitespace-pre-wrap">{text}</p>
              <div className="row justify-between">
                <p className="note">
                  {[phoneText(senderPhone), pgName, formatInstant(createdAt)].filter(Boolean).join(' · ')}
                </p>
                {closedAt ? (
                  <Decision
                    label="Reopen"
                    effect="The message returns to the open list."
                    onDecide={() => reopen({ params: { id } })}
                  />
                ) : (
                  <Decision
                    label="Close message"
                    effect="The message moves to the closed list."
                    onDecide={() => close({ params: { id } })}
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
