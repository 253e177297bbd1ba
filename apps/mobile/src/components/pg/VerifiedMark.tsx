import { formatInstant } from '@pg-booking/shared/rules/dates';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { ErrorState, ListRow, Loading, Notice, Pill, Sheet } from '@/components/ui';
import { usePgOwnerQuery } from '@/store/verificationApi';

const dateOf = (instant: string) => formatInstant(instant, 'D MMM YYYY');

function Checks({ pgId }: { pgId: string }) {
  const { currentData, error, isFetching, refetch } = usePgOwnerQuery({ params: { id: pgId } });
  if (!currentData)
    return error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <Loading />;
  const { name, verifiedAt, addressCheckedAt, isSample } = currentData;
  if (!verifiedAt) return <Notice tone="caution" message="This owner is not verified at present." />;
  return (
    <View className="gap-2">
      {isSample && <Notice message="This is a sample listing. Its owner and documents are made up." />}
      <ListRow
        icon="card-outline"
        title="Photo ID checked"
        subtitle={`Our team saw an ID in the name of ${name} on ${dateOf(verifiedAt)}.`}
      />
      {addressCheckedAt ? (
        <ListRow
          icon="home-outline"
          title="Address proof checked"
          subtitle={`We saw a bill, tax receipt or lease for this address on ${dateOf(addressCheckedAt)}.`}
        />
      ) : (
        <ListRow
          icon="time-outline"
          tone="waiting"
          title="Address proof not checked yet"
          subtitle="We have not yet accepted a proof of this PG’s present address."
        />
      )}
      <ListRow
        icon="ribbon-outline"
        title="No brokerage"
        subtitle="The owner has undertaken to charge none. Report it if anyone asks."
      />
      <Notice
        tone="quiet"
        message="We check documents only. This is not a police verification, and we have not visited the PG."
      />
    </View>
  );
}

/** Asks the server only when tapped, so a list of cards costs nothing. */
export function VerifiedMark({ pgId }: { pgId: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Verified. See what was checked"
        onPress={() => setOpen(true)}
        className="min-h-11 justify-center active:opacity-70"
      >
        <Pill label="Verified" tone="brand" icon="shield-checkmark" />
      </Pressable>
      <Sheet open={isOpen} onClose={() => setOpen(false)} title="What we checked">
        <Checks pgId={pgId} />
      </Sheet>
    </>
  );
}
