import { DECISION_LABELS } from '@pg-booking/shared/schemas/admin';
import { api } from '../store/api';
import { Paged } from './Loaded';
import { OwnerLink, phoneText } from './owners';
import { Table } from './Table';
import { When } from './When';

export function DecisionLog({ ownerId }: { ownerId?: string }) {
  const query = api.useDecisionsInfiniteQuery({ query: { ownerId } });
  return (
    <Paged query={query} empty="No decisions yet.">
      {(decisions) => (
        <Table
          items={decisions}
          columns={{
            When: ({ createdAt }) => <When instant={createdAt} />,
            Operator: ({ operatorPhone }) => (
              <span className="whitespace-nowrap">{phoneText(operatorPhone)}</span>
            ),
            Decision: ({ action }) => DECISION_LABELS[action],
            About: (about) => (
              <>
                {about.ownerId && <OwnerLink id={about.ownerId} name={about.ownerName} />}
                <p className="note">{about.pgName}</p>
              </>
            ),
            Reason: ({ reason }) => reason,
          }}
        />
      )}
    </Paged>
  );
}
