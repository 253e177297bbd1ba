import { DOCUMENT_LABELS, type SentDocument } from '@pg-booking/shared/schemas/verification';
import { Decision } from '../../components/Decision';
import { Loaded } from '../../components/Loaded';
import { api } from '../../store/api';

export function DocumentView({ id, kind, url, ownerId }: SentDocument & { ownerId: string }) {
  const [erase] = api.useEraseDocumentMutation();
  const query = api.useDocumentQuery(url ?? '', { skip: !url, refetchOnMountOrArgChange: false });
  const label = DOCUMENT_LABELS[kind];
  return (
    <figure className="flex flex-col gap-1">
      <figcaption className="row justify-between text-sm font-medium">
        {label}
        {url && (
          <Decision
            needsReason
            label="Erase now"
            variant="quiet"
            effect="For a document that must not be kept, such as an Aadhaar card. This cannot be undone. The owner sees your reason."
            onDecide={({ reason }) => erase({ params: { id: ownerId }, body: { documentId: id, reason } })}
          />
        )}
      </figcaption>
      {url ? (
        <Loaded query={query}>
          {(picture) => (
            <a href={picture} target="_blank" rel="noreferrer" title="Open at full size">
              <img src={picture} alt={label} className="h-64 w-full rounded-xl bg-well object-contain" />
            </a>
          )}
        </Loaded>
      ) : (
        <p className="note">This document has been erased.</p>
      )}
    </figure>
  );
}
