import { formatInstant } from '@pg-booking/shared/rules/dates';
import { describeRecord } from '@pg-booking/shared/rules/ownerRecord';
import type { PgOwner } from '@pg-booking/shared/schemas/verification';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, Button, Icon, Notice, Text } from '@/components/ui';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useSession } from '@/hooks/useSession';
import { usePgOwnerQuery } from '@/store/verificationApi';
import { ReportSheet } from './ReportSheet';
import { VerifiedMark } from './VerifiedMark';

function OwnerDetails({ pgId, owner }: { pgId: string; owner: PgOwner }) {
  return (
    <>
      <View className="flex-row items-center gap-3">
        <Avatar name={owner.name} url={owner.photoUrl} size={44} />
        <View className="flex-1">
          <Text weight="semibold">{owner.name}</Text>
          <Text variant="small" tone="muted">
            Owner since {formatInstant(owner.joinedAt, 'MMM YYYY')}
          </Text>
        </View>
        {owner.verifiedAt ? <VerifiedMark pgId={pgId} /> : null}
      </View>
      {owner.record && (
        <View className="flex-row gap-2">
          <Icon name="chatbubble-ellipses-outline" tone="muted" />
          <Text variant="small" tone="muted" className="flex-1">
            {describeRecord(owner.record)}
          </Text>
        </View>
      )}
    </>
  );
}

export function OwnerRow({ pgId }: { pgId: string }) {
  const { currentData: owner, isError, refetch } = usePgOwnerQuery({ params: { id: pgId } });
  const { isOwner } = useSession();
  const requireSignIn = useRequireSignIn();
  const [isReporting, setReporting] = useState(false);
  return (
    <View className="gap-3">
      {owner && <OwnerDetails pgId={pgId} owner={owner} />}
      {!owner && isError && (
        <Button small variant="outline" label="Owner’s details did not load. Retry" onPress={refetch} />
      )}
      <Notice
        tone="caution"
        icon="eye-outline"
        title="Visit before you pay"
        message="See the room and meet the owner before sending money. There is no brokerage here."
      />
      {!isOwner && (
        <Button
          small
          variant="link"
          icon="flag-outline"
          label="Report this PG"
          className="self-start"
          onPress={requireSignIn(() => setReporting(true))}
        />
      )}
      {isReporting && <ReportSheet pgId={pgId} onClose={() => setReporting(false)} />}
    </View>
  );
}
