import { formatInstant } from '@pg-booking/shared/rules/dates';
import type { AddressCheck, SentDocument } from '@pg-booking/shared/schemas/verification';
import { Card, Notice, Pill, Text, toast } from '@/components/ui';
import { useSendAddressProofMutation } from '@/store/verificationApi';
import { DocumentPicker } from './DocumentPicker';

const PILLS = {
  waiting: { label: 'Waiting for a check', tone: 'waiting' },
  changesNeeded: { label: 'Another proof needed', tone: 'caution' },
  checked: { label: 'Address checked', tone: 'good' },
} as const;

function adviceOn({ status }: AddressCheck, proof?: SentDocument) {
  const request = 'Send a bill, tax receipt or lease for this address';
  if (status === 'changesNeeded') return `${request}.`;
  return proof
    ? `You sent a proof on ${formatInstant(proof.sentAt, 'D MMM YYYY')}. You can replace it.`
    : `${request}, unless your first proof already shows it.`;
}

export function AddressCheckCard({ check, proof }: { check: AddressCheck; proof?: SentDocument }) {
  const [sendProof] = useSendAddressProofMutation();

  async function send(url: string) {
    await sendProof({ params: { id: check.pgId }, body: { url } }).unwrap();
    toast.success('Address proof sent');
  }

  return (
    <Card className="gap-3">
      <Text variant="cardTitle">{check.pgName}</Text>
      <Pill {...PILLS[check.status]} />
      {check.reason ? <Notice tone="caution" message={check.reason} /> : null}
      {check.status !== 'checked' && (
        <>
          <Text variant="small" tone="muted">
            {adviceOn(check, proof)}
          </Text>
          <DocumentPicker label={`Address proof for ${check.pgName}`} onUploaded={send} />
        </>
      )}
    </Card>
  );
}
