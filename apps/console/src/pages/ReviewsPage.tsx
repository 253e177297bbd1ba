import { formatInstant } from '@pg-booking/shared/rules/dates';
import { plural } from '@pg-booking/shared/rules/text';
import type { ModeratedReview, Piece, Reporter } from '@pg-booking/shared/schemas/reviews';
import { useState } from 'react';
import { Choice } from '../components/Choice';
import { Decision } from '../components/Decision';
import { Heading } from '../components/Heading';
import { Paged } from '../components/Loaded';
import { Notice, Pill } from '../components/Tinted';
import { api } from '../store/api';

const QUEUES = { reported: 'Reported', bursts: 'Bursts', hidden: 'Hidden' };

const REPORTERS: Record<Reporter, string> = {
  owner: 'The PG’s owner',
  author: 'The review’s author',
  reader: 'A reader',
};

function Visibility({ id, piece, isHidden }: { id: string; piece: Piece; isHidden: boolean }) {
  const [hide] = api.useHideReviewMutation();
  const [restore] = api.useUnhideReviewMutation();
  return (
    <Decision
      needsReason
      label={`${isHidden ? 'Restore' : 'Hide'} ${piece}`}
      variant={isHidden ? 'outline' : 'danger'}
      effect={
        isHidden
          ? 'It shows on the PG’s page again.'
          : 'It leaves the PG’s page, and its author is told your reason.'
      }
      onDecide={({ reason }) => (isHidden ? restore : hide)({ params: { id }, body: { piece, reason } })}
    />
  );
}

function ReviewCard({ review, isFlagged }: { review: ModeratedReview; isFlagged: boolean }) {
  const [keep] = api.useKeepReviewMutation();
  const { id, reply, hiddenReason, replyHiddenReason } = review;
  return (
    <article className="card">
      <div className="row">
        <h3>{review.pgName}</h3>
        <Pill tone="quiet">{plural(review.stars, 'star')}</Pill>
        {review.isWithdrawn && <Pill tone="quiet">Withdrawn</Pill>}
        {review.doubts.map((doubt) => (
          <Pill key={doubt} tone="waiting">
            {doubt}
          </Pill>
        ))}
      </div>
      <p className="note">
        {review.authorName} · {review.stay} · {formatInstant(review.createdAt)}
      </p>
      {review.text && <p className="whitespace-pre-wrap">{review.text}</p>}
      {hiddenReason && <Notice tone="quiet">Review hidden: {hiddenReason}</Notice>}
      {reply && (
        <p className="whitespace-pre-wrap border-l-4 border-line pl-4">Owner’s reply: {reply.text}</p>
      )}
      {replyHiddenReason && <Notice tone="quiet">Reply hidden: {replyHiddenReason}</Notice>}
      {review.reports.map(({ piece, reporter, reason }, at) => (
        <Notice key={at} tone="caution">
          {REPORTERS[reporter]} reported the {piece}: {reason}
        </Notice>
      ))}
      <div className="row">
        {isFlagged && (
          <Decision
            label="Keep"
            variant="primary"
            effect="Its reports and flags close, and it stays as it is."
            onDecide={() => keep({ params: { id } })}
          />
        )}
        <Visibility id={id} piece="review" isHidden={hiddenReason !== null} />
        {reply && <Visibility id={id} piece="reply" isHidden={replyHiddenReason !== null} />}
      </div>
    </article>
  );
}

export function ReviewsPage() {
  const [queue, setQueue] = useState<keyof typeof QUEUES>('reported');
  const query = api.useReviewsInfiniteQuery({ query: { queue } });
  return (
    <>
      <Heading title="Reviews" subtitle="Reported reviews, sudden bursts, and what has been hidden.">
        <Choice labels={QUEUES} value={queue} onChange={setQueue} />
      </Heading>
      <Paged query={query} empty="No reviews in this list.">
        {(reviews) =>
          reviews.map((review) => (
            <ReviewCard key={review.id} review={review} isFlagged={queue !== 'hidden'} />
          ))
        }
      </Paged>
    </>
  );
}
