import type { Claim, Entry, Ledger } from '../schemas/dues';
import { addDays, type Day } from './dates';
import { nextPayable } from './dues';

const REFUSAL_SHOWN_DAYS = 31;

/** The entries that stand for money which the resident handed over. */
export const isMoneyReceived = ({ kind, voidedAt }: Pick<Entry, 'kind' | 'voidedAt'>) =>
  !voidedAt && (kind === 'payment' || kind === 'depositReceived');

type Standing = Pick<
  Ledger,
  'outstanding' | 'dueNow' | 'nextDueAmount' | 'deposit' | 'depositHeld' | 'settlement'
>;

export const depositToReceive = ({ deposit, depositHeld, settlement }: Standing) =>
  settlement ? 0 : Math.max(0, deposit - depositHeld);

/** The likeliest parts of a sum that may include the deposit. Null where it can only be rent. */
export function likelySplit(amount: number, ledger: Standing) {
  const rentDue = nextPayable(ledger);
  const toReceive = depositToReceive(ledger);
  if (toReceive === 0) {
    const includesHeldDeposit = ledger.depositHeld > 0 && amount === rentDue + ledger.depositHeld;
    return includesHeldDeposit ? { rent: rentDue, deposit: 0 } : null;
  }
  const isDepositAlone = amount === toReceive && amount !== rentDue;
  const deposit = isDepositAlone ? amount : Math.min(toReceive, Math.max(0, amount - rentDue));
  return { rent: amount - deposit, deposit };
}

/** A refusal shows until that sum is reported again, or for a month if other reports follow. `claims` is newest first. */
export function isRefusalShown(claim: Claim, claims: Claim[], today: Day) {
  const later = claims.slice(0, claims.indexOf(claim));
  if (later.some(({ amount }) => amount === claim.amount)) return false;
  return later.length === 0 || claim.paidOn >= addDays(today, -REFUSAL_SHOWN_DAYS);
}
