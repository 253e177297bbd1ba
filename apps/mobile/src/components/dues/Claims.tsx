import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { METHOD_LABELS, type Claim, type Payment } from '@pg-booking/shared/schemas/dues';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Notice, Pill, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRecordClaimMutation, useRefuseClaimMutation } from '@/store/duesApi';
import { MatchSheet } from './MatchSheet';
import { useRecordAgain } from './useRecordAgain';
import { WhySheet } from './WhySheet';

const MATCH_CHOICES = 8;

const detailsOf = ({ paidOn, method, reference }: Claim) =>
  [METHOD_LABELS[method], formatDay(paidOn), reference].filter(Boolean).join(' · ');

const describe = (claim: Claim) => `${formatRupees(claim.amount)} · ${detailsOf(claim)}`;

function ClaimToAnswer({ claim, payments }: { claim: Claim; payments: Payment[] }) {
  const [sheet, setSheet] = useState<'match' | 'refuse'>();
  const [recordClaim, { isLoading }] = useRecordClaimMutation();
  const [refuseClaim] = useRefuseClaimMutation();
  const record = useRecordAgain();
  const isOffline = useIsOffline();
  const params = { id: claim.id };
  const close = () => setSheet(undefined);

  const accept = () =>
    record((confirmed) => recordClaim({ params, body: { confirmed } }).unwrap()).then(
      (saved) => saved && toast.success(`${formatRupees(saved.amount)} recorded`),
      toast.error,
    );

  return (
    <Card className="gap-3">
      <Pill tone="waiting" label="Resident says they paid" />
      <View>
        <Text variant="cardTitle">{formatRupees(claim.amount)}</Text>
        <Text variant="small" tone="muted">
          {detailsOf(claim)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button
          small
          className="grow"
          variant="outline"
          label="Refuse"
          accessibilityLabel={`Refuse ${formatRupees(claim.amount)}`}
          disabled={isOffline}
          onPress={() => setSheet('refuse')}
        />
        <Button
          small
          className="grow"
          label="Record it"
          busy={isLoading}
          disabled={isOffline}
          onPress={accept}
        />
      </View>
      {payments.length > 0 && (
        <Button
          small
          variant="link"
          label="I have already recorded it"
          accessibilityLabel={`I have already recorded it: ${formatRupees(claim.amount)}`}
          disabled={isOffline}
          onPress={() => setSheet('match')}
        />
      )}
      {sheet === 'match' && <MatchSheet claim={claim} payments={payments} onClose={close} />}
      {sheet === 'refuse' && (
        <WhySheet
          title={`Refuse ${formatRupees(claim.amount)}`}
          submitLabel="Refuse it"
          hint="The resident sees this."
          onClose={close}
          save={async (body) => {
            await refuseClaim({ params, body }).unwrap();
            return 'Refused';
          }}
        />
      )}
    </Card>
  );
}

/** The reports of "I have paid" that wait for the owner, and the newest one if it was refused. */
export function Claims({
  claims,
  payments,
  isOwner,
}: {
  claims: Claim[];
  payments: Payment[];
  isOwner: boolean;
}) {
  const unmatched = payments
    .filter(({ id, voidedAt }) => !voidedAt && !claims.some(({ paymentId }) => paymentId === id))
    .slice(0, MATCH_CHOICES);

  return claims.map((claim, at) => {
    if (claim.status === 'refused' && at === 0) {
      return (
        <Notice
          key={claim.id}
          tone="caution"
          title={`Not recorded: ${claim.refuseReason}`}
          message={describe(claim)}
        />
      );
    }
    if (claim.status !== 'waiting') return null;
    return isOwner ? (
      <ClaimToAnswer key={claim.id} claim={claim} payments={unmatched} />
    ) : (
      <Notice
        key={claim.id}
        tone="waiting"
        title="Waiting for the owner to check"
        message={describe(claim)}
      />
    );
  });
}
