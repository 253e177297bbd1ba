import { formatDay, formatInstant, formatMonth } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { METHOD_LABELS, type Receipt } from '@pg-booking/shared/schemas/dues';
import { COLORS } from '@pg-booking/shared/theme';

export const receiptTitle = ({ type, receiptNumber }: Receipt) =>
  `${type === 'month' ? 'Rent receipt' : 'Receipt'} no. ${receiptNumber}`;

export const voidNote = ({ voidedAt, voidReason }: Receipt) =>
  voidedAt && `Voided on ${formatInstant(voidedAt, 'D MMM YYYY')}: ${voidReason}`;

/** The same rows on the screen and on paper. */
export const receiptRows = (receipt: Receipt) =>
  Object.entries({
    'Received from': receipt.residentName,
    'Received by': receipt.ownerName,
    'Owner’s PAN': receipt.ownerPan ?? '',
    PG: receipt.pgName,
    Address: receipt.pgAddress,
    Period: formatMonth(receipt.period, 'MMMM YYYY'),
    'Paid on': formatDay(receipt.paidOn),
    'Paid by': METHOD_LABELS[receipt.method],
    Reference: receipt.reference,
  }).filter(([, value]) => value !== '');

const escape = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

export function receiptHtml(receipt: Receipt) {
  const voided = voidNote(receipt);
  const rows = receiptRows(receipt).map(
    ([label, value]) => `<tr><th>${label}</th><td>${escape(value)}</td></tr>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${receiptTitle(receipt)}</title>
<style>
  body { font: 16px/1.5 sans-serif; color: ${COLORS.ink.DEFAULT}; margin: 48px; }
  h1 { color: ${COLORS.brand.DEFAULT}; font-size: 22px; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 10px 0; border-top: 1px solid ${COLORS.line.DEFAULT}; text-align: left; }
  th { width: 35%; color: ${COLORS.muted}; font-weight: normal; }
  .void { color: ${COLORS.danger.DEFAULT}; border: 2px solid; padding: 12px; font-weight: bold; }
</style>
<h1>${receiptTitle(receipt)}</h1>
${voided ? `<p class="void">VOID. ${escape(voided)}</p>` : ''}
<h2>${formatRupees(receipt.amount)}</h2>
<p>${escape(receipt.amountInWords)}</p>
<table>${rows.join('')}</table>
<p style="margin-top: 72px">Owner’s signature: ______________________</p></html>`;
}
