import type { VerificationStatus } from '../schemas/verification';

interface OwnerMove {
  from: readonly VerificationStatus[];
  to: VerificationStatus;
}

/** What an operator may decide. The server enforces this table and the console draws its buttons from it. */
export const OWNER_MOVES = {
  verifyOwner: { from: ['waiting', 'changesNeeded'], to: 'verified' },
  askOwnerForChanges: { from: ['waiting'], to: 'changesNeeded' },
  suspendOwner: { from: ['verified'], to: 'suspended' },
  reinstateOwner: { from: ['suspended'], to: 'verified' },
} as const satisfies Record<string, OwnerMove>;
export type OwnerMoveName = keyof typeof OWNER_MOVES;

export const canMoveOwner = (move: OwnerMoveName, status: VerificationStatus) =>
  OWNER_MOVES[move].from.some((from) => from === status);

export const canSendDocuments = (status: VerificationStatus) =>
  status !== 'verified' && status !== 'suspended';
