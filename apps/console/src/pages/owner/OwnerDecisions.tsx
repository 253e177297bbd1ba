import { canMoveOwner } from '@pg-booking/shared/rules/verification';
import type { OwnerFile } from '@pg-booking/shared/schemas/admin';
import { Decision } from '../../components/Decision';
import { api } from '../../store/api';

export function OwnerDecisions({ id, status, verification }: OwnerFile) {
  const [verify] = api.useVerifyOwnerMutation();
  const [askForChanges] = api.useAskOwnerForChangesMutation();
  const [suspend] = api.useSuspendOwnerMutation();
  const [reinstate] = api.useReinstateOwnerMutation();
  const params = { id };
  return (
    <div className="row">
      {canMoveOwner('askOwnerForChanges', status) && (
        <Decision
          needsReason
          label="Ask for changes"
          effect="The owner sees your reason and can send their documents again."
          onDecide={(body) => askForChanges({ params, body })}
        />
      )}
      {canMoveOwner('verifyOwner', status) && (
        <Decision
          label="Verify owner"
          variant="primary"
          effect="You confirm that the ID shows the legal name and is not Aadhaar. The owner’s published PGs go live."
          onDecide={() => verify({ params, body: { sentAt: verification.sentAt ?? undefined } })}
        />
      )}
      {canMoveOwner('suspendOwner', status) && (
        <Decision
          needsReason
          label="Suspend owner"
          variant="danger"
          effect="Their PGs leave search and pending requests close. Residents keep their stays and ledgers. The owner sees your reason."
          onDecide={(body) => suspend({ params, body })}
        />
      )}
      {canMoveOwner('reinstateOwner', status) && (
        <Decision
          label="Reinstate owner"
          variant="primary"
          effect="Their published PGs return to search."
          onDecide={() => reinstate({ params, body: {} })}
        />
      )}
    </div>
  );
}
