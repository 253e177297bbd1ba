import { isMoneyReceived, isRefusalShown, likelySplit } from '@pg-booking/shared/rules/claims';
import { formatDay } from '@pg-booking/shared/rules/dates';
import { formatRupees } from '@pg-booking/shared/rules/money';
import { METHOD_LABELS, type Claim, type Ledger } from '@pg-booking/shared/schemas/dues';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Card, Notice, Pill, Text, toast } from '@/components/ui';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRecordClaimMutation, useRefuseClaimMutation } from '@/store/duesApi';
import { MatchSheet } from './MatchSheet';
import { SplitSheet, type Split } from './SplitSheet';
import { useRecordAgain } from './useRecordAgain';
import { WhySheet } from './WhySheet';

const MATCH_CHOICES = 8;

const detailsOf = ({ paidOn, method, reference }: Claim) =>
  [METHOD_LABELS[method], formatDay(paidOn), reference].filter(Boolean).join(' · ');

const describe = (claim: Claim) => `${formatRupees(claim.amount)} · ${detailsOf(claim)}`;

function ClaimToAnswer({ claim, ledger }: { claim: Claim; ledger: Ledger }) {
  const [sheet, setSheet] = useState<'split' | 'match' | 'refuse'>();
  const [recordClaim, { isLoading }] = useRecordClaimMutation();
  const [refuseClaim] = useRefuseClaimMutation();
  const askIfRepeated = useRecordAgain();
  const isOffline = useIsOffline();
  const params = { id: claim.id };
  const close = () => setSheet(undefined);

  const likely = likelySplit(claim.amount, ledger);
  const unmatched = ledger.entries
    .filter(
      (entry) => isMoneyReceived(entry) && !ledger.claims.some(({ paymentId }) => paymentId === entry.id),
    )
    .slice(0, MATCH_CHOICES);

  async function record(split: Split) {
    const saved = await askIfRepeated((confirmed) =>
      recordClaim({ params, body: { ...split, confirmed } }).unwrap(),
    );
    return saved && `${formatRupees(saved.amount)} recorded`;
  }
  const recordAsRent = () => record({}).then((news) => news && toast.success(news), toast.error);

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
          onPress={likely ? () => setSheet('split') : recordAsRent}
        />
      </View>
      {unmatched.length > 0 && (
        <Button
          small
          variant="link"
          label="I have already recorded it"
          accessibilityLabel={`I have already recorded it: ${formatRupees(claim.amount)}`}
          disabled={isOffline}
          onPress={() => setSheet('match')}
        />
      )}
      {sheet === 'split' && likely && (
        <SplitSheet claim={claim} ledger={ledger} likely={likely} record={record} onClose={close} />
      )}
      {sheet === 'match' && <MatchSheet claim={claim} choices={unmatched} onClose={close} />}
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

/** The reports of "I have paid" that wait for the owner, and those lately refused. */
export function Claims({ ledger, isOwner }: { ledger: Ledger; isOwner: boolean }) {
  return ledger.claims.map((claim) => {
    if (claim.status === 'refused' && isRefusalShown(claim, ledger.claims, ledger.today)) {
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
      <ClaimToAnswer key={claim.id} claim={claim} ledger={ledger} />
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
