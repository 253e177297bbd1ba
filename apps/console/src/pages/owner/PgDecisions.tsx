import type { ReviewedPg } from '@pg-booking/shared/schemas/admin';
import type { AddressCheck } from '@pg-booking/shared/schemas/verification';
import { Decision } from '../../components/Decision';
import { api } from '../../store/api';

export function PgDecisions({ pg, check }: { pg: ReviewedPg; check?: AddressCheck }) {
  const [checkAddress] = api.useCheckAddressMutation();
  const [refuseAddress] = api.useRefuseAddressMutation();
  const [hide] = api.useHidePgMutation();
  const [unhide] = api.useUnhidePgMutation();
  const params = { id: pg.id };
  return (
    <div className="row">
      {check && check.status !== 'checked' && (
        <Decision
          label="Accept address"
          variant="primary"
          effect={`You confirm that a proof on file shows “${pg.address}”. Seekers are told that it was checked today.`}
          onDecide={() => checkAddress({ params, body: { since: check.since } })}
        />
      )}
      {check && check.status !== 'changesNeeded' && (
        <Decision
          needsReason
          label="Ask for proof"
          effect="The owner sees your reason. The PG lacks the address mark until you accept a proof."
          onDecide={(body) => refuseAddress({ params, body })}
        />
      )}
      {pg.operatorHiddenReason === null ? (
        <Decision
          needsReason
          label="Hide PG"
          variant="danger"
          effect="The PG leaves search, and its owner cannot bring it back. They see your reason."
          onDecide={(body) => hide({ params, body })}
        />
      ) : (
        <Decision
          label="Lift hold"
          effect="The owner can publish this PG again."
          onDecide={() => unhide({ params, body: {} })}
        />
      )}
    </div>
  );
}
