import { DOCUMENT_KEPT_DAYS } from '@pg-booking/shared/schemas/verification';
import { View } from 'react-native';
import { ListRow, Notice } from '@/components/ui';

export function NeedsStep() {
  return (
    <>
      <View className="gap-2">
        <ListRow icon="person-outline" title="Your legal name" subtitle="As it is written on your ID." />
        <ListRow
          icon="card-outline"
          title="A photo ID"
          subtitle="PAN card, driving licence, voter ID or passport. Never Aadhaar."
        />
        <ListRow
          icon="home-outline"
          title="Proof of the PG’s address"
          subtitle="A utility bill, property tax receipt or lease."
        />
        <ListRow
          icon="ribbon-outline"
          title="No brokerage"
          subtitle="Your promise that seekers pay no fee to find or book."
        />
      </View>
      <Notice
        icon="lock-closed-outline"
        message={`Only you and our team can see your documents. We erase them ${DOCUMENT_KEPT_DAYS} days after our decision.`}
      />
    </>
  );
}
