import { DOCUMENT_LABELS, type SentDocument } from '@pg-booking/shared/schemas/verification';
import { Loaded } from '../../components/Loaded';
import { api } from '../../store/api';

export function DocumentView({ kind, url }: SentDocument) {
  const query = api.useDocumentQuery(url ?? '', { skip: !url, refetchOnMountOrArgChange: false });
  const label = DOCUMENT_LABELS[kind];
  return (
    <figure className="flex flex-col gap-2">
      <figcaption className="text-sm font-medium">{label}</figcaption>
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
